import { records } from "../support/chain";
import { expect, test } from "./support/fixtures";
import { SERVICES } from "./support/Phone";

test("an admin adds a store past every slip, and switches between stores", async ({
  phone,
  chain,
}) => {
  const home = await phone.signInAs(chain.admin);
  await home.tap(/switch store$/);
  await home.tryAddStore(" ", "");
  await expect(home.alert("Enter the store's name.")).toBeVisible();
  await expect(home.alert("Enter a store code")).toBeVisible();
  await home.fill({ "Store name": "Oak Avenue", "Store code": " 0101 " });
  await home.tap("Save store");
  await expect(home.alert("Another store already has this code.")).toBeVisible();
  await home.browserBack();
  await home.confirm("Keep editing");
  await expect(home.field("Store name")).toHaveValue("Oak Avenue");

  await home.tap(/^Timezone/);
  await home.fill({ Search: "Atlantis" });
  await expect(home.text("Nothing matches that search.")).toBeVisible();
  await home.fill({ Search: "chicago" });
  await home.choose("America/Chicago");
  await home.check("Hot holding");
  await home.fill({ "Store code": "0102" });
  await home.doubleTap("Save store");
  await expect(home.button("Oak Avenue: switch store")).toBeVisible();
  const added = (await chain.all("stores")).filter(({ id }) => id !== chain.store.id);
  expect(added).toMatchObject([{ code: "0102", timezone: "America/Chicago" }]);
  expect(await chain.all("equipment")).toHaveLength(2 * chain.equipment.length - 1);

  await phone.restart();
  await expect(home.button("Oak Avenue: switch store")).toBeVisible();
  await home.logReading("Walk-in cooler", "38");
  await expect.poll(() => chain.all("tempLogs")).toMatchObject([{ storeId: added[0].id }]);
  await (await home.switchTo("Elm Street")).openStoreDetail();
  await expect(home.section("Recent logs")).toContainText("No temperatures have been logged yet.");
});

test("someone without a store is told so, until they are assigned one", async ({
  phone,
  chain,
}) => {
  const newcomer = await chain.addPerson("inspector", []);
  const home = await phone.signInAs(newcomer);
  await expect(home.text("No stores assigned")).toBeVisible();
  await expect(home.button("Add store")).toBeHidden();
  await records("users")
    .doc(newcomer.id)
    .update({ storeIds: [chain.store.id] });
  await expect(home.button("Start inspection")).toBeVisible();
  await phone.open("/stores/new");
  await expect(home.heading("Admins only")).toBeVisible();
});

test("a slow save closes no screen that was opened meanwhile", async ({ phone, chain }) => {
  const home = await phone.signInAs(chain.admin);
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await phone.intercept([SERVICES.functions], (route) => answered.then(() => route.continue()));
  await home.tap(/switch store$/);
  await home.tryAddStore("Oak Avenue", "0102");
  await home.tap("Back");
  await home.confirm("Leave");
  await home.tap("Settings");
  await home.expectToast("Oak Avenue added", answer);
  await home.tap("Back");
  await expect.poll(async () => String(await phone.storedRows("/cache/stores"))).toContain("Oak");
  await expect(home.button("Elm Street: switch store")).toBeVisible();
});
