import { orderBy, sortBy } from "es-toolkit/array";
import { addDays, localDate } from "@/domain/calendar";
import { planSteps } from "@/domain/coach/gamePlan";
import { inspectionBriefing } from "@/domain/coach/inspectionFacts";
import { mondayAfter, weekBefore, weekOf } from "@/domain/coach/week";
import { weeklyBriefing } from "@/domain/coach/weeklyFacts";
import { isWithin } from "@/domain/reports/period";
import { buildReport } from "@/domain/reports/report";
import { standingReadings } from "@/domain/tempLog";
import { sampleChain } from "../../dev/sample/sampleChain";

/** What the coach makes of the sample chain at a moment, with no database. */
export function sampleBriefings(now) {
  const chain = sampleChain({ prefix: "coached", now });
  const [org] = chain.organisations;
  const items = new Map(chain.templateItems.map((item) => [item.id, item]));
  const range = weekBefore(addDays(mondayAfter(now, org.timezone), -7));
  const report = buildReport({ ...chain, range, now });
  const stores = report.stores.map((only) => {
    const store = chain.stores.find(({ id }) => id === only.store.id);
    const own = (records) => records.filter(({ storeId }) => storeId === store.id);
    const scored = own(chain.inspections).filter(({ grade }) => grade);
    const visits = orderBy(scored, ["submittedAt"], ["desc"]).slice(0, 4);
    const cameBack = own(chain.actions).filter(
      ({ hold }) => hold?.verdict === "cameBack" && hold.evidenceId === visits[0].id,
    );
    const recent = { visits, cameBack, items: chain.templateItems };
    const today = localDate(now, store.timezone);
    const lately = weekBefore(today);
    return {
      store,
      weekly: weeklyBriefing(weekOf(org.id, report, items, only)),
      summary: inspectionBriefing(recent),
      steps: planSteps({
        ...{ ...recent, store, today, hasClosingLines: true },
        report: buildReport({ ...chain, stores: [store], range: lately, now }),
        readings: standingReadings(
          own(chain.tempLogs).filter(({ date }) => isWithin(date, lately)),
        ),
        equipmentIds: own(chain.equipment).map(({ id }) => id),
        actions: sortBy(own(chain.actions), ["dueAt"]),
      }),
    };
  });
  return { chain, range, stores, weekly: weeklyBriefing(weekOf(org.id, report, items)) };
}
