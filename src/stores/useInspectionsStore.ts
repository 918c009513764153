import { orderBy } from "es-toolkit/array";
import { inspectionOutcome, type Inspection, type InspectionOutcome } from "@/domain/inspection";
import type { Place, RecordQuery } from "@/services/recordQuery";
import { createMirror } from "./createMirror";
import { useWithOwn } from "./ownRecords";
import { useTemplatesStore } from "./useTemplatesStore";

export type ScoredInspection = Inspection & InspectionOutcome & { submittedAt: number };

export function submittedInspectionsIn(place: Place, limit: number): RecordQuery<"inspections"> {
  return {
    collection: "inspections",
    ...place,
    where: [["status", "==", "submitted"]],
    orderBy: ["submittedAt", "desc"],
    limit,
  };
}

/** The current store's latest submitted inspections. */
export const useInspectionsStore = createMirror<"inspections">({
  name: "inspections",
  budgetKB: 52,
  queries: ({ me, storeIds }) => [submittedInspectionsIn({ orgId: me.orgId, storeIds }, 5)],
});

export function isScored(inspection: Inspection): inspection is ScoredInspection {
  return inspection.submittedAt !== null && inspection.grade !== undefined;
}

/** These inspections and this person's own, newest first. The phone scores those that the server has not yet. */
export function useScored(fromServer: readonly Inspection[]): ScoredInspection[] {
  const inspections = useWithOwn("inspections", fromServer);
  const answers = useWithOwn("inspectionAnswers");
  const versions = useTemplatesStore((templates) => templates.versions);
  const scored = inspections.map((inspection) => {
    if (inspection.status === "draft" || inspection.grade) return inspection;
    const own = answers.filter((answer) => answer.inspectionId === inspection.id);
    const results = new Map(own.map((answer) => [answer.templateItemId, answer.result]));
    const items = versions[inspection.templateVersionId]?.items ?? [];
    return { ...inspection, ...inspectionOutcome(items, (itemId) => results.get(itemId)) };
  });
  return orderBy(scored.filter(isScored), ["submittedAt"], ["desc"]);
}

export function useRecentInspections(storeId: string): ScoredInspection[] {
  const inspections = useScored(useInspectionsStore((mirror) => mirror.records));
  return inspections.filter((inspection) => inspection.storeId === storeId);
}
