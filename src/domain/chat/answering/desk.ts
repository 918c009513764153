import { isSubset } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { daysBetween } from "../../calendar";
import { data, type Phrase } from "../../coach/phrase";
import type { Equipment } from "../../equipment";
import { UNKNOWN_ITEM } from "../../reportRows";
import type { DayEntry } from "../../reports/dayEntry";
import { isWithin, periodBefore, type DateRange } from "../../reports/period";
import type { Report } from "../../reports/report";
import type { Store } from "../../store";
import { compareNames } from "../../wording";
import { MOST_STORE_DAYS, type ChatSources, type DatedCollection } from "../chatSources";
import { tooManyRecords } from "../declined";
import type { Scope } from "../query";
import type { Horizon } from "../understanding/dates";

export type Desk = ReturnType<typeof deskOf>;

export const storeDaysOf = ({ storeIds, range }: { storeIds: string[]; range: DateRange }) =>
  storeIds.length * (daysBetween(range.from, range.to) + 1);

/** What one answer works from. Nothing is read twice. */
export function deskOf(sources: ChatSources, horizon: Horizon) {
  const stores = new Map(sources.stores.map((store) => [store.id, store]));
  const byName = [...sources.stores].sort((a, b) => compareNames(a.name, b.name));
  const items = new Map(sources.items.map((item) => [item.id, item]));
  const pieces = new Map<string, Equipment>();
  const reports: { storeIds: string[]; range: DateRange; report: Promise<Report> }[] = [];

  function storesIn({ facets, except }: Pick<Scope, "facets" | "except">): Store[] {
    const [named, left] = [facets.store?.flat(), except.store?.flat()];
    return byName.filter(({ id }) => (named?.includes(id) ?? true) && !left?.includes(id));
  }
  const idsIn = (scope: Scope) => storesIn(scope).map(({ id }) => id);

  function report(scope: Scope): Promise<Report> {
    const [storeIds, { range }] = [idsIn(scope), scope];
    const same = reports.find(
      (each) =>
        each.range.from === range.from &&
        each.range.to === range.to &&
        each.storeIds.join() === storeIds.join(),
    );
    if (same) return same.report;
    if (sumBy([...reports, { storeIds, range }], storeDaysOf) > MOST_STORE_DAYS) tooManyRecords();
    const loading = sources.report(storeIds, range);
    reports.push({ storeIds, range, report: loading });
    return loading;
  }

  return {
    ...{ ...horizon, sources, stores, items, pieces, storesIn, idsIn, report },
    storeName: (id: string): Phrase => data(stores.get(id)?.name ?? ""),
    itemText: (id: string): Phrase => data(items.get(id)?.text ?? UNKNOWN_ITEM),

    /** A report also holds the period before it, so one often serves for two ranges. */
    async days(scope: Scope): Promise<DayEntry[]> {
      const wanted = new Set(idsIn(scope));
      const covering = reports.find(
        ({ storeIds, range }) =>
          periodBefore(range).from <= scope.range.from &&
          range.to >= scope.range.to &&
          isSubset(storeIds, [...wanted]),
      );
      const { days } = await (covering?.report ?? report(scope));
      return [...days.before, ...days.current].filter(
        (day) => wanted.has(day.storeId) && isWithin(day.date, scope.range),
      );
    },

    async dated<Name extends DatedCollection>(collection: Name, scope: Scope) {
      return (await sources.dated(collection, idsIn(scope), scope.range)) ?? tooManyRecords();
    },

    async equipment(scope: Scope): Promise<Equipment[]> {
      const wanted = new Set(idsIn(scope));
      const all = await sources.equipment();
      for (const piece of all) pieces.set(piece.id, piece);
      return all.filter(({ storeId }) => wanted.has(storeId));
    },
  };
}
