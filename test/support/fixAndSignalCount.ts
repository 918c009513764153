// Hold rates and trust signals, counted as docs/fixes-and-trust.md describes them, for
// independentCount. It too imports nothing of the app's.

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const inTime = (readings) =>
  readings.toSorted((a, b) => a.loggedAt - b.loggedAt || (a.standingId < b.standingId ? -1 : 1));

function itemVerdict({ inspections }, { storeId, verifiedAt, source: { subjectId: subject } }) {
  const next = inspections.find(
    (each) =>
      each.storeId === storeId &&
      each.startedAt > verifiedAt &&
      [...each.passed, ...each.failed].includes(subject),
  );
  return next ? { storeId, subject, date: next.date, held: next.passed.includes(subject) } : [];
}

function equipmentVerdict({ readings, stores, now }, { storeId, verifiedAt, log }) {
  if (!readings.find(({ id }) => id === (log.correctsId ?? log.id)).flagged) return [];
  const end = verifiedAt + 7 * DAY;
  const week = inTime(readings).filter(
    (each) =>
      each.equipmentId === log.equipmentId && each.loggedAt > verifiedAt && each.loggedAt <= end,
  );
  const flag = week.find(({ flagged }) => flagged);
  if (!flag && (week.length === 0 || now <= end)) return [];
  const timeZone = stores.find(({ id }) => id === storeId).timezone;
  const date = flag?.date ?? new Date(end).toLocaleDateString("sv-SE", { timeZone });
  return { storeId, subject: log.equipmentName, date, held: !flag };
}

/** [held, came back] for the fixes judged on these dates, by "storeId" or by "subject". */
export function countFixes(world, dates, by) {
  const verdicts = world.actions.flatMap((action) => {
    if (!action.verifiedAt) return [];
    return action.log ? equipmentVerdict(world, action) : itemVerdict(world, action);
  });
  const counts = {};
  for (const verdict of verdicts.filter(({ date }) => dates.includes(date)))
    (counts[verdict[by]] ??= [0, 0])[verdict.held ? 0 : 1] += 1;
  return counts;
}

/** Each store has one piece of equipment, so its readings are one series and make no round. */
function signalsOn(world, store, date) {
  const here = (records) => records.filter(({ storeId }) => storeId === store.id);
  const today = (records) => here(records).filter((each) => each.date === date);
  const letters = inTime(here(world.readings))
    .filter((each) => each.date <= date && Date.parse(date) - Date.parse(each.date) < 14 * DAY)
    .toSorted((a, b) => a.date.localeCompare(b.date))
    .map((each) => (each.date === date ? "AB" : "ab")[Number(each.flagged)]);
  const runs = letters.join("").match(/a{10,}|b{10,}/gi) ?? [];
  const ahead = today(world.allTimings).filter((each) => each.deviceAt - each.endedAt > 5 * MINUTE);
  return [
    runs.filter((run) => /[AB]/.test(run)).length,
    today(world.inspections).filter((each) => each.submittedAt - each.startedAt < 20_000).length,
    new Set(ahead.map(({ userId }) => userId)).size,
  ];
}

/** [identical readings, fast work, clock ahead] for each store that has any. */
export function countSignals(world, dates) {
  const rows = world.stores.map((store) => [
    store.id,
    dates
      .map((date) => signalsOn(world, store, date))
      .reduce((sums, more) => sums.map((sum, kind) => sum + more[kind])),
  ]);
  return Object.fromEntries(rows.filter(([, counts]) => counts.some(Boolean)));
}
