import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addDays, DAY, HOUR, localDate, localInstant } from "@/domain/calendar";
import { firstSettings, historySince, settingsAt } from "@/domain/dated";
import { dueOn } from "@/domain/dueLogs";
import { changesIn } from "@/domain/edit";
import { newEquipment } from "@/domain/equipment";
import { changedEquipment, limitIn } from "@/domain/equipmentEditing";
import { changedStore } from "@/domain/store";
import { editedStore, storeDetails } from "@/domain/storeEditing";
import { parseReading, toCelsius, UNITS } from "@/domain/temperature";
import { edit } from "../support/edits";

describe("two people editing", () => {
  const seen = { name: "Elm", days: [0] };

  test("only what was changed is applied", () => {
    expect(changesIn(edit(seen, { days: [1] }), { name: "Oak", days: [0] })).toEqual({ days: [1] });
  });

  test("the same field conflicts, unless they agree or one insists", () => {
    const theirs = { name: "Oak", days: [6] };
    expect(() => changesIn(edit(seen, { name: "Ash" }), theirs)).toThrow("Someone else changed");
    expect(changesIn(edit(seen, { name: "Oak" }), theirs)).toEqual({ name: "Oak" });
    expect(changesIn(edit(seen, { name: "Ash", overwrite: true }), theirs)).toEqual({
      name: "Ash",
    });
  });
});

test("a limit typed as it is shown is the same limit, in either unit", () => {
  expect([57.22, -17.78, 4].map((celsius) => limitIn("F", celsius))).toEqual([135, 0, 39.2]);
  const limits = Array.from({ length: 38_001 }, (_, step) => (step - 8000) / 100);
  const drifts = (celsius) =>
    UNITS.some((unit) => toCelsius(parseReading(String(limitIn(unit, celsius))), unit) !== celsius);
  expect(limits.filter(drifts)).toEqual([]);
});

test("an abridged history still answers from its instant on", () => {
  const history = [{ from: 10 }, { from: 20 }, { from: 30 }];
  expect([0, 19, 20, 99].map((since) => historySince(history, since).length)).toEqual([3, 3, 2, 1]);
  expect(settingsAt(historySince(history, 25), 25)).toEqual({ from: 20 });
});

describe("a store's days", () => {
  const timezone = "America/New_York";
  const opened = localInstant("2026-03-02", "09:00", timezone);
  const store = {
    ...{ id: "elm", orgId: "org", name: "Elm", code: "1", codeKey: "1", managerId: null },
    ...firstSettings({ timezone, archived: false, closedWeekdays: [], closedDates: [] }, opened),
    ...{ startsAt: opened, createdAt: opened },
  };
  const after = (before, change, now) =>
    editedStore(before, edit(storeDetails(before), change), now);

  test("the start moves until its day is over, and never into the past", () => {
    const later = after(store, { startDate: "2026-03-09" }, opened + HOUR);
    expect(later.startsAt).toBe(localInstant("2026-03-09", "00:00", timezone));
    const moved = after(later, { timezone: "Pacific/Honolulu" }, opened + DAY);
    expect(storeDetails(moved).startDate).toBe("2026-03-09");
    expect(after(later, { startDate: "2026-03-03" }, opened + DAY).startsAt).toBe(opened + DAY);
    expect(() => after(later, { startDate: "2026-03-02" }, opened + DAY)).toThrow("Choose today");
    expect(() => after(store, { startDate: "2026-03-09" }, opened + DAY)).toThrow(
      "already started",
    );
  });

  test("a day gone by cannot be closed", () => {
    expect(() => after(store, { closedDates: ["2026-03-02"] }, opened + DAY)).toThrow(
      "Choose today",
    );
  });

  test("no change alters what was due on an earlier day", () => {
    const org = { entitledUntil: Infinity, lapses: [] };
    const cooler = newEquipment(
      {
        id: "cooler",
        orgId: "org",
        storeId: "elm",
        name: "Cooler",
        position: 0,
        minC: 0,
        maxC: 5,
        checkTimes: ["10:00"],
      },
      opened,
    );
    const step = fc.record({
      hours: fc.integer({ min: 1, max: 60 }),
      timezone: fc.constantFrom(timezone, "America/Los_Angeles"),
      closedWeekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 2 }),
      closedIn: fc.subarray([0, 1, 2]),
      checkTimes: fc.subarray(["00:30", "10:00", "23:30"]),
      archived: fc.boolean(),
    });
    const due = (date, sources) =>
      dueOn(date, { org, templates: [], tempLogs: [], checklistLogs: [], ...sources }).checks.map(
        ({ dueAt }) => dueAt,
      );
    fc.assert(
      fc.property(fc.array(step, { minLength: 1, maxLength: 5 }), (steps) => {
        let [now, was] = [opened, { store, equipment: [cooler] }];
        for (const { hours, closedIn, checkTimes, archived, ...change } of steps) {
          now += hours * HOUR;
          const closedDates = closedIn.map((days) =>
            addDays(localDate(now, change.timezone), days),
          );
          const is = {
            store: changedStore(
              after(was.store, { ...change, closedDates }, now),
              { archived },
              now,
            ),
            equipment: [changedEquipment(was.equipment[0], { checkTimes }, now)],
          };
          for (const ago of [1, 2, 3]) {
            const date = addDays(localDate(now, was.store.timezone), -ago);
            expect(due(date, is)).toEqual(due(date, was));
          }
          was = is;
        }
      }),
      { numRuns: 30 },
    );
  });
});
