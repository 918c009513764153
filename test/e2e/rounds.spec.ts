import { reading as readingBy } from "../support/builders";
import { records } from "../support/chain";
import { ReadingPage } from "./pages/LogsPage";
import { expect, test } from "./support/fixtures";
import { chainSince, signInAt, storeTime } from "./support/storeTime";
import { countTaps } from "./support/taps";

test("a round of six readings takes 20 taps from Home", { tag: "@taps" }, async ({ phone }) => {
  const chain = await chainSince("2025-06-01 12:00", { presets: ["cooler"] });
  const names = [
    "Walk-in cooler",
    "Prep line",
    "Reach-in",
    "Shake machine",
    "Salad well",
    "Milk fridge",
  ];
  for (const [position, name] of names.entries()) {
    const id = chain.cooler.id + "x".repeat(position);
    await records("equipment")
      .doc(id)
      .set({ ...chain.cooler, id, name, position });
  }
  const home = await signInAt(phone, chain.inspector, "2025-06-02 13:50");

  const taps = await countTaps(phone.page);
  const logs = await home.openLogs();
  await logs.tap("Start round · 6 left");
  const entry = new ReadingPage(phone.page);
  for (const [index, name] of names.entries()) {
    await expect(entry.heading(name)).toBeVisible();
    if (index > 0)
      await expect(entry.text(/^Saved/)).toHaveText(
        `Saved: ${names[index - 1]}, ${33 + index} °F · ${6 - index} left`,
      );
    await (await entry.type(String(34 + index))).trySave();
  }
  await expect(logs.text("14:00 ✓")).toBeVisible();
  expect(await taps()).toBe(20);
  await expect
    .poll(async () =>
      (await chain.all("tempLogs")).map((log) => `${log.enteredValue} ${log.equipmentName}`).sort(),
    )
    .toEqual(names.map((name, index) => `${34 + index} ${name}`));
});

test("an offline round with a flag, a unit not in use, a correction and an extra reading", async ({
  phone,
}) => {
  const chain = await chainSince("2025-05-31 08:00");
  for (const [moment, value] of [
    ["05-31 10:00", 36],
    ["05-31 14:00", 38],
    ["05-31 18:00", 37],
    ["06-01 10:00", 43],
    ["06-01 18:00", 39],
  ]) {
    const log = readingBy(chain.manager, chain.store, chain.cooler, {
      value,
      at: storeTime(`2025-${moment}`),
    });
    await records("tempLogs").doc(log.id).set(log);
  }
  const logs = await (await signInAt(phone, chain.inspector, "2025-06-02 10:10")).openLogs();
  await phone.goOffline();
  const entry = new ReadingPage(phone.page);

  await logs.tap("Start round · 4 left");
  await (await entry.type("48")).check("Shut the door");
  await entry.trySave();
  await expect(entry.justSaved).toContainText("Walk-in cooler, 48 °F. Action raised");
  await entry.tap("Not in use");
  await entry.trySave();
  await expect(entry.alert("Say why it is not in use.")).toBeVisible();
  await entry.check("Awaiting repair");
  await entry.trySave();
  await expect(entry.heading("Prep line")).toBeVisible();
  await entry.tap("Back");
  await expect(logs.button("Continue round · 2 left")).toBeVisible();
  await expect(logs.tile("Freezer")).toContainText("Not in use");

  await logs.choose("Any time");
  await expect(logs.tile("Prep line")).toContainText("Tap to log");

  // Corrected during the next round, it still belongs to the first.
  await phone.page.clock.fastForward("03:30:00");
  await expect(logs.tile("Walk-in cooler")).toContainText("Due now");
  await logs.choose("10:00 · 2 of 4");
  await expect(logs.tile("Prep line")).toContainText("Missed");
  await logs.tile("Walk-in cooler").click();
  await phone.tap("Correct");
  await (await entry.type("38")).trySave();
  await expect(entry.alert("Say why you are correcting it.")).toBeVisible();
  await entry.check("Mistyped");
  await entry.trySave();
  const original = phone.section("Corrected from");
  await expect(original.getByText("48 °F")).toHaveCSS("text-decoration-line", "line-through");
  await phone.tap("Open its action");
  await expect(phone.text("Walk-in cooler at 48 °F").first()).toBeVisible();
  await phone.tap("Back");
  await phone.tap(/^History/);
  await expect(phone.text("6 readings · 1 flag · 1 missed check")).toBeVisible();
  await expect(phone.page.getByRole("img", { name: "Lowest 36 °F, highest 43 °F" })).toBeVisible();
  await phone.tap("Back");
  await phone.tap("Back");
  await expect(logs.tile("Walk-in cooler")).toContainText(/38 °F✓ 10:/);

  await logs.choose("14:00 · 0 of 4");
  await logs.log("Walk-in cooler", "37");
  await logs.openReading("Walk-in cooler");
  await expect(entry.text("Extra reading")).toBeVisible();
  await (await entry.type("40")).save();
  await expect(logs.tile("Walk-in cooler")).toContainText("37 °F");
  await expect(logs.logged).toContainText(/40 °F.*37 °F.*not in use.*38 °F.*Was 48 °F.*Mistyped/);

  await phone.goOnline();
  await expect.poll(() => chain.all("tempLogs")).toHaveLength(10);
  const stored = await chain.all("tempLogs");
  const mistyped = stored.find((log) => log.enteredValue === 48);
  expect(stored.filter((log) => log.correctsId)).toMatchObject([
    { correctsId: mistyped.id, enteredValue: 38, reason: "Mistyped" },
  ]);
});

test("on a small phone the keypad stays put while a number flags and unflags", async ({
  phone,
  chain,
}) => {
  await phone.page.setViewportSize({ width: 320, height: 568 });
  const logs = await (await phone.signInAs(chain.inspector)).openLogs();
  const entry = await logs.openReading("Walk-in cooler");
  const keypad = entry.section("Keypad");
  const place = await keypad.boundingBox();
  for (const [key, verdict] of [
    ["3", "Too cold"],
    ["8", "In range"],
    ["0", "Too warm"],
  ]) {
    await entry.type(key);
    await expect(entry.text(verdict)).toBeInViewport({ ratio: 1 });
    expect(await keypad.boundingBox()).toEqual(place);
  }
  await entry.trySave();
  await expect(phone.page.getByRole("checkbox", { name: "Discarded" })).toBeInViewport({
    ratio: 1,
  });
  await expect(keypad).toBeInViewport({ ratio: 1 });
  expect(await keypad.boundingBox()).toEqual(place);
});
