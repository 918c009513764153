import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import path from "node:path";
import { maxBy } from "es-toolkit/array";
import { DAY } from "@/domain/calendar";
import { ROOT } from "../../../dev/runner/settings";
import { generateRecords } from "../../../dev/sample/history/generateRecords";
import { rollupsOf } from "../../../dev/sample/history/rollupsOf";
import { oweWeeklySummaries } from "../../../dev/sample/owedWeeks";
import { SAMPLE_STORY } from "../../../dev/sample/sampleStory";
import { writeAccounts, writeRecords } from "../../../dev/sample/writeRecords";
import { builtInWriter } from "../../../functions/src/coach/coachWriter";
import { writeWeeksDue } from "../../../functions/src/coach/weeklyRuns";
import { list, recordsOfOrg } from "../../../functions/src/platform/database";
import { AFTERNOON_ZONE } from "../../support/afternoonZone";

/** Every screen in app/, as "/stores/[storeId]/edit". */
export const ROUTES = readdirSync(path.join(ROOT, "app"), { recursive: true })
  .filter((file) => /(?<!_layout)\.tsx$/.test(file))
  .map((file) => `/${file.replaceAll(path.sep, "/")}`)
  .map((file) => file.replaceAll(/\/\(\w+\)|(\/index)?\.tsx$/g, "") || "/")
  .sort();

const isChili = ({ food }) => food.startsWith("Chili");
const isWalkIn = ({ equipmentName }) => equipmentName.startsWith("Walk-in");

function actionsToOpen({ actions, users }) {
  const admin = users.find(({ role }) => role === "admin");
  return {
    own: actions.find(({ assigneeId, status }) => assigneeId === admin.id && status === "open"),
    finished: actions.find(({ status }) => ["done", "verified"].includes(status)),
  };
}

/** Four days at the sample's first store, where everything has a long name. */
function longNamedRecords(now) {
  const [first] = SAMPLE_STORY.stores;
  const name = "Llanfairpwllgwyngyllgogerychwyrndrobwll Retail Park, North Concourse";
  const timezone = AFTERNOON_ZONE;
  const story = {
    ...SAMPLE_STORY,
    name: "Consolidated Quick-Service Restaurant Partners of the Greater Northwest",
    days: 4,
    timezone,
    stores: [{ ...first, name, timezone, lastVisitDaysAgo: 1, timings: first.timings.slice(0, 1) }],
    people: SAMPLE_STORY.people
      .filter(({ key }) => ["admin", first.manager, ...first.crew].includes(key))
      .map((person) => ({
        ...person,
        displayName: `${person.displayName} Wolfeschlegelsteinhausenbergerdorff-Montgomery`,
      })),
  };
  const chain = generateRecords(story, { prefix: `chain-${randomUUID()}`, now });
  const where = " beside the drive-through collection window";
  for (const piece of chain.equipment) piece.name += where;
  for (const log of chain.tempLogs) log.equipmentName += where;
  return chain;
}

/** Stores few records of each kind, since their triggers hold up the tests that run beside this. */
export async function longNamedChain(now = Date.now()) {
  const chain = longNamedRecords(now);
  const actions = Object.values(actionsToOpen(chain));
  await writeAccounts(chain.users);
  await writeRecords({
    ...chain,
    actions,
    actionEvents: chain.actionEvents.filter(({ actionId }) =>
      actions.some(({ id }) => id === actionId),
    ),
    checklistTicks: [],
    foodLogs: chain.foodLogs.filter(isChili),
    foodReadings: chain.foodReadings.filter(isChili),
    tempLogs: chain.tempLogs.filter(isWalkIn),
    rollups: rollupsOf(chain, now).rollups,
  });
  const [org] = chain.organisations;
  await oweWeeklySummaries(org, now);
  await writeWeeksDue(now + 8 * DAY, builtInWriter, { orgId: org.id });
  return chain;
}

/** Resolves with a function that gives a route's address, filled with this chain's records. */
export async function addressesIn(chain) {
  const [store] = chain.stores;
  const latest = (records, when) =>
    maxBy(
      records.filter(({ storeId }) => storeId === store.id),
      (record) => record[when],
    );
  const { own, finished } = actionsToOpen(chain);
  const flag = latest(
    chain.tempLogs.filter((log) => log.outOfRange && isWalkIn(log)),
    "loggedAt",
  );
  const notes = await list(recordsOfOrg("coachNotes", store.orgId));
  const values = {
    actionId: own.id,
    category: "cleanliness",
    date: flag.date,
    equipmentId: flag.equipmentId,
    inspectionId: latest(chain.inspections, "submittedAt").id,
    itemId: "nozzles",
    kind: "opening",
    logId: chain.foodLogs.find(isChili).id,
    noteId: notes.find(({ kind }) => kind === "weekly").id,
    readingId: flag.id,
    storeId: store.id,
    timingId: latest(chain.timerSessions, "endedAt").id,
    userId: store.managerId,
  };
  const exceptions = {
    "/+not-found": "/no/such/screen",
    "/actions/[actionId]/reopen": `/actions/${finished.id}/reopen`,
    "/actions/new": `/actions/new?storeId=${store.id}`,
  };
  return (route) => exceptions[route] ?? route.replaceAll(/\[(\w+)\]/g, (_, name) => values[name]);
}
