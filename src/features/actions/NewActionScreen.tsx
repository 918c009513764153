import { useState } from "react";
import { actionIdFor } from "@/domain/action";
import { actionFormSchema, chosenDueAt, formFor, raisingByHand } from "@/domain/actionSteps";
import { DAY, HOUR } from "@/domain/calendar";
import type { Store } from "@/domain/store";
import { usePeopleOf } from "@/features/people/hooks/usePeople";
import { PhotoStrip } from "@/features/photos/components/PhotoStrip";
import { useFormPhotos } from "@/features/photos/hooks/useFormPhotos";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { useEverTrue } from "@/hooks/useEverTrue";
import { useKeptFields } from "@/hooks/useKeptEntry";
import { useOnceFound } from "@/hooks/useOnceFound";
import { useRouteStore } from "@/hooks/useRouteStore";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { raiseAction, usualAssigneeId } from "@/stores/acting";
import { newRecordId } from "@/stores/ownRecords";
import { FormScreen } from "@/ui/FormScreen";
import { Hint } from "@/ui/Hint";
import { toast } from "@/ui/toast";
import { TermsFields } from "./components/TermsFields";

const TITLE = "New action";

function blankForm(store: Store, assigneeId: string) {
  const dueAt = Math.ceil((Date.now() + DAY) / HOUR) * HOUR;
  return formFor({ title: "", assigneeId, dueAt }, store.timezone);
}

type NewActionFormProps = { store: Store; usualId: string };

function NewActionForm({ store, usualId }: NewActionFormProps) {
  const [eventId] = useState(newRecordId);
  const [blank] = useState(() => blankForm(store, usualId));
  const photos = useFormPhotos({
    form: "newAction",
    workId: eventId,
    storeId: store.id,
    ownerType: "action",
    ownerId: actionIdFor({ orgId: store.orgId, storeId: store.id }, "manual", eventId),
    label: TITLE,
  });
  const form = useSchemaForm(
    actionFormSchema,
    blank,
    async (values, leave) => {
      const { title, assigneeId, note } = values;
      const dueAt = chosenDueAt(values, store.timezone, Date.now());
      await raiseAction(store, raisingByHand({ title, assigneeId, dueAt }, note), eventId);
      toast("Action raised");
      leave();
    },
    "guarded",
    photos.count > 0,
  );
  useKeptFields({ name: `newAction/${store.id}`, workId: eventId }, form);
  return (
    <FormScreen title={TITLE} saveLabel="Raise action" form={form}>
      <Hint>{`At ${store.name}`}</Hint>
      <TermsFields control={form.control} storeId={store.id} noteLabel="Details (optional)" />
      <PhotoStrip {...photos.strip} />
    </FormScreen>
  );
}

export function NewActionScreen() {
  const { error, ...found } = useRouteStore();
  const store = useOnceFound(found.store);
  const { people, loading } = usePeopleOf(store ? [store.id] : []);
  const opened = useEverTrue(!!store && !loading);
  if (store && opened)
    return <NewActionForm store={store} usualId={usualAssigneeId(store, people)} />;
  return <AwaitingScreen title={TITLE} error={error} />;
}
