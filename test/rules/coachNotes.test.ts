import { filterAsync } from "es-toolkit/array";
import { describe, expect, test } from "vitest";
import { allowed, CALLERS, canWrite, databaseOf, org, seed, store } from "./support/world";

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
const notesFor = (caller) => databaseOf(caller).collection("coachNotes");

describe.each(NOTES)("a note with %j", (fields, readers, onStarter) => {
  const note = { id: "note", orgId: org.id, body: "Words", ...fields };
  const listFor = (caller) =>
    Object.entries({ orgId: org.id, ...fields }).reduce(
      (query, [field, value]) => query.where(field, "==", value),
      notesFor(caller),
    );

  test.each([
    ["pro", readers],
    ["lapsed", readers],
    ["starter", onStarter],
  ])("on %s is read by %j", async (plan, expected) => {
    await seed(["organisations", { ...org, plan }], ["coachNotes", note]);
    expect(
      await whoMay((caller) => allowed(notesFor(caller).doc(note.id).get({ source: "server" }))),
    ).toEqual(expected);
    expect(await whoMay((caller) => allowed(listFor(caller).get({ source: "server" })))).toEqual(
      expected,
    );
  });

  test("is written by nobody", async () => {
    await seed(["organisations", org], ["coachNotes", note]);
    for (const change of [{ id: "forged" }, { body: "Praise" }])
      expect(
        await whoMay((caller) => canWrite(caller, ["coachNotes", { ...note, ...change }])),
      ).toEqual([]);
    expect(await whoMay((caller) => allowed(notesFor(caller).doc(note.id).delete()))).toEqual([]);
  });
});

test("nobody lists notes of every kind, or everyone's chat", async () => {
  const ofOrg = (caller) => notesFor(caller).where("orgId", "==", org.id);
  expect(await whoMay((caller) => allowed(ofOrg(caller).get()))).toEqual([]);
  expect(
    await whoMay((caller) => allowed(ofOrg(caller).where("kind", "==", "chat").get())),
  ).toEqual([]);
});
