import { Text } from "@/ui/Text";
import type { QuickTextProps } from "./QuickText.types";

export function QuickText({ widest: _widest, ...text }: QuickTextProps) {
  return <Text {...text} />;
}
