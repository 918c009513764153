import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Pressable, View } from "react-native";
import { FieldError } from "./FieldError";
import { FieldLabel } from "./FieldLabel";
import { Text } from "./Text";
import { COLOURS } from "./theme";

type SelectFieldProps = {
  label: string;
  value: string;
  error?: string | null;
  onPress: () => void;
};

/** Looks like a field, and opens a picker. */
export function SelectField({ label, value, error, onPress }: SelectFieldProps) {
  return (
    <View className="gap-1">
      <FieldLabel>{label}</FieldLabel>
      <Pressable
        role="button"
        aria-label={`${label}: ${value}`}
        onPress={() => onPress()}
        className={`min-h-12 flex-row items-center gap-2 rounded-lg border bg-white p-3 active:opacity-70 ${error ? "border-red-600" : "border-gray-300"}`}
      >
        <Text className="flex-1 text-base text-gray-900">{value}</Text>
        <ChevronDown size={20} color={COLOURS.muted} />
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}
