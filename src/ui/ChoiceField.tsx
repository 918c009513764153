import { useState } from "react";
import { Hint } from "./Hint";
import { PickerSheet, type Choice } from "./PickerSheet";
import { SelectField } from "./SelectField";

type ChoiceFieldProps = {
  label: string;
  choices: readonly Choice[];
  value: string | null;
  onChange: (id: string) => void;
  /** What it reads as until one is chosen. */
  placeholder?: string;
  /** A line under the choices. */
  footnote?: string | null;
  error?: string | null;
};

/** A field for one of a list of choices. */
export function ChoiceField({
  label,
  choices,
  value,
  onChange,
  placeholder = "Choose",
  footnote,
  error,
}: ChoiceFieldProps) {
  const [picking, setPicking] = useState(false);
  const chosen = choices.find(({ id }) => id === value);
  return (
    <>
      <SelectField
        label={label}
        value={chosen?.label ?? placeholder}
        error={error}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          title={label}
          choices={choices}
          selectedIds={chosen ? [chosen.id] : []}
          onPick={onChange}
          onClose={() => setPicking(false)}
          footer={footnote && <Hint>{footnote}</Hint>}
        />
      )}
    </>
  );
}
