import { counted } from "@/domain/wording";
import { useInspectionActions } from "@/features/actions/hooks/useInspectionActions";
import { usePeopleOf } from "@/features/people/hooks/usePeople";
import { useTask } from "@/hooks/useTask";
import { raiseForItems, usualAssigneeId } from "@/stores/acting";
import { useStoreById } from "@/stores/chain";
import type { ScoredInspection } from "@/stores/useInspectionsStore";
import { toast } from "@/ui/toast";
import type { AnswerRow } from "./useInspectionResult";

export type ItemRaising = ReturnType<typeof useRaising>;

/** The actions of an inspection's failed items, and the step that raises those still lacking. */
export function useRaising(inspection: ScoredInspection, failed: AnswerRow[]) {
  const found = useStoreById(inspection.storeId);
  const store = failed.length > 0 && !found?.archived ? found : null;
  const actions = useInspectionActions(inspection);
  const { people, loading } = usePeopleOf(store ? [store.id] : []);
  const { run, busy } = useTask(async (chosen: AnswerRow[]) => {
    if (!store) return;
    const assigneeId = usualAssigneeId(store, people);
    await raiseForItems(store, chosen, assigneeId);
    const name = people.find(({ id }) => id === assigneeId)?.displayName ?? "you";
    toast(`${counted(chosen.length, "action")} raised for ${name}`);
  });
  const raisable = store && !loading ? failed.filter(({ id }) => !actions.has(id)) : [];
  return { actions, raisable, raise: run, busy };
}
