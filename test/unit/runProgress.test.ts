import { expect, test } from "vitest";
import { runProgress } from "@/domain/runProgress";

const item = (id, category, fields = {}) => ({
  ...{ id, category, text: id, weight: 1, required: true, critical: false },
  ...fields,
});
const items = [
  item("greeting", "guest", { weight: 3 }),
  item("music", "guest"),
  item("hands", "operations", { critical: true }),
  item("labels", "operations"),
  item("posters", "brand", { required: false }),
];

test("N/A counts as answered, while a note alone or an unknown item does not", () => {
  const answers = {
    greeting: { result: "pass" },
    music: { result: "na" },
    hands: { result: "fail" },
    labels: { note: "Look again" },
    retired: { result: "fail" },
  };
  expect(runProgress(items, answers)).toEqual({
    score: { scorePct: 75, grade: "D", criticalFail: true },
    answered: 3,
    answeredIn: { guest: 2, operations: 1 },
    unanswered: [items[3]],
  });
});

test("a new inspection has no score, and waits only for its required items", () => {
  expect(runProgress(items, {})).toMatchObject({ score: null, unanswered: items.slice(0, 4) });
});
