import { rechecksOf } from "@/domain/exposure";
import type { OpenDays } from "@/domain/rounds";
import { useActiveEquipment } from "@/stores/chain";
import { usePlanRefusal } from "@/stores/plan";

/** None while the plan is lapsed, when no reading can be saved. */
export function useRechecks(storeId: string, days: OpenDays) {
  const equipment = useActiveEquipment(storeId);
  return usePlanRefusal("write") ? [] : rechecksOf(days, equipment);
}
