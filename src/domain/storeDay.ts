import { memoize } from "es-toolkit/function";
import { localInstant, weekdayOf } from "./calendar";
import { settingsAt } from "./dated";
import { wasLapsedAt } from "./entitlement";
import type { Organisation } from "./organisation";
import type { Store } from "./store";

export type PlanHistory = Pick<Organisation, "entitledUntil" | "lapses">;

/** A store-local time. One that had passed when the store changed timezone keeps the old zone. */
export function storeInstant({ history, timezone }: Store, date: string, clock: string): number {
  const earlier = history.find((settings, index) => {
    const next = history[index + 1];
    if (!next || next.timezone === settings.timezone) return false;
    return localInstant(date, clock, settings.timezone) < next.from;
  });
  return localInstant(date, clock, earlier?.timezone ?? timezone);
}

/** One store-local day, by the settings and the plan that were in force during it. */
export function storeDay(org: PlanHistory, store: Store, date: string) {
  const weekday = weekdayOf(date);
  return {
    date,
    instantOf: memoize((clock: string) => storeInstant(store, date, clock)),
    /** Whether a log can fall due at this instant of the day. */
    expectsLogsAt(at: number): boolean {
      const settings = settingsAt(store.history, at);
      if (!settings || settings.archived || at < store.startsAt) return false;
      const closed =
        settings.closedWeekdays.includes(weekday) || settings.closedDates.includes(date);
      return !closed && !wasLapsedAt(org, at);
    },
  };
}
export type StoreDay = ReturnType<typeof storeDay>;
