import { uniq } from "es-toolkit/array";
import * as z from "zod/mini";
import { addDays, dateText, daysBetween, latestDateIn } from "./calendar";
import { dateField, EARLIEST_DATE, ifReadable } from "./fields";
import { LIMITS } from "./limits";
import { datesIn, monthOf, periodBefore, type DateRange } from "./reports/period";
import { RANKINGS } from "./reports/ranking";
import type { Store } from "./store";
import { CATEGORIES } from "./template";
import { counted } from "./wording";

export const RANGE_PRESETS = ["7", "30", "90"] as const;
export const LONGEST_RANGE = 366;
/** What 90 days and the period before come to for the largest chain. */
const MOST_STORE_MONTHS = 7 * LIMITS.stores;

export const REPORT_VIEWS = [
  "ranking",
  "risk",
  "people",
  "items",
  "fixes",
  "fixItems",
  "signals",
  "speed",
  "days",
] as const;
export type ReportView = (typeof REPORT_VIEWS)[number];

/** As the address of Reports carries it. `from` and `to` come before `days`. */
export const reportFilterSchema = z.object({
  days: z.catch(z.enum(RANGE_PRESETS), "30"),
  from: ifReadable(z.string()),
  to: ifReadable(z.string()),
  store: ifReadable(z.string().check(z.minLength(1))),
  category: ifReadable(z.enum(CATEGORIES)),
  view: z.catch(z.enum(REPORT_VIEWS), "risk"),
  sort: z.catch(z.enum(RANKINGS), "score"),
  first: z.catch(z.enum(["best", "worst"]), "best"),
});
export type ReportFilter = z.infer<typeof reportFilterSchema>;

export function isCustom({ from, to }: Pick<ReportFilter, "from" | "to">): boolean {
  return Boolean(from || to);
}

export function customRangeSchema(today: string) {
  const day = dateField.check(
    z.refine((date) => date >= EARLIEST_DATE, "Choose a day in 2000 or later."),
    z.refine((date) => date <= today, "Choose today or an earlier day."),
  );
  const ofLastDay = (error: string) => ({
    error,
    path: ["to"],
    when: ({ issues }: { issues: unknown[] }) => issues.length === 0,
  });
  return z.object({ from: day, to: day }).check(
    z.refine(({ from, to }) => from <= to, ofLastDay("The last day cannot be before the first.")),
    z.refine(
      ({ from, to }) => daysBetween(from, to) < LONGEST_RANGE,
      ofLastDay(`A report covers up to ${LONGEST_RANGE} days. Choose a shorter range.`),
    ),
  );
}

/** Today where it is latest, so that no store's newest records fall outside a range. */
export function latestToday(stores: readonly Pick<Store, "timezone">[], now: number): string {
  const zones = stores.map((store) => store.timezone);
  return latestDateIn(zones, now);
}

/** The months of a range and of the period before it, oldest first. */
export function monthsBehind(range: DateRange): string[] {
  return uniq(datesIn({ from: periodBefore(range).from, to: range.to }).map(monthOf));
}

/** The days that a filter asks for and, when it cannot be reported on, the reason. */
export function rangeOf(
  filter: Pick<ReportFilter, "days" | "from" | "to">,
  today: string,
  activeStores: number,
): { range: DateRange; problem: string | null } {
  const preset = { from: addDays(today, 1 - Number(filter.days)), to: today };
  if (!isCustom(filter)) return { range: preset, problem: null };
  const { data: range, error } = customRangeSchema(today).safeParse(filter);
  if (error) return { range: preset, problem: error.issues[0]?.message ?? error.message };
  const fits = activeStores * monthsBehind(range).length <= MOST_STORE_MONTHS;
  const tooMuch = `That is too long for ${counted(activeStores, "store")} at once. Choose 90 days or fewer, or one store.`;
  return { range, problem: fits ? null : tooMuch };
}

/** "Mar 2 – Mar 31", with the years unless both days lie within the last twelve months. */
export function rangeText({ from, to }: DateRange, today: string): string {
  const pattern = daysBetween(from, today) < 365 ? "MMM D" : "MMM D, YYYY";
  return uniq([from, to])
    .map((date) => dateText(date, pattern))
    .join(" – ");
}
