import { compact } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import type { Meaning, Period } from "../reading/meaning";
import { Clues } from "./clues";
import type { Thread } from "./thread";

/** The stores or dates that a question may have meant instead. Empty: all stores, or the usual days. */
export interface Rivals {
  stores?: string[][];
  periods?: Period[];
}

/**
 * A question that names no stores may be about those under discussion or about them all, and nothing
 * in its words settles which. The same goes for dates. `meaning` holds one choice, and this the other.
 */
export function rivalsOf(said: Meaning, meaning: Meaning, earlier: Thread | null): Rivals {
  if (!earlier) return {};
  const [clues, meant] = [new Clues(said), new Clues(meaning)];
  const isWhole =
    (clues.hasAny("noun") ||
      (clues.touches("item", "equipment", "lane", "category", "person") &&
        clues.hasAny("ask", "stat"))) &&
    !clues.has("also", "refer:records", "refer:record", "refer:thing") &&
    said.place === undefined;
  function other<Part>(used: Part[] = [], discussed: Part[] = [], unsettled?: Part[]) {
    if (!isWhole && used.length === discussed.length) return unsettled;
    if (used.length > 0) return isWhole ? [] : undefined;
    return [discussed, unsettled].find((each) => each?.length);
  }
  const isPlaced =
    clues.touches("store") ||
    (clues.touches("person") && !meaning.facets.store) ||
    clues.has("chain") ||
    (clues.hasAny("refer") && meaning.facets.store) ||
    meant.has("by:store", "peers");
  const isDated =
    said.periods.length > 0 ||
    clues.has(
      "lately",
      "before",
      "sameDays",
      "sinceThen",
      "refer:day",
      "refer:week",
      "refer:month",
    ) ||
    (clues.has("refer:place") && !meaning.facets.store) ||
    meant.has("now", "ever", "lastVisit", "order:latest") ||
    earlier.meaning.periods.length > 1 ||
    earlier.record;
  const { facets, periods } = earlier.meaning;
  const stores = facets.store ?? earlier.rivals?.stores ?? (isWhole ? earlier.focus.store : []);
  return {
    stores: isPlaced ? undefined : other(meaning.facets.store, stores, earlier.rivals?.stores),
    periods: isDated ? undefined : other(meaning.periods, periods, earlier.rivals?.periods),
  };
}

/** The same question, with each rival in turn. */
export function rivalMeanings(meaning: Meaning, { stores, periods }: Rivals = {}): Meaning[] {
  const clues = new Clues(meaning);
  const facets = stores?.length
    ? { ...meaning.facets, store: stores }
    : omit(meaning.facets, ["store"]);
  const isUndated =
    meaning.periods.length === 0 && !clues.has("lately", "now", "ever") && !clues.hasAny("change");
  const isOfScores = clues.has("noun:score", "noun:grade", "noun:inspection");
  // "Has Elm had…" and "the lowest score" may look further back than the usual days.
  const mayBeEver =
    isUndated &&
    (clues.has("perfect") ||
      (clues.has("past") && isOfScores && clues.hasAny("order") && !clues.hasAny("by")));
  // "Did Elm do its checks?" may be about today's.
  const mayBeToday =
    isUndated && clues.has("ask:whether") && clues.says("done") && !clues.has("noun:action");
  const usualRival = mayBeToday ? "now" : mayBeEver && "ever";
  return compact([
    stores && { ...meaning, facets },
    periods
      ? { ...meaning, periods }
      : usualRival && { ...meaning, marks: [...meaning.marks, usualRival] },
  ]);
}
