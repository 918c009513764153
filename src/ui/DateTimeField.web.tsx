import { View } from "react-native";
import type { DateTimeFieldProps } from "./DateTimeField.types";
import { FieldError } from "./FieldError";
import { FieldLabel } from "./FieldLabel";

export function DateTimeField({
  label,
  mode,
  value,
  onChange,
  max = "9999-12-31",
  error,
}: DateTimeFieldProps) {
  return (
    <View className="gap-1">
      <FieldLabel>{label}</FieldLabel>
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === "date" ? max : undefined}
        onChange={(event) => onChange(event.target.value)}
        className={`min-h-12 w-full rounded-lg border bg-white p-3 font-system text-base text-gray-900 ${error ? "border-red-600" : "border-gray-300"}`}
      />
      <FieldError message={error} />
    </View>
  );
}
