import { range } from "es-toolkit/math";
import { describe, expect, test } from "vitest";
import { actionTermsSchema } from "@/domain/action";
import { equipmentSchema } from "@/domain/equipment";
import { noteField } from "@/domain/fields";
import { LIMITS } from "@/domain/limits";
import { displayNameField } from "@/domain/people";
import { submitted } from "../support/builders";
import { AUTHORED, creation } from "./support/collections";
import { author, canWrite, store } from "./support/world";

const withField = (name, field) => (value) => creation(name, { fields: { [field]: value } });
const noteIn = (name, field) => [
  `${name}.${field}`,
  LIMITS.noteLength,
  noteField,
  withField(name, field),
];
const perItem = (count, value) =>
  Object.fromEntries(range(count).map((number) => [`item-${number}`, value]));

describe.each([
  noteIn("tempLogs", "correctiveNote"),
  noteIn("tempLogs", "reason"),
  noteIn("inspectionAnswers", "note"),
  noteIn("actionEvents", "note"),
  noteIn("timerSessions", "note"),
  [
    "an equipment name",
    LIMITS.nameLength,
    equipmentSchema.shape.name,
    withField("tempLogs", "equipmentName"),
  ],
  [
    "an action's title",
    LIMITS.titleLength,
    actionTermsSchema.shape.title,
    (title) => withField("actionEvents", "terms")({ title, assigneeId: author.id, dueAt: 1 }),
  ],
  [
    "a display name",
    LIMITS.nameLength,
    displayNameField,
    (displayName) => [["users", { id: author.id, displayName }]],
  ],
])("%s", (_name, limit, formField, writesWith) => {
  test.each(["x", "é", "冷", "🧊"])(
    "holds as many of %s in the rules as in the form",
    async (character) => {
      const full = character.repeat(limit / character.length);
      for (const text of [full, `${full}x`]) {
        const verdicts = {
          form: formField.safeParse(text).success,
          rules: await canWrite(author, ...writesWith(text)),
        };
        expect(verdicts).toEqual({ form: text === full, rules: text === full });
      }
    },
  );
});

test.each([
  [
    "a photo's preview",
    LIMITS.previewBytes,
    (size) => withField("photos", "preview")("A".repeat(size)),
  ],
  [
    "a draft",
    LIMITS.templateItems,
    (size) => withField("inspections", "draft")(perItem(size, { result: "pass" })),
  ],
  [
    "a submit's batch of answers",
    LIMITS.templateItems,
    (size) => submitted(author, store, "v1", perItem(size, "fail")).writes,
  ],
])("%s may reach %d and no more", async (_name, limit, writesOf) => {
  expect(await canWrite(author, ...writesOf(limit))).toBe(true);
  expect(await canWrite(author, writesOf(limit + 1)[0])).toBe(false);
});

test("a batch of 100 mixed records goes through, and again after a lost reply", async () => {
  const singles = AUTHORED.filter((name) => name !== "inspectionAnswers");
  const writes = range(98).flatMap((number) =>
    creation(number < 2 ? "inspectionAnswers" : singles[number % singles.length]),
  );
  expect(writes).toHaveLength(100);
  expect([await canWrite(author, ...writes), await canWrite(author, ...writes)]).toEqual([
    true,
    true,
  ]);
});

test.each(["1969-12-31", "2024-02-29", "2026-08-09", "2026-09-08"])(
  "%s is a date",
  async (date) => {
    expect(await canWrite(author, ...withField("tempLogs", "date")(date))).toBe(true);
  },
);
