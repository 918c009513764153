import { expect } from "@playwright/test";
import { chunk } from "es-toolkit/array";
import { getFirestore } from "firebase-admin/firestore";
import { actionIdFor } from "@/domain/action";
import { actionEvent, checklistTick, reading, submitted, timing } from "../../support/builders";
import { records } from "../../support/chain";
import { chainSince, storeTime } from "./storeTime";

export const PAST_DAY = "2025-06-02";
export const onPastDay = (clock) => storeTime(`${PAST_DAY} ${clock}`);

/** Stores [collection, record] pairs, as if phones had sent them. */
export async function storeAll(writes) {
  for (const some of chunk(writes, 500)) {
    const batch = getFirestore().batch();
    for (const [collection, record] of some) batch.set(records(collection).doc(record.id), record);
    await batch.commit();
  }
}

/** A one-cooler store with every kind of record on PAST_DAY, each carrying this note. */
export async function chainWithPastDay(note) {
  const chain = await chainSince("2025-06-02 06:00", { presets: ["cooler"] });
  const { inspector, manager, store, cooler } = chain;
  const version = await chain.setTemplate([{ weight: 3 }, {}]);
  const { lines } = (await chain.all("checklistTemplates")).find(({ kind }) => kind === "opening");
  const wrong = reading(inspector, store, cooler, { at: onPastDay("10:05"), value: 83 });
  const correction = { at: onPastDay("10:09"), correctsId: wrong.id, reason: note };
  const actionId = actionIdFor(wrong, "templog", wrong.id);
  const visit = submitted(
    manager,
    store,
    version,
    { "item-1": "pass", "item-2": "fail" },
    { at: onPastDay("23:30") },
  );
  visit.answers[1].note = note;
  await storeAll([
    ...lines.map(({ id }) => [
      "checklistTicks",
      checklistTick(inspector, store, { at: onPastDay("08:15"), lineId: id }),
    ]),
    ["tempLogs", wrong],
    ["tempLogs", reading(manager, store, cooler, correction)],
    [
      "tempLogs",
      reading(inspector, store, cooler, { at: onPastDay("19:30"), value: 3.5, unit: "C" }),
    ],
    [
      "actionEvents",
      actionEvent(manager, store, actionId, "done", { at: onPastDay("11:00"), note }),
    ],
    ["timerSessions", timing(inspector, store, { at: onPastDay("12:30"), seconds: 250, note })],
    ...visit.writes,
    [
      "actionEvents",
      actionEvent(chain.admin, store, actionId, "verified", { at: storeTime("2025-06-03 00:00") }),
    ],
  ]);
  const settled = (collection) => expect.poll(() => chain.all(collection), { timeout: 60_000 });
  await settled("actions").toMatchObject([{ status: "verified" }]);
  await settled("inspections").toMatchObject([{ grade: "C" }]);
  await settled("checklistLogs").toMatchObject([{ completedBy: inspector.id }]);
  return chain;
}
