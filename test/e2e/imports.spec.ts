import { LIMITS } from "@/domain/limits";
import { workbook } from "../support/workbook";
import { ImportPage, manyStores } from "./pages/ImportPage";
import { expect, test } from "./support/fixtures";
import { SERVICES } from "./support/Phone";

test("an owner imports a workbook of stores, and the export changes nothing", async ({
  phone,
  chain,
}) => {
  await phone.signInAs(chain.admin);
  const screen = await new ImportPage(phone.page).open("stores");
  // Were it parsed, this would be refused as unreadable instead.
  await screen.pick("huge.csv", Buffer.alloc(LIMITS.importBytes + 1));
  await expect(screen.alert("This is too large. An import can have up to 5 MB")).toBeVisible();

  const code = (value) => ({ value, format: "0000" });
  const Stores = [
    ["Our restaurants"],
    ["Store Number", "Phone", "Known as"],
    [code(101), "555-0100", "Elm Street North"],
    [code(42), "555-0101", "=Café Niño"],
    [null, "555-0102", "Airport"],
  ];
  await screen.pick("Restaurants.xlsx", workbook({ Stores }));
  await expect(screen.alert('No column was recognised as "Store name"')).toBeVisible();
  await screen.select("Store name column", "Known as");
  await screen.tap(/^Columns/);
  await expect(screen.outcomes()).toHaveText(["Refused · 1", "Added · 1", "Changed · 1"]);
  await expect(screen.text("Line 5")).toBeVisible();
  await expect(screen.text("Store code is empty.")).toBeVisible();
  await screen.tap(/^Timezone for new stores/);
  await screen.fill({ Search: "chicago" });
  await screen.choose("America/Chicago");
  await screen.tap(/^Equipment and start date/);
  await screen.check("Hot holding");
  await screen.fill({ "Start date": "2099-01-05" });
  expect(await chain.all("stores")).toEqual([chain.store]);

  await screen.doubleTap("Import 2 stores");
  await expect(screen.text("Import complete. Correct the 1 refused row")).toBeVisible();
  const startsAt = Date.parse("2099-01-05T06:00Z");
  expect((await chain.all("stores")).sort((a, b) => a.code - b.code)).toMatchObject([
    { code: "0042", name: "=Café Niño", timezone: "America/Chicago", startsAt },
    { code: "0101", name: "Elm Street North", timezone: chain.store.timezone },
  ]);
  expect(await chain.all("equipment")).toHaveLength(7);

  await screen.open("stores");
  const [name, file] = await screen.download("Export stores");
  expect(String(file)).toContain(`0042,"'=Café Niño",America/Chicago`);
  await screen.pick(name, file);
  await expect(screen.outcomes()).toHaveText(["Unchanged · 2"]);
  await expect(screen.button("Nothing to change")).toBeDisabled();
});

test("a large import waits for the plan, and is finished after a lost connection", async ({
  phone,
  chain,
}) => {
  await chain.changeOrg({ plan: "starter" });
  await phone.signInAs(chain.admin);
  const screen = await new ImportPage(phone.page).open("stores");
  await screen.paste(manyStores(110));
  await screen.tap("Import 110 stores");
  await screen.confirm("Not now");
  await chain.changeOrg({ plan: "pro" });
  await expect(screen.text("This would make 111 active stores.")).toBeHidden();

  const calls = [];
  const reconnect = await phone.intercept([SERVICES.functions], (route) => {
    if (calls.push(route) === 1) return route.continue();
  });
  await screen.tap("Import 110 stores");
  await expect(screen.text("100 of 110 stores saved")).toBeVisible();
  await expect.poll(() => calls.length).toBe(2);
  await calls[1].abort();
  await expect(screen.alert("100 of 110 stores are saved.")).toBeVisible();
  await reconnect();
  await screen.tap("Import 10 stores");
  await screen.tap("Done");
  expect(await chain.all("stores")).toHaveLength(111);
});

test("pasted items replace the template, and its export brings it back", async ({
  phone,
  chain,
}) => {
  const asked = async () => (await chain.all("templateItems")).filter(({ active }) => active);
  const original = await asked();
  await phone.signInAs(chain.admin);
  const screen = await new ImportPage(phone.page).open("items");
  const exported = await screen.download("Export items");
  await screen.pick(...exported);
  await screen.choose("Replace");
  await expect(screen.button("Nothing to change")).toBeDisabled();

  await screen.tap("Change");
  await screen.paste(
    "No.\tDescription\tCritical?\n1\tIce is clean, and covered\tY\n2\tMats are dry\t",
  );
  await screen.select("Category for new items", "Cleanliness");
  await screen.select("Weight for new items", "3");
  await expect(screen.outcomes()).toHaveText(["Added · 2", `Made inactive · ${original.length}`]);
  await screen.tap("Import 2 items");
  await screen.confirm("Replace");
  await screen.tap("Done");
  expect((await asked()).sort((a, b) => a.position - b.position)).toMatchObject([
    { text: "Ice is clean, and covered", category: "cleanliness", weight: 3, critical: true },
    { text: "Mats are dry", category: "cleanliness", weight: 3, critical: false },
  ]);

  await (await screen.open("items")).pick(...exported);
  await screen.choose("Replace");
  await screen.tap(`Import ${original.length} items`);
  await screen.confirm("Replace");
  await expect.poll(asked).toEqual(original);
});
