import { summariseInspection } from "@/domain/coachNote";
import type { Inspection } from "@/domain/inspection";
import { useLiveRecord } from "@/hooks/useLiveRecord";
import { callServer } from "@/services/callServer";
import { useSyncState } from "@/stores/ownRecords";
import { Section } from "@/ui/Section";
import { useNote } from "../hooks/useNote";
import { Summary } from "./Summary";

type InspectionSummaryProps = { inspection: Inspection };

export function InspectionSummary({ inspection: { id, storeId } }: InspectionSummaryProps) {
  // The phone scores its own inspection at once, but the coach goes by the server's score.
  const scored = useLiveRecord("inspections", id).record?.grade !== undefined;
  const followed = useNote(
    {
      storeIds: [storeId],
      where: [
        ["kind", "==", "inspection_summary"],
        ["refId", "==", id],
      ],
    },
    async () => scored && callServer(summariseInspection, { inspectionId: id }),
    (stored) => scored && !stored,
  );
  if (useSyncState(id) === "failed") return null;
  return (
    <Section title="Coach’s summary">
      <Summary followed={followed} className="rounded-xl bg-blue-50 p-4" />
    </Section>
  );
}
