import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useMe } from "@/stores/useSessionStore";
import { useTimings } from "@/stores/useTimingsStore";
import { Hint } from "@/ui/Hint";
import { Section } from "@/ui/Section";
import { LaneFigures } from "./LaneFigures";
import { TimersButton } from "./TimersButton";
import { TimingCard } from "./TimingCard";

const MOST_ATTACHED = 500;

type InspectionTimingsProps = {
  inspectionId: string;
  storeId: string;
  /** Under way, it offers the timers and keeps to the figures, so that the items stay in reach. */
  underWay?: boolean;
};

export function InspectionTimings({ inspectionId, storeId, underWay }: InspectionTimingsProps) {
  const { orgId } = useMe();
  const { records } = useLiveRecords({
    collection: "timerSessions",
    orgId,
    storeIds: [storeId],
    where: [["inspectionId", "==", inspectionId]],
    limit: MOST_ATTACHED,
  });
  const timings = useTimings(records ?? undefined).filter(
    (timing) => timing.inspectionId === inspectionId,
  );
  if (!underWay && timings.length === 0) return null;
  return (
    <Section title="Timings">
      {timings.length > 0 ? (
        <LaneFigures timings={timings} />
      ) : (
        <Hint>Orders that you time now are attached to this inspection.</Hint>
      )}
      {underWay ? (
        <TimersButton storeId={storeId} />
      ) : (
        timings.map((timing) => <TimingCard key={timing.id} timing={timing} />)
      )}
    </Section>
  );
}
