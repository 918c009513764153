import type { LucideIcon } from "lucide-react-native";
import { Pressable } from "react-native";
import { COLOURS } from "./theme";

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  onDark?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon: Icon, label, onPress, onDark, disabled }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-50 ${disabled ? "opacity-30" : ""}`}
    >
      <Icon size={24} color={onDark ? COLOURS.white : COLOURS.ink} />
    </Pressable>
  );
}
