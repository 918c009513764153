import { Pressable, useWindowDimensions, View } from "react-native";
import { Change, changeWords } from "@/ui/Change";
import { Text } from "@/ui/Text";
import { TONES } from "@/ui/theme";
import type { Figure } from "../figures";
import { useOpenRecords } from "../hooks/useOpenRecords";

const LOOKS = {
  headline: { box: "", line: "flex-row flex-wrap items-baseline gap-x-2", value: "text-3xl" },
  tile: { box: "", line: "flex-row flex-wrap items-baseline gap-x-1.5", value: "text-lg" },
  cell: { box: "items-end justify-center", line: "items-end", value: "text-base text-right" },
};

type FigureButtonProps = {
  figure: Figure;
  /** Whose figure it is, for screen readers. */
  of?: string;
  /** Only a tile shows its label. */
  look: keyof typeof LOOKS;
};

/** A figure with its change. A tap opens the records behind it. */
export function FigureButton({ figure, of, look }: FigureButtonProps) {
  const openRecords = useOpenRecords();
  const { label, text, absent, alarming, note, change, records } = figure;
  const { box, line, value } = LOOKS[look];
  const ink = alarming ? TONES.bad.text : "text-gray-900";
  const content = (
    <>
      {look === "tile" && <Text className="text-xs text-gray-600">{label}</Text>}
      <View className={line}>
        <Text className={absent ? "py-1 text-sm text-gray-600" : `font-bold ${value} ${ink}`}>
          {text}
        </Text>
        {change && <Change {...change} />}
      </View>
      {note ? <Text className="text-xs text-gray-600">{note}</Text> : null}
    </>
  );
  if (!records) return <View className={`min-h-12 ${box}`}>{content}</View>;
  const spoken = [of, `${label}: ${text}`, change && changeWords(change), note];
  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={() => openRecords(records)}
      className={`min-h-12 min-w-12 active:opacity-60 ${box}`}
    >
      {content}
    </Pressable>
  );
}

type FigureGridProps = { figures: Figure[]; of?: string };

export function FigureGrid({ figures, of }: FigureGridProps) {
  const column = useWindowDimensions().fontScale > 1.2 ? "w-1/2" : "w-1/3";
  return (
    <View className="-mr-4 flex-row flex-wrap gap-y-3">
      {figures.map((figure) => (
        <View key={figure.label} className={`pr-2 ${column}`}>
          <FigureButton look="tile" figure={figure} of={of} />
        </View>
      ))}
    </View>
  );
}
