import { uniq, uniqWith, without } from "es-toolkit/array";
import { omit, pick } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { askBack } from "../declined";
import { dimensionsOf, type Dimension, type Facets } from "../query";
import { isOf, type Families, type Mark, type Meaning } from "../reading/meaning";
import { lastDays, oneBefore } from "../reading/periods";
import { Clues } from "./clues";
import { USUAL_DAYS } from "./dates";

/** What one question leaves for the next. */
export interface Thread {
  meaning: Meaning;
  /** What the answer singled out, which "there", "he" or "why?" would mean. */
  focus: Facets;
  /** The answer was a question back. */
  awaitsReply?: boolean;
}

const SHAPE_FLAGS: Mark[] = [
  "comparative",
  "vague",
  "compare",
  "rank",
  "peers",
  "each",
  "single",
  "repeat",
  "none",
  "yardstick",
  "before",
];
const DATE_FLAGS: Mark[] = ["ever", "now", "lastVisit", "yardstick", "before"];

const among = (mark: Mark, ...families: (keyof Families)[]) =>
  families.some((family) => isOf(mark, family));
const isShape = (mark: Mark) =>
  among(mark, "ask", "by", "order", "change", "role") || SHAPE_FLAGS.includes(mark);
const namesTopic = ({ marks, conditions, facets }: Meaning) =>
  marks.some((mark) => isOf(mark, "noun")) ||
  conditions.length > 0 ||
  dimensionsOf(facets).some((each) => !["store", "person", "weekday", "part"].includes(each));

/** The later question's own parts, and the earlier one's wherever it has none. */
function over(earlier: Meaning, later: Meaning): Meaning {
  const own = <Part>(mine: Part[], theirs: Part[]) => (mine.length > 0 ? mine : theirs);
  const replaced = (["stat", "order", "change", "by"] as const).filter((family) =>
    later.marks.some((mark) => isOf(mark, family)),
  );
  const isRedated =
    later.periods.length > 0 || later.marks.some((mark) => DATE_FLAGS.includes(mark));
  const kept = earlier.marks.filter(
    (mark) => !among(mark, ...replaced) && !(isRedated && DATE_FLAGS.includes(mark)),
  );
  return {
    marks: uniq([...kept, ...later.marks]),
    conditions: own(later.conditions, earlier.conditions),
    facets: { ...omit(earlier.facets, dimensionsOf(later.except)), ...later.facets },
    except: { ...omit(earlier.except, dimensionsOf(later.facets)), ...later.except },
    periods: isRedated ? later.periods : earlier.periods,
    bounds: own(later.bounds, earlier.bounds),
    most: later.most ?? earlier.most,
  };
}

const unshaped = (meaning: Meaning): Meaning => ({
  ...meaning,
  marks: meaning.marks.filter((mark) => !isShape(mark)),
  most: meaning.marks.includes("lastVisit") ? meaning.most : undefined,
});

/** Only where and when, with the shape of the question if that is wanted. */
function withoutTopic(meaning: Meaning, keepsShape: boolean, ...alsoKept: Dimension[]): Meaning {
  const isKept = (mark: Mark) =>
    mark === "ever" || (keepsShape && isShape(mark) && mark !== "ask:fix");
  return {
    ...{ conditions: [], bounds: [], most: keepsShape ? meaning.most : undefined },
    periods: keepsShape ? meaning.periods : meaning.periods.slice(0, 1),
    marks: meaning.marks.filter(isKept),
    facets: pick(meaning.facets, ["store", ...alsoKept]),
    except: pick(meaning.except, ["store"]),
  };
}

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

/** The earlier question, less what the later one moves away from. */
function carriedOver({ meaning, focus }: Thread, clues: Clues): Meaning {
  const pointed = pick(
    focus,
    clues.has("refer:thing") && clues.has("by:store") ? ["item", "category"] : referredTo(clues),
  );
  const named = dimensionsOf({ ...pointed, ...clues.meaning.facets });
  const widened: Dimension[] = [
    ...clues.all("by"),
    ...(clues.has("chain") && !clues.has("compare") ? (["store"] as const) : []),
  ];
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
      : omit(base.facets, widened);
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

/** "Compare that with Riverside" and "and the month before?" build on what was named. */
function joined(earlier: Meaning, later: Meaning, today: string): Meaning {
  const clues = new Clues(later);
  const [period = lastDays(USUAL_DAYS, today)] = earlier.periods;
  const compares = clues.has("compare", "comparative") || clues.all("change").length > 0;
  if (clues.has("before") && later.periods.length === 0) {
    const marks = later.marks.filter((mark) => mark !== "before");
    return {
      ...later,
      marks,
      periods: compares ? [period, oneBefore(period)] : [oneBefore(period)],
    };
  }
  if (!compares) return later;
  const facets = { ...later.facets };
  for (const each of dimensionsOf(facets)) {
    const named = facets[each] ?? [];
    if (named.length === 1)
      facets[each] = uniqWith([...(earlier.facets[each] ?? []), ...named], isEqual);
  }
  const periods =
    later.periods.length === 1 ? [...earlier.periods.slice(0, 1), ...later.periods] : later.periods;
  return { ...later, facets, periods };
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

/** "The first one" is what the last answer singled out. Failing that, its mark stays unused. */
function withFirstListed(meaning: Meaning, thread: Thread | null): Meaning {
  const isSingledOut = dimensionsOf(thread?.focus ?? {}).some(
    (each) => thread?.focus[each]?.length === 1 && thread.meaning.facets[each]?.length !== 1,
  );
  return isSingledOut ? { ...meaning, marks: without(meaning.marks, "firstListed") } : meaning;
}

/** What a question may mean after the one before it, likeliest first. */
export function readingsOf(said: Meaning, thread: Thread | null, today: string): Meaning[] {
  const meaning = withFirstListed(said, thread);
  const clues = new Clues(meaning);
  if (!thread) {
    if (clues.has("refer:person") && !clues.touches("person")) askBack("Who do you mean?");
    if (
      clues.has("refer:place") &&
      !clues.touches("store", "person", "piece") &&
      !clues.has("ask:who", "chain")
    )
      askBack("Which store do you mean?");
    return [meaning];
  }
  if (!followsOn(clues, thread)) return [meaning];
  if (thread.awaitsReply) {
    const marks = thread.meaning.marks.filter((mark) => mark !== "noun:safety");
    return [over({ ...thread.meaning, marks }, meaning)];
  }

  const earlier = carriedOver(thread, clues);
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
  const sameTopic = over(
    {
      ...reshaped,
      marks: reshaped.marks.filter(
        (mark) => !(dropsStat && isOf(mark, "stat") && mark !== "stat:rate"),
      ),
    },
    later,
  );
  const newTopic = (...alsoKept: Dimension[]) =>
    over(withoutTopic(earlier, !hasOwnShape, ...alsoKept), later);
  if (clues.has("ask:fix", "ask:manager", "ask:staff") && !clues.has("refer:thing"))
    return [newTopic(), { ...newTopic(), periods: later.periods }];
  // "Which store is fastest?" makes sense by itself after a question about flags.
  if (!namesTopic(meaning))
    return clues.all("order").length > 0 && hasOwnShape ? [sameTopic, meaning] : [sameTopic];

  const undated = { ...newTopic(), periods: later.periods };
  const hasOwnNoun = clues.all("noun").length > 0 && !clues.has("refer:records");
  const related = newTopic("person", "equipment", "lane", "part", "checklist");
  return hasOwnNoun ? [related, newTopic(), undated] : [sameTopic, newTopic("person"), undated];
}
