import { addDays, DAY, localDate } from "@/domain/calendar";
import { storeDetails } from "@/domain/storeEditing";
import { moveToPlan } from "../support/plans";
import { SettingsPage } from "./pages/SettingsPage";
import { expect, test } from "./support/fixtures";

test(
  "a fourth store on Starter is met with an upgrade prompt",
  { tag: "@acceptance-10" },
  async ({ phone, chain }) => {
    await chain.changeOrg({ plan: "starter" });
    for (const name of ["Oak Avenue", "Pine Road"]) await chain.addStore(name);
    const app = await SettingsPage.openAs(phone, chain.admin);
    await app.open("Stores", "Add store");
    await app.fill({ "Store name": "Ash Lane", "Store code": "0104" });
    await app.tap("Save store");
    await expect(app.heading("Upgrade to Pro")).toBeVisible();
    await app.confirm("Not now");
    await expect(app.field("Store name")).toHaveValue("Ash Lane");
    expect(await chain.all("stores")).toHaveLength(3);
  },
);

test("after a move to Starter, the admin picks the three stores to keep", async ({
  phone,
  chain,
}) => {
  for (const [name, code] of [
    ["Oak", "2"],
    ["Pine", "3"],
    ["Ash", "4"],
    ["Yew", "5"],
  ])
    await chain.addStore(name, { code });
  await moveToPlan(chain, "starter");

  const app = await SettingsPage.openAs(phone, chain.admin);
  await app.open("Stores");
  await app.tap("Choose which");
  await app.check("Ash");
  await app.tap("Keep active · 4 of 3");
  await expect(app.alert("Choose up to 3 stores.")).toBeVisible();
  await app.check("Oak");
  await app.tap("Keep active · 3 of 3");
  await expect(app.row("Ash")).toBeVisible();

  await app.openTab("Archived · 2");
  await app.tap("Edit Oak");
  await app.tap("Restore store");
  await expect(app.heading("Upgrade to Pro")).toBeVisible();
  await app.confirm("Not now");

  await chain.changeOrg({ plan: "pro" });
  await app.tap("Back");
  await app.tap("Restore these 2 stores");
  await app.confirm("Restore");
  await expect(app.heading("No archived stores")).toBeVisible();
});

test("an admin finds a store, edits it, archives it and restores it", async ({ phone, chain }) => {
  const soon = localDate(Date.now() + 3 * DAY, chain.store.timezone);
  const oak = await chain.addStore("Oak Avenue", { code: "0202", startDate: soon });
  const manager = await chain.addPerson("manager", [oak], "Olga Ortiz");
  const app = await SettingsPage.openAs(phone, chain.admin);
  await app.open("Stores");
  await app.fill({ "Search by name or code": "0202" });
  await expect(app.row("Elm Street")).toBeHidden();

  await app.tap("Edit Oak Avenue");
  await app.fill({
    "Store name": "Oak Plaza",
    "Store code": "0101",
    "Start date": addDays(soon, 1),
  });
  await app.tap(/^Store manager: Automatic/);
  await app.choose(/^Olga Ortiz/);
  await app.check("Sun");
  await app.addMoment("Add a closed date", { Date: "2020-12-25" });
  await expect(app.alert("Choose today or a later date.")).toBeVisible();
  await app.fill({ Date: addDays(soon, 9) });
  await app.confirm("Add");
  await app.tap("Save store");
  await expect(app.alert("Another store already has this code.")).toBeVisible();
  await app.fill({ "Store code": "0202" });
  await app.save("Save store");
  expect(storeDetails((await chain.all("stores")).find(({ id }) => id === oak.id))).toMatchObject({
    ...{ name: "Oak Plaza", managerId: manager.id, startDate: addDays(soon, 1) },
    ...{ closedWeekdays: [0], closedDates: [addDays(soon, 9)] },
  });

  await app.tap("Edit Oak Plaza");
  await app.tap("Archive store");
  await app.confirm("Archive");
  await expect(app.button("Restore store")).toBeVisible();
  const piece = (await chain.all("equipment")).find(({ storeId }) => storeId === oak.id);
  const bookmark = await phone.newTab();
  await bookmark.open(`/reading/${piece.id}`);
  await expect(bookmark.text("Oak Plaza is archived. Ask an admin to restore it.")).toBeVisible();
  await bookmark.page.close();
  await app.backTo(app.heading("No store matches"));
  await app.openTab("Archived · 1");
  await app.tap("Edit Oak Plaza");
  await app.tap("Restore store");
  await expect(app.button("Archive store")).toBeVisible();
});

test("an admin sets limits in either unit, and copies equipment to other stores", async ({
  phone,
  chain,
}) => {
  const oak = await chain.addStore("Oak Avenue", { presets: ["freezer"] });
  const app = await SettingsPage.openAs(phone, chain.admin);
  await app.open("Equipment", "Freezer");
  await expect(app.field("Highest (°F)")).toHaveValue("0");
  await app.choose("°C");
  await app.fill({ "Lowest (°C)": "25,5" });
  await app.tap("Save equipment");
  await expect(app.alert("The highest must be above the lowest.")).toBeVisible();
  await app.tap("Lowest (°C): plus or minus");
  await expect(app.alert("The highest must be above the lowest.")).toBeHidden();
  await app.tap("Remove 14:00");
  await app.addMoment("Add a check time", { Time: "06:30" });
  await app.save("Save equipment");
  await expect(app.row("Freezer")).toContainText("−13.9 to 0 °F · 06:30, 10:00, 18:00");

  await app.tap("Add equipment");
  await app.fill({ Name: "Shake machine", "Highest (°F)": "forty" });
  await app.tap("Save equipment");
  await expect(app.alert("Enter a temperature")).toBeVisible();
  await app.fill({ "Highest (°F)": "39.2" });
  await app.save("Save equipment");
  await app.open("Prep line", "Archive equipment");
  await app.confirm("Archive");
  await app.backTo(app.row("Prep line").getByText("Archived"));

  await app.tap("Copy to other stores");
  await app.check("Hot holding");
  await app.tap("Copy");
  await expect(app.alert("Choose at least one store.")).toBeVisible();
  await app.tap("Copy to: Choose stores");
  await app.confirm("Select all");
  await app.confirm("Done");
  await app.tap("Copy to 1 store");
  await app.confirm("Copy");
  await app.tap("Store: Elm Street");
  await app.choose("Oak Avenue");
  await expect(app.button("Store: Oak Avenue")).toBeVisible();
  await expect(app.row("Shake machine")).toContainText("32–39.2 °F");
  const copies = (await chain.all("equipment")).filter(({ storeId }) => storeId === oak.id);
  expect(copies.sort((a, b) => a.position - b.position)).toMatchObject([
    { name: "Freezer", minC: -25.5, maxC: -17.78 },
    { name: "Walk-in cooler", minC: 0, maxC: 5 },
    { name: "Shake machine", minC: 0, maxC: 4 },
  ]);
});
