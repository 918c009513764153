import { xor } from "es-toolkit/array";
import { Text, View } from "react-native";
import { Chip, ChipRow } from "@/ui/Chip";
import { FieldError } from "@/ui/FieldError";
import { Hint } from "@/ui/Hint";
import { Pill } from "@/ui/Pill";
import { TextField } from "@/ui/TextField";

const COLD_STEPS = ["Moved the food", "Discarded", "Shut the door", "Called for repair"];
const HOT_STEPS = ["Reheated the food", "Discarded", "Adjusted the heat", "Called for repair"];

export interface Remedy {
  steps: string[];
  /** Null until the person chooses to write one. */
  written: string | null;
}

export const NO_REMEDY: Remedy = { steps: [], written: null };

export function remedyText({ steps, written }: Remedy): string {
  return [...steps, written?.trim()].filter(Boolean).join(". ");
}

type CorrectiveNoteProps = {
  hot: boolean;
  value: Remedy;
  onChange: (remedy: Remedy) => void;
  error: string | null;
};

export function CorrectiveNote({ hot, value, onChange, error }: CorrectiveNoteProps) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text
          role="heading"
          aria-level={2}
          className="shrink text-base font-semibold text-gray-900"
        >
          What did you do?
        </Text>
        <Pill label="Required" tone="bad" />
      </View>
      <FieldError message={error} />
      <ChipRow role="group" label="Common steps">
        {(hot ? HOT_STEPS : COLD_STEPS).map((step) => (
          <Chip
            key={step}
            role="checkbox"
            label={step}
            selected={value.steps.includes(step)}
            onPress={() => onChange({ ...value, steps: xor(value.steps, [step]) })}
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
          label="Corrective note"
          autoFocus
          multiline
          value={value.written}
          onChangeText={(written) => onChange({ ...value, written })}
        />
      )}
      <Hint>The store’s manager gets an action, due in 2 hours.</Hint>
    </View>
  );
}
