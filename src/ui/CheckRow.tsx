import Check from "lucide-react-native/icons/check";
import { Pressable, View } from "react-native";
import { Text } from "./Text";
import { COLOURS } from "./theme";

type CheckRowProps = {
  label: string;
  detail?: string | null;
  checked: boolean;
  onPress: () => void;
  role?: "checkbox" | "radio";
  disabled?: boolean;
};

export function CheckRow({
  label,
  detail,
  checked,
  onPress,
  role = "checkbox",
  disabled,
}: CheckRowProps) {
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 rounded-xl bg-gray-100 px-4 py-3 active:opacity-70"
    >
      <View
        className={`h-7 w-7 items-center justify-center border-2 ${role === "radio" ? "rounded-full" : "rounded-md"} ${checked ? "border-gray-800 bg-gray-800" : "border-gray-500 bg-white"}`}
      >
        {checked && <Check size={18} strokeWidth={3} color={COLOURS.white} />}
      </View>
      <View className="flex-1">
        <Text className="text-base font-medium text-gray-900">{label}</Text>
        {detail ? <Text className="text-sm text-gray-600">{detail}</Text> : null}
      </View>
    </Pressable>
  );
}
