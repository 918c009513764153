import { DAY, HOUR } from "../../calendar";
import type { Comparison } from "../query";
import type { Match, SaidBound, Tag } from "./meaning";
import { opening, wordCount, wordsIn } from "./words";

const UNITS: Record<string, [SaidBound["unit"], number]> = {
  percent: ["percent", 1],
  seconds: ["seconds", 1],
  s: ["seconds", 1],
  minutes: ["seconds", 60],
  min: ["seconds", 60],
  hours: ["ms", HOUR],
  hour: ["ms", HOUR],
  days: ["ms", DAY],
  day: ["ms", DAY],
  weeks: ["ms", 7 * DAY],
  week: ["ms", 7 * DAY],
  "degrees f": ["F", 1],
  "degrees c": ["C", 1],
  degrees: ["degrees", 1],
  f: ["F", 1],
  c: ["C", 1],
  times: ["records", 1],
};

const NUMBER = String.raw`(\d+:\d\d|-?\d+(?:\.\d+)?|an?(?= (?:minutes|hour|day|week)\b))`;
const AMOUNT = `${NUMBER}(?: (${Object.keys(UNITS).join("|")}))?`;
const AVERAGE = "(?:the |our )?(?:chain |company |overall )?average";

const COMPARISONS: [Comparison, before: string, after?: string][] = [
  [
    "at least",
    "at least|at or above|no less than",
    "(?:or|and) (?:more|higher|above|over|up|longer|better)",
  ],
  [
    "at most",
    "at most|at or below|at or under|no more than|within",
    "(?:or|and) (?:less|fewer|lower|below|under|worse)",
  ],
  [
    "above",
    "(?:more|greater|higher|longer|slower|warmer|hotter|older) than|over|above|exceed|exceeds|exceeded|exceeding",
  ],
  ["below", "(?:less|fewer|lower|shorter|faster|quicker|colder) than|under|below|beneath|sub"],
  ["exactly", "exactly"],
];

const PATTERNS = COMPARISONS.flatMap(([is, before, after]) =>
  [`(?:${before}) (?:(?:an? )?${AMOUNT}|${AVERAGE})`, ...(after ? [`${AMOUNT} ${after}`] : [])].map(
    (pattern) => ({ is, pattern: opening(pattern) }),
  ),
);
const BETWEEN = opening(`between ${AMOUNT} and ${AMOUNT}`);

export const BOUND_WORDS = wordsIn([BETWEEN, ...PATTERNS.map(({ pattern }) => pattern)]);

function boundOf(is: Comparison, number?: string, unitWord = ""): SaidBound {
  if (!number) return { is, value: null };
  const [minutes = 0, seconds] = number.split(":").map(Number);
  if (seconds !== undefined) return { is, value: minutes * 60 + seconds, unit: "seconds" };
  const [unit, size = 1] = UNITS[unitWord] ?? [];
  return { is, value: (number.startsWith("a") ? 1 : Number(number)) * size, unit };
}

/** The threshold that these words begin with. Only an action can be "over 7 days". */
export function boundAt(words: readonly string[], aboutActions: boolean): Match | null {
  const text = words.join(" ");
  const [between, low, lowUnit, high, unit] = BETWEEN.exec(text) ?? [];
  if (between) {
    const ends = [boundOf("at least", low, lowUnit ?? unit), boundOf("at most", high, unit)];
    return { length: wordCount(between), tags: ends.map((bound) => ({ bound })) };
  }
  for (const { is, pattern } of PATTERNS) {
    const [said, number, unitWord] = pattern.exec(text) ?? [];
    if (!said) continue;
    const bound = boundOf(is, number, unitWord);
    if (bound.unit === "ms" && !aboutActions && /^(over|within)/.test(said)) return null;
    // A better time is a lower one.
    if (/better|worse/.test(said) && (bound.unit ?? "percent") !== "percent") return null;
    const tags: Tag[] = said.startsWith("older") ? [{ bound }, "noun:age"] : [{ bound }];
    return { length: wordCount(said), tags };
  }
  return null;
}
