import { uniq } from "es-toolkit/array";
import { excerpt, standingFails } from "@/domain/lastFail";
import type { RecordQuery } from "@/services/recordQuery";
import { createMirror } from "./createMirror";
import type { Scope } from "./shiftPart";
import { useInspectionsStore } from "./useInspectionsStore";

/** One query for each kept inspection that failed an item which still fails, its last fail first. */
function ofStandingFails<Name extends "inspectionAnswers" | "actions">(
  collection: Name,
  condition: NonNullable<RecordQuery<Name>["where"]>[number],
) {
  return ({ me, storeIds }: Scope): RecordQuery<Name>[] => {
    const { records } = useInspectionsStore.getState();
    const ofStore = records.filter(({ storeId }) => storeId === storeIds[0]);
    const fails = standingFails(ofStore);
    // An earlier fail's action can be the one that fixes it, but its note is never shown.
    const earlier = ofStore.filter(
      ({ failedItemIds }) => collection === "actions" && failedItemIds?.some((id) => fails.has(id)),
    );
    return uniq([...fails.values(), ...earlier]).map(({ id, failedItemIds = [] }) => ({
      ...{ collection, orgId: me.orgId, storeIds },
      where: [["inspectionId", "==", id], condition],
      // A result that fills its limit counts as cut short.
      limit: failedItemIds.length + 1,
    }));
  };
}

/** The notes on the current store's failed items. */
export const useFailedAnswersStore = createMirror<"inspectionAnswers">({
  name: "failedAnswers",
  budgetKB: 20,
  abridge: (answer) => ({ ...answer, note: excerpt(answer.note) }),
  queries: ofStandingFails("inspectionAnswers", ["result", "==", "fail"]),
});

/** Their verified actions. The unresolved ones are kept with the store's others. */
export const useItemFixesStore = createMirror<"actions">({
  name: "itemFixes",
  budgetKB: 28,
  abridge: (action) => ({ ...action, doneNote: excerpt(action.doneNote), history: [] }),
  queries: ofStandingFails("actions", ["status", "==", "verified"]),
});
