import { router } from "expo-router";
import { canTake } from "@/domain/actionSteps";
import { errorMessage } from "@/domain/errors";
import { useTask } from "@/hooks/useTask";
import { takeStep } from "@/stores/acting";
import { useNames } from "@/stores/chain";
import { usePlanRefusal } from "@/stores/plan";
import { useMe } from "@/stores/useSessionStore";
import { announce } from "@/ui/announce";
import { Button } from "@/ui/Button";
import { ButtonGrid } from "@/ui/ButtonGrid";
import { Notice } from "@/ui/Notice";
import type { ActionInStore } from "../hooks/useRouteAction";

/** The steps that this person can take, or else who the action waits for. */
export function NextSteps({ action, store }: ActionInStore) {
  const me = useMe();
  const nameOf = useNames();
  const refusal = usePlanRefusal("write");
  const take = useTask(async (step: "acknowledged" | "verified") => {
    await takeStep(store, action, step);
    announce(`Action ${step}`);
  });
  if (refusal) return <Notice tone="warn" message={errorMessage(refusal)} />;

  const openForm = (form: "done" | "reopen") => router.navigate(`/actions/${action.id}/${form}`);
  const offered = (
    [
      { step: "reopened", label: "Reopen", onPress: () => openForm("reopen") },
      { step: "verified", label: "Verify", onPress: () => take.run("verified") },
      { step: "done", label: "Mark done", onPress: () => openForm("done") },
      { step: "acknowledged", label: "Acknowledge", onPress: () => take.run("acknowledged") },
    ] as const
  ).filter(({ step }) => canTake(step, action, me));

  if (offered.length === 0) {
    const waiting = {
      open: `Waiting for ${nameOf(action.assigneeId)} to acknowledge it.`,
      acknowledged: `Waiting for ${nameOf(action.assigneeId)} to mark it done.`,
      done: "Waiting for a manager to verify it.",
      verified: "A manager has checked the fix.",
    };
    return <Notice tone="neutral" message={waiting[action.status]} />;
  }
  return (
    <ButtonGrid>
      {offered.map(({ step, ...button }) => (
        <Button
          key={step}
          {...button}
          variant={step !== "reopened" && step === offered.at(-1)?.step ? "primary" : "secondary"}
          disabled={take.busy}
        />
      ))}
    </ButtonGrid>
  );
}
