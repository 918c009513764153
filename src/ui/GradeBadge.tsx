import { View } from "react-native";
import type { Grade } from "@/domain/scoring";
import { Text } from "./Text";
import { TONES, type Tone } from "./theme";

export const GRADE_TONES: Record<Grade, Tone> = {
  A: "good",
  B: "good",
  C: "warn",
  D: "bad",
  F: "bad",
};

type GradeBadgeProps = { grade: Grade | null; large?: boolean };

export function GradeBadge({ grade, large }: GradeBadgeProps) {
  const tone = TONES[grade ? GRADE_TONES[grade] : "neutral"];
  return (
    <View
      accessible
      role="img"
      aria-label={grade ? `Grade ${grade}` : "No grade yet"}
      className={`items-center justify-center ${tone.pill} ${large ? "min-h-20 min-w-20 rounded-2xl" : "min-h-12 min-w-12 rounded-xl"}`}
    >
      <Text className={`font-bold ${tone.text} ${large ? "text-4xl" : "text-2xl"}`}>
        {grade ?? "–"}
      </Text>
    </View>
  );
}
