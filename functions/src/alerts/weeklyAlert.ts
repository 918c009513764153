import { mapAsync } from "es-toolkit/array";
import { addDays, dateText, localDate, MINUTE } from "@/domain/calendar";
import { noteParagraphs } from "@/domain/coach/noteMarkdown";
import type { CoachNote } from "@/domain/coachNote";
import { planRefusal } from "@/domain/entitlement";
import { nameOf, type User } from "@/domain/people";
import { counted } from "@/domain/wording";
import { weeklyRuns } from "../coach/weeklyRuns";
import { findInOrg, getInOrg, list, recordsOfOrg } from "../platform/database";
import { listWhereIn } from "../platform/listWhereIn";
import { managersAndAdmins } from "../stores/findStoreManager";
import { latestDate, NOBODY, type Alert } from "./alert";

const MOST_SUMMARIES = 10;

/** The chain's summary for an admin, and their stores' for a manager. */
async function summariesFor(person: User, monday: string): Promise<CoachNote[]> {
  const ofWeek = recordsOfOrg("coachNotes", person.orgId)
    .where("kind", "==", "weekly")
    .where("date", "==", monday);
  const notes = await (person.role === "admin"
    ? list(ofWeek.where("storeId", "==", null))
    : listWhereIn(ofWeek, "storeId", person.storeIds));
  return notes.filter(({ status }) => status === "ready");
}

/** A note holds ids and no names, so a first reading finds whom to look up. */
async function paragraphsOf({ orgId, body }: CoachNote): Promise<string[]> {
  const mentioned = new Set<string>();
  noteParagraphs(body, (userId) => {
    mentioned.add(userId);
    return userId;
  });
  const people = await mapAsync([...mentioned], (userId) => findInOrg("users", orgId, userId));
  return noteParagraphs(body, (id) => nameOf(people.find((each) => each?.id === id) ?? undefined));
}

/** Points at the Monday after the week. */
export const weeklyAlert: Alert = {
  kind: "weekly",

  async address(monday, org, now) {
    // When several weeks are written to catch up, only the latest is news.
    if (addDays(monday, 7) <= localDate(now, org.timezone)) return NOBODY;
    const beingWritten = (await weeklyRuns().doc(org.id).get()).data()?.monday;
    if (beingWritten === monday) return { askAgainAt: now + MINUTE };
    return { people: await managersAndAdmins(org.id) };
  },

  async write({ person, org, refIds, now }) {
    if (planRefusal(org, "pro", now)) return {};
    const monday = latestDate(refIds);
    const notes = await summariesFor(person, monday);
    const [first, second] = notes;
    if (!first) return { moot: refIds };
    const placeOf = async ({ storeId }: CoachNote) =>
      (storeId ? await getInOrg("stores", org.id, storeId) : org).name;
    const sections = await mapAsync(notes.slice(0, MOST_SUMMARIES), async (note) => [
      ...(second ? [`— ${await placeOf(note)} —`] : []),
      ...(await paragraphsOf(note)),
    ]);
    const rest = notes.length - sections.length;
    if (rest > 0) sections.push([`And ${counted(rest, "more store")} in Linewalk.`]);
    const place = second ? counted(notes.length, "store") : await placeOf(first);
    return {
      letter: {
        subject: `The week to ${dateText(addDays(monday, -1))} at ${place}`,
        paragraphs: sections.flat(),
        opens: second
          ? { label: "Open the summaries", path: "/coach" }
          : { label: "Open the summary", path: `/weekly/${first.id}` },
      },
    };
  },
};
