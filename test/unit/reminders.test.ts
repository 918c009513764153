import { range } from "es-toolkit/math";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { HOUR, MINUTE } from "@/domain/calendar";
import { reminderBook } from "@/services/reminderBook";
import { localNotifier } from "../../dev/localNotifier";
import { notifierContract } from "../contracts/notifier";

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

function newDevice() {
  const shown = [];
  let ids = null;
  return {
    notifier: localNotifier((title) => shown.push(title)),
    shelf: { read: async () => ids, write: async (_id, value) => void (ids = value) },
    pass: (ms) => vi.advanceTimersByTimeAsync(ms).then(() => shown.splice(0)),
  };
}

notifierContract("The local Notifier", newDevice);

const due = (title, at = MINUTE) => ({ title, at });

test("a reminder is booked once, dropped when its work is done, and never for the past", async () => {
  const { notifier, shelf, pass } = newDevice();
  const book = reminderBook(notifier, shelf);
  await book([due("Round"), due("Opening"), due("Long ago", -1)]);
  await book([due("Round"), due("Round"), due("Long ago", -1)]);
  expect(await pass(HOUR)).toEqual(["Round"]);
});

test("a later launch replaces what an earlier one booked", async () => {
  const { notifier, shelf, pass } = newDevice();
  await reminderBook(notifier, shelf)([due("Round"), due("Done meanwhile")]);
  await reminderBook(notifier, shelf)([due("Round")]);
  expect(await pass(HOUR)).toEqual(["Round"]);
});

test("sooner reminders push the latest out, so that no more than 60 are booked", async () => {
  const { notifier, shelf, pass } = newDevice();
  const book = reminderBook(notifier, shelf);
  const later = range(60).map((n) => due(`Action ${n}`, HOUR + n));
  await book(later);
  await book([...later, due("Round")]);
  expect(await pass(2 * HOUR)).toEqual(["Round", ...range(59).map((n) => `Action ${n}`)]);
});

test("a refused reminder holds back no other, and is tried again", async () => {
  const { notifier, shelf, pass } = newDevice();
  vi.spyOn(notifier, "schedule").mockRejectedValueOnce(new Error("No permission"));
  const book = reminderBook(notifier, shelf);
  await book([due("First"), due("Second")]);
  await book([due("First"), due("Second")]);
  expect(await pass(HOUR)).toEqual(["Second", "First"]);
});
