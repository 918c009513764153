import { range } from "es-toolkit/math";
import { describe, expect, test } from "vitest";
import { fitHistory, foldAction } from "@/domain/actionFold";
import { draftWrite } from "@/domain/draft";
import { LIMITS } from "@/domain/limits";
import deployed from "../../functions/src";
import { networkOf } from "../../functions/src/platform/networkOf";
import { REACTIONS } from "../../functions/src/subjects";
import {
  actionEvent,
  checklistTick,
  manualRaise,
  photo,
  reading,
  timing,
} from "../support/builders";
import { foodReading } from "../support/food";

test("every function is given the mail server's address and the model's key as secrets", () => {
  const bound = Object.values(deployed).map(({ __endpoint }) =>
    __endpoint.secretEnvironmentVariables.map(({ key }) => key).join(" "),
  );
  expect(new Set(bound)).toEqual(new Set(["SMTP_URL COACH_MODEL_KEY"]));
});

describe("a caller's network", () => {
  test.each([
    ["198.51.100.1, 198.51.100.2,203.0.113.9", "203.0.113.9"],
    ["::ffff:203.0.113.9", "203.0.113.9"],
    ["2001:db8:0:1::5", "made up, 2001:DB8:0:1:aaaa:bbbb:cccc:dddd"],
    ["no address", undefined],
  ])("is the same for %s and %s", (one, other) => {
    expect(networkOf(one)).toBe(networkOf(other));
  });

  test.each([
    ["198.51.100.1, 203.0.113.9", "198.51.100.1, 203.0.113.10"],
    ["2001:db8:0:1::5", "2001:db8:0:2::5"],
  ])("differs between %s and %s", (one, other) => {
    expect(networkOf(one)).not.toBe(networkOf(other));
  });
});

describe("a trigger's event holds a document twice, in at most 512 KB", () => {
  const store = { id: "s".repeat(20), orgId: "o".repeat(20), timezone: "UTC" };
  const author = { id: "u".repeat(28), role: "admin" };
  const longest = (length) => "冷".repeat(length);
  const [note, title] = [LIMITS.noteLength, LIMITS.titleLength].map(longest);
  const ids = (count) => range(count).map((n) => String(n).padStart(20, "0"));
  const itemIds = ids(LIMITS.templateItems);

  const raise = manualRaise(author, store, author, { title, note });
  const steps = range(100).map(() => actionEvent(author, store, raise.actionId, "done", { note }));
  const tick = checklistTick(author, store);
  function draftWithNotes(count) {
    const answers = Object.fromEntries(
      itemIds.map((id, n) => [id, { result: "fail", ...(n < count && { note }) }]),
    );
    return draftWrite({ answers, unsent: answers });
  }

  const LARGEST = {
    actionEvents: [raise],
    actions: [fitHistory(foldAction([raise, ...steps]))],
    checklistLogs: [{ items: ids(LIMITS.checklistLines).map((id) => ({ id, text: title, tick })) }],
    checklistTicks: [tick],
    coachNotes: [{ body: longest(20_000) }],
    foodReadings: [foodReading(author, store, { note })],
    inspections: [
      ...[...range(30), LIMITS.templateItems].map(draftWithNotes),
      { itemIds, failedItemIds: itemIds },
    ],
    organisations: [{ lapses: range(1000).map(() => ({ from: Date.now(), to: Date.now() })) }],
    photos: [photo(author, store, { preview: longest(20_000), storageKey: longest(1000) })],
    tempLogs: [
      reading(author, store, { minC: 0, maxC: 5 }, { correctiveNote: note, reason: note }),
    ],
    timerSessions: [timing(author, store, { note })],
    users: [{ storeIds: ids(LIMITS.stores) }],
  };

  test.each([...new Set(REACTIONS.map(({ collection }) => collection))])("of %s", (collection) => {
    // An event's encoding is a little longer than JSON.
    for (const document of LARGEST[collection])
      expect(Buffer.byteLength(JSON.stringify(document))).toBeLessThan(200_000);
  });
});
