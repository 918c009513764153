import { omit } from "es-toolkit/object";
import { describe, expect, test } from "vitest";
import { actionIdFor } from "@/domain/action";
import { checklistLogId } from "@/domain/checklist";
import { actionEvent, checklistTick, photo } from "../support/builders";
import { AUTHORED, creation } from "./support/collections";
import {
  admin,
  author,
  canWrite,
  manager,
  org,
  otherStore,
  rivalStore,
  store,
} from "./support/world";

const actionIn = ({ id, orgId }, type = "manual", key = "one") =>
  actionIdFor({ orgId, storeId: id }, type, key);
const raisedFrom = (sourceType) => ({
  actionId: actionIn(store, sourceType, "visit_sinks"),
  source: {
    sourceType,
    sourceId: "visit_sinks",
    inspectionId: "visit",
    subjectId: "sinks",
    critical: true,
  },
});
const notInUse = { enteredValue: null, readingC: null };

describe.each(AUTHORED)("a record in %s", (name) => {
  test("needs every field, each of its own type, and no others", async () => {
    const writes = creation(name);
    const [, record] = writes.at(-1);
    const accepts = (variant) => canWrite(author, ...writes.with(-1, [name, variant]));
    for (const field of Object.keys(omit(record, ["id"]))) {
      expect(await accepts(omit(record, [field])), `without ${field}`).toBe(false);
      expect(await accepts({ ...record, [field]: [true] }), `with a bad ${field}`).toBe(false);
    }
    expect(await accepts({ ...record, extra: 1 })).toBe(false);
    for (const date of ["2026-13-01", "2026-02-29", "2026-04-31", "2026-04-00", "0000-01-01"])
      expect(await accepts({ ...record, date }), date).toBe(false);
    expect(await accepts(record)).toBe(true);
  });

  test("cannot take someone else's id or name", async () => {
    for (const fields of [
      { id: "manager_one" },
      { [name === "inspections" ? "inspectorId" : "userId"]: manager.id },
    ])
      expect(await canWrite(author, ...creation(name, { fields }))).toBe(false);
  });

  test("needs a store of its own organisation, even from an admin", async () => {
    for (const place of [rivalStore, { ...rivalStore, orgId: org.id }, { ...store, id: "missing" }])
      expect(await canWrite(admin, ...creation(name, { person: admin, place }))).toBe(false);
  });
});

test.each([
  ["tempLogs", { outOfRange: true }, false],
  ["tempLogs", { outOfRange: true, correctiveNote: " \n" }, false],
  ["tempLogs", { outOfRange: true, correctiveNote: "Moved the food" }, true],
  ["tempLogs", notInUse, false],
  ["tempLogs", { ...notInUse, reason: "Defrosting" }, true],
  ["tempLogs", { correctsId: "author_one" }, false],
  ["tempLogs", { correctsId: "author_one", reason: "Mistyped" }, true],
  ["tempLogs", { enteredValue: NaN }, false],
  ["tempLogs", { minC: NaN }, false],
  ["tempLogs", { maxC: Infinity }, false],
  ["timerSessions", { seconds: 0 }, false],
  ["timerSessions", { seconds: 3600, overTarget: true }, true],
  ["timerSessions", { seconds: 3601, overTarget: true }, false],
  ["timerSessions", { seconds: 250, overTarget: false }, false],
  ["timerSessions", { inspectionId: "author_visit" }, true],
  ["timerSessions", { inspectionId: "manager_visit" }, false],
  ["photos", { ownerId: "manager_reading" }, false],
  [
    "photos",
    { ownerType: "answer", ownerId: "author_visit_sinks", inspectionId: "author_visit" },
    true,
  ],
  [
    "photos",
    { ownerType: "answer", ownerId: "author_visit_sinks", inspectionId: "manager_visit" },
    false,
  ],
  ["photos", { ownerType: "action", ownerId: actionIn(store) }, true],
  ["photos", { ownerType: "action", ownerId: actionIn(otherStore) }, false],
  ["photos", { ownerId: checklistLogId(checklistTick(author, store, { at: 0 })) }, true],
  ["photos", { ownerId: checklistLogId(checklistTick(author, otherStore, { at: 0 })) }, false],
  ["photos", { uploadState: "uploaded" }, false],
  ["tempLogs", { equipmentId: "e".repeat(400) }, true],
  ["tempLogs", { equipmentId: "e".repeat(401) }, false],
  ["actionEvents", raisedFrom("answer"), true],
  ["actionEvents", raisedFrom("templog"), false],
  ["actionEvents", { actionId: actionIn(store) }, false],
  ["actionEvents", { terms: { title: "No assignee" } }, false],
])("%s with %o: %s", async (name, fields, accepted) => {
  expect(await canWrite(author, ...creation(name, { fields }))).toBe(accepted);
});

test.each([
  ["acknowledged", {}, [true, true, true]],
  ["acknowledged", { actionId: actionIn(otherStore) }, [false, false, false]],
  ["acknowledged", { terms: { dueAt: 1 } }, [false, false, false]],
  ["done", {}, [true, true, true]],
  ["done", { note: null }, [false, false, false]],
  ["done", { role: "inspector" }, [true, true, true]],
  ["edited", { terms: { dueAt: 1 } }, [false, true, true]],
  ["edited", { terms: { status: "verified" } }, [false, false, false]],
  ["reopened", {}, [false, true, true]],
  ["verified", {}, [false, true, true]],
  ["verified", { role: "manager" }, [false, true, true]],
  ["verified", { role: "admin" }, [false, false, true]],
])("%s with %j, from an inspector, a manager and an admin: %j", async (type, fields, accepted) => {
  const send = (person) =>
    canWrite(person, ["actionEvents", actionEvent(person, store, actionIn(store), type, fields)]);
  expect(await Promise.all([author, manager, admin].map(send))).toEqual(accepted);
});

test("a photo's upload can fail and finish, but its picture never changes", async () => {
  const taken = photo(author, store);
  const change = (fields) => canWrite(author, ["photos", { ...taken, ...fields }]);
  expect(await change({})).toBe(true);
  expect(await change({ preview: "/9j/other" })).toBe(false);
  expect(await change({ takenAt: taken.takenAt - 1 })).toBe(false);
  expect(await change({ takenAt: taken.takenAt + 1, date: "2020-01-01" })).toBe(false);
  expect(await change({ date: "2999-01-01" })).toBe(false);
  expect(await change({ uploadState: "failed" })).toBe(true);
  expect(await change({ uploadState: "uploaded", storageKey: "a.jpg" })).toBe(true);
  expect(await change({ uploadState: "uploaded", storageKey: "b.jpg" })).toBe(false);
  expect(await change({})).toBe(false);
});
