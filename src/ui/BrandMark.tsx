import { Circle, Path, Rect, Svg } from "react-native-svg";
import { COLOURS } from "./theme";

/** The walk along the line, ending in a tick. assets/mark.svg is the same drawing. */
export function BrandMark() {
  return (
    <Svg width={48} height={48} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={COLOURS.ink} />
      <Path
        d="M24 52h14l13 14 26-32"
        fill="none"
        stroke={COLOURS.white}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={24} cy={52} r={8} fill="#4ade80" />
    </Svg>
  );
}
