import { without } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { notFollowed } from "../declined";
import { dimensionsOf } from "../query";
import { type Mark, type Meaning } from "../reading/meaning";
import { whole } from "../reading/periods";
import { Clues } from "./clues";
import { adding } from "./merging";
import { fittingSubject } from "./subjects";
import type { Thread } from "./thread";

/** "An action for it" is one about the item or the equipment under discussion. */
export function withThingToFix(meaning: Meaning, { focus, meaning: earlier }: Thread): Meaning {
  if (!meaning.marks.includes("forIt")) return meaning;
  const things = pick({ ...focus, ...earlier.facets }, ["store", "item", "equipment", "title"]);
  if (dimensionsOf(things).every((each) => each === "store")) notFollowed();
  const marks = without(meaning.marks, "forIt", "refer:thing");
  return adding({ ...meaning, marks }, things, ...(things.store ? [] : (["chain"] as const)));
}

/** "What did the inspector write?" is of the fails under discussion. */
export function withNotedFails(meaning: Meaning, { subject }: Thread): Meaning {
  if (!meaning.marks.includes("notes") || dimensionsOf(meaning.facets).length > 0) return meaning;
  return subject === "items" || subject === "inspections"
    ? adding(meaning, {}, "refer:records")
    : notFollowed();
}

/** After an inspection, or anything about one, "the one before" is its store's inspection before. */
export function withEarlierVisit(meaning: Meaning, { record, meaning: earlier }: Thread): Meaning {
  const [clues, before] = [new Clues(meaning), new Clues(earlier)];
  const asksForIt =
    (clues.has("lastVisit") && clues.has("change:any")) ||
    (clues.has("before") && !clues.has("dayBefore", "weekBefore", "monthBefore"));
  const wasLatest =
    before.has("lastVisit", "order:latest", "now") || earlier.periods[0]?.unit === "day";
  const isPlain =
    meaning.periods.length + meaning.conditions.length + clues.dimensions().length === 0;
  if (!asksForIt || !wasLatest || !isPlain || record?.subject !== "inspections") return meaning;
  if (
    before.touches("item", "category", "grade") ||
    (before.has("order:latest") && earlier.conditions.length > 0)
  )
    notFollowed();
  const marks: Mark[] = ["ask:which", "noun:inspection", "lastVisit", "change:any"];
  return {
    ...meaning,
    facets: record.facets,
    marks:
      before.has("noun:item") && !clues.has("noun:score", "comparative")
        ? [...marks, "withFails"]
        : marks,
  };
}

/** "What failed?", after one inspection was picked out. */
export function withVisit(meaning: Meaning, { focus, record, meaning: earlier }: Thread): Meaning {
  if (record?.subject !== "inspections" || meaning.periods.length > 0) return meaning;
  const clues = new Clues(meaning);
  const goesWithoutSaying =
    (focus.day || (clues.hasAny("refer") && !clues.says("critical"))) &&
    (fittingSubject(clues) === "items" || clues.touches("category")) &&
    !clues.has("chain", "ever", "repeat", "order:most") &&
    !new Clues(earlier).has("lastVisit", "noun:item");
  const isOfOthers =
    clues.touches("store") || clues.has("lastVisit", "compare") || clues.hasAny("change");
  if (isOfOthers || !(goesWithoutSaying || clues.has("refer:record"))) return meaning;
  const marks = without(meaning.marks, "refer:record");
  if (!isEqual(earlier.facets.store, record.facets.store)) marks.push("ofItsStore");
  return adding({ ...meaning, marks, periods: [whole("day", record.range.from)] }, record.facets);
}

/** "That flag" is among the last answer's records. No query finds again the few that it picked. */
export function withRecords(
  meaning: Meaning,
  { listed, record, meaning: earlier }: Thread,
): Meaning {
  const [clues, before] = [new Clues(meaning), new Clues(earlier)];
  const werePicked =
    before.hasAny("order") && !before.has("lastVisit", "vague", "comparative") && !listed?.length;
  const isOfATie =
    !record && clues.has("refer:thing") && clues.has("past") && clues.has("ask:who", "ask:whether");
  if (werePicked && (isOfATie || (earlier.most && clues.has("refer:records")))) notFollowed();
  if (werePicked || !clues.has("refer:record")) return meaning;
  return adding({ ...meaning, marks: without(meaning.marks, "refer:record") }, {}, "refer:records");
}
