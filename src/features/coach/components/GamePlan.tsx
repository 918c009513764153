import { useEffect } from "react";
import { MINUTE } from "@/domain/calendar";
import { planToday } from "@/domain/coachNote";
import type { Store } from "@/domain/store";
import { opensOn } from "@/domain/storeDay";
import { useStoreClock } from "@/hooks/useStoreClock";
import { callServer } from "@/services/callServer";
import { usePlanRefusal } from "@/stores/plan";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { useNote } from "../hooks/useNote";
import { PlanSteps } from "./PlanSteps";
import { Generating } from "./Summary";

const ASK_AGAIN_AFTER = 5 * MINUTE;

const WITHOUT_A_PLAN = {
  offline: "Needs connection. The plan will load once you are back online.",
  failed: "The plan could not be drawn up.",
};

type GamePlanProps = {
  /** The current store. */
  store: Store;
  /** With each step's advice and records. */
  inFull?: boolean;
};

function PlanOfDay({ store, inFull, today }: GamePlanProps & { today: string }) {
  // The newest plan, since the server's clock and not this device's says which day it is.
  const { note, stage, retry } = useNote(
    { storeIds: [store.id], where: [["kind", "==", "game_plan"]], orderBy: ["date", "desc"] },
    () => callServer(planToday, { storeId: store.id }),
    (stored) => !stored || stored.date < today,
  );
  // A device whose clock is fast first asks while it is still yesterday on the server.
  const outdated = !!note && note.date < today;
  useEffect(() => {
    if (!outdated) return;
    const askQuietly = () => callServer(planToday, { storeId: store.id }).catch(() => {});
    const timer = setInterval(askQuietly, ASK_AGAIN_AFTER);
    return () => clearInterval(timer);
  }, [outdated, store.id]);
  if (stage === "offline" || stage === "failed") {
    const action = { label: "Reload", onPress: retry };
    return <Notice tone="neutral" message={WITHOUT_A_PLAN[stage]} action={action} />;
  }
  if (stage === "pending" || !note?.steps) return <Generating />;
  return <PlanSteps store={store} steps={note.steps} inFull={inFull} />;
}

export function GamePlan(props: GamePlanProps) {
  const { today } = useStoreClock(props.store.id);
  if (usePlanRefusal("write")) return null;
  return (
    <Section title="Today’s game plan">
      {opensOn(props.store, today) ? (
        <PlanOfDay key={`${props.store.id} ${today}`} today={today} {...props} />
      ) : (
        <Notice tone="neutral" message="The store is not open today, so there is no plan." />
      )}
    </Section>
  );
}
