import { isWithin, periodBefore } from "../../reports/period";
import type { ChatSources } from "../chatSources";
import { askBack, Declined, notFollowed, notRecorded } from "../declined";
import type { Dimension, Query, Scope, StoreQuery, Subject } from "../query";
import type { Meaning } from "../reading/meaning";
import { lastDays } from "../reading/periods";
import { Clues } from "./clues";
import { datesOf, USUAL_DAYS, type Horizon } from "./dates";
import { formOf } from "./forms";
import { inContext } from "./inContext";
import { measureOf } from "./measure";
import { subjectOf } from "./subjects";

/** The stores named, for an answer that can use only these other dimensions. */
function scopeOf(clues: Clues, { today }: Horizon, ...usable: Dimension[]): Scope {
  const { facets, except, conditions } = clues.meaning;
  const fits = clues.dimensions().every((each) => each === "store" || usable.includes(each));
  if (!fits || conditions.length > 0) notFollowed();
  clues.takeAll("by");
  return { facets, except, range: lastDays(USUAL_DAYS, today) };
}

/** Questions about how the chain is set up, which no dates bear on. */
function setUpQuery(clues: Clues, horizon: Horizon): StoreQuery | null {
  const { conditions, periods, bounds } = clues.meaning;
  const isPlain =
    conditions.length +
      periods.length +
      bounds.length +
      clues.all("order").length +
      clues.all("change").length ===
      0 &&
    !clues.has(
      "ask:how",
      "ask:why",
      "ask:fix",
      "compare",
      "rank",
      "peers",
      "stat:mean",
      "stat:rate",
      "past",
      "none",
    );
  if (!isPlain) return null;
  const scope = (...usable: Dimension[]) => {
    clues.take("now", "stat:count", "ever");
    return scopeOf(clues, horizon, ...usable);
  };
  if (clues.take("noun:target")) {
    const isOfSomething = clues.all("noun").length > 1 || clues.touches("lane", "equipment");
    if (clues.has("stat:count") || (clues.has("should") && !isOfSomething)) notFollowed();
    if (clues.take("noun:temperature") || clues.touches("equipment", "piece"))
      return { form: "limits", ...scope("equipment", "piece") };
    clues.take("noun:speed", "noun:time", "noun:timing", "stat:duration");
    return { form: "targets", ...scope("lane") };
  }
  if (
    clues.hasAny("noun") ||
    clues.dimensions().some((each) => each !== "store" && each !== "person")
  )
    return null;
  if (clues.take("ask:manager") || (clues.has("role:manager") && clues.meaning.facets.store)) {
    clues.take("role:manager", "ask:who");
    return { form: clues.meaning.facets.person ? "stores" : "managers", ...scope("person") };
  }
  if (clues.has("by:store") && !clues.has("by:person", "each")) {
    clues.take("ask:staff", "assigned");
    return clues.meaning.facets.store ? null : { form: "stores", ...scope("person") };
  }
  if (clues.has("chain") && clues.has("ask:which") && !clues.touches("person", "store"))
    return { form: "stores", ...scope() };
  if (!clues.take("ask:staff") && !clues.has("by:person")) return null;
  if (clues.has("by:store") || clues.meaning.facets.person) notFollowed();
  clues.take("ask:who");
  return { form: "staff", role: clues.takeAll("role")[0], ...scope("person") };
}

function concernQuery(clues: Clues, horizon: Horizon): StoreQuery {
  const { periods, facets } = clues.meaning;
  const scope = scopeOf(clues, horizon);
  // "What should I fix today", or tomorrow, is asked of the recent records.
  const isOfRecent = periods.every(
    (each) =>
      ((each.unit === "day" || each.unit === "week") && isWithin(horizon.today, each)) ||
      (clues.has("ask:fix") && (each.from > horizon.today || each.recurs)),
  );
  const dates = isOfRecent && !clues.has("past", "noun:problem") ? null : datesOf(clues, horizon);
  if (dates?.against) notFollowed();
  clues.takePart("periods");
  clues.take(
    "now",
    "ask:who",
    "rank",
    "vague",
    "noun:risk",
    "noun:problem",
    "order:most",
    "order:top",
    "order:worst",
    "order:highest",
  );
  const shared = { ...scope, range: dates?.range ?? scope.range, most: clues.takePart("most") };
  if (clues.take("ask:fix")) {
    clues.take("order:earliest", "ask:why", "change:better");
    return { form: "priorities", ...shared };
  }
  const explained = clues.take("ask:why") || facets.store !== undefined;
  const isSafest =
    clues.has("noun:risk", "noun:problem") && clues.take("order:least", "order:lowest", "none");
  return { form: "risk", ...shared, explained, first: isSafest ? "lowest" : "highest" };
}

/** "What got worse?" is answered by every figure, beside what it is compared with. */
const asksWhatMoved = (clues: Clues) =>
  clues.has("ask:what") &&
  (clues.has("change:better", "change:worse") ||
    (clues.has("comparative") && clues.has("compare"))) &&
  !clues.hasAny("by");

/** With no subject named, "best", "improving" and "rank" are about inspection scores. */
function impliedSubject(clues: Clues): Subject | null {
  if (clues.has("ask:fix", "noun:risk", "noun:problem")) return null;
  if (clues.has("by:person")) notFollowed();
  if (clues.touches("person")) {
    if (clues.has("ask:how", "compare")) return null;
    return clues.has("ask:what") && !clues.has("past") ? "actions" : notFollowed();
  }
  if (asksWhatMoved(clues)) return null;
  if (clues.has("ask:why") && clues.has("order:worst") && !clues.has("comparative")) return null;
  const isJudged =
    clues.all("order").length + clues.meaning.bounds.length > 0 ||
    clues.all("change").some((way) => way !== "any" || clues.has("by:store")) ||
    clues.has("rank", "peers", "stat:mean", "by:week", "by:month", "lastVisit");
  if (!isJudged || (clues.has("vague") && clues.has("ask:whether", "ask:how"))) return null;
  if (clues.has("noun:safety") && !clues.hasAny("by") && !clues.has("ask:who", "rank")) return null;
  if (clues.has("noun:safety"))
    askBack("Which side of food safety do you mean?", [
      "Readings out of range",
      "Missed temperature checks",
      "Critical fails",
    ]);
  return clues.has("order:most", "order:least") && !clues.hasAny("change")
    ? notFollowed()
    : "inspections";
}

function generalQuery(clues: Clues, horizon: Horizon): StoreQuery {
  const safetyOnly = clues.has("noun:safety");
  // Nearly all of a store's risk is about food safety.
  if (clues.has("noun:risk") && clues.has("by:store", "ask:who") && clues.take("noun:safety"))
    return concernQuery(clues, horizon);
  if (!safetyOnly && clues.has("ask:fix", "ask:why", "noun:risk", "noun:problem"))
    return concernQuery(clues, horizon);
  const { facets, marks } = clues.meaning;
  const isOfMoves =
    (asksWhatMoved(clues) || safetyOnly) &&
    clues.take("change:better", "change:worse", "comparative", "order:best", "order:worst");
  const isBareName =
    facets.store && marks.every((mark) => ["ask:which", "also", "now"].includes(mark));
  if (
    !safetyOnly &&
    !isBareName &&
    !isOfMoves &&
    !clues.has("ask:how", "compare", "change:any", "vague")
  )
    notRecorded();
  const eachStore =
    clues.has("by:store", "ask:who") ||
    clues.contrasts().length > 0 ||
    (clues.has("compare") &&
      clues.has("chain") &&
      clues.meaning.periods.flatMap((each) => each.ends ?? each).length < 2);
  const scope = safetyOnly ? scopeOf(clues, horizon) : scopeOf(clues, horizon, "person");
  const { range, against = periodBefore(range) } = datesOf(clues, horizon);
  clues.take("noun:safety", "noun:problem", "noun:risk", "compare", "change:any", "now", "ask:who");
  if (clues.take("vague")) clues.takeAll("order");
  return { form: "overview", ...scope, range, against, eachStore, safetyOnly };
}

function queryOf(clues: Clues, sources: ChatSources, horizon: Horizon): Query {
  const setUp = setUpQuery(clues, horizon);
  if (setUp) return setUp;
  const subject = subjectOf(clues) ?? impliedSubject(clues);
  if (!subject) return generalQuery(clues, horizon);
  return formOf(measureOf(subject, clues, sources, horizon), clues, horizon);
}

/** The one query that uses all that a question says. Failing that, it declines. */
export function understand(meaning: Meaning, sources: ChatSources, horizon: Horizon): Query {
  if (sources.stores.length === 0) throw new Declined("I can’t answer until you have a store.");
  if (meaning.marks.includes("ask:help")) {
    throw new Declined(
      "Ask me about your stores’ inspections, temperatures, checklists, service times and actions. I can count, rank, compare, follow a trend and say what to fix first.",
    );
  }
  if (sources.stores.length === 1 && meaning.marks.includes("peers"))
    throw new Declined("I can’t answer that: I know only your own store.");
  const clues = new Clues(inContext(meaning, sources));
  const query = queryOf(clues, sources, horizon);
  clues.requireAllUsed();
  return query;
}
