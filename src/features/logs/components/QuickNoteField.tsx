import { xor } from "es-toolkit/array";
import { View, type LayoutChangeEvent } from "react-native";
import { Text } from "@/ui/Text";
import { Chip, ChipRow } from "@/ui/Chip";
import { FieldError } from "@/ui/FieldError";
import { Hint } from "@/ui/Hint";
import { Pill } from "@/ui/Pill";
import { TextField } from "@/ui/TextField";
import type { QuickNote } from "../quickNotes";

type QuickNoteFieldProps = {
  question: string;
  fieldLabel: string;
  choices: string[];
  hint: string;
  value: QuickNote;
  onChange: (note: QuickNote) => void;
  error: string | null | undefined;
  onLayout: (event: LayoutChangeEvent) => void;
};

export function QuickNoteField({
  question,
  fieldLabel,
  choices,
  hint,
  value,
  onChange,
  error,
  onLayout,
}: QuickNoteFieldProps) {
  return (
    <View className="gap-2" onLayout={onLayout}>
      <View className="flex-row items-center justify-between gap-2">
        <Text
          role="heading"
          aria-level={2}
          className="shrink text-base font-semibold text-gray-900"
        >
          {question}
        </Text>
        <Pill label="Required" tone="bad" />
      </View>
      <FieldError message={error} />
      <ChipRow role="group" label={question}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            role="checkbox"
            label={choice}
            selected={value.chosen.includes(choice)}
            onPress={() => onChange({ ...value, chosen: xor(value.chosen, [choice]) })}
          />
        ))}
        {value.written === null && (
          <Chip
            role="checkbox"
            label="Write a note"
            selected={false}
            onPress={() => onChange({ ...value, written: "" })}
          />
        )}
      </ChipRow>
      {value.written !== null && (
        <TextField
          label={fieldLabel}
          // Only while empty: it comes and goes as a number is retyped, and must not take the keypad's place.
          autoFocus={value.written === ""}
          multiline
          value={value.written}
          onChangeText={(written) => onChange({ ...value, written })}
        />
      )}
      <Hint>{hint}</Hint>
    </View>
  );
}
