import { planRefusal, type PlanNeed } from "@/domain/entitlement";
import { AppError, type ErrorCode } from "@/domain/errors";
import { useOrganisation } from "./chain";
import { useOrganisationStore } from "./chainMirrors";
import { useDeviceStore } from "./useDeviceStore";

// The server decides. These only spare people work that it would refuse.

export function requirePlan(need: PlanNeed): void {
  const [org] = useOrganisationStore.getState().records;
  const refusal = org && planRefusal(org, need, Date.now());
  if (refusal) throw new AppError(refusal);
}

export function usePlanRefusal(need: PlanNeed): ErrorCode | null {
  const org = useOrganisation();
  return useDeviceStore(({ now }) => org && planRefusal(org, need, now));
}
