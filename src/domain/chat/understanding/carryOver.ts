import { omit, pick } from "es-toolkit/object";
import { notFollowed } from "../declined";
import { dimensionsOf, type Dimension, type Facets } from "../query";
import { isOf, type Mark, type Meaning } from "../reading/meaning";
import { Clues } from "./clues";
import { namesTopic, unshaped } from "./merging";
import type { Thread } from "./thread";

/** The dimensions that the question's pronouns point to, unless it names them itself. */
export function referredTo(clues: Clues): Dimension[] {
  const isPlaced = clues.touches("store", "person") || clues.has("ask:who", "chain");
  const isCompared = clues.has("compare", "peers", "rank") && clues.contrasts().length === 0;
  const isBare = clues.has("ask:why", "ask:when") && !namesTopic(clues.meaning) && !clues.has("us");
  if (clues.has("refer:person") && !clues.touches("person")) return ["person"];
  // In "which store is worst there?", it is not a store.
  if (clues.has("there", "refer:thing") && clues.has("by:store"))
    return ["item", "category", "lane", "part"];
  if (clues.has("there") && !clues.touches("store")) return ["store"];
  if (isPlaced && !isCompared) return [];
  if (clues.has("refer:thing") || isBare)
    return ["store", "person", "item", "category", "equipment", "lane", "part"];
  // "Its highest reading" is the equipment's.
  if (
    clues.has("refer:place") &&
    clues.has("noun:reading", "noun:temperature") &&
    clues.meaning.conditions.length === 0
  )
    return ["store", "person", "equipment"];
  const asksToSee = clues.has("refer:records") && !clues.hasAny("by");
  return clues.has("refer:place") || asksToSee ? ["store", "person"] : [];
}

/** The part of the last answer's focus that the question is about. */
function pointedAt({ focus, subject, listed }: Thread, clues: Clues): Facets {
  // Whoever made a record, or runs a store, is "he" or "she", and never "it" or "there".
  const isBystander = (focus.day && focus.store) || !subject;
  const known: Facets = isBystander && !clues.has("refer:person") ? omit(focus, ["person"]) : focus;
  const asksWithin =
    clues.hasAny("by") &&
    !(clues.hasAny("order") && (known.person || known.day || known.equipment)) &&
    !namesTopic(clues.meaning) &&
    !clues.has("each", "also", "rank", "chain", "compare", "none");
  // "How many times?", after one thing was put first.
  const { facets, bounds, marks } = clues.meaning;
  const asksItsFigure =
    Boolean(listed?.length) &&
    clues.hasAny("stat") &&
    !namesTopic(clues.meaning) &&
    dimensionsOf(facets).length + bounds.length === 0 &&
    marks.every(
      (mark) =>
        isOf(mark, "stat") ||
        isOf(mark, "refer") ||
        ["ask:which", "past", "also", "loose"].includes(mark),
    );
  if (asksWithin || asksItsFigure) return omit(known, clues.all("by"));
  const isAcrossStores =
    clues.has("refer:thing") && clues.touches("store") && !clues.has("compare", "peers", "rank");
  const isPlural = clues.has("refer:place", "refer:records");
  const meant: Dimension[] = isAcrossStores ? ["item", "category"] : referredTo(clues);
  if (clues.has("then")) meant.push("part", "weekday");
  return pick(
    known,
    meant.filter((each) => isPlural || known[each]?.length === 1),
  );
}

/** What "all stores", "all day" and "overall" stop narrowing by. */
function widenedBy(clues: Clues, { meaning: { facets, marks }, subject }: Thread): Dimension[] {
  const widened = clues.all("by");
  if (clues.has("chain") && !clues.has("compare")) widened.push("store");
  const wasPlaced = marks.includes("peers") || marks.includes("rank");
  if (wasPlaced && clues.has("ask:which", "ask:who") && clues.hasAny("order"))
    widened.push("store");
  // Only with actions is the best or the slowest a person.
  const isJudged = clues.has("order:best", "order:worst", "order:fastest", "order:slowest");
  if (
    clues.has("ask:who") &&
    isJudged &&
    subject !== "actions" &&
    facets.store?.flat().length === 1
  )
    widened.push("store");
  if (clues.has("ask:what") && clues.has("order:most", "order:top") && !clues.hasAny("refer"))
    widened.push("item");
  if (clues.has("me") && !clues.has("compare", "comparative")) widened.push("person");
  if (clues.has("car", "ticket")) widened.push("lane");
  if (clues.has("allDay")) widened.push("part");
  if (!clues.has("overall") || widened.length > 0) return widened;
  if (facets.part || facets.weekday || facets.category) return ["part", "weekday", "category"];
  const [only, another] = dimensionsOf(omit(facets, clues.has("refer:place") ? ["store"] : []));
  if (another) notFollowed();
  return only && facets[only]?.length === 1 ? [only] : [];
}

/** The earlier question, less what the later one moves away from. */
export function carriedOver(thread: Thread, clues: Clues): Meaning {
  const { meaning, focus } = thread;
  const pointed = pointedAt(thread, clues);
  const named = dimensionsOf({ ...pointed, ...clues.meaning.facets });
  const earlier = new Clues(meaning);
  // After "Priya's stores", "and Morgan's?" may be her stores or her records.
  if (earlier.has("theirStores") && clues.meaning.facets.person) notFollowed();
  if (earlier.has("hisStores") && clues.meaning.facets.store) notFollowed();
  // After one inspection found among many stores', "and May?" may be of its store or of them all.
  if (
    earlier.has("ofItsStore") &&
    clues.meaning.periods.some(({ unit }) => unit !== "day") &&
    !clues.touches("store")
  )
    notFollowed();
  // After a tie, nothing says which store "why?" means.
  const isTied =
    earlier.has("by:store") && earlier.hasAny("order") && !pointed.store && !meaning.facets.store;
  if (isTied && referredTo(clues).includes("store")) notFollowed();
  const isNarrowed =
    dimensionsOf(pointed).length > 0 ||
    named.some(
      (each) =>
        earlier.has(`by:${each}`) ||
        earlier.contrasts().includes(each) ||
        (focus[each] && !meaning.facets[each]),
    ) ||
    (clues.has("chain") && earlier.has("by:store"));
  const base = isNarrowed
    ? { ...unshaped(meaning), marks: [...unshaped(meaning).marks, ...countOrFigure(earlier)] }
    : meaning;
  const kept =
    clues.has("rank", "peers") && clues.hasAny("refer")
      ? base.facets
      : omit(base.facets, widenedBy(clues, thread));
  return { ...base, facets: { ...kept, ...pointed } };
}

/** "Who did the most?" narrowed to one person asks how many. */
function countOrFigure(earlier: Clues): Mark[] {
  if (earlier.hasAny("change")) return ["change:trend"];
  const isCount =
    earlier.has("order:most", "order:least") &&
    namesTopic(earlier.meaning) &&
    !earlier.has("noun:risk");
  if (isCount) return ["stat:count"];
  if (earlier.has("order:fastest", "order:slowest")) return ["stat:duration"];
  if (earlier.has("order:latest")) return ["order:latest"];
  return earlier.has("ask:fix") ? ["ask:fix"] : ["ask:how"];
}
