import { useState } from "react";
import { STEP_NOTES, type NotedStep } from "@/domain/actionSteps";
import { PhotoStrip } from "@/features/photos/components/PhotoStrip";
import { useFormPhotos } from "@/features/photos/hooks/useFormPhotos";
import { useKeptFields } from "@/hooks/useKeptEntry";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { takeStep } from "@/stores/acting";
import { newRecordId } from "@/stores/ownRecords";
import { FormField } from "@/ui/FormField";
import { FormScreen } from "@/ui/FormScreen";
import { Text } from "@/ui/Text";
import { NOTE_INPUT } from "@/ui/TextField";
import type { ActionInStore } from "../hooks/useRouteAction";

const WORDS = {
  done: {
    title: "Mark done",
    question: "What did you do?",
    hint: "Required. A manager reads this to verify the fix.",
    saveLabel: "Save as done",
  },
  reopened: {
    title: "Reopen",
    question: "What still needs doing?",
    hint: "Optional. The action goes back to its assignee as open.",
    saveLabel: "Reopen action",
  },
};

type NoteFormProps = ActionInStore & { step: NotedStep };

export function NoteForm({ step, action, store }: NoteFormProps) {
  const { title, question, hint, saveLabel } = WORDS[step];
  const [id] = useState(newRecordId);
  // A reopen that arrives behind this form has not been seen, so this step must not undo it.
  const [reopenId] = useState(action.reopenId);
  const name = `${step}/${action.id}`;
  const photos = useFormPhotos({
    form: name,
    workId: id,
    storeId: store.id,
    ownerType: "action",
    ownerId: action.id,
    label: action.title,
  });
  const form = useSchemaForm(
    STEP_NOTES[step],
    { note: "" },
    ({ note }, leave) => takeStep(store, { ...action, reopenId }, step, { id, note }).then(leave),
    "guarded",
    photos.count > 0,
  );
  useKeptFields({ name, workId: id }, form);
  return (
    <FormScreen title={title} saveLabel={saveLabel} form={form}>
      <Text className="text-lg font-semibold text-gray-900">{action.title}</Text>
      <FormField control={form.control} name="note" label={question} hint={hint} {...NOTE_INPUT} />
      <PhotoStrip {...photos.strip} />
    </FormScreen>
  );
}
