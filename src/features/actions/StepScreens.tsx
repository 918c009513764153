import { useState, type ReactNode } from "react";
import { canTake, type ActionStep } from "@/domain/actionSteps";
import { useMe } from "@/stores/useSessionStore";
import { ActionScreen } from "./ActionScreen";
import { EditForm } from "./components/EditForm";
import { NoteForm } from "./components/NoteForm";
import { useRouteAction, type ActionInStore } from "./hooks/useRouteAction";

type StepScreenProps = { step: ActionStep; form: (found: ActionInStore) => ReactNode };

/** A step's form, or the action itself for someone who cannot take that step. */
function StepScreen({ step, form }: StepScreenProps) {
  const me = useMe();
  const { found } = useRouteAction();
  // Once open, the form stays, so that someone else's change cannot take away what was typed.
  const [opened, setOpened] = useState<ActionInStore | null>(null);
  if (!opened && found && canTake(step, found.action, me)) setOpened(found);
  return opened ? form(found ?? opened) : <ActionScreen />;
}

export function MarkDoneScreen() {
  return <StepScreen step="done" form={(found) => <NoteForm step="done" {...found} />} />;
}

export function ReopenScreen() {
  return <StepScreen step="reopened" form={(found) => <NoteForm step="reopened" {...found} />} />;
}

export function EditActionScreen() {
  return <StepScreen step="edited" form={(found) => <EditForm {...found} />} />;
}
