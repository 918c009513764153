import { View } from "react-native";
import { Text } from "./Text";
import { TONES, type Tone } from "./theme";

type PillProps = { label: string; tone?: Tone };

export function Pill({ label, tone = "neutral" }: PillProps) {
  return (
    <View className={`rounded-full px-3 py-1 ${TONES[tone].pill}`}>
      <Text className={`text-xs font-semibold ${TONES[tone].text}`}>{label}</Text>
    </View>
  );
}
