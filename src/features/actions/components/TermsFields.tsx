import { useState } from "react";
import { Controller, useController, type Control } from "react-hook-form";
import type { ActionForm } from "@/domain/actionSteps";
import { useNames } from "@/stores/chain";
import { DateTimeField } from "@/ui/DateTimeField";
import { FormField } from "@/ui/FormField";
import { SelectField } from "@/ui/SelectField";
import { AssigneeSheet } from "./AssigneeSheet";

export const NOTE_INPUT = { multiline: true, numberOfLines: 3, textAlignVertical: "top" } as const;

const DUE_FIELDS = [
  { name: "dueDate", mode: "date", label: "Due date" },
  { name: "dueTime", mode: "time", label: "Due time at the store" },
] as const;

type TermsFieldsProps = {
  control: Control<ActionForm, unknown, ActionForm>;
  storeId: string;
  noteLabel: string;
};

export function TermsFields({ control, storeId, noteLabel }: TermsFieldsProps) {
  const nameOf = useNames();
  const [picking, setPicking] = useState(false);
  const { value: assigneeId, onChange: assign } = useController({
    control,
    name: "assigneeId",
  }).field;
  return (
    <>
      <FormField control={control} name="title" label="What needs doing?" />
      <SelectField label="Assignee" value={nameOf(assigneeId)} onPress={() => setPicking(true)} />
      {DUE_FIELDS.map(({ name, ...look }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <DateTimeField
              {...look}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      <FormField control={control} name="note" label={noteLabel} {...NOTE_INPUT} />
      {picking && (
        <AssigneeSheet
          storeIds={[storeId]}
          selectedId={assigneeId}
          onPick={assign}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
