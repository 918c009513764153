import { groupBy, maxBy } from "es-toolkit/array";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "@/domain/calendar";
import { MOST_STORE_DAYS } from "@/domain/chat/chatSources";
import { askSample, conversation, SAMPLE } from "../../support/sampleChat";
import { figure, find } from "../../support/sampleCount";
import { clock, day, EVER, percent } from "./expected";

const count = ({ length }) => length.toLocaleString("en-US");
const outOf = (isHit) => (some) => `${count(some.filter(isHit))} of ${count(some)} `;
const score = (category?) => (some) =>
  `${percent(figure.score(some, category))} over ${count(some)} `;
const time = (some) =>
  `${clock(figure.seconds(some))} over ${count(some)} timings?; ${percent(figure.withinTarget(some))}`;

const checks = find.duties(EVER, { kind: "check" });
const verdicts = find
  .actions(EVER, { holdDate: Boolean })
  .map((each) => ({ ...each, date: each.holdDate }));
const food = find.readings(EVER, { kind: Boolean });

/** The words for a figure, its records, and what some of them come to. */
const MEASURES = [
  ["average score", find.inspections(EVER), score()],
  ["cleanliness score", find.inspections(EVER), score("cleanliness")],
  ["how many critical fails", find.inspections(EVER), outOf((each) => each.critical)],
  ["how many inspections under 80", find.inspections(EVER), outOf((each) => each.tenths() < 800)],
  ["how many failed items", find.fails(EVER), (some) => `${count(some)} fail`],
  ["how many nozzle fails", find.fails(EVER, { item: "nozzles" }), (some) => `${count(some)} of `],
  ["how many flags", find.readings(EVER), outOf((each) => each.flagged)],
  [
    "how many freezer flags",
    find.readings(EVER, { equipment: "Freezer" }),
    outOf((each) => each.flagged),
  ],
  ["how many missed checks", checks, outOf((each) => each.outcome === "missed")],
  [
    "how many late walk-in checks",
    checks.filter((each) => each.equipment === "Walk-in cooler"),
    outOf((each) => each.outcome === "late"),
  ],
  [
    "how many overdue closing checklists",
    find.duties(EVER, { kind: "closing" }),
    outOf((each) => !each.done),
  ],
  ["how many logs on time", find.duties(EVER), outOf((each) => each.outcome === "onTime")],
  ["average drive-thru time", find.timings(EVER, { lane: "drive_thru" }), time],
  [
    "average window time at lunch",
    find.timings(EVER, { lane: "window", hour: (hour) => hour >= 11 && hour < 14 }),
    time,
  ],
  [
    "how many kitchen timings over target",
    find.timings(EVER, { lane: "kitchen" }),
    outOf((each) => each.over),
  ],
  [
    "how many cars took over 4 minutes",
    find.timings(EVER, { lane: "drive_thru" }),
    outOf((each) => each.seconds > 240),
  ],
  ["how many actions raised", find.actions(EVER), (some) => `${count(some)} action`],
  ["how many fixes came back", verdicts, outOf((each) => each.hold.verdict === "cameBack")],
  [
    "how many food flags",
    food.filter((each) => each.id === each.logId),
    outOf(({ id }) => food.some((each) => each.logId === id && each.flagged)),
  ],
];

const weekdayName = (date) =>
  new Date(date).toLocaleDateString("en-US", { weekday: "long", timeZone: "UTC" });
const mondayOf = (date) => addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
const laterDay = (...dates) => day({ date: dates.sort().at(-1) });

/** How the line of a record's group begins. */
const GROUPINGS = {
  "": null,
  "by store": ({ store }) => store,
  "by day of the week": ({ date }) => `${weekdayName(date)}s`,
  "by week": ({ date }, from) => laterDay(mondayOf(date), from),
  "by month": ({ date }, from) => laterDay(`${date.slice(0, 8)}01`, from),
};

const PLACES = [
  ["", () => true],
  ...SAMPLE.stores.flatMap(({ name }) => [
    [`at ${name}`, (store) => store === name],
    [`except ${name}`, (store) => store !== name],
  ]),
];

const date = fc.integer({ min: 0, max: 89 }).map((ago) => addDays("2026-07-16", -ago));

test.each(MEASURES)(
  "“%s” is the raw records' figure, for any stores, dates and grouping",
  async (words, records, shown) => {
    const [place, grouping] = [PLACES, Object.entries(GROUPINGS)].map((each) =>
      fc.constantFrom(...each),
    );
    async function agrees([where, isThere], [by, labelOf], ends) {
      const [from, to] = ends.toSorted();
      const wanted = records.filter(
        (each) => isThere(each.store) && each.date >= from && each.date <= to,
      );
      fc.pre(wanted.length > 0);
      const { text } = await askSample(`${words} ${where} from ${from} to ${to} ${by}`);
      expect(text).toMatch(new RegExp(`^[^\\n]*?: \\D*${shown(wanted)}`));
      const groups = labelOf ? groupBy(wanted, (each) => labelOf(each, from)) : {};
      for (const [label, some] of Object.entries(groups))
        expect(text).toMatch(new RegExp(`• ${label}( – \\w+ \\d+)?: ${shown(some)}`));
    }
    await fc.assert(fc.asyncProperty(place, grouping, fc.tuple(date, date), agrees), {
      numRuns: 4,
    });
  },
);

test("an average of the timings over target leaves out the others of the same day", async () => {
  const { text } = await askSample("the slowest drive-thru time over target ever");
  const slow = find.timings(EVER, { lane: "drive_thru" }).filter((each) => each.over);
  const some = maxBy(Object.values(groupBy(slow, (each) => each.store)), (each) =>
    figure.seconds(each),
  );
  expect(text).toContain(
    `(Drive-thru): ${clock(figure.seconds(some))} over ${count(some)} timings`,
  );
});

test("a question that would not fit in memory is asked to be narrower", async () => {
  const stores = Array.from({ length: 2000 }, (_, index) => ({
    ...SAMPLE.stores[0],
    ...{ id: `store${index}`, code: `S${index}` },
  }));
  const question = `average score over the last ${MOST_STORE_DAYS / stores.length + 1} days`;
  expect(await conversation({ chain: { ...SAMPLE, stores } })(question)).toMatchObject({
    outcome: "asked",
    text: expect.stringContaining("Name a store, or a shorter period"),
  });
});
