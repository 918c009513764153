import { expect, test } from "vitest";
import { checklistLineSchema } from "@/domain/checklist";
import { STARTER_LINES, STARTER_QUESTIONS } from "@/domain/starterTemplate";
import { CATEGORIES, questionSchema } from "@/domain/template";

const critical = STARTER_QUESTIONS.filter((question) => question.critical);

test.each([
  ["questions", STARTER_QUESTIONS, questionSchema],
  ["opening lines", STARTER_LINES.opening, checklistLineSchema],
  ["closing lines", STARTER_LINES.closing, checklistLineSchema],
])("the %s are valid, and none repeats", (_name, rows, schema) => {
  expect(rows.map((row) => schema.parse(row))).toEqual(rows);
  for (const field of ["id", "text"])
    expect(new Set(rows.map((row) => row[field])).size).toBe(rows.length);
});

test.each(CATEGORIES)("%s has at least eight questions", (category) => {
  expect(
    STARTER_QUESTIONS.filter((question) => question.category === category).length,
  ).toBeGreaterThanOrEqual(8);
});

test("critical questions are few, required and weigh the most", () => {
  expect(critical.length).toBeLessThan(STARTER_QUESTIONS.length / 4);
  for (const question of critical) expect(question).toMatchObject({ required: true, weight: 5 });
});

test.each([
  /hand/i,
  /vomit|illness|sick/i,
  /hot/i,
  /cold/i,
  /cook/i,
  /allerg/i,
  /saniti/i,
  /rodent/i,
])("a critical question covers %s", (risk) => {
  expect(critical.map(({ text }) => text).join("\n")).toMatch(risk);
});
