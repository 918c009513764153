import { MINUTE } from "@/domain/calendar";
import { FoodPage } from "./pages/FoodPage";
import { ReplayPage } from "./pages/ReplayPage";
import { expect, test } from "./support/fixtures";
import { chainSince, signInAt } from "./support/storeTime";

const titlesIn = async (chain) => (await chain.all("actions")).map(({ title }) => title).sort();

test(
  "food is checked and cooled with no signal, across midnight and a change of shift",
  { tag: "@beyond-4" },
  async ({ phone, anotherPhone }) => {
    const chain = await chainSince("2025-06-02 22:00", { presets: ["cooler"] });
    await (await signInAt(phone, chain.inspector, "2025-06-02 22:30")).openLogs();
    await phone.goOffline();
    const evening = new FoodPage(phone.page);
    await evening.record("Check food", { kind: "Cold delivery", food: "Milk", value: "41" });
    await evening.record("Check food", { kind: "Reheating", food: "Soup", value: "165" });
    await evening.tap("Check food");
    await evening.fill({ Food: "Chicken" });
    await (await evening.type("164")).trySave();
    await expect(evening.text("Not hot enough: the limit is 165 °F or above")).toBeVisible();
    await expect(evening.text("Choose an answer, or write a note.")).toBeVisible();
    await evening.check("Kept cooking");
    await evening.finish();
    await evening.record("Start a batch", { food: "Chili", value: "135" });
    await evening.record("Start a batch", { food: "Rice", value: "140" });
    await (await phone.restart()).openLogs();
    await expect(evening.card("Food checks", "Milk")).toContainText("Passed");
    await expect(evening.card("Food checks", "Chicken")).toContainText("Flagged");
    await expect(evening.card("Cooling", "Chili")).toContainText(
      /Must reach 70 °F by 00:3\d.* left/,
    );
    await evening.card("Food checks", "Chicken").click();
    await evening.tap("Open its action");
    await expect(evening.text("Chicken cooked to 164 °F").first()).toBeVisible();
    expect(await chain.all("foodReadings")).toEqual([]);
    await phone.goOnline();
    await expect.poll(() => chain.all("foodLogs")).toHaveLength(5);

    const second = await anotherPhone();
    await signInAt(second, chain.manager, "2025-06-03 00:05");
    const night = new FoodPage(second.page);
    await expect(night.card("Cooling now", "Rice")).toContainText(/\d min left/);
    await second.goOffline();
    await night.card("Cooling now", "Chili").click();
    await night.record("Take a reading", { value: "70" });
    await expect(night.text(/^Must reach 41 °F by 04:3/)).toBeVisible();
    await night.tap("Back");

    await second.page.clock.fastForward(45 * MINUTE);
    await expect(night.card("Cooling now", "Rice")).toContainText("No reading of 70 °F by 00:3");
    await expect(night.card("My actions", "Rice not cooled to 70 °F in 2 h")).toBeVisible();
    await night.card("Cooling now", "Rice").click();
    await night.record("Say what was done", { step: "Discarded" });
    await night.tap("Back");
    await night.card("Cooling now", "Chili").click();
    await night.record("Take a reading", { value: "41" });
    await expect(night.text("Cooled to 41 °F in time")).toBeVisible();

    await second.goOnline();
    await expect
      .poll(async () =>
        (await chain.all("foodLogs")).map(({ food, status }) => `${food} ${status}`).sort(),
      )
      .toEqual(["Chicken missed", "Chili passed", "Milk passed", "Rice missed", "Soup passed"]);
    expect(await titlesIn(chain)).toEqual([
      "Chicken cooked to 164 °F",
      "Rice not cooled to 70 °F in 2 h",
    ]);
    await second.page.goto(`/replay?store=${chain.store.id}&date=2025-06-02&kind=food`);
    await expect(night.text("135 °F → 70 °F → 41 °F")).toBeVisible();
    await expect(night.text(/^Flagged$/)).toHaveCount(2);
    const { rows } = await (await new ReplayPage(second.page).openExport()).csv("Food checks");
    expect(rows.filter(({ Food }) => Food === "Rice")).toMatchObject([
      { Reading: "140", Result: "Flagged", "Logged by": chain.inspector.displayName },
      { Note: "Discarded", "Logged by": chain.manager.displayName },
    ]);
    await second.page.goto(`/stores/${chain.store.id}/binder`);
    await expect(night.text(/^Rice \(cooling\)/).first()).toBeVisible();
  },
);

test(
  "the admin raises a limit, and the next check is held to it offline",
  { tag: "@beyond-4" },
  async ({ phone, chain }) => {
    await phone.signInAs(chain.admin);
    await phone.page.goto("/settings");
    const food = new FoodPage(phone.page);
    await food.tap(/^Food limits/);
    await expect(food.field("Ground meat (°F)")).toHaveValue("155");
    await food.fill({ "Ground meat (°F)": "1600" });
    await food.tap("Save limits");
    await expect(food.text("Enter a temperature from 32 to 212 °F")).toBeVisible();
    await food.fill({ "Ground meat (°F)": "160" });
    await food.tap("Save limits");
    await expect
      .poll(async () => String(await phone.storedRows("/cache/foodLimits")))
      .toContain("71.11");

    await phone.goOffline();
    await (await phone.restart()).openLogs();
    await food.record("Check food", {
      kind: "Ground meat",
      food: "Patty",
      value: "158",
      step: "Kept cooking",
    });
    await food.tap("Check food");
    await food.choose("Ground meat");
    await food.tap("Patty");
    await food.type("160");
    await expect(food.text("Passes: the limit is 160 °F or above")).toBeVisible();
    await food.finish();

    await food.tap("Start a batch");
    await food.fill({ Food: "Beans" });
    await food.type("120");
    await food.tap("Start cooling");
    await expect(food.text("Choose when it began to cool.")).toBeVisible();
    await food.choose(/^45 min ago/);
    await food.finish();
    await expect(food.card("Cooling", "Beans")).toContainText(/1 h 1\d min left/);
    await phone.goOnline();
    await expect.poll(() => titlesIn(chain)).toEqual(["Patty cooked to 158 °F"]);
  },
);
