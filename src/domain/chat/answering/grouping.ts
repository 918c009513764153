import { groupBy, uniq } from "es-toolkit/array";
import { say, type Phrase } from "../../coach/phrase";
import { askBack } from "../declined";
import {
  isTime,
  standsNow,
  type Dimension,
  type Facets,
  type Grouping,
  type Measure,
} from "../query";
import { whole } from "../reading/periods";
import type { Desk } from "./desk";
import { keyOf, tallyOf, type Entry, type Tally } from "./entry";
import { namesOf, narrowings, possibleKeys, withCommas } from "./labels";

const MOST_CHOICES = 6;

export interface Group {
  keys: string[];
  label: Phrase;
  /** The measure, narrowed to this group. */
  measure: Measure;
  tally: Tally;
}

export const rangesOf = (measure: Measure) => (standsNow(measure) ? [] : [measure.range]);
export const mixesEquipment = (entries: Entry[], { subject, stat }: Measure) =>
  subject === "readings" &&
  stat === "mean" &&
  uniq(entries.map(({ keys }) => keys.equipment)).length > 1;

/** An average of freezers and hot holding means nothing. */
export function requireOneKind(entries: Entry[], measure: Measure, by?: Dimension): void {
  if (
    by === "piece" ||
    by === "equipment" ||
    measure.facets.equipment?.length === 1 ||
    !mixesEquipment(entries, measure)
  )
    return;
  askBack(
    "Which equipment do you mean?",
    uniq(entries.flatMap(({ keys }) => keys.equipment ?? [])).slice(0, MOST_CHOICES),
  );
}

function narrowedTo(measure: Measure, by: Dimension, keys: string[]): Measure {
  const [key = ""] = keys;
  if (!isTime(by)) return { ...measure, facets: { ...measure.facets, [by]: [keys] } };
  const [{ from, to }, { range }] = [whole(by, key), measure];
  return {
    ...measure,
    range: { from: from > range.from ? from : range.from, to: to < range.to ? to : range.to },
  };
}

/** The things that the question named or, failing that, every one that there is. */
export function groupsOf(
  entries: Entry[],
  measure: Measure,
  { by, role, having }: Grouping,
  desk: Desk,
): Group[] {
  const found = new Map(Object.entries(groupBy(entries, (entry) => keyOf(entry, by) ?? "")));
  found.delete("");
  // Most people never inspect or hold an action, so they count only when the question is who has none.
  const countsEmpty = by !== "person" || role || having?.some(({ is }) => is === "exactly");
  const inRole = new Set(
    desk.sources.people.flatMap((each) => (each.role === role ? each.id : [])),
  );
  const isWanted = (key: string) =>
    !measure.except[by]?.flat().includes(key) && (!role || inRole.has(key));
  const all = uniq([...(countsEmpty ? possibleKeys(by, measure, desk) : []), ...found.keys()]);
  const named = measure.facets[by] ?? [];
  const keyLists =
    named.length > 1 ? named : (named[0] ?? all).filter(isWanted).map((key) => [key]);
  return keyLists.map((keys) => ({
    keys,
    label: namesOf(by, keys, measure, desk),
    measure: narrowedTo(measure, by, keys),
    tally: tallyOf(
      keys.flatMap((key) => found.get(key) ?? []),
      measure,
    ),
  }));
}

/** A group as a question would name it. */
export function facetsOf(by: Dimension, keys: string[], desk: Desk): Facets {
  const piece = by === "piece" && desk.pieces.get(keys[0] ?? "");
  return piece ? { store: [[piece.storeId]], equipment: [[piece.name]] } : { [by]: [keys] };
}

export function narrowedText(measure: Measure, by: Dimension, desk: Desk): Phrase {
  const parts = narrowings(measure, desk, by);
  return parts.length > 0 ? say` (${withCommas(parts)})` : [];
}
