import { chunk, groupBy, uniq } from "es-toolkit/array";
import { actionTrail } from "@/domain/actionTrail";
import type { CollectionName, Records } from "@/domain/collections";
import { FOOD_TABLE, foodRows } from "@/domain/exports/foodTable";
import { cellsOf, headingsOf, type RecordTable } from "@/domain/exports/recordTable";
import {
  ACTION_HISTORY_TABLE,
  ACTIONS_TABLE,
  answerRows,
  ANSWERS_TABLE,
  CHECKLISTS_TABLE,
  INSPECTIONS_TABLE,
  READINGS_TABLE,
  readingVersions,
  TIMINGS_TABLE,
} from "@/domain/exports/recordTables";
import type { Store } from "@/domain/store";
import { actionsAliveWithin, datedWithin, submittedWithin, type StoreDays } from "../dayFilters";
import { countRecords } from "../recordCounts";
import { MAX_DISJUNCTIONS, type RecordFilter } from "../recordQuery";
import { readRecords } from "../recordReads";

type OnPage = (count: number) => void;
type Filter<Name extends CollectionName> = (days: StoreDays) => RecordFilter<Name>;

/** One kind of export: the records that it counts, how its rows are read, and its columns. */
function source<Name extends CollectionName, Row>(
  label: string,
  table: RecordTable<Row>,
  counted: Filter<Name>,
  read: (days: StoreDays, onPage: OnPage) => Promise<Row[]>,
) {
  return {
    label,
    headings: headingsOf(table),
    count: (days: StoreDays, limit: number) => countRecords({ ...counted(days), limit }),
    /** Resolves with a way to get each store's cells. */
    async read(days: StoreDays, onPage: OnPage) {
      const rowsOf = groupBy(await read(days, onPage), (row) => table.recordOf(row).storeId);
      return (store: Store, nameOf: (userId: string) => string) =>
        cellsOf(table, store, rowsOf[store.id] ?? [], nameOf);
    },
  };
}
export type RecordSource = ReturnType<typeof source>;

function plainSource<Name extends CollectionName>(
  label: string,
  table: RecordTable<Records[Name]>,
  filter: Filter<Name>,
) {
  return source(label, table, filter, (days, onPage) => readRecords(filter(days), onPage));
}

/** Answers are found by their inspection, whose date the server may have pulled back without theirs. */
async function readAnswers(days: StoreDays, onPage: OnPage) {
  const { orgId } = days;
  const inspections = await readRecords(submittedWithin(days));
  const versionIds = uniq(inspections.map((each) => each.templateVersionId));
  const versions = await Promise.all(
    chunk(versionIds, MAX_DISJUNCTIONS).map((ids) =>
      readRecords({ collection: "templateVersions", orgId, where: [["id", "in", ids]] }),
    ),
  );
  const answers = await Promise.all(
    Object.entries(groupBy(inspections, (each) => each.storeId)).flatMap(([storeId, ofStore]) =>
      chunk(
        ofStore.map(({ id }) => id),
        MAX_DISJUNCTIONS,
      ).map((ids) =>
        readRecords(
          {
            collection: "inspectionAnswers",
            orgId,
            storeIds: [storeId],
            where: [["inspectionId", "in", ids]],
          },
          onPage,
        ),
      ),
    ),
  );
  return answerRows(inspections, answers.flat(), versions.flat());
}

const readings = (days: StoreDays) => datedWithin("tempLogs", days);
const food = (days: StoreDays) => datedWithin("foodLogs", days);
const checklists = (days: StoreDays) => datedWithin("checklistLogs", days);
const timings = (days: StoreDays) => datedWithin("timerSessions", days);
const actions = (days: StoreDays) => datedWithin("actions", days);
const actionEvents = (days: StoreDays) => datedWithin("actionEvents", days);

export const RECORD_SOURCES: [RecordSource, ...RecordSource[]] = [
  source("Readings", READINGS_TABLE, readings, async (days, onPage) =>
    readingVersions(await readRecords(readings(days), onPage)),
  ),
  source("Food checks", FOOD_TABLE, food, async (days, onPage) =>
    foodRows(await readRecords(food(days), onPage)),
  ),
  plainSource("Checklists", CHECKLISTS_TABLE, checklists),
  plainSource("Inspections", INSPECTIONS_TABLE, submittedWithin),
  source("Answers", ANSWERS_TABLE, (days) => datedWithin("inspectionAnswers", days), readAnswers),
  plainSource("Timings", TIMINGS_TABLE, timings),
  plainSource("Actions", ACTIONS_TABLE, actions),
  source("Action history", ACTION_HISTORY_TABLE, actionEvents, async (days, onPage) =>
    actionTrail(
      await readRecords(actionEvents(days), onPage),
      await readRecords(actionsAliveWithin(days)),
    ),
  ),
];
