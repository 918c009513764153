// The sample chain's figures, counted from what phones wrote. It uses none of the app's rules, no
// stored score or flag and no rollup, so that it shares none of their mistakes.
import { NOW, SAMPLE } from "./sampleChat";

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
/** All of its 90 days are in summer time. */
const HOURS_BEHIND = { "America/New_York": 4, "America/Chicago": 5 };

const total = (numbers) => numbers.reduce((sum, each) => sum + each, 0);
const mean = (numbers) => total(numbers) / numbers.length;
const byId = (records, wanted) => records.find(({ id }) => id === wanted);
const wall = ({ storeId }, at) => at - HOURS_BEHIND[byId(SAMPLE.stores, storeId).timezone] * HOUR;
const dateOf = (at) => new Date(at).toISOString().slice(0, 10);

const placed = (record, userId?) => ({
  ...record,
  store: byId(SAMPLE.stores, record.storeId).name,
  person: byId(SAMPLE.users, userId)?.displayName,
  weekday: new Date(record.date).getUTCDay(),
});

const answers = SAMPLE.inspectionAnswers.map((answer) => {
  const {
    id: item,
    text,
    weight,
    critical,
    category,
  } = byId(SAMPLE.templateItems, answer.templateItemId);
  return { ...placed(answer), item, text, weight, critical, category };
});

const inspections = SAMPLE.inspections.map((inspection) => {
  const own = answers.filter(
    ({ inspectionId, result }) => inspectionId === inspection.id && result !== "na",
  );
  const weigh = (some) => total(some.map(({ weight }) => weight));
  function tenths(category?) {
    const asked = own.filter((answer) => !category || answer.category === category);
    return Math.round(
      (1000 * weigh(asked.filter(({ result }) => result === "pass"))) / weigh(asked),
    );
  }
  const critical = own.some((answer) => answer.critical && answer.result === "fail");
  const steps = [900, 800, 700, 600].filter((least) => tenths() < least).length;
  const grade = "ABCDF"[Math.max(steps, critical ? 3 : 0)];
  return { ...placed(inspection, inspection.inspectorId), tenths, critical, grade };
});

const SAFE_F = {
  "Walk-in cooler": [32, 41],
  "Prep line": [32, 41],
  Freezer: [-22, 0],
  "Hot holding": [135, 194],
};
const foodReadings = SAMPLE.foodReadings.filter(({ correctsId }) => !correctsId);
const readings = [
  ...SAMPLE.tempLogs
    .filter((log) => !log.correctsId)
    .map((log) => {
      const { enteredValue: degrees } =
        SAMPLE.tempLogs.findLast(({ correctsId }) => correctsId === log.id) ?? log;
      const [low, high] = SAFE_F[log.equipmentName];
      const flagged = degrees !== null && (degrees < low || degrees > high);
      return { ...placed(log, log.userId), equipment: log.equipmentName, degrees, flagged };
    }),
  ...foodReadings.map((reading) => ({
    ...placed(reading, reading.userId),
    flagged:
      byId(SAMPLE.foodLogs, reading.logId).status === "missed" &&
      !foodReadings.some(({ logId, at }) => logId === reading.logId && at > reading.at),
  })),
];

const timings = SAMPLE.timerSessions
  .filter(({ estimated }) => !estimated)
  .map((timing) => ({
    ...placed(timing, timing.userId),
    hour: new Date(wall(timing, timing.startedAt)).getUTCHours(),
    over: timing.seconds > timing.targetSeconds,
  }));

const actions = SAMPLE.actions.map((action) => ({
  ...placed(action, action.assigneeId),
  open: !action.doneAt,
  overdue: !action.doneAt && action.dueAt < NOW,
  doneOn: action.doneAt && dateOf(wall(action, action.doneAt)),
}));

function dutiesOn(store, date) {
  const day = placed({ storeId: store.id, date });
  const hourOf = (at) => (wall(day, at) - Date.parse(date)) / HOUR;
  const ofDay = (records) =>
    records.filter((each) => each.date === date && each.storeId === store.id);
  function duty(doneAt, deadline, end, more) {
    const isLate = (at) => hourOf(at) >= deadline + 1 / 60;
    if (doneAt) return { ...day, ...more, done: true, outcome: isLate(doneAt) ? "late" : "onTime" };
    return isLate(NOW)
      ? { ...day, ...more, done: false, outcome: hourOf(NOW) < end ? "waiting" : "missed" }
      : [];
  }
  const taken = ofDay(readings);
  const checks = Object.keys(SAFE_F).flatMap((equipment) =>
    [9, 13, 17].flatMap((opens) => {
      const end = opens === 17 ? 24 : opens + 4;
      const fills = (each) =>
        each.equipment === equipment &&
        hourOf(each.loggedAt) >= opens &&
        hourOf(each.loggedAt) < end;
      return duty(taken.find(fills)?.loggedAt, opens + 2, end, { equipment, kind: "check" });
    }),
  );
  const lists = Object.entries({ opening: 11, closing: 24 - 1 / 60 }).flatMap(([kind, deadline]) =>
    duty(ofDay(SAMPLE.checklistLogs).find((log) => log.kind === kind)?.completedAt, deadline, 48, {
      kind,
    }),
  );
  return [...checks, ...lists];
}

const duties = SAMPLE.stores.flatMap((store) =>
  Array.from({ length: 90 }, (_, ago) => dateOf(NOW - ago * DAY))
    .filter((date) => !store.closedWeekdays.includes(new Date(date).getUTCDay()))
    .flatMap((date) => dutiesOn(store, date)),
);

/** between("06-01", "06-30") tests a date in 2026. */
export const between =
  (from, to = from) =>
  (date) =>
    date >= `2026-${from}` && date <= `2026-${to}`;

/** The records of some dates whose fields have these values, or pass these tests. */
const finder =
  (records) =>
  (date, wanted = {}) =>
    records.filter((record) =>
      Object.entries({ date, ...wanted }).every(([field, test]) =>
        typeof test === "function" ? test(record[field]) : record[field] === test,
      ),
    );

export const find = {
  ...{ inspections: finder(inspections), readings: finder(readings), timings: finder(timings) },
  ...{ actions: finder(actions), duties: finder(duties) },
  fails: finder(answers.filter(({ result }) => result === "fail")),
};

const share = (records, test) =>
  Math.round((1000 * records.filter(test).length) / records.length) / 10;
const degreesOf = (some) => some.flatMap(({ degrees }) => degrees ?? []);

export const figure = {
  count: ({ length }) => length,
  score: (some, category?) => Math.round(mean(some.map(({ tenths }) => tenths(category)))) / 10,
  seconds: (some) => Math.round(mean(some.map(({ seconds }) => seconds))),
  degrees: (some) => Math.round(10 * mean(degreesOf(some))) / 10,
  warmest: (some) => Math.max(...degreesOf(some)),
  withinTarget: (some) => share(some, ({ over }) => !over),
  onTime: (some) => share(some, ({ outcome }) => outcome === "onTime"),
  acknowledged: (some) => share(some, ({ acknowledgedAt }) => acknowledgedAt),
};

/** [value of the field, figure] for each group, highest first. */
export function ranking(records, field, figureOf = figure.count) {
  return [...new Set(records.map((record) => record[field]))]
    .map((key) => [key, figureOf(records.filter((record) => record[field] === key))])
    .sort((a, b) => b[1] - a[1]);
}
