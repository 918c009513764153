import type { Transaction } from "firebase-admin/firestore";
import { planRefusal, type PlanNeed } from "@/domain/entitlement";
import { AppError } from "@/domain/errors";
import type { Organisation } from "@/domain/organisation";
import { getInOrg } from "../platform/database";

/** The organisation, if its plan allows this now. */
export async function requirePlan(
  orgId: string,
  need: PlanNeed,
  now: number,
  transaction?: Transaction,
): Promise<Organisation> {
  const org = await getInOrg("organisations", orgId, orgId, transaction);
  const refusal = planRefusal(org, need, now);
  if (refusal) throw new AppError(refusal);
  return org;
}
