import { HOUR, MINUTE } from "@/domain/calendar";
import { manualRaise } from "../support/builders";
import { records } from "../support/chain";
import { TimersPage } from "./pages/TimersPage";
import { expect, test } from "./support/fixtures";
import { flawsOn } from "./support/flaws";
import { countTaps } from "./support/taps";

const RED = "rgb(185, 28, 28)";

/** Stops the page's clocks, so that only fastForward moves them. */
const pause = async (page) => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 20_000);

test(
  "250 s against a target of 240 s is saved as over target, in red",
  { tag: "@acceptance-04" },
  async ({ phone, chain, page }) => {
    await page.clock.install();
    const timers = await TimersPage.openFrom(await phone.signInAs(chain.inspector));
    await expect(timers.figures("Drive-thru").first()).toBeVisible();
    await pause(page);

    await timers.start();
    await page.clock.fastForward(150_000);
    await timers.start();
    await page.clock.fastForward(100_000);
    await expect(timers.running).toContainText(["4:10Over target", "1:40On target"]);
    await expect(timers.running.first().getByRole("timer")).toHaveCSS("color", RED);
    await timers.field("Order note").first().fill("Blue van");
    await (await timers.stopOldest()).stopOldest();

    await (await timers.start()).stopOldest();
    await expect(timers.text("under 1 second")).toBeAttached();
    await timers.start();
    await page.clock.fastForward(HOUR + 1000);
    await timers.stopOldest();
    await expect(timers.text("over an hour")).toBeAttached();
    await page.clock.resume();

    await (await timers.start()).tap("Cancel this timer");
    await timers.confirm("Cancel timer");
    await expect(timers.running).toHaveCount(0);
    await expect(timers.figures("Drive-thru")).toHaveText(["Drive-thru", "2", "2:55", "50.0%"]);
    await expect(timers.button(/Drive-thru · 4:10/).getByText("Over target")).toHaveCSS(
      "color",
      RED,
    );
    await expect
      .poll(async () => (await chain.all("timerSessions")).sort((a, b) => b.seconds - a.seconds))
      .toMatchObject([
        { seconds: 250, targetSeconds: 240, overTarget: true, estimated: false, note: "Blue van" },
        { seconds: 100, overTarget: false, note: null },
      ]);
  },
);

test(
  "a car is timed in three taps, in the lane last used",
  { tag: "@taps" },
  async ({ phone, chain }) => {
    const home = await phone.signInAs(chain.inspector);
    await (await TimersPage.openFrom(home)).choose("Window");
    await phone.restart();

    const taps = await countTaps(phone.page);
    await (await TimersPage.openFrom(home)).timeOne();
    expect(await taps()).toBe(3);
    await expect
      .poll(() => chain.all("timerSessions"))
      .toMatchObject([{ lane: "window", targetSeconds: 90 }]);
  },
);

test("timings attach to the inspection, and a timer outlasts a restart as an estimate", async ({
  phone,
  chain,
}) => {
  await chain.setTemplate([{ category: "speed" }]);
  const home = await phone.signInAs(chain.inspector);
  await phone.goOffline();
  const inspection = await (await home.startInspection()).answer("Item 1", "Pass");
  const timers = await (await (await TimersPage.openFrom(inspection)).timeOne()).start();
  await timers.tap("Back");
  await expect(timers.figures("Drive-thru").nth(1)).toHaveText("1");

  await phone.restart();
  await home.tap("Timers, 1 running");
  await expect(timers.running).toContainText("Estimate");
  await expect(timers.running.getByRole("timer")).not.toHaveText("0:00");
  await (await timers.stopOldest()).tap("Back");
  const result = await (await home.startInspection()).submit();
  await expect(result.section("Timings").getByRole("button")).toContainText([
    "(estimate)",
    "On target",
  ]);
  await result.tap(/\(estimate\)/);
  await expect(result.text("Reports leave it out")).toBeVisible();

  await phone.goOnline();
  await expect.poll(() => chain.all("inspections")).toHaveLength(1);
  const [{ id: inspectionId }] = await chain.all("inspections");
  await expect
    .poll(() => chain.all("timerSessions"))
    .toMatchObject([{ inspectionId }, { inspectionId }]);
});

test("an action's due time raises a reminder, which fits a small phone", async ({
  phone,
  chain,
  page,
}) => {
  const title = "Fix the Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch sign";
  await page.setViewportSize({ width: 320, height: 640 });
  // With nothing else due, no other reminder can take this one's place on the screen.
  await records("stores")
    .doc(chain.store.id)
    .update({ startsAt: Date.now() + 72 * HOUR });
  const raise = manualRaise(chain.manager, chain.store, chain.inspector, {
    title,
    dueAt: Date.now() + 20 * MINUTE,
  });
  await records("actionEvents").doc(raise.id).set(raise);
  await page.clock.install();
  const home = await phone.signInAs(chain.inspector);
  await expect(home.section("My actions")).toContainText(title);
  await expect.poll(() => phone.storedRows("/reminders/")).toHaveLength(1);

  await home.expectToast(`Due now: ${title}`, () => page.clock.fastForward(20 * MINUTE));
  expect.soft(await flawsOn(page)).toEqual([]);
});
