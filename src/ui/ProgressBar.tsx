import { View } from "react-native";
import { TONES, type Tone } from "./theme";

type ProgressBarProps = { label: string; percent: number; tone?: Tone };

export function ProgressBar({ label, percent, tone = "info" }: ProgressBarProps) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-2 overflow-hidden rounded-full bg-gray-200"
    >
      <View style={{ height: "100%", width: `${percent}%`, backgroundColor: TONES[tone].icon }} />
    </View>
  );
}
