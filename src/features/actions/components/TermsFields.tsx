import { useState } from "react";
import { useController, type Control } from "react-hook-form";
import type { ActionForm } from "@/domain/actionSteps";
import { useNames } from "@/stores/chain";
import { FormDateTimeField, FormField } from "@/ui/FormField";
import { SelectField } from "@/ui/SelectField";
import { NOTE_INPUT, SENTENCE_INPUT } from "@/ui/TextField";
import { AssigneeSheet } from "./AssigneeSheet";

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
      <FormField control={control} name="title" label="What needs doing?" {...SENTENCE_INPUT} />
      <SelectField label="Assignee" value={nameOf(assigneeId)} onPress={() => setPicking(true)} />
      <FormDateTimeField control={control} name="dueDate" mode="date" label="Due date" />
      <FormDateTimeField
        control={control}
        name="dueTime"
        mode="time"
        label="Due time at the store"
      />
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
