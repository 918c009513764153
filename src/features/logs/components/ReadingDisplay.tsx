import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import type { ReadingFields } from "@/domain/readingEntry";
import { breachText, limitsText } from "@/domain/temperature";
import { prefer } from "@/stores/usePreferencesStore";
import { FieldError } from "@/ui/FieldError";
import { TONES } from "@/ui/theme";
import { UnitChips } from "@/ui/UnitChips";

type ReadingDisplayProps = {
  typed: string;
  reading: ReadingFields;
  error: string | null | undefined;
  /** Lines under the verdict. */
  children?: ReactNode;
};

export function ReadingDisplay({ typed, reading, error, children }: ReadingDisplayProps) {
  const { readingC, outOfRange: flagged, enteredUnit: unit } = reading;
  const tone = readingC === null ? TONES.neutral : TONES[flagged ? "bad" : "good"];
  const judgement = readingC !== null && (flagged ? breachText(readingC, reading) : "In range");
  return (
    <View className={`gap-1 rounded-xl border px-4 py-3 ${tone.card} ${tone.border}`}>
      <View className="flex-row items-center gap-2">
        <Text
          numberOfLines={1}
          adjustsFontSizeToFit
          className={`flex-1 font-bold leading-[56px] ${typed.length > 4 ? "text-3xl" : "text-5xl"} ${tone.text}`}
        >
          {`${typed.replace("-", "−") || "– –"}°`}
        </Text>
        <UnitChips unit={unit} onChange={(chosen) => prefer({ unit: chosen })} />
      </View>
      <View aria-live="polite" className="flex-row items-center gap-1.5">
        {flagged && <Flag size={16} color={tone.icon} fill={tone.icon} />}
        <Text className={`flex-1 text-base font-semibold ${tone.text}`}>
          {`${judgement ? `${judgement}: the` : "The"} limit is ${limitsText(reading, unit)}`}
        </Text>
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}
