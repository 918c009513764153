import { Pressable } from "react-native";
import type { QuickRadioProps } from "./QuickRadio.types";

export function QuickRadio({ label, chosen, ...rest }: QuickRadioProps) {
  return <Pressable role="radio" aria-label={label} aria-checked={chosen} {...rest} />;
}
