import { groupBy, uniq } from "es-toolkit/array";
import { listed, say, type Phrase } from "../../coach/phrase";
import { grouped } from "../../wording";
import { askBack, notFollowed } from "../declined";
import {
  isTime,
  standsNow,
  type Dimension,
  type Facets,
  type Grouping,
  type Measure,
} from "../query";
import { whole } from "../reading/periods";
import { paragraph } from "./answer";
import type { Desk } from "./desk";
import { keyOf, tallyOf, type Entry, type Tally } from "./entry";
import { remark, valueText } from "./figureText";
import { namesOf, narrowings, possibleKeys, withCommas } from "./labels";

const MOST_CHOICES = 6;
export const NAMED_IN_A_TIE = 6;

export interface Group {
  keys: string[];
  label: Phrase;
  /** The measure, narrowed to this group. */
  measure: Measure;
  tally: Tally;
  /** Its value as it is shown, if it has one. Groups that show the same tie. */
  figure: string | null;
}

/** How far back the latest records were looked for is no part of the answer. */
export const rangesOf = (measure: Measure, isLatest = Boolean(measure.latestEach)) =>
  standsNow(measure) || (measure.looksBack && isLatest) ? [] : [measure.range];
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

/** Nobody asks for a ranking of one store, or a series of one month: the question was misread. */
export function requireSeveral({ length }: unknown[], by: Dimension): void {
  if (length === 1 && (by === "store" || isTime(by))) notFollowed();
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
  return keyLists.map((keys) => {
    const own = keys.flatMap((key) => found.get(key) ?? []);
    const tally = tallyOf(own, measure);
    return {
      keys,
      label: namesOf(by, keys, measure, desk),
      measure: narrowedTo(measure, by, keys),
      tally,
      figure: tally.value === null ? null : valueText(tally.value, measure, desk),
    };
  });
}

/** Those that a list of the first few leaves off, though they tie with its last. */
export function tiedWithLast<Ranked extends Group>(
  ranked: Ranked[],
  most = Infinity,
  figureOf = ({ figure }: Ranked): string | number | null => figure,
) {
  const [last, ...rest] = ranked.slice(most - 1);
  const tied = rest.filter((each) => last && figureOf(each) === figureOf(last));
  const names =
    tied.length > NAMED_IN_A_TIE ? "" : say`: ${listed(tied.map(({ label }) => label))}`;
  return paragraph(
    tied.length > 0 && remark(say`And ${grouped(tied.length)} more, level with the last${names}.`),
  );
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
