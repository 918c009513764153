import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type Ref } from "react";
import { Text, TextInput, View, type TextInputProps } from "react-native";
import { FieldError } from "./FieldError";
import { Hint } from "./Hint";
import { IconButton } from "./IconButton";
import { COLOURS } from "./theme";

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps the label for screen readers only, where the place makes it plain. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  secureTextEntry,
  ...input
}: TextFieldProps) {
  const [revealed, setRevealed] = useState(false);
  return (
    <View className="gap-1">
      {!hideLabel && <Text className="text-sm font-medium text-gray-600">{label}</Text>}
      <View className="justify-center">
        <TextInput
          aria-label={label}
          placeholderTextColor={COLOURS.hint}
          secureTextEntry={secureTextEntry && !revealed}
          // text-base would add a line height, with which iOS draws typed text off centre.
          className={`min-h-12 rounded-lg border bg-white p-3 text-[1rem] text-gray-900 web:leading-6 ${error ? "border-red-600" : "border-gray-300"} ${secureTextEntry ? "pr-12" : ""}`}
          {...input}
        />
        {secureTextEntry && (
          <View className="absolute right-0">
            <IconButton
              icon={revealed ? EyeOff : Eye}
              label={revealed ? "Hide what is typed" : "Show what is typed"}
              onPress={() => setRevealed(!revealed)}
            />
          </View>
        )}
      </View>
      {hint && !error ? <Hint>{hint}</Hint> : null}
      <FieldError message={error} />
    </View>
  );
}
