import * as fc from "fast-check";
import { expect, test } from "vitest";
import { DAY, HOUR } from "@/domain/calendar";
import { wasLapsedAt } from "@/domain/entitlement";
import { advancesPlan, nextRenewalCheck, withGrant } from "@/domain/planGrant";
import { planSummary, trialIsEnding } from "@/domain/subscription";

const END = 100 * DAY;
const NOW = 80 * DAY;
const on = (plan, fields = {}) => ({
  ...{ plan, entitledUntil: END, trialEndsAt: END, planSetAt: 70 * DAY },
  ...{ lapses: [], timezone: "UTC", createdAt: END - 14 * DAY, ...fields },
});

test.each([
  ["replaces a longer trial", on("trial"), "starter", NOW, END - DAY, true],
  ["renews", on("pro"), "pro", 70 * DAY, END + DAY, true],
  ["upgrades, even for a shorter time", on("starter"), "pro", NOW, END - DAY, true],
  ["downgrades if it ends later", on("pro"), "starter", NOW, END + DAY, true],
  ["does not cut a paid year short", on("pro"), "starter", NOW, END - DAY, false],
  ["does not count twice", on("pro"), "pro", 70 * DAY, END, false],
  ["does not undo a later choice", on("starter"), "pro", 69 * DAY, END + DAY, false],
  [
    "does not reopen a closed organisation",
    on("lapsed", { closedAt: 1 }),
    "pro",
    NOW,
    2 * END,
    false,
  ],
])("a payment %s", (_name, org, plan, at, until, counts) => {
  expect(advancesPlan(org, { plan, at, until }, NOW)).toBe(counts);
});

test("whatever is granted later, a past moment stays lapsed or not as it was", () => {
  const step = fc.record({
    plan: fc.constantFrom("trial", "starter", "pro", "lapsed"),
    wait: fc.integer({ min: 1, max: 60 }),
    length: fc.integer({ min: 1, max: 40 }),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 6 }), (steps) => {
      let org = on("trial");
      let day = 80;
      for (const { plan, wait, length } of steps) {
        day += wait;
        const past = (of) => Array.from({ length: day }, (_, each) => wasLapsedAt(of, each * DAY));
        const next = withGrant(
          org,
          { plan, at: day * DAY, until: (day + length) * DAY },
          day * DAY,
        );
        expect(past(next)).toEqual(past(org));
        expect(wasLapsedAt(next, day * DAY)).toBe(plan === "lapsed");
        org = next;
      }
    }),
  );
});

test("a renewal is looked for hourly, from a day before the end until 60 days after", () => {
  expect([NOW, END, END + 61 * DAY].map((now) => nextRenewalCheck(END, now))).toEqual([
    END - DAY,
    END + HOUR,
    null,
  ]);
});

test("the warning runs through the trial's last week", () => {
  const moments = [END - 7 * DAY - 1, END - 7 * DAY, END - 1, END];
  expect(moments.map((now) => trialIsEnding(on("trial"), now))).toEqual([false, true, true, false]);
  expect(trialIsEnding(on("pro"), END - 1)).toBe(false);
});

test.each([
  ["trial", END - 14 * DAY - 1, "Free trial · 14 days left"],
  ["trial", END - 1, "Free trial · 1 day left"],
  ["pro", NOW, "Pro · Active until Apr 10, 1970"],
  ["pro", END, "Lapsed · Read-only since Apr 11, 1970"],
])("%s at %d reads %s", (plan, now, text) => {
  expect(planSummary(on(plan), now)).toBe(text);
});
