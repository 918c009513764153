import { expect, test } from "vitest";
import { askSample, SAMPLE } from "../../support/sampleChat";

test.each([
  [["which stores are at risk", "why is the first one on the list"], "why is Harbor at risk"],
  [["which stores are at risk", "what should I fix at the first one"], "what to fix at Harbor"],
  [["which store has the most flags", "why is the first one so high"], "why so many flags at Elm"],
  [["which stores are at risk", "why is the second one on the list"], "why is Elm at risk"],
  [["rank stores by score", "why is the last one so low"], "why is Harbor's score so low"],
  [["are we at risk at elm and why"], "why is Elm at risk"],
  [["running late who has overdue actions"], "who has overdue actions"],
  [["how many actions are late or overdue"], "how many actions are overdue"],
  [["food safety score at Lakeview in May"], "how was food safety at Lakeview in May"],
])("%j reads as “%s” does", async (turns, plain) => {
  const { text } = await askSample(plain);
  expect(await askSample(...turns)).toMatchObject({ outcome: "answered", text });
});

test.each([
  [["why is the first one on the list"]],
  [["open actions at Harbor", "why is the first one overdue"]],
  [["worst 2 stores", "why is the third one so low"]],
])("%j is declined, since the coach cannot tell which is meant", async (turns) => {
  expect((await askSample(...turns)).outcome).toBe("declined");
});

test.each([
  ["Why is Elm Street at risk?", /Elm/],
  ["What should I fix first at Elm?", /Elm/],
  ["Why do we have so many flags?", /./],
])("“%s” accounts for every flag, of equipment and of food", async (question, storeName) => {
  const storeIds = SAMPLE.stores.filter(({ name }) => storeName.test(name)).map(({ id }) => id);
  const recent = (records) =>
    records.filter(({ storeId, date }) => storeIds.includes(storeId) && date >= "2026-06-17");
  const { text, markdown } = await askSample(question);

  const counts = [...text.matchAll(/ at [\w ]+: (\d+) of \d+ readings|And (\d+) more reading/g)];
  expect(counts.reduce((sum, [, listed, rest]) => sum + Number(listed ?? rest), 0)).toBe(
    recent(SAMPLE.tempLogs).filter(({ outOfRange }) => outOfRange).length,
  );
  const food = recent(SAMPLE.foodLogs).filter(({ status }) => status === "missed");
  expect(food).toHaveLength(2);
  for (const { id } of food) expect(markdown).toContain(`/food/${id}`);
});

test("one action is spoken of in the singular", async () => {
  const { text } = await askSample("how many overdue actions does Tom have");
  expect(text).toContain("0 of 1 open action is overdue");
});
