import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Unit } from "@/domain/temperature";
import { FieldError } from "./FieldError";
import { Text } from "./Text";
import { TONES, type Tone } from "./theme";
import { UnitChips } from "./UnitChips";

type DegreesDisplayProps = {
  typed: string;
  unit: Unit;
  onUnit: (unit: Unit) => void;
  /** A bad one carries a flag. */
  tone: Tone;
  verdict: string;
  error: string | null | undefined;
  /** More lines, under the verdict. */
  children?: ReactNode;
};

/** A temperature as it is typed on the keypad, and what it would mean. */
export function DegreesDisplay(props: DegreesDisplayProps) {
  const { typed, unit, onUnit, tone, verdict, error, children } = props;
  const { card, border, text, icon } = TONES[tone];
  return (
    <View className={`gap-1 rounded-xl border px-4 py-3 ${card} ${border}`}>
      <View className="flex-row items-center gap-2">
        {/* In pixels, since a browser cannot shrink large text to fit. */}
        <Text
          numberOfLines={1}
          adjustsFontSizeToFit
          className={`flex-1 font-bold leading-[56px] ${typed.length > 4 ? "text-[30px]" : "text-[48px]"} ${text}`}
        >
          {`${typed.replace("-", "−") || "– –"}°`}
        </Text>
        <UnitChips unit={unit} onChange={onUnit} />
      </View>
      <View aria-live="polite" className="flex-row items-center gap-1.5">
        {tone === "bad" && <Flag size={16} color={icon} fill={icon} />}
        <Text className={`flex-1 text-base font-semibold ${text}`}>{verdict}</Text>
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}
