import { useState } from "react";
import { isOutstanding, type Action } from "@/domain/action";
import { canTake, STEP_NOTES, type ActionStep } from "@/domain/actionSteps";
import type { Store } from "@/domain/store";
import { counted } from "@/domain/wording";
import { AssigneeSheet } from "@/features/actions/components/AssigneeSheet";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useTask } from "@/hooks/useTask";
import { allFinished } from "@/lib/allFinished";
import { takeStep } from "@/stores/acting";
import { useMe } from "@/stores/useSessionStore";
import { announce } from "@/ui/announce";
import { Button } from "@/ui/Button";
import { FormField } from "@/ui/FormField";
import { Notice } from "@/ui/Notice";
import { NOTE_INPUT } from "@/ui/TextField";

type EpisodeStepsProps = { store: Store; actions: Action[] };

/** Takes a step on every action that allows this person it. Each gets an event of its own. */
export function EpisodeSteps({ store, actions }: EpisodeStepsProps) {
  const me = useMe();
  const [assigning, setAssigning] = useState(false);
  const ready = (step: ActionStep) =>
    actions.filter(
      (action) => canTake(step, action, me) && (step !== "edited" || isOutstanding(action)),
    );
  const offers = (step: ActionStep) => ready(step).length > 0;
  const howMany = (step: ActionStep) => counted(ready(step).length, "action");

  async function takeAll(step: ActionStep, details?: Parameters<typeof takeStep>[3]) {
    const changing = ready(step).filter((each) => each.assigneeId !== details?.terms?.assigneeId);
    await allFinished(changing.map((action) => takeStep(store, action, step, details)));
    announce(`${counted(changing.length, "action")} ${step}`);
  }
  const take = useTask(takeAll);
  const form = useSchemaForm(
    STEP_NOTES.done,
    { note: "" },
    ({ note }, _leave, clear) => takeAll("done", { note }).then(clear),
    "guarded",
  );
  const disabled = take.busy || form.busy;

  return (
    <>
      {offers("acknowledged") && (
        <Button
          label={`Acknowledge ${howMany("acknowledged")}`}
          disabled={disabled}
          onPress={() => take.run("acknowledged")}
        />
      )}
      {offers("verified") && (
        <Button
          label={`Verify ${howMany("verified")}`}
          disabled={disabled}
          onPress={() => take.run("verified")}
        />
      )}
      {(offers("done") || form.isDirty) && (
        <>
          <FormField control={form.control} name="note" label="What did you do?" {...NOTE_INPUT} />
          <Notice message={form.error?.message} />
          <Button
            variant={offers("acknowledged") ? "secondary" : "primary"}
            label={`Mark ${howMany("done")} done`}
            disabled={disabled || !offers("done")}
            onPress={form.submit}
          />
        </>
      )}
      {offers("edited") && (
        <Button
          variant="secondary"
          label={`Assign ${howMany("edited")}`}
          disabled={disabled}
          onPress={() => setAssigning(true)}
        />
      )}
      {assigning && (
        <AssigneeSheet
          storeIds={[store.id]}
          selectedId={ready("edited")[0]?.assigneeId ?? me.id}
          onPick={(assigneeId) => take.run("edited", { terms: { assigneeId } })}
          onClose={() => setAssigning(false)}
        />
      )}
    </>
  );
}
