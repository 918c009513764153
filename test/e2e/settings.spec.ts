import { targetsByLane } from "@/domain/chainSettings";
import { STARTER_LINES } from "@/domain/starterTemplate";
import { SettingsPage } from "./pages/SettingsPage";
import { expect, test } from "./support/fixtures";

test("an admin reshapes the template, and a draft begun earlier is untouched", async ({
  phone,
  chain,
}) => {
  await chain.setTemplate([{}, {}, {}]);
  const home = await phone.signInAs(chain.admin);
  const run = await home.startInspection();
  await (await run.answer("Item 1", "Pass")).stored();
  await run.tap("Back");
  await home.tap("Settings");

  const app = new SettingsPage(phone.page);
  await app.open("Inspection template", "Add item", "Save item");
  await expect(app.alert("Say what to check.")).toBeVisible();
  await app.fill({ "What to check": "Ice is clean" });
  await app.choose("5");
  await app.check("Critical");
  await app.save("Save item");
  await expect(app.row("Ice is clean")).toContainText("Weight 5 · RequiredCritical");
  await app.fill({ "Search all items": "item 2" });
  await expect(app.row("Item 1")).toBeHidden();
  await app.open("Item 2");
  await app.check("Active");
  await app.save("Save item");
  await expect(app.row("Item 2")).toContainText("Inactive");

  await app.tap("Clear");
  await app.tap("Reorder");
  await app.open("3. Ice is clean");
  await app.choose("1. Item 1");
  await app.tap("Move down: 2. Item 1");
  await app.save("Save order");

  await (await phone.restart()).startInspection();
  await run.answer("Item 2", "Pass");
  await run.answer("Item 3", "Pass");
  await expect((await run.submit()).text("100.0%").first()).toBeVisible();
  await (await phone.restart()).startInspection();
  await expect(run.text(/^(Item \d|Ice is clean)$/)).toHaveText([
    "Ice is clean",
    "Item 3",
    "Item 1",
  ]);
});

test("the last of 1,000 items can be found and edited", async ({ phone, chain }) => {
  await chain.setTemplate(Array(1000).fill({}));
  const app = await SettingsPage.openAs(phone, chain.admin);
  await app.open("Inspection template");
  await expect(app.row("Item 1")).toBeVisible();
  expect(await app.text(/^Item \d+$/).count()).toBeLessThan(60);
  await app.fill({ "Search all items": "1000" });
  await app.open("Item 1000");
  await app.check("Required");
  await app.save("Save item");
  await expect(app.row("Item 1000")).toContainText("Optional");
});

test("an admin sets the name, targets and lines, and is told of another's change", async ({
  phone,
  chain,
}) => {
  const app = await SettingsPage.openAs(phone, chain.admin);
  await app.open("Organisation");
  await chain.changeOrg({ name: "Renamed Grill" });
  await expect(app.field("Organisation name")).toHaveValue("Renamed Grill");
  async function saveJustAfter(theirs) {
    await app.fill({ "Organisation name": "Copper Skillet" });
    await chain.changeOrg({ name: theirs });
    await app.tap("Save");
    await expect(app.alert("Another admin changed this")).toBeVisible();
  }
  await saveJustAfter("Their Grill");
  await app.tap("Show theirs");
  await expect(app.field("Organisation name")).toHaveValue("Their Grill");
  await saveJustAfter("Their Diner");
  await app.save("Save mine");
  await expect(app.row("Organisation")).toContainText("Copper Skillet");

  await app.open("Timer targets");
  await app.fill({ "Drive-thru (seconds)": "3.5" });
  await app.tap("Save targets");
  await expect(app.alert("Enter whole seconds")).toBeVisible();
  await app.fill({ "Drive-thru (seconds)": "210" });
  await app.tap("Back");
  await app.confirm("Keep editing");
  await expect(app.text("3 min 30 s")).toBeVisible();
  await app.save("Save targets");
  expect(targetsByLane(await chain.all("timerTargets"))).toMatchObject({ drive_thru: 210 });

  await app.open("Closing checklist");
  await app.tap("Move down: Line 1");
  await app.tap("Remove: Line 3");
  await app.confirm("Remove");
  await app.open("Add a line", "Save checklist");
  await expect(app.alert("Say what to do.")).toBeVisible();
  await app.fill({ "Line 10": "Empty the ice bin" });
  await phone.goOffline();
  await app.tap("Save checklist");
  await expect(app.alert("Needs connection")).toBeVisible();
  await phone.goOnline();
  await app.save("Save checklist");
  const [first, second, , ...rest] = STARTER_LINES.closing;
  expect(
    (await chain.all("checklistTemplates")).find(({ kind }) => kind === "closing").lines,
  ).toMatchObject([second, first, ...rest, { text: "Empty the ice bin" }]);
});

test("a manager sees only their own settings, and is refused an admin's address", async ({
  phone,
  chain,
}) => {
  const app = await SettingsPage.openAs(phone, chain.manager);
  for (const title of ["Max Manager", "Unsent work", "Sign out", "Request data deletion"])
    await expect(app.row(title)).toBeVisible();
  await expect(app.row("Stores")).toBeHidden();
  await phone.open(`/stores/${chain.store.id}/edit`);
  await expect(app.heading("Admins only")).toBeVisible();
});
