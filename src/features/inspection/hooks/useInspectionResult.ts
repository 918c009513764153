import type { InspectionAnswer } from "@/domain/inspection";
import { useLiveRecord } from "@/hooks/useLiveRecord";
import { NOT_FOUND, useLiveRecords } from "@/hooks/useLiveRecords";
import { useWaitingError } from "@/hooks/useWaitingError";
import { useFailedAnswersStore } from "@/stores/lastFailMirrors";
import { useWithOwn } from "@/stores/ownRecords";
import { useInspectionsStore, useScored } from "@/stores/useInspectionsStore";
import { useTemplateVersion } from "./useTemplateVersion";

/** A submitted inspection, from this device or the server. Its items and answers may follow later. */
export function useInspectionResult(id: string) {
  const kept = useInspectionsStore((mirror) => mirror.byId.get(id));
  const live = useLiveRecord("inspections", kept?.grade ? null : id);
  const fromServer = live.record ?? kept;
  const inspection =
    useScored(fromServer ? [fromServer] : []).find((each) => each.id === id) ?? null;
  const template = useTemplateVersion(inspection?.templateVersionId);
  const liveAnswers = useLiveRecords(
    inspection && {
      collection: "inspectionAnswers",
      orgId: inspection.orgId,
      storeIds: [inspection.storeId],
      where: [["inspectionId", "==", id]],
      limit: inspection.itemIds.length,
    },
  );
  const isItsOwn = (answer: InspectionAnswer) => answer.inspectionId === id;
  const answers = useWithOwn("inspectionAnswers", liveAnswers.records ?? []).filter(isItsOwn);
  const keptFails = useFailedAnswersStore((mirror) => mirror.records).filter(isItsOwn);
  function rowsOf(some: InspectionAnswer[]) {
    const byItem = new Map(some.map((answer) => [answer.templateItemId, answer]));
    return template?.items.flatMap((item) => {
      const answer = byItem.get(item.id);
      return answer ? { id: item.id, item, answer } : [];
    });
  }
  const rows = rowsOf(answers);
  const whole = rows !== undefined && answers.length === inspection?.itemIds.length;
  const waitingError = useWaitingError(inspection !== null && !whole);
  return {
    inspection,
    error: fromServer?.status === "draft" ? NOT_FOUND : live.error,
    /** Null until every answer is at hand. */
    rows: whole ? rows : null,
    /** The failed items that the device keeps, with long notes cut short. */
    keptRows: rowsOf(keptFails) ?? [],
    rowsError: liveAnswers.error ?? waitingError,
  };
}

export type AnswerRow = NonNullable<ReturnType<typeof useInspectionResult>["rows"]>[number];
