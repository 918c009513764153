import { omit, pick } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { askBack, Declined, notFollowed } from "../declined";
import { dimensionsOf, type Dimension, type Subject } from "../query";
import { isOf, type Meaning } from "../reading/meaning";
import { Clues } from "./clues";
import { joined, namesTopic, over, unshaped, withoutTopic } from "./merging";
import { fittingSubject } from "./subjects";
import { requireReferents, withPointersResolved, type Thread } from "./thread";

/** Subjects that are two views of the same records. */
const KIN: Partial<Record<Subject, Subject>> = { items: "inspections", checks: "readings" };

/** The dimensions that the question's pronouns point to, unless it names them itself. */
function referredTo(clues: Clues): Dimension[] {
  const isPlaced = clues.touches("store", "person") || clues.has("ask:who", "chain");
  const isCompared = clues.has("compare", "peers", "rank") && clues.contrasts().length === 0;
  const isBare = clues.has("ask:why", "ask:when") && !namesTopic(clues.meaning);
  if (clues.has("refer:person") && !clues.touches("person")) return ["person"];
  if (isPlaced && !isCompared) return [];
  if (clues.has("refer:thing") || isBare)
    return ["store", "person", "item", "category", "equipment", "lane", "part"];
  const asksToSee = clues.has("refer:records") && clues.all("by").length === 0;
  return clues.has("refer:place") || asksToSee ? ["store", "person"] : [];
}

/** The part of the last answer's focus that the question is about. */
function pointedAt({ focus, subject }: Thread, clues: Clues) {
  // Whoever made a record, or runs a store, is "he" or "she", and never "it" or "there".
  const isBystander = (focus.day && focus.store) || !subject;
  const known = isBystander && !clues.has("refer:person") ? omit(focus, ["person"]) : focus;
  const asksWithin =
    clues.all("by").length > 0 && clues.all("order").length === 0 && !namesTopic(clues.meaning) && !clues.has("each", "also", "rank", "chain", "compare", "none");
  if (asksWithin) return omit(known, clues.all("by"));
  const isAcrossStores = clues.has("refer:thing") && clues.has("by:store");
  return pick(known, isAcrossStores ? ["item", "category"] : referredTo(clues));
}

/** What "all stores", "all day" and "overall" stop narrowing by. */
function widenedBy(clues: Clues, { facets }: Meaning): Dimension[] {
  const widened = clues.all("by");
  if (clues.has("chain") && !clues.has("compare")) widened.push("store");
  if (clues.has("allDay")) widened.push("part");
  if (!clues.has("overall") || widened.length > 0) return widened;
  if (facets.part || facets.weekday || facets.category) return ["part", "weekday", "category"];
  const [only, another] = dimensionsOf(omit(facets, clues.has("refer:place") ? ["store"] : []));
  if (another) notFollowed();
  return only && facets[only]?.length === 1 ? [only] : [];
}

/** The earlier question, less what the later one moves away from. */
function carriedOver(thread: Thread, clues: Clues): Meaning {
  const { meaning, focus } = thread;
  const pointed = pointedAt(thread, clues);
  const named = dimensionsOf({ ...pointed, ...clues.meaning.facets });
  const earlier = new Clues(meaning);
  const isNarrowed =
    dimensionsOf(pointed).length > 0 ||
    named.some(
      (each) => earlier.has(`by:${each}`) || earlier.contrasts().includes(each) || each in focus,
    ) ||
    (clues.has("chain") && earlier.has("by:store"));
  const base = isNarrowed
    ? { ...unshaped(meaning), marks: [...unshaped(meaning).marks, ...countOrFigure(earlier)] }
    : meaning;
  const kept =
    clues.has("rank", "peers") && clues.all("refer").length > 0
      ? base.facets
      : omit(base.facets, widenedBy(clues, meaning));
  return { ...base, facets: { ...kept, ...pointed } };
}

/** "Who did the most?" narrowed to one person asks how many. */
function countOrFigure(earlier: Clues): Mark[] {
  if (earlier.all("change").length > 0) return ["change:trend"];
  const isCount =
    earlier.has("order:most", "order:least") &&
    namesTopic(earlier.meaning) &&
    !earlier.has("noun:risk");
  if (isCount) return ["stat:count"];
  if (earlier.has("order:fastest", "order:slowest")) return ["stat:duration"];
  if (earlier.has("order:latest")) return ["order:latest"];
  return earlier.has("ask:fix") ? ["ask:fix"] : ["ask:how"];
}

function followsOn(clues: Clues, thread: Thread): boolean {
  const { meaning } = clues;
  const asks = clues.all("ask").length + clues.all("stat").length > 0;
  if (clues.has("also") || referredTo(clues).length > 0 || (thread.awaitsReply && !asks))
    return true;
  if (
    clues.has("refer:records", "refer:thing") &&
    !meaning.facets.store &&
    clues.all("noun").length === 0
  )
    return true;
  if (clues.has("refer:records") && !clues.touches("store", "person")) return true;
  const isUnplaced =
    !clues.touches("store", "person") && !clues.has("chain") && meaning.periods.length === 0;
  if (clues.has("wereThere", "any") && isUnplaced) return true;
  if (namesTopic(meaning)) {
    // "How many are overdue?" and "at the window?" lack a noun of their own.
    const isPartial =
      clues.all("noun").length === 0 && !clues.touches("store", "person") && !clues.has("chain");
    return (
      isPartial &&
      (meaning.conditions.length > 0
        ? clues.has("stat:count", "stat:rate", "ask:which", "ask:what") &&
          meaning.periods.length === 0 &&
          dimensionsOf(meaning.facets).length === 0
        : !asks)
    );
  }
  const standsAlone =
    clues.has("ask:fix", "ask:manager", "ask:staff", "ask:help") ||
    (clues.has("ask:how") && !clues.has("compare")) ||
    (clues.has("ask:why") &&
      clues.touches("store") &&
      !isEqual(meaning.facets.store, thread.focus.store)) ||
    clues.contrasts().length > 0 ||
    (clues.has("ask:who") &&
      clues.has("order:best", "order:worst") &&
      thread.meaning.facets.store) ||
    (clues.touches("store") && (clues.all("change").length > 0 || clues.has("rank"))) ||
    (clues.all("by").length > 0 && clues.all("order").length > 0 && !namesTopic(thread.meaning)) ||
    clues.has("weHave");
  return !standsAlone;
}

/** A new topic keeps the stores and dates, and within the same records their other narrowings too. */
function withNewTopic(earlier: Meaning, later: Meaning, { subject }: Thread, keepsShape: boolean) {
  const clues = new Clues(later);
  const next = fittingSubject(clues);
  const isKin = next && subject ? (KIN[next] ?? next) === (KIN[subject] ?? subject) : clues.has("noun:target");
  const kept: Dimension[] = isKin || clues.has("also", "refer:person") ? ["person"] : [];
  if (clues.has("refer:thing")) kept.push("item", "equipment");
  if (isKin && !clues.has("refer:place"))
    kept.push("equipment", "lane", "checklist", "food", ...(next ? (["part", "weekday"] as const) : []));
  if (next === "items") kept.push("category");
  const base = withoutTopic(earlier, keepsShape, ...kept);
  const isSameVisit = isKin && earlier.marks.includes("lastVisit") && !clues.has("noun:inspection", "stat:mean") && clues.all("change").length === 0 && !clues.has("order:most", "repeat");
  if (isSameVisit) Object.assign(base, { marks: [...base.marks, "lastVisit"], most: earlier.most });
  const merged = over(base, later);
  const undated = { ...merged, periods: later.periods };
  return clues.has("order:latest") ? [undated] : [merged, undated];
}

/** A whole question that names no stores is still about those under discussion. */
function inSameScope(clues: Clues, thread: Thread): Meaning[] {
  const { meaning } = clues;
  const isOrdered = clues.all("order").some((order) => order !== "latest" && order !== "earliest") && !clues.has("vague", "comparative");
  const isOfParts = clues.all("by").length > 0 || clues.has("noun:item", "noun:problem", "ask:fix") || clues.says("failed");
  const isOfAll =
    clues.touches("store", "person") ||
    clues.has("chain", "us", "weHave", "me", "peers", "rank", "ask:help") ||
    (clues.has("overall") && !thread.meaning.facets.category) ||
    (isOrdered && (clues.has("ask:who") || !isOfParts) && thread.meaning.facets.store?.length === 1);
  if (isOfAll || thread.awaitsReply) return [meaning];
  if (thread.meaning.facets.store && meaning.periods.length > 0)
    askBack("For the same store as before, or for all your stores?", ["The same store", "All stores"]);
  const periods = clues.has("past") || clues.says("failed") || clues.all("ask").length === 0 ? thread.meaning.periods : [];
  const marks = thread.meaning.marks.filter((mark) => mark !== "ever");
  const keepsShape = clues.all("ask").length + clues.all("stat").length + clues.all("by").length === 0 && marks.includes("compare");
  return withNewTopic({ ...thread.meaning, marks, periods }, meaning, thread, keepsShape);
}

function followUpReadings(clues: Clues, thread: Thread, today: string): Meaning[] {
  const { meaning } = clues;
  const earlier = carriedOver(thread, clues);
  if (clues.has("refer:person") && !earlier.facets.person) requireReferents(meaning);
  const later = joined(earlier, meaning, today);
  const hasOwnShape =
    clues.all("ask").length + clues.all("stat").length + clues.all("by").length > 0 ||
    clues.has("compare");
  const isReordered =
    clues.all("order").length > 0 &&
    clues.all("by").length === 0 &&
    !clues.has("ask:when", "ask:who", "compare");
  const isListed = clues.has("ask:which", "ask:what", "ask:when") && clues.all("by").length === 0;
  const reshaped = hasOwnShape && !isReordered ? unshaped(earlier) : earlier;
  const dropsStat = isListed && !clues.has("order:most", "order:least");
  const marks = reshaped.marks.filter((mark) => !(dropsStat && isOf(mark, "stat") && mark !== "stat:rate"));
  const sameTopic = over({ ...reshaped, marks }, later);
  const newTopic = withNewTopic(earlier, later, thread, !hasOwnShape);

  if (clues.has("ask:manager", "ask:staff")) return newTopic;
  if (clues.has("ask:fix") && !clues.has("refer:thing", "refer:records")) return newTopic;
  // "Which store is fastest?" makes sense by itself after a question about flags.
  if (!namesTopic(meaning))
    return clues.all("order").length > 0 && clues.has("by:store", "ask:who") ? [sameTopic, meaning] : [sameTopic];
  if (clues.has("refer:records")) return [sameTopic];
  return clues.all("noun").length > 0 ? newTopic : [sameTopic, ...newTopic];
}

/** What a question may mean after the one before it, likeliest first. */
export function readingsOf(said: Meaning, thread: Thread | null, today: string): Meaning[] {
  const meaning = withPointersResolved(said, thread);
  const clues = new Clues(meaning);
  if (thread?.declined && followsOn(clues, thread) && !clues.has("by:store", "any"))
    throw new Declined("I can’t answer that, since it builds on a question that I did not answer. Ask it in full.");
  if (!thread || thread.declined) return [requireReferents(meaning)];
  if (!followsOn(clues, thread)) return inSameScope(clues, thread);
  if (!thread.awaitsReply) return followUpReadings(clues, thread, today);

  const marks = thread.meaning.marks.filter((mark) => mark !== "noun:safety");
  const facets = { ...(clues.has("refer:place", "also") && !clues.has("chain") && thread.focus), ...thread.meaning.facets };
  const completed = over({ ...thread.meaning, marks, facets }, meaning);
  // A reply that says nothing, such as "the other", leaves the question open.
  if (isEqual(omit(completed, ["marks"]), omit(over(thread.meaning, thread.meaning), ["marks"])) && !clues.has("chain") && !namesTopic(meaning)) notFollowed();
  return [completed];
}
