import { DAY } from "@/domain/calendar";
import { manualRaise, reading } from "../support/builders";
import { records, seedChain } from "../support/chain";
import { inspect, notesOf, onPro, runWeekly } from "../support/coach";
import { ActionPage } from "./pages/ActionsPage";
import { CoachPage } from "./pages/CoachPage";
import { InspectionPage } from "./pages/InspectionPage";
import { expect, test } from "./support/fixtures";

test(
  "a summary follows an inspection, and a failed one is retried",
  { tag: "@acceptance-08" },
  async ({ phone, chain }) => {
    const typed = "Sauce *pumps* (C) ![x](/x.png) [y](/settings)";
    await chain.setTemplate([{ weight: 3 }, { text: typed }]);
    const home = await phone.signInAs(chain.inspector);
    const coach = new CoachPage(phone.page);
    async function walk(result, note?) {
      const run = await new InspectionPage(phone.page).answer("Item 1", "Pass");
      await (await run.answer(typed, result, note)).submit();
    }

    await expect(coach.steps).toHaveCount(3);
    await coach.step("Walk the store for the first time").click();
    await walk("Fail", "Sticky");
    await expect(coach.summary).toContainText("75.0%, grade C");
    await expect(coach.summary).toContainText(`Priority fixes1.“${typed}” failed.`);
    await expect(coach.summary.locator("a, img")).toHaveCount(0);
    await phone.tap("Done");
    await expect(coach.step("Walk the store")).toContainText("Done");

    await chain.changeOrg({ name: "Slow coach, failing coach" });
    await home.startInspection();
    await walk("Pass");
    await expect(coach.summary).toContainText("Generating…");
    await expect(phone.button("Summary unavailable — retry")).toBeVisible({ timeout: 60_000 });
    await chain.changeOrg({ name: "Test Grill" });
    await phone.tap("Summary unavailable — retry");
    await expect(coach.summary).toContainText("100.0%, grade A, up 25.0 points");
    expect(await notesOf(chain, "inspection_summary")).toHaveLength(2);

    await coach.summary.getByRole("link", { name: /visit$/ }).click();
    await expect(coach.summary).toContainText("75.0%, grade C");
    await phone.tap("Back");
    await phone.tap("Done");
    await phone.goOffline();
    await home.startInspection();
    await walk("Pass");
    await expect(coach.summary).toContainText("Needs connection");
    await phone.goOnline();
    await expect(coach.summary).toContainText("100.0%, grade A, level with");
  },
);

test("each step of the game plan says why, opens its work and shows as done", async ({
  phone,
  chain,
}) => {
  const { manager, store, cooler } = chain;
  const flag = reading(manager, store, cooler, { value: 45, at: Date.now() - 2 * DAY });
  await records("tempLogs").doc(flag.id).set(flag);
  await expect.poll(() => chain.all("actions")).toHaveLength(1);
  const home = await phone.signInAs(manager);
  const coach = new CoachPage(phone.page);
  await expect(coach.steps).toHaveText([
    /^1Close out/,
    /^2Walk the store/,
    /^3Recheck Walk-in coolerFlagged at 45 °F/,
  ]);

  await coach.step("Close out").click();
  await (await new ActionPage(phone.page).acknowledge()).markDone("New seal");
  await phone.tap("Back");
  await home.logReading("Walk-in cooler", "38");
  await expect(coach.step(/Done$/)).toHaveText([/^Close out/, /^Recheck/]);

  await phone.openTab("Coach");
  await expect(coach.step("Walk the store")).toContainText("Go during a rush");
  await phone.tap("See the records: Recheck Walk-in cooler");
  await expect(phone.page).toHaveURL(`/history/${cooler.id}`);
  await phone.tap("Back");
  await phone.goOffline();
  await expect(phone.heading("Needs connection")).toBeVisible();
});

test("the weekly archive leads to its records, keeps to one's stores, and needs Pro", async ({
  phone,
  anotherPhone,
}) => {
  const since = Date.now() - 9 * DAY;
  const chain = await seedChain({ since });
  await onPro(chain);
  await inspect(chain, chain.store, { greeting: "pass", oil: "fail" }, since);
  await inspect(chain, await chain.addStore("Oak Lane"), { greeting: "pass" }, since);
  const raise = manualRaise(chain.admin, chain.store, chain.manager, { at: since });
  await records("actionEvents").doc(raise.id).set(raise);
  await expect.poll(() => chain.all("actions")).toHaveLength(1);
  await expect.poll(() => notesOf(chain, "inspection_summary")).toHaveLength(2);
  await runWeekly(chain);
  async function openFirstWeek(device, person) {
    await (await device.signInAs(person)).openTab("Coach");
    await new CoachPage(device.page).weeks.last().click();
    await expect(device.heading("Three priorities")).toBeVisible();
  }

  await openFirstWeek(phone, chain.admin);
  const chainWide = phone.page.url();
  await expect(phone.text("Best: Oak Lane at 100.0%.")).toBeVisible();
  await expect(phone.text("overdue when this was written, with Max Manager.")).toBeVisible();
  await phone.page.getByRole("link", { name: "2 inspections" }).click();
  await expect(phone.heading("2 inspections")).toBeVisible();

  const managers = await anotherPhone();
  await openFirstWeek(managers, chain.manager);
  await expect(managers.text("inspection scored 50.0%")).toBeVisible();
  await expect(managers.text("Oak Lane")).toBeHidden();
  await managers.open(chainWide);
  await expect(managers.heading("Not found")).toBeVisible();

  await chain.changeOrg({ plan: "starter" });
  await expect(managers.text("Ask an admin to upgrade.")).toBeVisible();
  await phone.open("/coach");
  await expect(new CoachPage(phone.page).steps.first()).toBeVisible();
  await phone.tap("See plans");
  await expect(phone.page).toHaveURL("/settings/subscription");
});

test("a device whose day began before the server's asks again for the plan", async ({
  phone,
  chain,
}) => {
  const forThePlan = (request) => request.postData()?.includes("planToday") ?? false;
  await phone.page.clock.install({ time: Date.now() + 2 * DAY });
  await phone.signInAs(chain.manager);
  await expect(new CoachPage(phone.page).steps.first()).toBeVisible();
  const askedAgain = phone.page.waitForRequest(forThePlan);
  await phone.page.clock.fastForward("06:00");
  expect((await askedAgain).postData()).toContain(chain.store.id);
});
