import { orderBy } from "es-toolkit/array";
import type { FactSection } from "../../coach/fact";
import { say } from "../../coach/phrase";
import { hasCondition, type Grouping, type Measure } from "../query";
import { listOfFirst, onlyRecord, paragraph } from "./answer";
import type { Desk } from "./desk";
import { tallyOf, type Tally } from "./entry";
import { examplesOf, headline, newestFirst, recordFact } from "./examples";
import { remark } from "./figureText";
import type { Group } from "./grouping";

const MOST_FAILS = 40;

function failsOfOneVisit(query: Measure, total: Tally, desk: Desk): FactSection[] {
  const fails = orderBy(total.matching, [({ states }) => !states.critical], ["asc"]);
  return [
    paragraph(headline(total, query, desk), remark(say`${fails[0]?.visitLine?.() ?? ""}.`)),
    ...listOfFirst(
      fails,
      ({ id, keys: { item = "" }, states }) =>
        remark(say`“${desk.itemText(item)}”${states.critical ? ", a critical item" : ""}`, [id]),
      { most: MOST_FAILS },
    ),
  ];
}

/** "Who did it?" and "what failed?" are best answered by the records, where each group has only one. */
export async function fewRecords(
  query: Measure & Grouping,
  total: Tally,
  groups: Group[],
  desk: Desk,
): Promise<FactSection[] | null> {
  const { by, stat, first, having = [], conditions } = query;
  const asksWhich = having.length === 1 && having[0]?.is === "above" && having[0].value === 0;
  if (stat !== "count" || first || !asksWhich || total.hits === 0) return null;
  if (total.hits !== groups.length) return null;
  if (by === "item" && hasCondition(conditions, "failed") && onlyRecord(total.entries, query))
    return failsOfOneVisit(query, total, desk);
  if ((by !== "person" && by !== "day") || query.byRaiser || query.subject === "items") return null;
  const { matching } = tallyOf(await examplesOf(total, query, desk), query);
  return matching.length === total.hits
    ? [paragraph(headline(total, query, desk)), ...listOfFirst(newestFirst(matching), recordFact)]
    : null;
}
