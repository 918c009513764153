import { useState } from "react";
import { actionFormSchema, changedTerms, formFor } from "@/domain/actionSteps";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { takeStep } from "@/stores/acting";
import { FormScreen } from "@/ui/FormScreen";
import type { ActionInStore } from "../hooks/useRouteAction";
import { TermsFields } from "./TermsFields";

export function EditForm({ action, store }: ActionInStore) {
  const [before] = useState(() => formFor(action, store.timezone));
  const form = useSchemaForm(
    actionFormSchema,
    before,
    async (after, leave) => {
      const terms = changedTerms(before, after, store.timezone, Date.now());
      if (Object.keys(terms).length > 0 || after.note)
        await takeStep(store, action, "edited", { terms, note: after.note });
      leave();
    },
    "guarded",
  );
  return (
    <FormScreen title="Edit action" saveLabel="Save changes" form={form}>
      <TermsFields control={form.control} storeId={store.id} noteLabel="Note (optional)" />
    </FormScreen>
  );
}
