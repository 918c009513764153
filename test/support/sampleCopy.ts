import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { union } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { addDays, localDate } from "@/domain/calendar";
import { checklistLogId } from "@/domain/checklist";
import { markId } from "@/domain/reports/rollupMark";
import { sampleChain } from "../../dev/sample/sampleChain";
import { writeAccounts, writeRecords } from "../../dev/sample/writeRecords";
import { rollupMarks } from "../../functions/src/reports/marks";
import { records } from "./chain";

const SETTING = [
  ...["organisations", "users", "stores", "equipment"],
  ...["templateItems", "templateVersions", "timerTargets", "checklistTemplates"],
];

function excerptOf(chain, storeCodes, since) {
  const storeIds = chain.stores.filter(({ code }) => storeCodes.includes(code)).map(({ id }) => id);
  const inStores = (name) => chain[name].filter(({ storeId }) => storeIds.includes(storeId));
  const recent = (name) => inStores(name).filter(({ date }) => date >= since);
  const unfinished = recent("checklistLogs").filter((log) => log.completedAt === null);
  const actions = union(
    recent("actions"),
    chain.actions.filter(({ status }) => status !== "verified"),
  );
  return {
    ...pick(chain, SETTING),
    inspectionAnswers: inStores("inspectionAnswers"),
    inspections: inStores("inspections"),
    actionEvents: chain.actionEvents.filter((event) =>
      actions.some(({ id }) => id === event.actionId),
    ),
    actions,
    tempLogs: recent("tempLogs"),
    timerSessions: recent("timerSessions"),
    checklistTicks: recent("checklistTicks").filter((tick) =>
      unfinished.some(({ id }) => id === checklistLogId(tick)),
    ),
    checklistLogs: recent("checklistLogs"),
  };
}

/** Triggers run in turn, so they are done when one more record has been marked, or rolled up. */
async function triggersDone({ timerSessions: [oldest], rollups: [itsRollup] }) {
  await writeRecords({ timerSessions: [oldest] });
  const signs = [
    rollupMarks().doc(markId({ ...oldest, reach: "day" })),
    records("rollups").doc(itsRollup.id),
  ];
  while (!(await Promise.all(signs.map((sign) => sign.get()))).some(({ exists }) => exists))
    await sleep(100);
}

/**
 * A test's own copy of the sample chain, for about 200 triggers. Reports are complete, and so are
 * the actions that are not yet verified. Of the rest it stores the named stores' inspections, and
 * their logs and timings of the last few days. `chain` holds every record, stored or not.
 */
export async function seedSampleCopy({ storeCodes = ["0101"], days = 2, now = Date.now() } = {}) {
  const chain = sampleChain({ prefix: `copy-${randomUUID().slice(0, 8)}`, now });
  const [{ orgId, timezone }] = chain.organisations;
  const since = addDays(localDate(now, timezone), 1 - days);
  await Promise.all([
    writeAccounts(chain.users),
    writeRecords(excerptOf(chain, storeCodes, since)),
  ]);
  await triggersDone(chain);
  // These marks would have days rebuilt from records that were left out.
  const marks = await rollupMarks().where("orgId", "==", orgId).get();
  await Promise.all(marks.docs.map(({ ref }) => ref.delete()));
  await writeRecords({ rollups: chain.rollups });
  const [admin, manager, inspector] = chain.users;
  return { orgId, admin, manager, inspector, chain };
}
