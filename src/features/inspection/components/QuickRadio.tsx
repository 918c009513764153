import { Pressable } from "react-native";
import { Text } from "@/ui/Text";
import type { QuickRadioProps } from "./QuickRadio.types";

export function QuickRadio({ label, chosen, textClassName, children, ...rest }: QuickRadioProps) {
  return (
    <Pressable role="radio" aria-label={label} aria-checked={chosen} {...rest}>
      <Text className={textClassName}>{children}</Text>
    </Pressable>
  );
}
