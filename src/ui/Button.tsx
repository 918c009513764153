import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, Pressable } from "react-native";
import { Text } from "./Text";
import { COLOURS, TONES } from "./theme";

const VARIANTS = {
  primary: { box: "min-h-14 bg-gray-800 px-4", text: "text-white", colour: COLOURS.white },
  secondary: {
    box: "min-h-14 border border-gray-300 bg-white px-4",
    text: "text-gray-800",
    colour: COLOURS.ink,
  },
  danger: { box: "min-h-14 bg-red-700 px-4", text: "text-white", colour: COLOURS.white },
  link: { box: "min-h-12 min-w-12 px-1", text: "text-blue-700", colour: COLOURS.accent },
  dangerLink: { box: "min-h-12 min-w-12 px-1", text: "text-red-700", colour: TONES.bad.icon },
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  spokenLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon: Icon,
  busy,
  disabled,
  spokenLabel,
  className = "",
}: ButtonProps) {
  const look = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-lg py-2 active:opacity-70 ${look.box} ${disabled ? "opacity-40" : ""} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={look.colour} />
      ) : (
        Icon && <Icon size={20} color={look.colour} />
      )}
      <Text className={`shrink text-center text-base font-semibold ${look.text}`}>{label}</Text>
    </Pressable>
  );
}
