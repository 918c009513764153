import { toMerged } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import type { CollectionName, Records } from "@/domain/collections";
import { canStillSync } from "@/domain/entitlement";
import type { ErrorCode } from "@/domain/errors";
import { canSeeStore } from "@/domain/people";
import type { RecordWrite, Work } from "./outboxUnit";

/** An archived store takes these on any plan. */
const FOLLOW_UPS: CollectionName[] = ["actionEvents", "photos"];

/** The server's copy, or undefined if there is none that the author may read. */
type Peek = <Name extends CollectionName>(
  name: Name,
  id: string,
) => Promise<Records[Name] | undefined>;

// The server may correct a record, but never its deviceAt. Two devices can stamp one inspection
// with the same deviceAt, though, so there the content has to match too.
function hasLanded({ collection, record, remove }: RecordWrite, stored?: { deviceAt: number }) {
  if (remove || stored?.deviceAt !== record.deviceAt) return false;
  const holds = (fields: object) => isEqual(toMerged(stored, fields), stored);
  if (collection === "inspectionAnswers") return holds(record);
  if (collection !== "inspections") return true;
  return holds({ status: record.status, draft: record.draft, itemIds: record.itemIds });
}

/** Why the server refused this work, or null if it has it already. */
export async function diagnoseRefusal(
  { writes: [main, ...others] }: Work,
  userId: string,
  peek: Peek,
): Promise<ErrorCode | null> {
  const { collection, record } = main;
  const [stored, me, org] = await Promise.all([
    peek(collection, record.id),
    peek("users", userId),
    peek("organisations", record.orgId),
  ]);
  if (hasLanded(main, stored)) {
    const copies = await Promise.all(
      others.map((write) => peek(write.collection, write.record.id)),
    );
    if (others.every((write, index) => hasLanded(write, copies[index]))) return null;
  }
  if (stored && "status" in stored && stored.status === "submitted") return "already-submitted";
  if (!me || me.disabled) return "account-disabled";
  if (!org || !canSeeStore(me, record.storeId)) return "store-unassigned";
  const beganAt = "startedAt" in record ? record.startedAt : record.deviceAt;
  if (!canStillSync(org, beganAt, Date.now())) return "plan-lapsed";
  if (org.plan !== "starter" || FOLLOW_UPS.includes(collection)) return "write-refused";
  return (await peek("stores", record.storeId))?.archived ? "store-archived" : "write-refused";
}
