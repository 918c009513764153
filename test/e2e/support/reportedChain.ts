import { raiseForReading } from "@/domain/action";
import { foldAction } from "@/domain/actionFold";
import { inspectionOutcome } from "@/domain/inspection";
import { storeActions } from "../../support/actions";
import { actionEvent, manualRaise, reading, submitted, timing } from "../../support/builders";
import { records } from "../../support/chain";
import { rebuildRollupsOf } from "../../support/rollups";
import { chainSince, storeTime } from "./storeTime";

/** Before anything is due that day. "7 days" is June 8 to 14, against June 1 to 7. */
export const REPORT_MOMENT = "2025-06-14 06:00";
export const june = (moment) => storeTime(`2025-06-${moment}`);

const put = (collection, record) => records(collection).doc(record.id).set(record);

/**
 * Elm Street does well, Harbor Road badly, and Airport logs nothing. Each has one cooler.
 * Scores and actions are stored ready-made, so that nothing waits for a trigger.
 */
export async function reportedChain() {
  const chain = await chainSince("2025-06-01 00:00", { presets: ["cooler"] });
  const { store: elm, inspector: ivy, manager, cooler } = chain;
  const harbor = await chain.addStore("Harbor Road", { code: "0102" });
  const airport = await chain.addStore("Airport", { code: "0103" });
  const harborCooler = (await chain.all("equipment")).find((each) => each.storeId === harbor.id);
  const items = [
    { text: "Hand sinks are clear", category: "cleanliness", critical: true },
    { text: "=Nozzles, clean", category: "cleanliness" },
    { text: "Guests are greeted", category: "guest", weight: 8 },
  ].map((item, n) => ({ id: `item-${n + 1}`, weight: 1, critical: false, ...item }));
  const version = await chain.setTemplate(items);

  async function inspect(store, moment, ...failed) {
    const results = Object.fromEntries(
      [1, 2, 3].map((n) => [`item-${n}`, failed.includes(n) ? "fail" : "pass"]),
    );
    const { inspection } = submitted(ivy, store, version, results, { at: june(moment) });
    await put("inspections", { ...inspection, ...inspectionOutcome(items, (id) => results[id]) });
  }
  const rollUp = () => rebuildRollupsOf(chain.orgId, undefined, storeTime(REPORT_MOMENT));

  const time = (moment, seconds, fields = {}) =>
    put("timerSessions", timing(ivy, harbor, { at: june(moment), seconds, ...fields }));
  const gasket = manualRaise(manager, elm, ivy, { at: june("09 09:00") });
  const step = (type, moment) => actionEvent(ivy, elm, gasket.actionId, type, { at: june(moment) });
  const flag = reading(ivy, harbor, harborCooler, { at: june("10 10:00"), value: 45 });
  const stories = [
    [gasket, step("acknowledged", "09 10:00"), step("done", "09 12:00")],
    [manualRaise(manager, elm, ivy, { at: june("02 05:00"), title: "Oil the hinge" })],
    [
      manualRaise(manager, elm, ivy, {
        at: june("12 05:00"),
        dueAt: june("20 12:00"),
        title: "Order mats",
      }),
    ],
    [raiseForReading(flag, chain.admin.id)],
  ];
  await Promise.all([
    inspect(elm, "03 15:00", 2),
    inspect(elm, "09 15:00"),
    inspect(elm, "12 15:00", 2),
    inspect(harbor, "04 15:00"),
    inspect(harbor, "12 16:00", 1, 2),
    put("tempLogs", reading(ivy, elm, cooler, { at: june("10 10:00") })),
    put("tempLogs", reading(ivy, elm, cooler, { at: june("10 14:00") })),
    put("tempLogs", flag),
    put("tempLogs", reading(ivy, harbor, harborCooler, { at: june("10 14:00") })),
    time("02 12:00", 220),
    time("11 12:00", 300),
    time("11 12:30", 260),
    time("11 13:00", 900, { estimated: true }),
    time("11 18:00", 190),
    storeActions(stories.map((events) => foldAction(events))),
  ]);
  await rollUp();
  // The sinks leave the checklist, and must keep their name in reports.
  await chain.setTemplate(items.slice(1));
  return { ...chain, elm, harbor, airport, inspect, rollUp };
}
