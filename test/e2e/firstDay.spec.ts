import { AFTERNOON_ZONE } from "../support/afternoonZone";
import { freshEmail } from "../support/chain";
import { expect, test } from "./support/fixtures";

test.use({ timezoneId: AFTERNOON_ZONE });

test("a new owner signs up, adds a store, flags a reading and grades the store", async ({
  phone,
}) => {
  const home = await (await phone.open()).signUp(freshEmail());
  await home.addStore("Elm Street", "0101");

  await (await home.openLogs()).log("Walk-in cooler", "45", "Moved the food");
  await phone.openTab("Home");
  await expect(home.section("My actions")).toContainText("Walk-in cooler at 45 °F");

  const inspection = await (
    await home.startInspection()
  ).walkStarter({ nozzles: "Syrup on two nozzles" });
  const result = await inspection.submit();
  await expect(result.grade).toHaveText("A");
  await expect(result.section("Result")).toContainText("Syrup on two nozzles");
  await result.tap("Done");
  await expect(home.text("Last inspected today")).toBeVisible();
  await home.allSent();
});

test("work done offline survives a restart and reaches the server once", async ({
  phone,
  chain,
}) => {
  await chain.setTemplate([{}, {}, {}]);
  const home = await phone.signInAs(chain.manager);
  await phone.goOffline();

  await (await home.openLogs()).log("Walk-in cooler", "45", "Shut the door");
  await phone.openTab("Home");
  await expect(home.section("My actions")).toContainText("Walk-in cooler at 45 °F");
  const begun = await (await home.startInspection()).answer("Item 1", "Fail", "Half-written note");
  await begun.stored();

  await phone.restart();
  const resumed = await home.startInspection();
  await expect(resumed.item("Item 1").getByRole("textbox")).toHaveValue("Half-written note");
  await resumed.answer("Item 2", "Pass");
  const result = await (await resumed.answer("Item 3", "Pass")).submit();
  await expect(result.grade).toHaveText("D");
  await expect(result.text("waiting to be sent")).toBeVisible();

  await phone.restart();
  await expect(home.syncPill).toHaveText("2 waiting");
  await expect(home.text("66.7%")).toBeVisible();
  expect(await chain.all("tempLogs")).toEqual([]);

  await phone.goOnline();
  await home.allSent();
  await expect
    .poll(() => chain.all("inspections"))
    .toMatchObject([{ scorePct: 66.7, inspectorId: chain.manager.id }]);
  await expect
    .poll(() => chain.all("actions"))
    .toMatchObject([{ title: "Walk-in cooler at 45 °F" }]);
  expect(await chain.all("tempLogs")).toHaveLength(1);
  expect(await chain.all("inspectionAnswers")).toHaveLength(3);
  await expect(home.section("My actions").getByText("Walk-in cooler at 45 °F")).toHaveCount(1);
});
