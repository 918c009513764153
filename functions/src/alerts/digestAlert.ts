import { mapAsync, orderBy, partition } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { isOverdue, OUTSTANDING, type Action } from "@/domain/action";
import { digestDueAt, nextDigestDate } from "@/domain/alerts";
import { addDays, dateText } from "@/domain/calendar";
import { planAt } from "@/domain/entitlement";
import type { Organisation } from "@/domain/organisation";
import { canSeeStore, type User } from "@/domain/people";
import { countDuties, undoneCount } from "@/domain/reports/dutyTally";
import { unpackDays } from "@/domain/reports/packedDays";
import { monthOf } from "@/domain/reports/period";
import { counted } from "@/domain/wording";
import { findInOrg, getInOrg, list, recordsOfOrg } from "../platform/database";
import { listWhereIn } from "../platform/listWhereIn";
import { bullets, latestDate, MOST_LISTED, NOBODY, type Alert } from "./alert";
import { leaveMark } from "./marks";
import { momentText } from "./problems";

const MOST_ACTIONS_READ = 2000;

/** A part of the digest. It is left out when it has no lines. */
interface Part {
  heading: string;
  lines: string[];
}

/** A person's morning is that of their first store, and an admin's is the organisation's. */
async function zoneOf(person: User, org: Organisation): Promise<string> {
  const [storeId] = person.role === "admin" ? [] : person.storeIds;
  const store = storeId ? await findInOrg("stores", org.id, storeId) : null;
  return (store ?? org).timezone;
}

function digestAfter(instant: number, zone: string) {
  const date = nextDigestDate(instant, zone);
  return { refId: date, dueAt: digestDueAt(date, zone) };
}

async function actionPart(noun: string, actions: readonly Action[]): Promise<Part> {
  const lines = await mapAsync(actions.slice(0, MOST_LISTED), async (action) => {
    const store = await getInOrg("stores", action.orgId, action.storeId);
    return `${store.name}: ${action.title}, due ${momentText(store, action.dueAt)}`;
  });
  return { heading: counted(actions.length, noun), lines: bullets(lines, actions.length) };
}

async function actionParts(person: User, since: number, now: number): Promise<Part[]> {
  const { docs } = await recordsOfOrg("actions", person.orgId)
    .where("assigneeId", "==", person.id)
    .where("status", "in", OUTSTANDING)
    .orderBy("dueAt")
    .limit(MOST_ACTIONS_READ)
    .get();
  const theirs = docs
    .map((stored) => ({ ...stored.data(), arrivedAt: stored.createTime.toMillis() }))
    .filter(({ storeId }) => canSeeStore(person, storeId));
  const [overdue, inTime] = partition(theirs, (action) => isOverdue(action, now));
  // An older action is new to this person if it has only just synced, or been handed to them.
  const fresh = inTime.filter(
    ({ arrivedAt, history }) =>
      arrivedAt >= since || history.some(({ terms, at }) => terms.assigneeId && at >= since),
  );
  return Promise.all([actionPart("overdue action", overdue), actionPart("new action", fresh)]);
}

async function missedPart(person: User, date: string, now: number): Promise<Part> {
  const ofMonth = recordsOfOrg("rollups", person.orgId).where("month", "==", monthOf(date));
  const rollups = await (person.role === "admin"
    ? list(ofMonth)
    : listWhereIn(ofMonth, "storeId", person.storeIds));
  const misses = rollups
    .flatMap((rollup) => unpackDays(rollup).filter((day) => day.date === date))
    .map((day) => {
      const checks = undoneCount(countDuties([day.checks], now));
      const checklists = undoneCount(countDuties([day.checklists], now));
      return { storeId: day.storeId, checks, checklists, all: checks + checklists };
    })
    .filter(({ all }) => all > 0);
  const worst = orderBy(misses, ["all", "storeId"], ["desc", "asc"]).slice(0, MOST_LISTED);
  const lines = await mapAsync(worst, async ({ storeId, checks, checklists }) => {
    const { name } = await getInOrg("stores", person.orgId, storeId);
    const counts = [
      checks && counted(checks, "temperature check"),
      checklists && counted(checklists, "checklist"),
    ];
    return `${name}: ${counts.filter(Boolean).join(" and ")} on ${dateText(date)}`;
  });
  const total = sumBy(misses, ({ all }) => all);
  return { heading: counted(total, "missed log"), lines: bullets(lines, misses.length) };
}

/** Its cue points at a person, and its marks at dates. Each morning's leaves the next. */
export const digestAlert: Alert = {
  kind: "digest",

  async address(userId, org, now) {
    const person = await findInOrg("users", org.id, userId);
    if (!person) return NOBODY;
    return { people: [person], about: digestAfter(now, await zoneOf(person, org)) };
  },

  async write({ person, org, refIds, now }) {
    // No next mark either, so a lapsed organisation costs nothing until it has a plan again.
    if (planAt(org, now) === "lapsed") return {};
    const zone = await zoneOf(person, org);
    const today = latestDate(refIds);
    // After a move west, this very morning is still to come.
    const next = digestAfter(Math.max(now, digestDueAt(today, zone)), zone);
    await leaveMark(person.id, { orgId: org.id, kind: "digest", ...next }, now);

    const yesterday = addDays(today, -1);
    const [ofActions, missed] = await Promise.all([
      actionParts(person, digestDueAt(yesterday, zone), now),
      missedPart(person, yesterday, now),
    ]);
    const parts = [...ofActions, missed].filter(({ lines }) => lines.length > 0);
    if (parts.length === 0) return {};
    const summary = parts.map(({ heading }) => heading).join(", ");
    return {
      letter: {
        subject: `Your morning, ${dateText(today)}: ${summary}`,
        paragraphs: parts.flatMap(({ heading, lines }) => [`${heading}:`, ...lines]),
        opens: { label: "Open Linewalk", path: "/" },
      },
    };
  },
};
