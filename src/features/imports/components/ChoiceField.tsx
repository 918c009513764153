import { useState } from "react";
import { PickerSheet, type Choice } from "@/ui/PickerSheet";
import { SelectField } from "@/ui/SelectField";

type ChoiceFieldProps = {
  label: string;
  choices: readonly Choice[];
  value: string;
  onChange: (id: string) => void;
};

export function ChoiceField({ label, choices, value, onChange }: ChoiceFieldProps) {
  const [open, setOpen] = useState(false);
  const chosen = choices.find(({ id }) => id === value);
  return (
    <>
      <SelectField label={label} value={chosen?.label ?? "Choose"} onPress={() => setOpen(true)} />
      {open && (
        <PickerSheet
          title={label}
          choices={choices}
          selectedIds={[value]}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
