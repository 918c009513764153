import { expect, test } from "vitest";
import { askSample, conversation, SAMPLE } from "../../support/sampleChat";

const answerTo = (turns) => askSample(...turns.split(" > "));

test.each(
  Object.entries({
    "where do I need to show up first today": "the earliest of the inspections",
    "which store tripped up the most on flags":
      "the number of readings out of range, by store, highest first",
    "flags by county": "a list of the readings out of range",
    "how many cooker flags": "the number of readings out of range",
    "how many flags does the Stoer have": "the number of readings out of range",
    "which store is hopelessly slow at the window":
      "the average time, by store, highest first (Window)",
    "how many inspections did Priya bang out > and Morgan":
      "the number of inspections (by Morgan Diaz)",
    "what should I hit on tonight": "a list of the timings within target",
    "what should Union fix first > how many times has that failed":
      "the number of inspections failed",
    "is the kitchen the reason lunch is slow": "what lies behind the average time (Kitchen, Lunch)",
    "sales by store > which store is best": "the average score, by store, highest first",
    "how is the compressor": "the actions raised (Compressor)",
  }),
)("“%s” is in doubt, so it gets an offer and no figure", async (turns, offered) => {
  expect(await answerTo(turns)).toMatchObject({
    outcome: "offered",
    prompts: ["Yes"],
    text: expect.stringContaining(offered),
    markdown: expect.not.stringContaining("](/"),
  });
});

test("an offer names the words that it passed over, and the stores that it would use", async () => {
  expect(await conversation({ as: "manager" })("midway lunch speed")).toMatchObject({
    outcome: "offered",
    strangeWords: ["midway"],
    text: expect.stringMatching(/\nAll 3 of your stores · Jun 17 – Jul 16$/),
  });
});

test("“yes” answers nothing unless something was offered", async () => {
  expect((await answerTo("Elm's score > yes")).outcome).toBe("declined");
});

test.each([
  ["how's Elm > how many flags this week", "all your stores", "how many flags this week"],
  ["how's Elm > how many flags did we have", "Elm Street", "how many flags at Elm"],
  ["flags in June > what is Harbor's score", "Jun 1 – Jun 30", "Harbor's score in June"],
  [
    "how often has oil failed at Harbor",
    "Apr 18 – Jul 16",
    "how often did oil ever fail at Harbor",
  ],
])("“%s” may have meant %s, so that figure is given too", async (turns, instead, plain) => {
  const [figure] = (await askSample(plain)).text.split("\n");
  expect((await answerTo(turns)).text).toContain(`\nOr did you mean ${instead}? ${figure}\n`);
});

test.each([
  "flags at Elm in June > and Harbor",
  "flags at Elm > what is the score there",
  "what was the slowest car at Elm",
])("“%s” has one reading", async (turns) =>
  expect((await answerTo(turns)).text).not.toContain("Or did you mean"),
);

test("a second reading is left out where it would read a large chain", async () => {
  const more = Array.from({ length: 100 }, (_, index) => ({
    ...SAMPLE.stores[1],
    ...{ id: `store${index}`, code: `S${index}` },
  }));
  const ask = conversation({ chain: { ...SAMPLE, stores: [...SAMPLE.stores, ...more] } });
  await ask("how's Elm");
  expect((await ask("what is the average score")).text).toMatch(/^Elm Street: [^?]*$/);
});
