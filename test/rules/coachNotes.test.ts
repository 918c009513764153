import { filterAsync } from "es-toolkit/array";
import { describe, expect, test } from "vitest";
import {
  CALLERS,
  canDelete,
  canGet,
  canList,
  canWrite,
  IN_ORG,
  org,
  seed,
  store,
} from "./support/world";

const IN_STORE = ["author", "inspector", "manager", "admin"];
/** A note's fields, its readers, and its readers on Starter. */
const NOTES = [
  [{ kind: "inspection_summary", storeId: store.id }, IN_STORE, IN_STORE],
  [{ kind: "game_plan", storeId: store.id }, IN_STORE, IN_STORE],
  [{ kind: "weekly", storeId: store.id }, ["manager", "admin"], []],
  [{ kind: "weekly", storeId: null }, ["admin"], []],
  [{ kind: "chat", storeId: null, askerId: "manager" }, ["manager"], []],
  [{ kind: "chat", storeId: null, askerId: "demoted" }, [], []],
];

const whoMay = async (attempt) => (await filterAsync(CALLERS, attempt)).map(({ id }) => id);

describe.each(NOTES)("a note with %j", (fields, readers, onStarter) => {
  const note = { id: "note", orgId: org.id, body: "Words", ...fields };
  const filters = Object.entries(fields).map(([field, value]) => [field, "==", value]);

  test.each([
    ["pro", readers],
    ["lapsed", readers],
    ["starter", onStarter],
  ])("on %s is read by %j", async (plan, expected) => {
    await seed(["organisations", { ...org, plan }], ["coachNotes", note]);
    expect(await whoMay((caller) => canGet(caller, "coachNotes", note.id))).toEqual(expected);
    expect(await whoMay((caller) => canList(caller, "coachNotes", IN_ORG, ...filters))).toEqual(
      expected,
    );
  });

  test("is written by nobody", async () => {
    await seed(["organisations", org], ["coachNotes", note]);
    for (const change of [{ id: "forged" }, { body: "Praise" }])
      expect(
        await whoMay((caller) => canWrite(caller, ["coachNotes", { ...note, ...change }])),
      ).toEqual([]);
    expect(await whoMay((caller) => canDelete(caller, "coachNotes", note.id))).toEqual([]);
  });
});

test("nobody lists notes of every kind, or everyone's chat", async () => {
  expect(await whoMay((caller) => canList(caller, "coachNotes", IN_ORG))).toEqual([]);
  expect(
    await whoMay((caller) => canList(caller, "coachNotes", IN_ORG, ["kind", "==", "chat"])),
  ).toEqual([]);
});
