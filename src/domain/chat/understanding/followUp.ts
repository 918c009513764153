import { pick } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { Declined, notFollowed } from "../declined";
import { dimensionsOf, isDuty, type Dimension, type Subject } from "../query";
import { emptyMeaning, isOf, type Meaning } from "../reading/meaning";
import { carriedOver, referredTo } from "./carryOver";
import { Clues } from "./clues";
import { adding, joined, namesTopic, over, unshaped, withoutTopic } from "./merging";
import { requireReferents, withPointersResolved } from "./pointers";
import { fittingSubject } from "./subjects";
import type { Thread } from "./thread";

/** Subjects that are two views of the same records. */
const KIN: Partial<Record<Subject, Subject>> = { items: "inspections", checks: "readings" };

const areKin = (one?: Subject | null, other?: Subject) =>
  Boolean(one && other && (KIN[one] ?? one) === (KIN[other] ?? other));

/** A target or an age is always that of something else. */
const hasOwnNoun = (clues: Clues) =>
  clues
    .all("noun")
    .some((noun) => noun !== "age" && (noun !== "target" || clues.meaning.conditions.length === 0));

/** After missed checklists, "which store missed the most?" is still about checklists. */
function testsTheSame({ conditions, facets }: Meaning, { meaning, subject }: Thread): boolean {
  const states = meaning.conditions.map(({ state }) => state);
  if (subject && isDuty(subject)) states.push("missed", "late", "onTime", "done");
  const namesNoOther = dimensionsOf(facets).every((each) => each === "store");
  return (
    namesNoOther && conditions.length > 0 && conditions.every(({ state }) => states.includes(state))
  );
}

function followsOn(clues: Clues, thread: Thread): boolean {
  const { meaning } = clues;
  const asks = clues.hasAny("ask", "stat");
  if (clues.has("also") || referredTo(clues).length > 0 || (thread.awaitsReply && !asks))
    return true;
  if (
    clues.has("refer:records", "refer:thing") &&
    (!meaning.facets.store || meaning.conditions.length > 0) &&
    !clues.hasAny("noun")
  )
    return true;
  if (clues.has("refer:records") && !clues.touches("store", "person")) return true;
  const isUnplaced =
    !clues.touches("store", "person") && !clues.has("chain") && meaning.periods.length === 0;
  if (clues.has("wereThere", "any") && isUnplaced) return true;
  if (clues.has("me") && clues.has("assigned")) return false;
  if (namesTopic(meaning)) {
    // "How many are overdue?" and "at the window?" lack a noun of their own.
    if (!hasOwnNoun(clues) && clues.has("stat:count", "stat:rate") && thread.subject) return true;
    if (!hasOwnNoun(clues) && testsTheSame(meaning, thread)) return true;
    const isPartial =
      !hasOwnNoun(clues) && !clues.touches("store", "person") && !clues.has("chain");
    return (
      isPartial &&
      (meaning.conditions.length > 0
        ? clues.has("stat:count", "stat:rate", "ask:which", "ask:what") &&
          meaning.periods.length === 0 &&
          dimensionsOf(meaning.facets).length === 0
        : !asks)
    );
  }
  const isAmongThem =
    clues.has("by:store") &&
    thread.meaning.marks.includes("by:store") &&
    clues.hasAny("change") &&
    thread.subject;
  const standsAlone =
    clues.has("ask:fix", "ask:manager", "ask:staff", "ask:help") ||
    (clues.has("ask:how") && !clues.has("compare")) ||
    (clues.has("ask:why") &&
      !(clues.has("order:lowest", "order:highest") && thread.subject) &&
      clues.touches("store") &&
      !isEqual(meaning.facets.store, thread.focus.store)) ||
    clues.contrasts().length > 0 ||
    (clues.has("ask:who") &&
      clues.has("order:best", "order:worst") &&
      !namesTopic(thread.meaning) &&
      !thread.subject) ||
    (clues.touches("store") && (clues.hasAny("change") || clues.has("rank")) && !isAmongThem) ||
    (clues.hasAny("by") && clues.hasAny("order") && !namesTopic(thread.meaning)) ||
    clues.has("weHave");
  return !standsAlone;
}

/** A new topic keeps the stores and dates, and within the same records their other narrowings too. */
function withNewTopic(
  earlier: Meaning,
  later: Meaning,
  { subject, focus, record }: Thread,
  keepsShape: boolean,
) {
  const clues = new Clues(later);
  const next = fittingSubject(clues);
  const isKin = next && subject ? areKin(next, subject) : clues.has("noun:target");
  // "Was an action raised?" asks about one record's actions, which no query picks out.
  const isOfOne =
    (focus.day && clues.has("raised", "past")) ||
    ((record || clues.has("assigned")) && clues.has("refer:thing"));
  if (isOfOne && next === "actions" && !clues.touches("item", "equipment")) notFollowed();
  const kept: Dimension[] =
    (isKin && !clues.has("me")) || clues.has("also", "refer:person") ? ["person"] : [];
  if (referredTo(clues).includes("equipment")) kept.push("equipment");
  if (clues.has("refer:thing")) kept.push("item", "equipment");
  if (isKin && !clues.has("refer:place"))
    kept.push(
      "equipment",
      ...(clues.has("car", "ticket") ? [] : (["lane"] as const)),
      "checklist",
      "food",
      "dish",
      ...(next ? (["part", "weekday"] as const) : []),
    );
  if (next === "items") kept.push("category");
  const base = withoutTopic(earlier, keepsShape, ...kept);
  const isSameVisit =
    isKin &&
    earlier.marks.includes("lastVisit") &&
    !clues.has("noun:inspection", "stat:mean") &&
    !clues.hasAny("change") &&
    !clues.has("order:most", "repeat");
  if (isSameVisit) Object.assign(base, { marks: [...base.marks, "lastVisit"], most: earlier.most });
  // "And checklists?" asks the same of another kind of log.
  if (next && subject && isDuty(next) && isDuty(subject) && clues.has("also")) {
    base.conditions = earlier.conditions;
    base.marks.push(...earlier.marks.filter((mark) => isOf(mark, "stat")));
  }
  const merged = over(base, later);
  const undated = { ...merged, periods: later.periods };
  const isOfTarget =
    clues.all("noun").join() === "target" && later.conditions.length === 0 && !clues.has("compare");
  return clues.has("order:latest") || isOfTarget ? [undated] : [merged, undated];
}

/** A whole question that names no stores is still about those under discussion. */
function inSameScope(clues: Clues, thread: Thread, today: string): Meaning[] {
  const { meaning } = clues;
  const isOrdered =
    clues.all("order").some((order) => order !== "latest" && order !== "earliest") &&
    !clues.has("vague", "comparative");
  const isOfParts =
    clues.hasAny("by") || clues.has("noun:item", "noun:problem", "ask:fix") || clues.says("failed");
  const isSameRecords = areKin(fittingSubject(clues), thread.subject);
  const isOfAll =
    // With other records and other dates, nothing is left of the question before.
    (thread.subject &&
      fittingSubject(clues) &&
      !isSameRecords &&
      meaning.periods.length > 0 &&
      !clues.has("refer:place")) ||
    clues.touches("store", "person") ||
    clues.has("chain", "us", "weHave", "me", "peers", "rank", "ask:help") ||
    (clues.has("overall") && !thread.meaning.facets.category) ||
    (isOrdered &&
      (clues.has("ask:who") || (!isOfParts && fittingSubject(clues) !== thread.subject)) &&
      (thread.meaning.facets.store?.length ?? 1) === 1);
  if (thread.awaitsReply || meaning.facets.store || meaning.facets.person) return [meaning];
  const isOfThen =
    clues.has("past", "comparative") ||
    (isSameRecords && !clues.has("now", "present", "weHave") && thread.subject !== "actions") ||
    clues.says("failed") ||
    !clues.hasAny("ask", "stat") ||
    (isOrdered && !namesTopic(meaning) && !clues.has("ask:fix"));
  // "This month" still holds in the present tense, except for a grade or a temperature.
  const wantsLatest =
    clues.has("noun:grade", "noun:temperature", "assigned") && meaning.conditions.length === 0;
  const periods = thread.meaning.periods.filter(
    ({ from, to }) =>
      isOfThen || (!wantsLatest && !clues.has("ask:fix") && from < to && to >= today),
  );
  if (isOfAll) return withNewTopic({ ...emptyMeaning(), periods }, meaning, thread, false);

  const marks = thread.meaning.marks.filter((mark) => mark !== "ever");
  const keepsShape = !clues.hasAny("ask", "stat", "by") && marks.includes("compare");
  return withNewTopic({ ...thread.meaning, marks, periods }, meaning, thread, keepsShape);
}

function followUpReadings(clues: Clues, thread: Thread, today: string): Meaning[] {
  const { meaning } = clues;
  if (thread.subject === "signals" && clues.has("ask:who") && !namesTopic(meaning))
    throw new Declined(
      "I can’t answer that: a signal names no person. Open one to see its records.",
    );
  const earlier = carriedOver(thread, clues);
  if (clues.has("refer:person") && !earlier.facets.person) requireReferents(meaning);
  const later = joined(earlier, meaning, today);
  const hasOwnShape = clues.hasAny("ask", "stat", "by") || clues.has("compare");
  // "And which got worse?" chooses among the same groups.
  const chooses =
    clues.hasAny("change") ||
    clues.has("none") ||
    meaning.bounds.length + meaning.conditions.length > 0;
  const isReordered =
    ((clues.hasAny("order") && !(clues.has("vague") && thread.query?.form === "why")) ||
      (clues.has("ask:which") && chooses && thread.meaning.marks.includes("by:store"))) &&
    !clues.hasAny("by") &&
    !clues.has("ask:when", "ask:who", "compare", "change:trend", "noun:reading");
  const isListed = clues.has("ask:which", "ask:what", "ask:when") && !clues.hasAny("by");
  const reshaped = hasOwnShape && !isReordered ? unshaped(earlier) : earlier;
  const dropsStat = isListed && !clues.has("order:most", "order:least");
  const marks = reshaped.marks.filter(
    (mark) => !(dropsStat && isOf(mark, "stat") && mark !== "stat:rate"),
  );
  // "In which categories?" is still about the change.
  if (clues.hasAny("by") && !clues.hasAny("order", "stat") && !clues.has("rank"))
    marks.push(...thread.meaning.marks.filter((mark) => isOf(mark, "change")));
  // After "did it pass?", "the one before" is shown beside it, whichever of them passed.
  const isOfTwoVisits =
    thread.subject === "inspections" && clues.has("lastVisit") && clues.has("change:any");
  const sameTopic = over(
    { ...reshaped, marks, ...(isOfTwoVisits && { conditions: [], bounds: [] }) },
    later,
  );
  const newTopic = withNewTopic(earlier, later, thread, !hasOwnShape);

  if (clues.has("ask:manager", "ask:staff") || (clues.has("assigned") && !thread.subject))
    return newTopic;
  if (clues.has("ask:fix") && !clues.has("refer:thing", "refer:records")) return newTopic;
  // "Which store is fastest?" makes sense by itself after a question about flags.
  if (!namesTopic(meaning))
    return clues.hasAny("order") && clues.has("by:store", "ask:who")
      ? [
          sameTopic,
          ...[pick(earlier.facets, ["lane"]), {}].map((lane) =>
            adding({ ...meaning, periods: sameTopic.periods }, lane),
          ),
        ]
      : [sameTopic];
  if (clues.has("refer:records")) return [sameTopic];
  if (fittingSubject(clues) === "items" && thread.subject !== "items") return newTopic;
  // After its actions, "and is the freezer OK?" is about its readings.
  const asksAfter =
    clues.has("ask:how") &&
    !clues.has("compare") &&
    thread.subject === "actions" &&
    fittingSubject(clues) !== "actions";
  if (hasOwnNoun(clues) || asksAfter) return newTopic;
  const isOfThose = clues.hasAny("stat") && clues.dimensions().length === 0;
  return isOfThose ? [sameTopic] : [sameTopic, ...newTopic];
}

/** The question that the coach asked about, with the reply filled in. */
function completed(reply: Clues, { meaning, focus }: Thread): Meaning {
  const isSameStore = reply.has("refer:place", "also") && !reply.has("chain") && focus.store;
  const { facets, periods } = reply.meaning;
  const names = dimensionsOf(facets).length + periods.length > 0 || namesTopic(reply.meaning);
  if ((!names && !isSameStore && !reply.has("chain")) || reply.has("refer:thing", "refer:records"))
    notFollowed();
  const marks = meaning.marks.filter((mark) => mark !== "noun:safety");
  return over(
    { ...meaning, marks, facets: { ...(isSameStore && focus), ...meaning.facets } },
    reply.meaning,
  );
}

/** What a question may mean after the one before it, likeliest first. */
export function readingsOf(said: Meaning, thread: Thread | null, today: string): Meaning[] {
  const meaning = withPointersResolved(said, thread, today);
  const clues = new Clues(meaning);
  const isWhole =
    clues.has("by:store", "any") &&
    clues.hasAny("noun", "order", "change") &&
    !clues.has("also", "refer:thing", "refer:records");
  // After "Elm's sales", "its inspections" needs only the store.
  const needsOnlyStore =
    thread?.meaning.facets.store &&
    (clues.hasAny("noun") || clues.has("ask:fix", "ask:manager", "ask:staff", "assigned")) &&
    !clues.has("also", "refer:records");
  if (thread?.declined && !needsOnlyStore && followsOn(clues, thread) && !isWhole)
    throw new Declined(
      "I can’t answer that, since it builds on a question that I did not answer. Ask it in full.",
    );
  if (!thread) return [requireReferents(meaning)];
  if (thread.declined || !followsOn(clues, thread)) return inSameScope(clues, thread, today);
  return thread.awaitsReply ? [completed(clues, thread)] : followUpReadings(clues, thread, today);
}
