import * as fc from "fast-check";
import { expect, test } from "vitest";
import { checklistLogSchema } from "@/domain/checklist";
import { foldChecklist, withTicks } from "@/domain/checklistFold";

const key = { orgId: "org", storeId: "elm", date: "2026-06-01", kind: "opening" };
const lines = (...ids) => ids.map((id) => ({ id, text: `Do ${id}` }));
const history = [
  { from: 0, lines: lines("a", "b") },
  { from: 5, lines: lines("b", "c") },
];
const tick = (userId, lineId, at, done = true) => ({
  id: `${userId}_${lineId}${at}`,
  userId,
  lineId,
  at,
  done,
});
const fold = (...ticks) => foldChecklist(key, history, ticks);
const states = (log) => log.items.map(({ id, done }) => [id, done]);

const anyTicks = fc
  .array(
    fc.tuple(
      fc.constantFrom("ivy", "ian"),
      fc.constantFrom("a", "b", "c"),
      fc.nat(9),
      fc.boolean(),
    ),
    { minLength: 1 },
  )
  .map((drawn) => drawn.map((parts, index) => ({ ...tick(...parts), id: `tick${index}` })));
const withSome = (options = (_ticks) => ({})) =>
  anyTicks.chain((ticks) =>
    fc.tuple(
      fc.constant(ticks),
      fc.shuffledSubarray(ticks, options(ticks)),
      fc.shuffledSubarray(ticks),
    ),
  );

test("any order and any repeats give one checklist", () => {
  fc.assert(
    fc.property(
      withSome(({ length }) => ({ minLength: length })),
      ([ticks, shuffled, repeats]) => {
        expect(fold(...repeats, ...shuffled, ...repeats)).toEqual(
          checklistLogSchema.parse(fold(...ticks)),
        );
      },
    ),
  );
});

test("every ticked line is there, with its latest tick, and the list is complete only when all are done", () => {
  fc.assert(
    fc.property(anyTicks, (ticks) => {
      const { items, completedAt } = fold(...ticks);
      for (const each of ticks) {
        const { tick: winner, done } = items.find(({ id }) => id === each.lineId);
        expect(winner.at > each.at || (winner.at === each.at && winner.id >= each.id)).toBe(true);
        expect(ticks).toContainEqual({ ...winner, lineId: each.lineId, done });
      }
      expect(completedAt !== null).toBe(items.every(({ done }) => done));
    }),
  );
});

test("a phone's view of the server's copy and its own ticks has the lines that the server will reach", () => {
  fc.assert(
    fc.property(withSome(), ([ticks, arrived, echoes]) => {
      const own = [...ticks.filter((each) => !arrived.includes(each)), ...echoes];
      const shown = withTicks(key, history, fold(...arrived) ?? undefined, own);
      expect(shown.items).toEqual(fold(...ticks).items);
    }),
  );
});

test("the first tick fixes the day's lines", () => {
  expect(fold()).toBeNull();
  expect(states(fold(tick("ivy", "b", 4), tick("ian", "b", 8)))).toEqual([
    ["a", false],
    ["b", true],
  ]);
  expect(states(fold(tick("ivy", "b", 5)))).toEqual([
    ["b", true],
    ["c", false],
  ]);
});

test("a tick on a line that was removed while the phone was offline is kept", () => {
  expect(states(fold(tick("ivy", "a", 7), tick("ivy", "unknown", 8)))).toEqual([
    ["b", false],
    ["c", false],
    ["a", true],
  ]);
});

test("it is finished by the tick that completed it, until a line is unticked", () => {
  const finished = [tick("ivy", "a", 1), tick("ian", "b", 2), tick("ivy", "b", 3)];
  expect(fold(...finished)).toMatchObject({ completedBy: "ian", completedAt: 2 });
  expect(withTicks(key, history, fold(...finished), finished.slice(2)).completedAt).toBe(2);
  const undone = [...finished, tick("ian", "a", 4, false)];
  expect(fold(...undone)).toMatchObject({ completedBy: null, completedAt: null });
  expect(fold(...undone, tick("ivy", "a", 9))).toMatchObject({
    completedBy: "ivy",
    completedAt: 9,
  });
});
