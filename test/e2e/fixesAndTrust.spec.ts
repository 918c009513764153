import { range } from "es-toolkit/math";
import { actionIdFor } from "@/domain/action";
import { DAY, HOUR } from "@/domain/calendar";
import { sendEvents } from "../support/actions";
import { reading, submitted } from "../support/builders";
import { fixEvents, itemRaise } from "../support/fixes";
import { rebuildRollupsOf, settleRollups } from "../support/rollups";
import { ReportsPage } from "./pages/ReportsPage";
import { expect, test } from "./support/fixtures";
import { storeAll } from "./support/pastDay";
import { june } from "./support/reportedChain";
import { chainSince, signInAt } from "./support/storeTime";

const [NOZZLES, SINKS, FLOORS] = [
  "Drink nozzles are clean",
  "Hand sinks are clear",
  "Floors are dry",
];

test("offline, an item tells of its last fail and fix, and the answer becomes the verdict @beyond-1", async ({
  phone,
  page,
}) => {
  const chain = await chainSince("2025-06-01 00:00", { presets: ["cooler"] });
  const { store, manager, inspector, cooler } = chain;
  const version = await chain.setTemplate([
    { text: NOZZLES },
    { text: SINKS, critical: true },
    { text: FLOORS },
    {},
  ]);
  const results = { "item-1": "fail", "item-2": "fail", "item-3": "fail", "item-4": "pass" };
  const last = submitted(inspector, store, version, results, { at: june("02 15:00") });
  last.answers[0].note = "Syrup build-up on two nozzles";
  const flags = ["09 10:00", "12 10:00"].map((moment) =>
    reading(inspector, store, cooler, { at: june(moment), value: 45 }),
  );
  await storeAll([...last.writes, ...flags.map((log) => ["tempLogs", log])]);
  for (const [itemId, title] of [
    ["item-1", NOZZLES],
    ["item-2", SINKS],
  ]) {
    const raise = itemRaise(manager, store, last.inspection, itemId, title);
    await sendEvents(
      raise,
      ...fixEvents(manager, store, raise.actionId, june("04 09:00"), "Soaked overnight"),
    );
  }
  await sendEvents(
    ...fixEvents(manager, store, actionIdFor(flags[0], "templog", flags[0].id), june("10 09:00")),
  );

  const home = await signInAt(phone, manager, "2025-06-14 06:00");
  const kept = (name) => expect.poll(async () => String(await phone.storedRows(`/cache/${name}`)));
  await kept("failedAnswers").toContain("Syrup");
  for (const title of [NOZZLES, SINKS]) await kept("itemFixes").toContain(title);
  await kept("inspections").toContain("failedItemIds");
  await phone.goOffline();
  await phone.restart();

  const run = await home.startInspection();
  await expect(run.item(NOZZLES)).toContainText("Fixed Jun 4");
  await expect(run.item(NOZZLES)).toContainText("Failed Jun 2: “Syrup build-up on two nozzles”");
  await expect(run.item(NOZZLES)).toContainText("Fixed and verified: “Soaked overnight”");
  await expect(run.item(FLOORS)).toContainText(/Failed last time.*No action was raised/s);
  await expect(run.item("Item 4")).not.toContainText("Failed");
  await run.answer(NOZZLES, "Fail", "Sticky again");
  for (const item of [SINKS, FLOORS, "Item 4"]) await run.answer(item, "Pass");
  await (await run.submit()).tap("Done");

  await home.startInspection();
  await expect(run.item(NOZZLES)).toContainText("Failed Jun 14: “Sticky again”");
  await expect(run.item(SINKS)).not.toContainText("Fixed");
  await run.tap("Back");
  await phone.goOnline();
  await home.allSent();
  const judged = async () => {
    await settleRollups(chain.orgId);
    return (await chain.all("actions")).filter((action) => action.hold);
  };
  await expect.poll(judged).toHaveLength(3);

  const reports = await ReportsPage.openFrom(home);
  await reports.openTab("Fixes by store");
  await expect(reports.button("Elm Street, Held: 33.3%, 1 of 3")).toBeVisible();
  await reports.openTab("Fixes by item");
  await expect(reports.button(`${SINKS}, Held: 100.0%, 1 of 1`)).toBeVisible();
  for (const [subject, evidence, found] of [
    [NOZZLES, "It failed the inspection of Jun 14", "Sticky again"],
    ["Walk-in cooler", "Walk-in cooler was out of range again on Jun 12", "Too warm"],
  ]) {
    await reports.tap(`${subject}, Came back: 1`);
    await expect(reports.heading("1 fix")).toBeVisible();
    await reports.tap(new RegExp(`^${subject}.*Verified.*Came back`));
    await reports.tap(`Came back ${evidence}`);
    await expect(reports.text(found).first()).toBeVisible();
    for (let back = 0; back < 3; back += 1) await page.goBack();
  }
  await reports.tap("Export");
  expect(await reports.csvLines("Fixes by item")).toEqual([
    'Item or equipment,Held,Came back,Held %,"Held %, change"',
    "Walk-in cooler,0,1,0,",
    `${NOZZLES},0,1,0,`,
    `${SINKS},1,0,100,`,
  ]);
  expect((await reports.csvLines("Fixes by store"))[1]).toMatch(/^Elm Street,.*,1,2,33.3,$/);
});

test("a manager sees each signal as a fact, and opens its records @beyond-6", async ({ phone }) => {
  const chain = await chainSince("2025-06-01 00:00", { presets: ["cooler", "freezer", "prep"] });
  const { store, manager, inspector, cooler, equipment } = chain;
  const version = await chain.setTemplate(range(12).map(() => ({})));
  const take = (piece, at, value, fields = {}) => [
    "tempLogs",
    reading(inspector, store, piece, { at, value, ...fields }),
  ];
  const passes = Object.fromEntries(range(1, 13).map((n) => [`item-${n}`, "pass"]));
  const hurried = { at: june("12 15:00"), startedAt: june("12 15:00") - 15_000 };
  // All of this arrives long after it was recorded, which must add no signal.
  await storeAll([
    ...range(10).map((days) => take(cooler, june("03 10:00") + days * DAY, 38)),
    take(equipment[1], june("12 10:00") + 2000, -4),
    take(equipment[2], june("12 10:00") + 4000, 39),
    take(equipment[2], june("13 14:00"), 37, { deviceAt: june("13 14:00") + 2 * HOUR }),
    ...submitted(inspector, store, version, passes, hurried).writes,
  ]);
  await expect.poll(() => chain.all("inspections")).toMatchObject([{ grade: "A" }]);
  await rebuildRollupsOf(chain.orgId, undefined, june("14 06:00"));

  const reports = await ReportsPage.openFrom(await signInAt(phone, manager, "2025-06-14 06:00"));
  const recordsOf = (fact) => reports.section(fact).getByRole("button", { name: /Ivy Inspector/ });
  await reports.openTab("Record signals");
  await reports.tap("Elm Street, Identical readings: 1");
  await reports.tap("Show 10 records");
  await expect(
    recordsOf("Walk-in cooler read 38 °F in 10 readings in a row, from Jun 3"),
  ).toHaveCount(10);
  await reports.tap("Back");

  await reports.tap("Elm Street, Finished very fast: 2");
  await expect(recordsOf("3 readings of the 10:00 round were logged in 4 seconds")).toHaveCount(3);
  await expect(recordsOf("An inspection of 12 items took 15 seconds")).toContainText("100.0%");
  await reports.tap("Back");

  await reports.tap("Elm Street, Device clock ahead: 1");
  await recordsOf("A device's clock was at least 2 h ahead of the server's").click();
  await expect(reports.heading("Prep line")).toBeVisible();
  for (let back = 0; back < 2; back += 1) await phone.page.goBack();
  await reports.tap("Export");
  expect((await reports.csvLines("Record signals"))[1]).toMatch(/^Elm Street,.*,1,2,1$/);
});
