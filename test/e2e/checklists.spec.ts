import { range } from "es-toolkit/math";
import { ChecklistPage, LogsPage } from "./pages/LogsPage";
import { expect, test } from "./support/fixtures";
import { chainSince, signInAt } from "./support/storeTime";

const overdueOn = (home) => home.section("Overdue").getByRole("button");

test("two people tick one checklist offline, in two timezones, and lose nothing", async ({
  phone,
  anotherPhone,
}) => {
  const chain = await chainSince("2025-06-02 06:00");
  const abroad = await anotherPhone({ timezoneId: "Pacific/Auckland" });
  async function tickOffline(device, person, clock, lines) {
    const logs = await (await signInAt(device, person, `2025-06-02 ${clock}`)).openLogs();
    await device.goOffline();
    const checklist = await logs.openChecklist("Opening");
    await checklist.tick(lines);
    return checklist;
  }
  const ivys = await tickOffline(phone, chain.inspector, "09:00", range(6));
  const maxs = await tickOffline(abroad, chain.manager, "10:00", range(5, 10));
  await (await (await phone.restart()).openLogs()).openChecklist("Opening");
  await expect(ivys.progress).toContainText("6 of 10");

  await abroad.goOnline();
  await phone.goOnline();
  for (const checklist of [ivys, maxs]) {
    await expect(checklist.progress).toHaveText(
      /^10 of 10DoneElm Street · Mon, Jun 2 · due by 11:00$/,
    );
    await expect(checklist.line(0)).toContainText("Ivy Inspector · Today 09:");
    await expect(checklist.line(5)).toContainText("Max Manager · Today 10:");
  }
  await maxs.line(0).click();
  await expect(ivys.line(0)).toContainText("Unticked by Max Manager");
  // Her clock is an hour behind his, and her answer to his untick still wins.
  await ivys.tick([0]);
  await expect(maxs.line(0)).toBeChecked();
  expect(await chain.all("checklistLogs")).toMatchObject([
    { date: "2025-06-02", completedBy: chain.inspector.id },
  ]);
});

test("Home shows what is late or missed by the store's clock, and only what it knows", async ({
  anotherPhone,
}) => {
  const chain = await chainSince("2025-06-01 16:00");
  await chain.addStore("Oak Avenue");
  const phone = await anotherPhone({ timezoneId: "Asia/Tokyo" });
  const home = await signInAt(phone, chain.admin, "2025-06-02 15:20");
  await expect(overdueOn(home)).toHaveText([
    /^4 temperature checksToday 14:002\d min late$/,
    /^Opening checklist0 of 10 · was due 11:004 h 2\d min late$/,
    /^Yesterday’s closing0 of 10 · was due 23:59/,
    "4 temperature checksToday 10:00Missed",
    "4 temperature checksYesterday 18:00Missed",
  ]);

  await overdueOn(home).first().click();
  const logs = await new LogsPage(phone.page).log("Walk-in cooler", "38");
  await expect(logs.tile("Walk-in cooler")).toContainText(/✓ 15:2\d late/);
  await phone.openTab("Home");
  await expect(overdueOn(home).first()).toContainText("3 temperature checks");

  await phone.goOffline();
  await home.switchTo("Oak Avenue");
  await expect(home.button("Oak Avenue: switch store")).toBeVisible();
  await expect(home.section("Overdue")).toBeHidden();
  await home.openLogs();
  await expect(logs.tile("Freezer")).toContainText("Not loaded");
  await phone.goOnline();
  await expect(logs.tile("Freezer")).toContainText("min late");
});

test(
  "work near midnight or a clock change lands on the right day",
  { tag: "@field" },
  async ({ anotherPhone }) => {
    // New York's clocks went back at 02:00 on November 2.
    const chain = await chainSince("2025-11-01 17:00", { presets: ["cooler"] });
    const phone = await anotherPhone({ timezoneId: "America/Los_Angeles" });
    const home = await signInAt(phone, chain.inspector, "2025-11-01 23:40");
    await phone.goOffline();
    const logs = await (await home.openLogs()).log("Walk-in cooler", "36");
    await (await logs.openChecklist("Closing")).tick(range(8));

    const closing = new ChecklistPage(phone.page);
    await phone.page.clock.fastForward("30:00");
    await closing.tick([8]);
    await phone.restart();
    await expect(overdueOn(home)).toHaveText([/^Yesterday’s closing9 of 10/]);
    await overdueOn(home).click();
    await closing.tick([9]);
    await expect(closing.progress).toContainText("Done late");
    await closing.tap("Done");
    await expect((await home.shown()).section("Overdue")).toBeHidden();
    await home.logReading("Walk-in cooler", "37");

    // That day had 25 hours, so 24 hours on it is not over.
    await phone.page.clock.fastForward("24:00:00");
    await (await home.openLogs()).log("Walk-in cooler", "38");
    await expect(logs.logged).toContainText(/38 °FToday 23:1.*37 °FToday 00:1/);
    await expect(logs.section("Checklists")).toContainText("0 of 10 · due by 23:59Due now");

    await phone.goOnline();
    await expect
      .poll(async () =>
        (await chain.all("tempLogs")).map((log) => `${log.enteredValue} ${log.date}`).sort(),
      )
      .toEqual(["36 2025-11-01", "37 2025-11-02", "38 2025-11-02"]);
    await expect
      .poll(() => chain.all("checklistLogs"))
      .toMatchObject([{ kind: "closing", date: "2025-11-01", completedBy: chain.inspector.id }]);
  },
);
