import { dateText } from "../../calendar";
import { inspectionPath } from "../../coach/evidence";
import { link, listed, person, say } from "../../coach/phrase";
import type { ScoredInspection } from "../../reports/dayEntry";
import { isPassing } from "../../scoring";
import { CATEGORIES, CATEGORY_NAMES, type Category } from "../../template";
import { percentText } from "../../wording";
import type { Measure } from "../query";
import type { Desk } from "./desk";
import type { Entry } from "./entry";

/** A rollup knows neither who inspected nor what passed. */
export type Visit = ScoredInspection & { inspectorId?: string; passedItemIds?: string[] };

export async function visitsOf(measure: Measure, desk: Desk, inFull: boolean): Promise<Visit[]> {
  if (!inFull) return (await desk.days(measure)).flatMap((day) => day.inspections);
  const inspections = await desk.dated("inspections", measure);
  return inspections.filter(
    (each): each is typeof each & ScoredInspection => each.grade !== undefined,
  );
}

function visitEntry(visit: Visit, desk: Desk, category?: Category): Entry[] {
  const { id, storeId, date, grade, inspectorId, criticalFail } = visit;
  const scorePct = category ? visit.categoryPcts[category] : visit.scorePct;
  if (scorePct === undefined) return [];
  const path = inspectionPath(visit);
  function line() {
    const result = `${percentText(scorePct ?? 0)}${category ? ` in ${CATEGORY_NAMES[category].full}` : `, grade ${grade}`}`;
    const critical = visit.failedItemIds.filter((itemId) => desk.items.get(itemId)?.critical);
    const why = critical.length > 0 ? say` (${listed(critical.map(desk.itemText))})` : "";
    const capped = criticalFail ? say`, with a critical fail${why}, which caps the grade at D` : "";
    return say`${desk.storeName(storeId)}, ${dateText(date)}: ${link(result, path)}${inspectorId ? say`, by ${person(inspectorId)}` : ""}${capped}`;
  }
  return [
    {
      ...{ id, storeId, date, count: 1, amount: scorePct, scored: { ...visit, scorePct } },
      keys: { grade, category, person: inspectorId },
      states: { failed: !isPassing(grade), critical: criticalFail },
      record: { at: visit.submittedAt, path, line },
    },
  ];
}

/** One for each inspection, or one for each of its categories. */
export function inspectionEntries(visits: Visit[], desk: Desk, byCategory: boolean): Entry[] {
  return visits.flatMap((visit) =>
    byCategory
      ? CATEGORIES.flatMap((category) => visitEntry(visit, desk, category))
      : visitEntry(visit, desk),
  );
}

/** One for each failed answer, and for each passed one if they are wanted. */
export function itemEntries(visits: Visit[], desk: Desk, withPasses: boolean): Entry[] {
  return visits.flatMap((visit) => {
    const { id, storeId, date, failedItemIds, passedItemIds = [] } = visit;
    const path = inspectionPath(visit);
    const visitLine = () => visitEntry(visit, desk)[0]?.record?.line() ?? [];
    return [...failedItemIds, ...(withPasses ? passedItemIds : [])].map((item, index): Entry => {
      const { category, critical } = desk.items.get(item) ?? {};
      const failed = index < failedItemIds.length;
      const line = () =>
        say`${desk.storeName(storeId)}, ${dateText(date)}: ${link(failed ? "failed" : "passed", path)} “${desk.itemText(item)}”`;
      return {
        ...{ id, storeId, date, count: 1, states: { failed, critical }, visitLine },
        keys: { item, category, person: visit.inspectorId },
        record: { at: visit.submittedAt, path, line },
      };
    });
  });
}
