import { range } from "es-toolkit/math";
import { toMerged } from "es-toolkit/object";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import {
  draftWrite,
  gapIn,
  MOST_SYNCED_NOTES,
  submission,
  withAnswer,
  withConfirmed,
  withServerCopy,
} from "@/domain/draft";
import { inspectionSchema } from "@/domain/inspection";
import { LIMITS } from "@/domain/limits";
import { RESULTS } from "@/domain/scoring";
import { draft } from "../support/builders";

const onServer = draft({ id: "ivy" }, { id: "elm", orgId: "org", timezone: "UTC" }, "v1", {
  at: 100,
});
const blank = withServerCopy(undefined, onServer);

test("a sync holds only the fields that the server has not confirmed", () => {
  const sent = withAnswer(blank, "a", { result: "fail", note: "Dirty" }, 200);
  const editedMeanwhile = withAnswer(sent, "a", { note: "Dirty floor" }, 300);
  expect(draftWrite(withConfirmed(editedMeanwhile, sent.unsent)).draft).toEqual({
    a: { note: "Dirty floor" },
  });
  expect(withConfirmed(sent, sent.unsent).unsent).toEqual({});
});

test("notes too long for a draft's document wait on the device, and none is lost", () => {
  const note = "x".repeat(LIMITS.noteLength);
  const items = range(MOST_SYNCED_NOTES / note.length).map((n) => ({ id: `item${n}` }));
  const full = items.reduce(
    (sum, { id }) => withAnswer(sum, id, { result: "fail", note }, 200),
    blank,
  );
  expect(draftWrite(full).draft).toEqual(full.answers);

  const answered = withAnswer(
    withConfirmed(full, full.unsent),
    "a",
    { result: "fail", note: "!" },
    300,
  );
  const waiting = withConfirmed(answered, draftWrite(answered).draft);
  expect(waiting.unsent).toEqual({ a: { note: "!" } });
  expect(draftWrite(waiting).draft).toEqual({ a: { result: "fail" } });
  expect(submission(waiting, [{ id: "a" }], 400, "2026-01-02").answers).toMatchObject([
    { note: "!" },
  ]);
  expect(draftWrite(withAnswer(waiting, "item0", { note: "" }, 400)).draft).toEqual({
    a: { note: "!" },
    item0: { note: "" },
  });
});

test("another device's changes merge per field, under this one's unsent changes", () => {
  const copy = {
    ...onServer,
    deviceAt: 300,
    draft: { a: { result: "pass", note: "Theirs" }, b: { result: "na" } },
  };
  expect(withServerCopy(withAnswer(blank, "a", { result: "fail" }, 200), copy).answers).toEqual({
    a: { result: "fail", note: "Theirs" },
    b: { result: "na" },
  });
});

test("two devices agree once both have synced", () => {
  const change = fc.oneof(
    fc.constantFrom(...RESULTS, null).map((result) => ({ result })),
    fc.string().map((note) => ({ note })),
  );
  const step = fc.tuple(fc.nat(1), fc.constantFrom("a", "b"), change, fc.boolean());
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const devices = [blank, blank];
      let server = onServer;
      function sync(index) {
        const local = devices[index];
        if (Object.keys(local.unsent).length > 0) server = toMerged(server, draftWrite(local));
        devices[index] = withServerCopy(withConfirmed(local, local.unsent), server);
      }
      steps.forEach(([index, itemId, fields, online], turn) => {
        devices[index] = withAnswer(devices[index], itemId, fields, 1000 * (turn + 1));
        if (online) sync(index);
      });
      [0, 1, 0].forEach(sync);
      expect(devices.map(({ answers }) => answers)).toEqual([server.draft, server.draft]);
    }),
  );
});

test("a submission lists the template's answered items, after the last edit even if the clock stepped back", () => {
  const edited = {
    ...blank,
    editedAt: 500,
    answers: {
      a: { result: "fail", note: " Dirty " },
      b: { result: "pass", note: " " },
      c: { result: null },
      retired: { result: "pass" },
    },
  };
  const { inspection, answers } = submission(
    edited,
    [{ id: "a" }, { id: "b" }, { id: "c" }],
    50,
    "2026-01-02",
  );
  expect(inspectionSchema.parse(inspection)).toEqual(inspection);
  expect(inspection).toMatchObject({
    status: "submitted",
    submittedAt: 501,
    draft: null,
    itemIds: ["a", "b"],
  });
  expect(answers).toMatchObject([
    { id: `${blank.id}_a`, note: "Dirty" },
    { id: `${blank.id}_b`, note: null },
  ]);
});

test.each([
  ["a required item left out", true, undefined, false, "unanswered"],
  ["an optional item left out", false, undefined, false, null],
  ["an optional item with only a note", false, { note: "Hm" }, false, "unanswered"],
  ["an optional item with only a photo", false, undefined, true, "unanswered"],
  ["a failure with a blank note", true, { result: "fail", note: " " }, false, "needs-evidence"],
  ["a failure with a photo", true, { result: "fail" }, true, null],
  [
    "a note at the limit",
    true,
    { result: "fail", note: "x".repeat(LIMITS.noteLength) },
    false,
    null,
  ],
  [
    "a note past the limit",
    true,
    { result: "pass", note: "x".repeat(LIMITS.noteLength + 1) },
    false,
    "note-too-long",
  ],
])("the gap in %s", (_name, required, answer, hasPhoto, gap) => {
  expect(gapIn({ required }, answer, hasPhoto)).toBe(gap);
});
