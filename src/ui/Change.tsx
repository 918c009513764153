import { Text } from "react-native";
import { TONES } from "./theme";

type ChangeProps = {
  /** The difference from the figure before. Nothing shows when there was none to compare with. */
  by: number | null;
  lowerIsBetter?: boolean;
};

export function Change({ by, lowerIsBetter = false }: ChangeProps) {
  const size = Math.round(Math.abs(by ?? 0) * 10) / 10;
  if (by === null) return null;
  if (size === 0) return <Text className="text-sm font-medium text-gray-600">No change</Text>;
  const tone = TONES[by > 0 === lowerIsBetter ? "bad" : "good"];
  return (
    <Text className={`text-sm font-semibold ${tone.text}`}>{`${by > 0 ? "▲" : "▼"} ${size}`}</Text>
  );
}
