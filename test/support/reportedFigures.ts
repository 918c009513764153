import { accountabilityOf } from "@/domain/reports/accountability";
import { failedItemsOf } from "@/domain/reports/failedItems";
import { holdRatesByStore, holdRatesBySubject } from "@/domain/reports/holdRates";
import { risksOf } from "@/domain/reports/risk";
import { signalsByStore } from "@/domain/reports/signalCounts";
import { speedByLane } from "@/domain/reports/speed";
import { trendOf } from "@/domain/reports/trend";

const sortedIds = (records) => records.map((record) => record.id).sort();
const keyed = (rows, entryOf) => Object.fromEntries(rows.map(entryOf));
const actionIds = ({ openActions, overdueActions }) => ({
  open: sortedIds(openActions),
  overdue: sortedIds(overdueActions),
});

/** All that a report says, in the shape that independentCount gives. */
export function reportedFigures(report) {
  const scope = (findings, storeId?) => ({
    ...actionIds(findings),
    figures: findings.figures,
    trends: [undefined, "guest", "cleanliness", "brand"].map((category) => {
      const { scorePct, points } = trendOf(report, { storeId, category });
      return { scorePct, points: points.map((point) => point.scorePct) };
    }),
  });
  const reasons = keyed(risksOf(report), (each) => [each.store.id, each.reasons]);
  const active = report.stores.filter(({ store }) => !store.archived);
  return {
    chain: scope(report),
    fixes: [holdRatesByStore(report), holdRatesBySubject(report)].map((rows) =>
      keyed(rows, ({ store, subject, rate: { current } }) => [
        subject ?? store.id,
        [current.held, current.cameBack],
      ]),
    ),
    signals: keyed(signalsByStore(report), (row) => [row.store.id, Object.values(row.signals)]),
    stores: keyed(active, (each) => {
      const { id } = each.store;
      const risk = keyed(reasons[id] ?? [], ({ kind, points }) => [kind, points]);
      return [id, { ...scope(each, id), grade: each.latest?.grade, risk }];
    }),
    people: keyed(accountabilityOf(report), (person) => {
      const { userId, oldestAgeMs, meanAgeMs, followThrough } = person;
      return [userId, { ...actionIds(person), oldestAgeMs, meanAgeMs, followThrough }];
    }),
    items: keyed(failedItemsOf(report), ({ itemId, fails, inspections }) => [
      itemId,
      { fails, inspections: sortedIds(inspections) },
    ]),
    lanes: keyed(speedByLane(report), ({ lane, allDay, parts }) => [
      lane,
      [allDay, ...parts.map(({ speed }) => speed)],
    ]),
  };
}
