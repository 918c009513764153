import { records } from "../support/chain";
import { SignInPage } from "./pages/SignInPage";
import { expect, test } from "./support/fixtures";
import { SERVICES } from "./support/Phone";

// Ways in which inspection apps are known to let their users down.
const FIELD = { tag: "@field" };

test(
  "a second tap or a lost reply makes one record, and one breach one action",
  FIELD,
  async ({ phone, chain }) => {
    await chain.setTemplate([{}]);
    const home = await phone.signInAs(chain.manager);
    await phone.goOffline();
    await (await (await home.startInspection()).answer("Item 1", "Pass")).doubleTap("Submit");
    await phone.tap("Done");
    const reading = await (await home.openLogs()).openReading("Walk-in cooler");
    await (await reading.type("45")).check("Discarded");
    await reading.save({ twice: true });
    await expect(home.syncPill).toHaveText("2 waiting");
    const queued = await phone.storedRows("/outbox/");
    expect(queued).toHaveLength(2);
    await phone.goOnline();
    await phone.openTab("Home");
    await home.allSent();

    // The device is now as it would be had the server's replies never reached it.
    await phone.page.evaluate(
      (rows) => rows.forEach(([key, row]) => localStorage.setItem(key, row)),
      queued,
    );
    await expect.poll(() => chain.all("inspections")).toMatchObject([{ grade: "A" }]);
    await (await phone.restart()).allSent();
    const logs = await chain.all("tempLogs");
    expect(logs).toHaveLength(1);
    await expect.poll(() => chain.all("actions")).toMatchObject([{ sourceId: logs[0].id }]);
    expect(await chain.all("inspections")).toMatchObject([{ grade: "A" }]);
    await expect(home.section("My actions").getByText("Walk-in cooler at 45 °F")).toHaveCount(1);
  },
);

test(
  "work that the server lacks stays in view, and never reads as sent",
  FIELD,
  async ({ phone, chain }) => {
    await chain.setTemplate([{}]);
    const restore = await phone.cutOff(SERVICES.writes);
    const home = await phone.signInAs(chain.manager);
    await home.logReading("Walk-in cooler", "45", "Discarded");
    await (await (await home.startInspection()).answer("Item 1", "Pass")).tap("Back");
    await expect(home.syncPill).toHaveText("2 waiting");

    const logs = await (await phone.restart()).openLogs();
    await expect(logs.logged).toContainText(/45 °F.*Not sent yet/);
    await home.syncPill.click();
    await phone.tap("Send now");
    await expect(phone.text("Inspection draft")).toBeVisible();
    await expect(phone.text("Everything is sent")).toBeHidden();
    for (const kind of ["tempLogs", "inspections", "actions"])
      expect(await chain.all(kind)).toEqual([]);

    await restore();
    await phone.page.reload();
    await expect(phone.text("Everything is sent")).toBeVisible();
    for (const kind of ["tempLogs", "inspections"]) expect(await chain.all(kind)).toHaveLength(1);
  },
);

test("a crash in the middle of an inspection loses no answer", FIELD, async ({ phone, chain }) => {
  await chain.setTemplate([{}, {}]);
  await phone.cutOff(SERVICES.writes);
  const run = await (await phone.signInAs(chain.inspector)).startInspection();
  await run.answer("Item 1", "Pass");
  await (await run.answer("Item 2", "Fail", "Grease under the fry")).stored();

  const resumed = await (await (await phone.crash()).restart()).startInspection();
  await expect(resumed.chosen("Item 1")).toHaveAccessibleName("Pass");
  await expect(resumed.item("Item 2").getByRole("textbox")).toHaveValue("Grease under the fry");
});

test(
  "a changed template strands neither a draft nor queued work",
  FIELD,
  async ({ phone, chain }) => {
    const templateVersionId = await chain.setTemplate([{ weight: 3 }, {}]);
    const home = await phone.signInAs(chain.inspector);
    await phone.goOffline();
    const run = await (await home.startInspection()).answer("Item 1", "Pass");
    await (await (await run.answer("Item 2", "Fail", "Queued")).submit()).tap("Done");
    await (await (await home.startInspection()).answer("Item 1", "Pass")).stored();

    const newVersionId = await chain.setTemplate([{ text: "A new question" }]);
    await phone.goOnline();
    await expect.poll(() => phone.storedRows(newVersionId)).toHaveLength(1);
    await (await phone.restart()).startInspection();
    await (await (await run.answer("Item 2", "Fail", "Resumed")).submit()).tap("Done");
    const asBegun = { templateVersionId, scorePct: 75 };
    await expect.poll(() => chain.all("inspections")).toMatchObject([asBegun, asBegun]);
    await expect((await home.startInspection()).item("A new question")).toBeVisible();
  },
);

test(
  "work refused after a move to another store says why, and Retry sends it",
  FIELD,
  async ({ phone, chain }) => {
    await chain.setTemplate([{}]);
    const assign = ({ id }) =>
      records("users")
        .doc(chain.inspector.id)
        .update({ storeIds: [id] });
    const home = await phone.signInAs(chain.inspector);
    await (await (await home.startInspection()).answer("Item 1", "Pass")).tap("Back");
    await expect.poll(() => chain.all("inspections")).toHaveLength(1);
    await home.allSent();
    await phone.goOffline();
    await home.logReading("Walk-in cooler", "38");
    await assign(await chain.addStore("Oak Avenue"));
    await phone.goOnline();
    await expect(home.button("Oak Avenue: switch store")).toBeVisible();
    await expect(home.syncPill).toHaveText("1 failed");

    await phone.restart();
    await expect(home.section("Drafts to resume")).toContainText("A store you have left");
    await home.syncPill.click();
    await expect(phone.text("Walk-in cooler at 38 °F")).toBeVisible();
    await expect(phone.text("You no longer have access to this store")).toBeVisible();
    await assign(chain.store);
    await phone.tap("Retry");
    await expect(phone.text("Everything is sent")).toBeVisible();
    expect(await chain.all("tempLogs")).toMatchObject([{ storeId: chain.store.id }]);
  },
);

test(
  "on a shared device, work goes up only under its author's name",
  FIELD,
  async ({ phone, chain }) => {
    await chain.setTemplate([{}]);
    const entry = new SignInPage(phone.page);
    const home = await phone.signInAs(chain.inspector);
    await phone.goOffline();
    await home.logReading("Walk-in cooler", "38");
    await (await (await home.startInspection()).answer("Item 1", "Pass")).tap("Back");
    await home.signOut();
    await expect(
      phone.text(/unsent work \(2 items\).*signing in needs a connection/),
    ).toBeVisible();
    await phone.confirm("Sign out");
    await expect(entry.text("Someone has unsent work on this device")).toBeVisible();
    await expect.poll(() => phone.storedRows("/cache/")).toEqual([]);

    await phone.goOnline();
    await entry.signIn(chain.manager.email);
    await expect(home.button("Start inspection")).toBeVisible();
    await home.logReading("Walk-in cooler", "36");
    await home.allSent();
    expect(await chain.all("tempLogs")).toMatchObject([{ enteredValue: 36 }]);
    expect(await chain.all("inspections")).toEqual([]);

    await home.signOut();
    await (await entry.signIn(chain.inspector.email)).allSent();
    const authors = (await chain.all("tempLogs")).map((log) => [log.enteredValue, log.userId]);
    expect(Object.fromEntries(authors)).toEqual({ 36: chain.manager.id, 38: chain.inspector.id });
    expect(await chain.all("inspections")).toMatchObject([{ inspectorId: chain.inspector.id }]);
  },
);

test(
  "a freezer reading takes a minus and a decimal, in a remembered unit",
  FIELD,
  async ({ phone, chain }) => {
    const logs = await (await phone.signInAs(chain.inspector)).openLogs();
    const reading = await logs.openReading("Freezer");
    await reading.choose("°C");
    await (await reading.type("-18.5")).save();
    await expect(logs.logged).toContainText("−18.5 °C");
    await expect
      .poll(() => chain.all("tempLogs"))
      .toMatchObject([{ readingC: -18.5, enteredUnit: "C", outOfRange: false }]);
    await (await (await phone.restart()).openLogs()).openReading("Walk-in cooler");
    await expect(reading.text("The limit is 0–5 °C")).toBeVisible();
  },
);
