import { maxBy } from "es-toolkit/array";
import type { Action } from "@/domain/action";
import type { User } from "@/domain/people";
import { leaveCue } from "../../functions/src/alerts/marks";

/** These would fill the terminal each morning. Anyone can turn them on again in their profile. */
export function withoutRegularMail(person: User): User {
  return { ...person, mutedAlerts: ["digest", "weekly"] };
}

/** The history is written with triggers off, so only its latest flag is mailed. */
export async function cueOneAlert(actions: readonly Action[], now: number): Promise<void> {
  const flags = actions.filter(({ sourceType }) => sourceType === "templog");
  const latest = maxBy(flags, ({ createdAt }) => createdAt);
  if (latest) await leaveCue({ orgId: latest.orgId, kind: "flag", refId: latest.id, dueAt: now });
}
