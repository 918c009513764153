import { notFollowed } from "../declined";
import { isTested, standsNow, type Dimension, type Measure, type MeasureQuery } from "../query";
import type { Clues } from "./clues";
import type { Asked } from "./measure";
import { firstEnd } from "./ordering";

/** What the line about one record says of it. */
const TOLD_OF_A_RECORD: Dimension[] = [
  "store",
  "person",
  "day",
  "piece",
  "lane",
  "item",
  "checklist",
];

/** "When was the last…", "the oldest…" and "the latest grade". */
export function datedForm(
  asked: Asked,
  by: Dimension | undefined,
  clues: Clues,
): MeasureQuery | null {
  const { measure, dates } = asked;
  const isRanked =
    clues.all("order").some((order) => order !== "latest" && order !== "earliest") ||
    clues.has("rank", "peers");
  const showsLatest =
    measure.latestEach &&
    measure.subject !== "items" &&
    !isTested(measure) &&
    asked.having.length === 0 &&
    !clues.has("stat:mean");
  if (measure.latestEach && (isRanked || !showsLatest || (by && !TOLD_OF_A_RECORD.includes(by)))) {
    clues.take("order:latest");
    return null;
  }
  if (!showsLatest && !clues.has("order:latest", "order:earliest")) return null;
  if (isRanked || asked.having.length > 0 || (by && !TOLD_OF_A_RECORD.includes(by))) notFollowed();
  if (clues.has("stat:count", "stat:mean", "stat:rate") && !showsLatest) notFollowed();

  clues.take("order:latest", "ask:when", "compare", "role:inspector");
  const first = clues.take("order:earliest") ? "lowest" : "highest";
  const isEach = by && (clues.has("each") || clues.contrasts().includes(by));
  const listing = { ...measure, form: "records", sort: "at", first } as const;
  if (measure.latestEach) return { ...listing, most: isEach ? undefined : clues.meaning.most };
  const looksBack = !dates.given && first === "highest" && !standsNow(measure);
  return isEach
    ? { ...listing, onePer: by }
    : { ...listing, looksBack, most: clues.takePart("most") ?? 1 };
}

/** Whether "the highest" is one record's, as in "the slowest car", and not a store's average. */
export function ranksRecords(
  { subject, stat, conditions }: Measure,
  by: Dimension | undefined,
  clues: Clues,
) {
  if (
    !clues.hasAny("order") ||
    clues.has("stat:mean", "vague", "comparative", "peers", "rank", "ask:whether")
  )
    return false;
  if (subject === "actions") {
    const isOverdue = conditions.some(({ state }) => state === "overdue");
    if (clues.has("order:longest") && clues.says("overdue", "open")) return true;
    return !by && (stat === "mean" || (isOverdue && clues.has("ask:which", "ask:what")));
  }
  if (stat !== "mean" || (by && !TOLD_OF_A_RECORD.includes(by))) return false;
  if (clues.has("single")) return true;
  const namesRecord =
    clues.has("noun:reading") ||
    (clues.has("noun:inspection") && !clues.has("noun:score", "lastVisit"));
  if (by)
    return clues.has("each")
      ? clues.has("order:highest", "order:lowest")
      : namesRecord && subject === "readings";
  const namesAmount = clues.has(
    "noun:score",
    "noun:grade",
    "noun:temperature",
    "noun:time",
    "noun:timing",
  );
  const isOneThing = subject === "readings" && clues.touches("store") && clues.touches("equipment");
  return namesRecord || namesAmount || isOneThing;
}

export function extremeForm(
  { measure, having }: Asked,
  by: Dimension | undefined,
  clues: Clues,
): MeasureQuery {
  if (having.length > 0) notFollowed();
  clues.take("single", "ask:when");
  const ranked: Measure = { ...measure, stat: "mean" };
  const isBothEnds = clues.all("order").filter((order) => order !== "top").length > 1;
  const isMostOverdue =
    measure.clock === "lateness" && clues.take("order:most", "order:top", "order:worst");
  const first = isMostOverdue ? "highest" : (firstEnd(clues, ranked) ?? "highest");
  if (isBothEnds)
    return measure.subject === "timings" || by ? notFollowed() : { ...ranked, form: "figure" };
  const listing = { ...ranked, form: "records", sort: "amount", first } as const;
  return by && clues.has("each")
    ? { ...listing, onePer: by }
    : { ...listing, most: clues.takePart("most") ?? 1 };
}
