import { without } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { notFollowed } from "../declined";
import { dimensionsOf, isTime, type Facets } from "../query";
import { type Meaning } from "../reading/meaning";
import { Clues } from "./clues";
import { adding, namesTopic } from "./merging";
import type { Thread } from "./thread";

/** "The last one" is the foot of a list, or else the latest record. */
export function withPlace({ place, ...meaning }: Meaning, listed: Facets[]): Meaning {
  if (place === undefined) return meaning;
  const clues = new Clues(meaning);
  const found = listed.length > 1 || place === 0 ? listed.at(place) : undefined;
  const namesItsOwn = dimensionsOf(found ?? {}).some((each) => meaning.facets[each]);
  const isOfRecords =
    (clues.has("ask:when") && !clues.has("lastVisit", "order:latest")) ||
    (clues.has("ask:who") && clues.has("did", "past"));
  if (found && !namesItsOwn && !isOfRecords) return adding(meaning, found, "also");
  if (clues.has("ask:why", "compare") && (found || place >= 0)) notFollowed();
  if (place === -1) return adding(meaning, {}, "order:latest", "refer:records");
  return place === 0 && clues.has("ask:when")
    ? adding(meaning, {}, "order:earliest", "refer:records")
    : notFollowed();
}

/** "The other one", "which is better?" and "compare them", after two things were named. */
export function withPair(
  meaning: Meaning,
  { listed = [], focus, meaning: earlier }: Thread,
): Meaning {
  const clues = new Clues(meaning);
  const [by, another] = dimensionsOf(listed[0] ?? {});
  if (!by || another || meaning.facets[by]) return meaning;
  // "Which of them has the most flags?"
  const isAmongThem =
    by === "store" &&
    clues.has("refer:records") &&
    clues.hasAny("noun") &&
    (clues.has("rank") || (clues.has("ask:which") && clues.hasAny("order")));
  if (isAmongThem) {
    const marks = without(meaning.marks, "refer:records");
    return adding(
      { ...meaning, marks },
      pick((focus.store?.length ?? 0) > 1 ? focus : earlier.facets, ["store"]),
      "by:store",
    );
  }
  if (listed.length !== 2) return meaning;
  if (clues.has("refer:other")) {
    const [other, second] = listed.filter(
      (each) => !isEqual(each[by], focus[by] ?? earlier.facets[by]),
    );
    if (!other || second) notFollowed();
    return adding({ ...meaning, marks: without(meaning.marks, "refer:other") }, other, "also");
  }
  const isChoice = clues.has("ask:which", "ask:who") && clues.has("comparative");
  const isOfBoth =
    (isChoice || clues.has("compare", "both")) &&
    !clues.has("peers", "chain", "before", "noun:target");
  const namesOthers =
    meaning.periods.length + clues.contrasts().length > 0 ||
    (clues.has("compare") &&
      !clues.has("refer:records", "refer:place") &&
      dimensionsOf(meaning.facets).length > 0) ||
    clues.all("by").some((each) => each !== by);
  return isOfBoth && !namesOthers
    ? adding(meaning, { [by]: listed.flatMap((each) => each[by] ?? []) }, "also")
    : meaning;
}

/** After a list of actions, the one to do first is the oldest. */
export function withFirstToDo(meaning: Meaning, { subject }: Thread): Meaning {
  const clues = new Clues(meaning);
  if (subject !== "actions" || !clues.has("choice") || !clues.has("ask:fix") || clues.hasAny("by"))
    return meaning;
  return { ...meaning, marks: ["ask:which", "order:earliest", "refer:records"] };
}

/** After one store, "which one improved most?" is again about them all. */
export function withStoresToChoose(
  meaning: Meaning,
  { meaning: earlier, subject }: Thread,
): Meaning {
  const clues = new Clues(meaning);
  const isOfStores =
    clues.has("choice") &&
    !clues.hasAny("by") &&
    !namesTopic(meaning) &&
    !subject &&
    !earlier.facets.person;
  return isOfStores &&
    clues.hasAny("order", "change") &&
    !clues.has("comparative") &&
    (earlier.facets.store?.length ?? 1) === 1
    ? adding(meaning, {}, "by:store")
    : meaning;
}

/** "How have they changed?" is of each thing in the list. */
export function withEachListed(
  meaning: Meaning,
  { listed = [], focus, meaning: earlier }: Thread,
): Meaning {
  const clues = new Clues(meaning);
  const [by] = new Clues(earlier).all("by");
  const isOfList = by && listed.length > 1 && !focus.store && !earlier.facets.store && !isTime(by);
  return isOfList &&
    clues.has("refer:place") &&
    clues.hasAny("change") &&
    clues.dimensions().length === 0
    ? adding(meaning, {}, `by:${by}`)
    : meaning;
}
