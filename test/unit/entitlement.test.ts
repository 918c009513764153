import { expect, test } from "vitest";
import { DAY } from "@/domain/calendar";
import {
  canStillSync,
  planAt,
  planRefusal,
  trialDaysLeft,
  wasLapsedAt,
} from "@/domain/entitlement";

const END = 100 * DAY;
const on = (plan) => ({ plan, entitledUntil: END });

test.each([
  ["trial", "pro", null],
  ["trial", { activeStores: 4 }, null],
  ["starter", "write", null],
  ["starter", "pro", "needs-pro"],
  ["starter", { activeStores: 3 }, null],
  ["starter", { activeStores: 4 }, "starter-store-limit"],
  ["pro", { activeStores: 2000 }, null],
  ["pro", { activeStores: 2001 }, "store-limit"],
  ["lapsed", "write", "plan-lapsed"],
])("%s asked for %j gives %s, until it ends", (plan, need, refusal) => {
  expect(planRefusal(on(plan), need, END - 1)).toBe(refusal);
  expect(planRefusal(on(plan), need, END)).toBe("plan-lapsed");
  expect(planAt(on(plan), END)).toBe("lapsed");
});

test.each([
  ["while entitled, whatever the phone's clock", END + DAY, END - 1, true],
  ["to the end of the grace", END - 1, END + 14 * DAY - 1, true],
  ["after the grace", END - 1, END + 14 * DAY, false],
  ["when begun after the lapse", END, END, false],
])("syncing %s", (_name, beganAt, now, allowed) => {
  expect(canStillSync(on("pro"), beganAt, now)).toBe(allowed);
});

test("past spells without a plan are remembered", () => {
  const org = { entitledUntil: END, lapses: [{ from: 10, to: 20 }] };
  expect([9, 10, 19, 20, END].map((at) => wasLapsedAt(org, at))).toEqual([
    false,
    true,
    true,
    false,
    true,
  ]);
});

test("part of a trial day counts as a day", () => {
  expect([14 * DAY, DAY + 1, 1, 0].map((left) => trialDaysLeft(on("trial"), END - left))).toEqual([
    14, 2, 1, 0,
  ]);
  expect(trialDaysLeft(on("pro"), 0)).toBe(0);
});
