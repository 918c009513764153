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
  const instantOf = memoize((clock: string) => storeInstant(store, date, clock));
  const changedZone = store.history.some(({ timezone }) => timezone !== store.timezone);

  /** Whether a log can fall due at this instant of the day. */
  function expectsLogsAt(at: number): boolean {
    const settings = settingsAt(store.history, at);
    if (!settings || settings.archived || at < store.startsAt) return false;
    const closed = settings.closedWeekdays.includes(weekday) || settings.closedDates.includes(date);
    return !closed && !wasLapsedAt(org, at);
  }

  /** A move to a timezone further east jumps over some times, which the store's clock never shows. */
  function skips(clock: string): boolean {
    const zone = changedZone && settingsAt(store.history, instantOf(clock))?.timezone;
    return !!zone && localInstant(date, clock, zone) !== instantOf(clock);
  }

  /** When the store's clock first came this close to a time, in whichever zone it then had. */
  function neared(clock: string, lead: number): number {
    if (!changedZone) return instantOf(clock) - lead;
    const moments = store.history.flatMap(({ from, timezone }, index) => {
      const at = Math.max(localInstant(date, clock, timezone) - lead, from);
      return at < (store.history[index + 1]?.from ?? Infinity) ? at : [];
    });
    return Math.min(...moments);
  }

  /** Whether a log can fall due at this time on the store's clock. */
  const expectsLogsBy = memoize(
    (clock: string) => expectsLogsAt(instantOf(clock)) && !skips(clock),
  );
  return { date, instantOf, neared, expectsLogsAt, expectsLogsBy };
}
export type StoreDay = ReturnType<typeof storeDay>;

/** False on a closed day and before the store's start, whatever the plan. */
export function opensOn(store: Store, date: string): boolean {
  return storeDay({ entitledUntil: Infinity, lapses: [] }, store, date).expectsLogsBy("23:59");
}
