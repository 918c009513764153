import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Pressable } from "react-native";
import { Text } from "@/ui/Text";
import { COLOURS } from "@/ui/theme";

type DropdownProps = { name: string; value: string; onPress: () => void };

/** A quiet way to a picker, where a chip would compete with the figures. */
export function Dropdown({ name, value, onPress }: DropdownProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${name}: ${value}`}
      onPress={() => onPress()}
      className="min-h-12 min-w-12 shrink flex-row items-center gap-1 active:opacity-60"
    >
      <Text numberOfLines={1} className="shrink text-base font-semibold text-blue-700">
        {value}
      </Text>
      <ChevronDown size={18} color={COLOURS.accent} />
    </Pressable>
  );
}
