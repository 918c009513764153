import { expect, test } from "vitest";
import { askSample } from "../../support/sampleChat";
import { INSPECTION_QUESTIONS } from "./inspectionQuestions";
import { ACTION_QUESTIONS, LOG_QUESTIONS, SPEED_QUESTIONS } from "./shiftQuestions";
import { UNSEEN_QUESTIONS } from "./unseenQuestions";

// Model-labelled questions, each with what its answer must say. " > " leads to a follow-up.
const QUESTIONS = [
  INSPECTION_QUESTIONS,
  LOG_QUESTIONS,
  SPEED_QUESTIONS,
  ACTION_QUESTIONS,
  UNSEEN_QUESTIONS,
].flatMap(Object.entries);

test("there are 150, and each expects something", () => {
  expect(QUESTIONS.filter(([, expected]) => expected.length > 0)).toHaveLength(150);
});

test.each(QUESTIONS)("%s", async (question, expected) => {
  const { text, markdown } = await askSample(...question.split(" > "));
  const lines = text.split("\n");
  // The figure must lead the answer. Only what is marked as a list item may come further down.
  const lead = lines.slice(0, lines[0].endsWith(":") ? 2 : 1).join("\n");
  for (const part of expected) expect(/^[•.]/.test(part) ? text : lead).toContain(part);
  expect(lines.at(-1)).toMatch(/^\S.* · (as of )?[A-Z][a-z]{2} \d/);
  expect(markdown).toMatch(/\]\(\/[a-z]/);
});
