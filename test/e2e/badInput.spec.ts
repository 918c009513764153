import { expect, test } from "./support/fixtures";

test("a bad reading or note is explained, and what was typed stays", async ({ phone, chain }) => {
  const logs = await (await phone.signInAs(chain.inspector)).openLogs();
  const reading = await logs.openReading("Walk-in cooler");
  for (const keys of ["", "-"]) {
    await (await reading.type(keys)).trySave();
    await expect(reading.alert("Enter the reading")).toBeVisible();
  }

  await phone.page.keyboard.type("-45x0");
  await reading.writeNote("x".repeat(5001));
  await reading.trySave();
  await expect(reading.alert("5,000 characters")).toBeVisible();
  await expect(reading.field("Corrective note")).toHaveValue("x".repeat(5001));
  await reading.fill({ "Corrective note": " <b>Door</b> was ajar " });
  await reading.trySave();
  await expect(reading.heading("Is 450 °F right?")).toBeVisible();
  await reading.confirm("Change it");
  await reading.tap("Erase");
  await (await reading.type("..5")).save();
  await expect(logs.logged).toContainText("<b>Door</b> was ajar");
  await expect
    .poll(() => chain.all("tempLogs"))
    .toMatchObject([{ enteredValue: 45.5, correctiveNote: "<b>Door</b> was ajar" }]);
});

test("a device that cannot store says so, and never shows Saved", async ({ phone, chain }) => {
  await chain.setTemplate([{}]);
  const home = await phone.signInAs(chain.inspector);
  const run = await (await home.startInspection()).stored();
  let free = await phone.fillStorage();
  await run.answer("Item 1", "Pass");
  await expect(run.alert("could not store")).toBeVisible();
  await run.tap("Submit");
  await expect(run.text(/^Not saved$/)).toBeVisible();
  await expect(run.text(/^Saved/)).toBeHidden();
  await run.tap("Back");
  await home.signOut();
  await expect(home.text("signing out may lose them")).toBeVisible();
  await home.confirm("Cancel");
  await home.tap("Back");
  await free();
  await (await (await home.startInspection()).submit()).tap("Done");
  await home.allSent();

  const reading = await (await home.openLogs()).openReading("Walk-in cooler");
  free = await phone.fillStorage();
  await (await reading.type("38")).trySave();
  await expect(reading.alert("could not store")).toBeVisible();
  expect(await reading.text(/^Saved/).count()).toBe(0);
  expect(await chain.all("tempLogs")).toEqual([]);
  await free();
  await reading.save();
  await expect.poll(() => chain.all("tempLogs")).toMatchObject([{ enteredValue: 38 }]);
  await expect.poll(() => chain.all("inspections")).toMatchObject([{ grade: "A" }]);
});
