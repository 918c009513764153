import { AxeBuilder } from "@axe-core/playwright";
import { range } from "es-toolkit/math";
import { timing } from "../support/builders";
import { ReplayPage } from "./pages/ReplayPage";
import { expect, test } from "./support/fixtures";
import { chainWithPastDay, onPastDay, PAST_DAY, storeAll } from "./support/pastDay";
import { chainSince, signInAt } from "./support/storeTime";

// At 23:30 in New York it is already tomorrow in Tokyo. An hour later it is still today in Honolulu.
for (const timezoneId of ["America/New_York", "Asia/Tokyo", "Pacific/Honolulu"]) {
  test(
    `yesterday's inspection is on yesterday alone, from ${timezoneId}`,
    { tag: "@acceptance-11" },
    async ({ anotherPhone }) => {
      const chain = await chainSince("2025-06-02 20:00");
      await chain.setTemplate([{}]);
      const phone = await anotherPhone({ timezoneId });
      const home = await signInAt(phone, chain.inspector, "2025-06-02 23:30");
      const result = await (await (await home.startInspection()).answer("Item 1", "Pass")).submit();
      await result.tap("Done");
      await home.allSent();
      await phone.page.clock.fastForward("01:00:00");

      await home.openStoreDetail();
      await home.tap(/^Replay a day/);
      const replay = new ReplayPage(phone.page);
      await expect(replay.field("Date")).toHaveValue("2025-06-03");
      await expect(replay.heading("Nothing recorded")).toBeVisible();
      await expect(replay.button("Next day")).toBeDisabled();

      await replay.fill({ Date: "2025-06-02" });
      await replay.row(/^23:3\dInspection · 100.0%Grade AIvy Inspector/).click();
      await expect(result.grade).toHaveText("A");
    },
  );
}

test("a day is one timeline, whose rows open their records", async ({ phone }) => {
  const chain = await chainWithPastDay("Checked twice");
  const { page } = phone;
  const replay = new ReplayPage(page);
  await phone.signInAs(chain.manager);
  await page.goto(`/replay?store=${chain.store.id}&date=${PAST_DAY}`);
  await page.setViewportSize({ width: 320, height: 1800 });
  await expect
    .poll(() => replay.timeline())
    .toEqual([
      expect.stringMatching(/^08:15 Opening checklist Done Ivy Inspector · (\d+) of \1 /),
      "10:05 Walk-in cooler · 38 °F Ivy Inspector · 10:00 check Was 83 °F Corrected: Checked twice",
      "10:05 Walk-in cooler at 83 °F Raised by Ivy Inspector · for Max Manager “Moved the food”",
      "11:00 Walk-in cooler at 83 °F Marked done by Max Manager “Checked twice”",
      "12:30 Drive-thru · 4:10 Over target Ivy Inspector “Checked twice”",
      "14:00 Walk-in cooler Missed No reading for the 14:00 check",
      "19:30 Walk-in cooler · 3.5 °C Ivy Inspector · 18:00 check, late",
      "23:30 Inspection · 75.0% Grade C Max Manager · 1 failed item",
      expect.stringMatching(/^23:59 Closing checklist Missed 0 of /),
    ]);
  expect(
    (await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]).analyze()).violations,
  ).toEqual([]);

  for (const [row, shown] of [
    ["Opening checklist", /Ivy Inspector/],
    ["38 °F", "Corrected: Checked twice"],
    ["Marked done", "Verified by Ada Admin"],
    ["Drive-thru", "4:10"],
    ["No reading", "Walk-in cooler"],
    ["Inspection", "Item 2"],
  ]) {
    await replay.row(row).click();
    await expect(replay.rows).toHaveCount(0);
    await expect(replay.text(shown).first()).toBeVisible();
    await replay.tap("Back");
  }

  await replay.choose("Missed · 2");
  await expect(replay.rows).toHaveCount(2);
  await replay.choose("Actions · 2");
  await replay.tap("Next day");
  await expect(page).toHaveURL(/date=2025-06-03/);
  await page.reload();
  await expect
    .poll(() => replay.timeline())
    .toEqual(["00:00 Walk-in cooler at 83 °F Verified by Ada Admin"]);
  await replay.choose("All");
  await expect(page).toHaveURL(`/replay?store=${chain.store.id}&date=2025-06-03`);

  await replay.fill({ Date: "" });
  await expect(replay.text("Choose a date.")).toBeVisible();
  await replay.field("Date").blur();
  await replay.field("Date").pressSequentially("06022025");
  await expect(replay.row("Inspection")).toBeVisible();

  await page.goto(`/replay?store=${(await chain.addStore("Not mine")).id}`);
  await expect(replay.heading("Not found")).toBeVisible();
});

test("another store's busy day reads by the hour", async ({ phone }) => {
  const chain = await chainSince("2025-06-02 06:00", { presets: [] });
  const busy = await chain.addStore("Motorway Services, Junction 14 Northbound");
  const orders = range(100).map((n) =>
    timing(chain.admin, busy, { at: onPastDay("06:00") + n * 72_000, seconds: n % 10 ? 200 : 300 }),
  );
  await storeAll(orders.map((order) => ["timerSessions", order]));
  await phone.signInAs(chain.admin);
  await phone.page.goto(`/replay?date=${PAST_DAY}&kind=timings`);
  const replay = new ReplayPage(phone.page);
  await expect(replay.heading("No timings")).toBeVisible();
  await replay.tap("Store: Elm Street");
  await replay.choose("Motorway");
  await expect(phone.page).toHaveURL(new RegExp(`store=${busy.id}`));
  await expect(phone.page.getByRole("radio", { name: "Timings · 100" })).toBeInViewport();

  const hour = replay.row("07:0050 timings5 over targetDrive-thru average 3:30");
  await hour.click();
  await expect(hour).toHaveAttribute("aria-expanded", "true");
  await replay.row("07:01Drive-thru").click();
  await expect(phone.page).toHaveURL(`/timings/${orders[51].id}`);
});
