import { MINUTE } from "@/domain/calendar";
import { foldFoodLog } from "@/domain/food/foodFold";
import { foodReading } from "../../support/food";
import { expectShown, fill, tap } from "../support/gestures";
import { person, store } from "../support/records";
import { settle, startPhone } from "../support/startPhone";

const type = async (digits) => {
  for (const digit of digits) await tap(digit);
};

test("a warm delivery needs a note, and a correction takes its flag away", async () => {
  await startPhone({ at: "/logs" });
  await tap("Check food");
  await tap("Cold delivery", { role: "radio" });
  await tap("°C", { role: "radio" });
  await type("9");
  await tap("Save");
  expectShown(
    "Too warm: the limit is 5 °C or below",
    "Say what the food is.",
    "Choose an answer, or write a note.",
  );
  await fill({ Food: "Milk" });
  await tap("Told the supplier", { role: "checkbox" });
  await tap("Save");
  await tap(/^Milk · 9 °C/);
  expectShown("Flagged", "Open its action", "Add photo");
  await tap("Correct");
  await type("4");
  await tap("Mistyped", { role: "checkbox" });
  await tap("Save correction");
  expectShown("Passed", "4 °C", /^Replaced: 9 °C/);
});

test("the last shift's batch counts down on Home, books its reminders, and runs out", async () => {
  const started = foodReading(person("inspector"), store, { at: Date.now() - 76 * MINUTE });
  const notifier = {
    schedule: jest.fn(async (_at, title) => title),
    cancel: jest.fn(async () => {}),
  };
  await startPhone({ cached: { foodLogs: [foldFoodLog([started])] }, services: { notifier } });
  expectShown("Cooling now", "44 min left");
  expect(notifier.schedule.mock.calls.map(([, title]) => title)).toEqual(
    expect.arrayContaining([
      "Chili: 20 min left to reach 70 °F",
      "Chili: its time to reach 70 °F is up",
    ]),
  );
  jest.setSystemTime(Date.now() + 45 * MINUTE);
  await settle(15_000);
  expectShown("Flagged", "Chili not cooled to 70 °F in 2 h");
});

test("a batch found after its first stage has run out is flagged at once", async () => {
  await startPhone({ at: "/food/batch" });
  await fill({ Food: "Gravy" });
  await type("90");
  await tap("Over 2 h ago", { role: "radio" });
  await tap("Discarded", { role: "checkbox" });
  await tap("Start cooling");
  expectShown("Gravy not cooled to 70 °F in 2 h");
});

test("a first reading that is corrected to under 135 °F asks when the batch was last hot", async () => {
  const started = foodReading(person("inspector"), store, { at: Date.now() - 10 * MINUTE });
  await startPhone({ at: `/food/${started.id}`, cached: { foodLogs: [foldFoodLog([started])] } });
  await tap("Correct");
  await type("105");
  await tap("Mistyped", { role: "checkbox" });
  await tap("Save correction");
  expectShown("When was it last 135 °F or above?", "Choose when it began to cool.");
  await tap("45 min before the reading", { role: "radio" });
  await tap("Save correction");
  expectShown("1 h 5 min left");
});

test("limits that do not fit together are refused beside the field", async () => {
  await startPhone({
    me: person("admin"),
    at: "/settings/food-limits",
    cached: { foodLimits: [] },
  });
  await fill({ "Time in all (minutes)": "100" });
  await tap("Save limits");
  expectShown("This includes the first stage, so it must be longer.", /local rules may differ/);
});
