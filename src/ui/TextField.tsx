import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { FieldError } from "./FieldError";
import { FieldLabel } from "./FieldLabel";
import { Hint } from "./Hint";
import { IconButton } from "./IconButton";
import { COLOURS, LARGEST_TEXT } from "./theme";

/** For a note: a few lines to begin with, and more as it is typed. */
export const NOTE_INPUT = {
  multiline: true,
  textAlignVertical: "top",
  style: { minHeight: 96 },
} satisfies TextInputProps;

/** For one sentence, which may be longer than the field is wide. */
export const SENTENCE_INPUT = {
  multiline: true,
  submitBehavior: "blurAndSubmit",
} satisfies TextInputProps;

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
  className = "",
  ...input
}: TextFieldProps) {
  const [revealed, setRevealed] = useState(false);
  return (
    <View className="gap-1">
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      <View className="justify-center">
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={LARGEST_TEXT}
          placeholderTextColor={COLOURS.hint}
          secureTextEntry={secureTextEntry && !revealed}
          // text-base would add a line height, with which iOS draws typed text off centre.
          className={`min-h-12 rounded-lg border bg-white p-3 text-[1rem] text-gray-900 web:leading-6 ${error ? "border-red-600" : "border-gray-300"} ${secureTextEntry ? "pr-12" : ""} ${input.multiline ? "max-h-60 web:[field-sizing:content]" : ""} ${className}`}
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
