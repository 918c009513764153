import Diff from "lucide-react-native/icons/diff";
import { useState } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import { afterKey } from "@/domain/keypad";
import { FieldLabel } from "@/ui/FieldLabel";
import { IconButton } from "@/ui/IconButton";
import { TextField } from "@/ui/TextField";

type NumberFieldProps<Values extends FieldValues> = {
  control: Control<Values, unknown, Values>;
  name: FieldPath<Values>;
  label: string;
  /** NaN for text that is not a number. */
  parse: (text: string) => number;
  show: (value: number) => string;
  hint?: (value: number) => string;
  /** A signed decimal gets a button for the minus that phones' number pads lack. */
  takes?: "whole" | "decimal" | "signed";
  /** Another field whose error a change here may mend. */
  affects?: FieldPath<Values>;
};

/** The form holds the number and changes it only on typing, so showing it never rounds it. */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  label,
  parse,
  show,
  hint,
  takes = "whole",
  affects,
}: NumberFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { deps: affects } });
  const [typed, setTyped] = useState("");
  const text = Object.is(parse(typed), value) ? typed : Number.isNaN(value) ? "" : show(value);
  function type(next: string) {
    setTyped(next);
    onChange(parse(next));
  }
  return (
    <View className="gap-1 pb-1">
      <FieldLabel>{label}</FieldLabel>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <TextField
            ref={ref}
            label={label}
            hideLabel
            value={text}
            onChangeText={type}
            inputMode={takes === "whole" ? "numeric" : "decimal"}
            hint={Number.isNaN(value) ? undefined : hint?.(value)}
            error={fieldState.error?.message}
          />
        </View>
        {takes === "signed" && (
          <View className="rounded-lg border border-gray-300 bg-gray-100">
            <IconButton
              icon={Diff}
              label={`${label}: plus or minus`}
              onPress={() => type(afterKey(text, "sign"))}
            />
          </View>
        )}
      </View>
    </View>
  );
}
