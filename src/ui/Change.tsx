import { Text } from "./Text";
import { TONES } from "./theme";

type ChangeProps = {
  /** The difference from the figure before. Nothing shows when there was none to compare with. */
  by: number | null;
  lowerIsBetter?: boolean;
  /** Gives the size its unit. */
  sizeText?: (size: number) => string;
};

const sizeOf = (by: number) => Math.round(Math.abs(by) * 10) / 10;

/** The change as a screen reader should say it: "up 4.1". */
export function changeWords({ by, sizeText = String }: ChangeProps): string | null {
  if (by === null) return null;
  return sizeOf(by) === 0 ? "no change" : `${by > 0 ? "up" : "down"} ${sizeText(sizeOf(by))}`;
}

export function Change({ by, lowerIsBetter = false, sizeText = String }: ChangeProps) {
  if (by === null) return null;
  const size = sizeOf(by);
  if (size === 0) return <Text className="text-sm font-medium text-gray-600">No change</Text>;
  const tone = TONES[by > 0 === lowerIsBetter ? "bad" : "good"];
  return (
    <Text
      className={`text-sm font-semibold ${tone.text}`}
    >{`${by > 0 ? "▲" : "▼"} ${sizeText(size)}`}</Text>
  );
}
