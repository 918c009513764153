import { receivesAlert } from "@/domain/alerts";
import { planAt } from "@/domain/entitlement";
import { restoredAt } from "@/domain/food/foodFlag";
import type { AlertKind } from "@/domain/people";
import { activeMembers } from "../people/changeMember";
import { pagesOf } from "../platform/database";
import { reaction } from "../platform/trigger";
import { canEscalate } from "./escalationAlert";
import { leaveCue } from "./marks";

const cue = (kind: AlertKind, { id: refId, orgId }: { id: string; orgId: string }, dueAt: number) =>
  leaveCue({ orgId, kind, refId, dueAt });

/** A trigger only leaves a cue, so no record ever waits for the mail server. */
export const leaveCues = [
  reaction("actions", async ({ record: action, before, receivedAt }) => {
    const restored = before && restoredAt(action) > restoredAt(before);
    if ((!before || restored) && ["templog", "foodlog"].includes(action.sourceType))
      await cue("flag", action, receivedAt);
    if (!canEscalate(action)) return;
    if (restored || !(before && canEscalate(before) && before.dueAt === action.dueAt))
      await cue("escalation", action, receivedAt);
  }),

  reaction("inspections", async ({ record, before, receivedAt }) => {
    if (record.criticalFail && !before?.criticalFail) await cue("flag", record, receivedAt);
  }),

  reaction("users", async ({ record: person, before, receivedAt }) => {
    const hadDigests = before?.orgId === person.orgId && receivesAlert(before, "digest");
    if (receivesAlert(person, "digest") && !hadDigests) await cue("digest", person, receivedAt);
  }),

  reaction("organisations", async ({ record: org, before, receivedAt }) => {
    const plan = planAt(org, receivedAt);
    if (plan === "trial" && org.entitledUntil !== before?.entitledUntil)
      await cue("trial", org, receivedAt);
    if (plan === "lapsed" || !before || planAt(before, receivedAt) !== "lapsed") return;
    const digest = { orgId: org.id, kind: "digest", dueAt: receivedAt } as const;
    for await (const people of pagesOf(activeMembers(org.id).select()))
      await leaveCue(...people.map(({ id }) => ({ ...digest, refId: id })));
  }),

  // The chain's note stands for its stores' too.
  reaction("coachNotes", async ({ record: { kind, storeId, status, orgId, date }, receivedAt }) => {
    if (kind === "weekly" && storeId === null && status !== "pending")
      await cue("weekly", { id: date, orgId }, receivedAt);
  }),
];
