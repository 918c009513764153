// Every report figure, counted from what phones sent as docs/reports.md and docs/logs.md describe
// it. It imports nothing of the app's, so that it shares none of the app's mistakes.

import { countFixes, countSignals } from "./fixAndSignalCount";

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const total = (numbers) => numbers.reduce((sum, each) => sum + each, 0);
const mean = (numbers) => (numbers.length ? Math.round(total(numbers) / numbers.length) : null);
const percent = (part, whole) => (whole ? Math.round((1000 * part) / whole) / 10 : null);
const howMany = (items, test) => items.filter(test).length;
const ids = (records) => records.map(({ id }) => id).sort();
const inOrder = (records) => records.toSorted((a, b) => a.deviceAt - b.deviceAt);
const inForce = ({ history }, at) => history.filter(({ from }) => from <= at).at(-1);
const dayAfter = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

const clocks = {};
function wallTime(at, timeZone) {
  const style = { timeZone, dateStyle: "short", timeStyle: "short" };
  clocks[timeZone] ??= new Intl.DateTimeFormat("sv-SE", style);
  return Date.parse(`${clocks[timeZone].format(at).replace(" ", "T")}Z`);
}

function instant({ timezone }, date, clock) {
  const wanted = Date.parse(`${date}T${clock}Z`);
  const closer = (guess) => guess + wanted - wallTime(guess, timezone);
  return closer(closer(wanted));
}

function isWorking({ org }, store, date, at) {
  const settings = inForce(store, at);
  const lapses = [...org.lapses, { from: org.entitledUntil, to: Infinity }];
  if (!settings || settings.archived || at < store.startsAt) return false;
  if (lapses.some(({ from, to }) => from <= at && at < to)) return false;
  const weekday = new Date(date).getUTCDay();
  return !settings.closedDates.includes(date) && !settings.closedWeekdays.includes(weekday);
}

function outcome({ doneAt, deadline, end }, now) {
  if (doneAt !== undefined) return doneAt < deadline + MINUTE ? "onTime" : "doneLate";
  if (now < deadline + MINUTE) return [];
  return now < end ? "late" : "missed";
}

function checksOn(world, store, date) {
  return world.equipment
    .filter((piece) => piece.storeId === store.id)
    .flatMap((piece) => {
      const everListed = [...new Set(piece.history.flatMap(({ checkTimes }) => checkTimes))]
        .sort()
        .map((clock) => ({ clock, at: instant(store, date, clock) }));
      const working = (moment) => isWorking(world, store, date, moment);
      function listedAt(moment, clock) {
        const { checkTimes = [], archived } = inForce(piece, moment) ?? {};
        return checkTimes.includes(clock) && !archived;
      }
      const comingAt = (moment) =>
        everListed
          .filter(({ at }) => at - HOUR <= moment && moment <= at)
          .filter(({ clock, at }) => listedAt(moment, clock) && (working(moment) || working(at)));
      const moments = [
        ...everListed.map(({ at }) => at - HOUR),
        ...piece.history.map(({ from }) => from),
      ];
      const due = everListed.filter(({ clock, at }) => listedAt(at, clock) && working(at));
      let unused = world.readings
        .filter((each) => each.equipmentId === piece.id && each.date === date)
        .map((each) => each.loggedAt);
      return due.map(({ at }) => {
        const deadline = at + HOUR;
        const nextOpens = Math.min(
          instant(store, dayAfter(date, 1), "00:00"),
          ...moments.filter((moment) => comingAt(moment).some((later) => later.at > at)),
        );
        const end = Math.max(deadline + MINUTE, nextOpens);
        const doneAt = unused.find((taken) => taken >= at - HOUR && taken < end);
        unused = unused.filter((_, n) => n !== unused.indexOf(doneAt));
        return outcome({ doneAt, deadline, end }, world.now);
      });
    })
    .flat();
}

function checklistsOn(world, store, date) {
  return world.templates.flatMap((template) => {
    const deadline = instant(store, date, template.kind === "opening" ? "11:00" : "23:59");
    if (!isWorking(world, store, date, deadline)) return [];
    const ticks = world.ticks.filter(
      (tick) => tick.storeId === store.id && tick.date === date && tick.kind === template.kind,
    );
    const isTicked = ({ id }) => ticks.findLast(({ lineId }) => lineId === id)?.done;
    const finished = ticks[0] && inForce(template, ticks[0].at).lines.every(isTicked);
    const end = instant(store, dayAfter(date, 2), "00:00");
    return outcome({ doneAt: finished ? ticks.at(-1).at : undefined, deadline, end }, world.now);
  });
}

function marked(inspection, answers, questions) {
  const withResult = (result) =>
    answers
      .filter((answer) => answer.inspectionId === inspection.id && answer.result === result)
      .map((answer) => questions.find(({ id }) => id === answer.templateItemId));
  const [passed, failed] = [withResult("pass"), withResult("fail")];
  function score(category?) {
    const weigh = (items) =>
      total(items.map((item) => ([undefined, item.category].includes(category) ? item.weight : 0)));
    return percent(weigh(passed), weigh(passed) + weigh(failed));
  }
  const critical = failed.some((item) => item.critical);
  const earned = howMany([90, 80, 70, 60], (least) => score() < least);
  const grade = "ABCDF"[critical ? Math.max(earned, 3) : earned];
  return { ...inspection, score, grade, critical, failed: ids(failed), passed: ids(passed) };
}

function followed(raise, events) {
  const action = { ...raise, ...raise.terms, id: raise.actionId };
  for (const { type, terms, at } of events.filter(({ actionId }) => actionId === action.id)) {
    if (type === "edited") Object.assign(action, terms);
    if (type === "acknowledged" || type === "done") action.takenUp = true;
    if (type === "done" || type === "reopened") action.doneAt = type === "done" ? at : undefined;
    if (type === "verified") action.verifiedAt = at;
  }
  return action;
}

function worldOf(history, questions, now) {
  const writes = history.batches.flat();
  const sent = (name) => inOrder(writes.flatMap(([to, record]) => (to === name ? record : [])));
  const [logs, events, answers] = ["tempLogs", "actionEvents", "inspectionAnswers"].map(sent);
  const isWarm = (log) => log.enteredValue > 41;
  const fromFlags = logs.filter(isWarm).map((log) => ({
    ...{ ...log, log, actionId: `${log.orgId}_${log.storeId}_templog_${log.id}`, at: log.loggedAt },
    ...{ assigneeId: history.manager.id, dueAt: log.loggedAt + 2 * HOUR },
  }));
  const raises = events.filter(({ type }) => type === "raised");
  return {
    ...{ ...history, now, ticks: sent("checklistTicks") },
    readings: logs
      .filter((log) => !log.correctsId)
      .map((log) => {
        const standing = logs.findLast(({ correctsId }) => correctsId === log.id) ?? log;
        return { ...log, flagged: isWarm(standing), standingId: standing.id };
      }),
    inspections: sent("inspections")
      .filter(({ status }) => status === "submitted")
      .map((inspection) => marked(inspection, answers, questions)),
    allTimings: sent("timerSessions"),
    timings: sent("timerSessions").filter(({ estimated }) => !estimated),
    actions: [...fromFlags, ...raises].map((raise) => followed(raise, events)),
  };
}

function meanScore(inspections, category?) {
  const scores = inspections.flatMap((inspection) => inspection.score(category) ?? []);
  return scores.length ? mean(scores.map((score) => Math.round(score * 10))) / 10 : null;
}

function speedOf(timings) {
  if (timings.length === 0) return null;
  const quick = howMany(timings, ({ seconds, targetSeconds }) => seconds <= targetSeconds);
  return {
    count: timings.length,
    averageSeconds: mean(timings.map(({ seconds }) => seconds)),
    withinTargetPct: percent(quick, timings.length),
  };
}

/** The records and duties of some stores on some dates. */
function slice(world, stores, dates) {
  const within = (records) =>
    records.filter(({ storeId, date }) => ids(stores).includes(storeId) && dates.includes(date));
  function duties(on) {
    const outcomes = stores.flatMap((store) => dates.flatMap((date) => on(world, store, date)));
    const counts = { due: outcomes.length, onTime: 0, doneLate: 0, late: 0, missed: 0 };
    for (const each of outcomes) counts[each] += 1;
    return counts;
  }
  const [checks, checklists] = [duties(checksOn), duties(checklistsOn)];
  const [inspections, readings, timings, actions] = [
    world.inspections,
    world.readings,
    world.timings,
    world.actions,
  ].map(within);
  const figures = {
    ...{ checks, checklists, inspections: inspections.length, readings: readings.length },
    scorePct: meanScore(inspections),
    criticalFails: howMany(inspections, ({ critical }) => critical),
    flags: howMany(readings, ({ flagged }) => flagged),
    logsOnTimePct: percent(checks.onTime + checklists.onTime, checks.due + checklists.due),
    speed: speedOf(timings),
  };
  return { inspections, timings, actions, figures };
}

const both = ({ current, before }, count) => ({ current: count(current), before: count(before) });
const table = (keys, count) => Object.fromEntries(keys.map((key) => [key, count(key)]));

function waiting({ actions, now }, test) {
  const open = actions.filter((action) => !action.doneAt && test(action));
  return { open, overdue: open.filter(({ dueAt }) => dueAt < now) };
}

function countScope(world, stores, periods) {
  const slices = both(periods, (dates) => slice(world, stores, dates));
  const { open, overdue } = waiting(world, ({ storeId }) => ids(stores).includes(storeId));
  const trend = (category) => ({
    scorePct: both(slices, ({ inspections }) => meanScore(inspections, category)),
    points: periods.current.map((day) => {
      const ofDay = slices.current.inspections.filter(({ date }) => date === day);
      return meanScore(ofDay, category);
    }),
  });
  const counts = {
    figures: both(slices, ({ figures }) => figures),
    trends: [undefined, "guest", "cleanliness", "brand"].map(trend),
    ...{ open: ids(open), overdue: ids(overdue) },
  };
  return { slices, counts };
}

function countStore(world, store, periods) {
  const { slices, counts } = countScope(world, [store], periods);
  const { criticalFails, flags, readings, checks, checklists } = counts.figures.current;
  const grade = [...slices.before.inspections, ...slices.current.inspections].at(-1)?.grade;
  const unfinished = checklists.late + checklists.missed;
  const silent = !readings && unfinished === checklists.due && checks.missed + unfinished > 0;
  const points = {
    nothingLogged: silent && 50,
    lowGrade: { C: 15, D: 30, F: 40 }[grade],
    criticalFails: 15 * Math.min(criticalFails, 3),
    overdueActions: 5 * Math.min(counts.overdue.length, 6),
    flags: 3 * Math.min(flags, 10),
    missedChecks: Math.ceil((50 * checks.missed) / checks.due),
    overdueChecklists: Math.ceil((30 * unfinished) / checklists.due),
  };
  const reasons = Object.entries(points).filter(([, each]) => each);
  return { ...counts, grade, risk: Object.fromEntries(reasons) };
}

function countPerson(world, slices, userId) {
  const isTheirs = ({ assigneeId }) => assigneeId === userId;
  const { open, overdue } = waiting(world, isTheirs);
  if (open.length === 0 && !slices.current.actions.some(isTheirs)) return undefined;
  const ages = open.map(({ at }) => world.now - at);
  return {
    ...{ open: ids(open), overdue: ids(overdue) },
    ...{ oldestAgeMs: ages.length ? Math.max(...ages) : null, meanAgeMs: mean(ages) },
    followThrough: both(slices, ({ actions }) => {
      const theirs = actions.filter(isTheirs);
      const acknowledged = howMany(theirs, ({ takenUp }) => takenUp);
      const times = theirs.flatMap(({ at, doneAt }) => (doneAt ? doneAt - at : []));
      return {
        ...{ assigned: theirs.length, acknowledged, done: times.length },
        ...{ acknowledgedPct: percent(acknowledged, theirs.length), meanMsToDone: mean(times) },
      };
    }),
  };
}

function countLane({ stores }, slices, lane) {
  const partOf = ({ storeId, startedAt }) => {
    const { timezone } = stores.find(({ id }) => id === storeId);
    return "nnnnbbbbbbblllaaaddddnnn"[new Date(wallTime(startedAt, timezone)).getUTCHours()];
  };
  return ["bladn", ..."bladn"].map((parts) =>
    both(slices, ({ timings }) =>
      speedOf(timings.filter((each) => each.lane === lane && parts.includes(partOf(each)))),
    ),
  );
}

function countItem(slices, itemId) {
  const failing = both(slices, ({ inspections }) =>
    inspections.filter(({ failed }) => failed.includes(itemId)),
  );
  if (failing.current.length === 0) return undefined;
  return { fails: both(failing, ({ length }) => length), inspections: ids(failing.current) };
}

/** In the shape that reportedFigures gives. */
export function independentCount(history, questions, { from, to }, now) {
  const world = worldOf(history, questions, now);
  const length = (Date.parse(to) - Date.parse(from)) / DAY + 1;
  const periods = both({ current: 0, before: -length }, (shift) =>
    Array.from({ length }, (_, days) => dayAfter(from, days + shift)),
  );
  const { slices, counts } = countScope(world, world.stores, periods);
  const active = world.stores.filter(({ archived }) => !archived);
  return {
    chain: counts,
    fixes: ["storeId", "subject"].map((by) => countFixes(world, periods.current, by)),
    signals: countSignals(world, periods.current),
    stores: Object.fromEntries(active.map((each) => [each.id, countStore(world, each, periods)])),
    people: table(ids([world.manager, world.inspector]), (id) => countPerson(world, slices, id)),
    items: table(ids(questions), (id) => countItem(slices, id)),
    lanes: table(["drive_thru", "window", "kitchen"], (lane) => countLane(world, slices, lane)),
  };
}
