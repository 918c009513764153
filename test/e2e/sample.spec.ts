import { seedSampleCopy } from "../support/sampleCopy";
import { ReportsPage } from "./pages/ReportsPage";
import { expect, test } from "./support/fixtures";
import { signInAt, storeTime } from "./support/storeTime";

const MOMENT = "2026-07-16 14:20";

test("the sample chain gives a store its day, and a manager a store to drive to", async ({
  phone,
  anotherPhone,
}) => {
  const { inspector, manager } = await seedSampleCopy({ now: storeTime(MOMENT) });
  const atStore = await signInAt(await anotherPhone(), inspector, MOMENT);
  await expect(atStore.text("Elm Street")).toBeVisible();
  await expect(atStore.button(/Move stock away from the walk-in fans/)).toBeVisible();
  await expect(atStore.button(/Opening checklist/)).toContainText("7 of 10");

  const home = await signInAt(phone, manager, MOMENT);
  await expect(home.button(/Last inspected Monday/)).toBeVisible();
  await expect(home.button(/Walk-in cooler at 45 °F/)).toBeVisible();
  const reports = await ReportsPage.openFrom(home);
  await expect(reports.section("At risk: Harbor Road")).toContainText("High risk");
  await expect(reports.risks).toHaveCount(2);
});
