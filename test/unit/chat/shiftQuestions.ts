import { NOW } from "../../support/sampleChat";
import { between, figure, find, ranking } from "../../support/sampleCount";
import {
  clock,
  day,
  DAYS_14,
  DAYS_30,
  ELM,
  EVER,
  fahrenheit,
  HARBOR,
  highest,
  JULY,
  JUNE,
  LAKEVIEW,
  LAST_WEEK,
  lowest,
  many,
  MAY,
  MIDWAY,
  percent,
  RIVERSIDE,
  stores,
  THIS_WEEK,
  UNION,
  YESTERDAY,
} from "./expected";

const { readings, duties, timings, actions } = find;
export const flags = (dates, where?) => readings(dates, { ...where, flagged: true });
export const missed = (dates, where?) =>
  duties(dates, { ...where, kind: "check", outcome: "missed" });
export const WALK_IN = { ...ELM, equipment: "Walk-in cooler" };
export const newest = (some) => some.toSorted((a, b) => a.loggedAt - b.loggedAt).at(-1);
const EVERY_STORE = ranking(timings(EVER), "store");

export const LOG_QUESTIONS = {
  "how many temp flags at Elm in the last 14 days": [many(flags(DAYS_14, ELM))],
  "I need to know how many readings came back out of range at Elm Street since July 1st": [
    many(flags(JULY, ELM)),
  ],
  "wich stor had teh most flags in june": highest(ranking(flags(JUNE), "store")),
  "how many freezer readings were out of range": [many(flags(DAYS_30, { equipment: "Freezer" }))],
  "how many readings were in range at Harbor last week": [
    many(readings(LAST_WEEK, { ...HARBOR, flagged: false })),
  ],
  "how many flags not at Elm": [many(flags(DAYS_30, { store: (name) => name !== ELM.store }))],
  "which stores had no flags last week": stores(
    EVERY_STORE.filter(([store]) => flags(LAST_WEEK, { store }).length === 0),
  ),
  "flags this week vs last week": [many(flags(THIS_WEEK)), `against ${flags(LAST_WEEK).length} of`],
  "list the flags at Elm this week": [
    many(flags(THIS_WEEK, ELM)),
    ...flags(THIS_WEEK, ELM).map((flag) => `• Elm Street, ${day(flag)}`),
  ],
  "what's the walk-in temp at elm street": [
    `: Walk-in cooler${fahrenheit(newest(readings(EVER, WALK_IN)).degrees)}`,
  ],
  "how warm did the Elm walk in get in June": [
    `: Walk-in cooler${fahrenheit(figure.warmest(readings(JUNE, WALK_IN)))}`,
  ],
  "average freezer temperature at riversde last week": [
    `temperature${fahrenheit(figure.degrees(readings(LAST_WEEK, { ...RIVERSIDE, equipment: "Freezer" })))}`,
  ],
  "how many times was the walk in at Elm above 39 degrees": [
    many(readings(DAYS_30, { ...WALK_IN, degrees: (each) => each > 39 })),
  ],
  "who logged the most temperatures in May": highest(ranking(readings(MAY), "person")),
  "how many temp checks did harbor miss in june": [many(missed(JUNE, HARBOR))],
  "how many checks were missed on tuesday": [many(missed(between("07-14")))],
  "how many freezer checks did Harbor skip between June 10 and June 24": [
    many(missed(between("06-10", "06-24"), { ...HARBOR, equipment: "Freezer" })),
  ],
  "Harbor Road vs Union Square - who misses more temp checks?": highest(
    ranking([...missed(DAYS_30, HARBOR), ...missed(DAYS_30, UNION)], "store"),
  ),
  "what's the on time rate for logs at harbor": [percent(figure.onTime(duties(DAYS_30, HARBOR)))],
  "which store had the lowest log compliance in May": lowest(
    ranking(duties(MAY), "store", figure.onTime),
    percent,
  ),
  "how many closing checklists has Union Square skipped this month": [
    many(duties(JULY, { ...UNION, kind: "closing", done: false })),
  ],
  "which stores didn't finish the closing checklist on 7/14": stores(
    ranking(duties(between("07-14"), { kind: "closing", done: false }), "store"),
  ),
  "how many flags at elm this month > and last month?": [many(flags(JUNE, ELM))],
  "how many checks were missed at Lakeview in May > and late?": [
    many(duties(MAY, { ...LAKEVIEW, kind: "check", outcome: "late" })),
  ],
};

export const [DRIVE_THRU, WINDOW, KITCHEN] = ["drive_thru", "window", "kitchen"].map((lane) => ({
  lane,
}));
export const LUNCH = { hour: (hour) => hour >= 11 && hour < 14 };
export const time = (dates, ...where) =>
  `time ${clock(figure.seconds(timings(dates, Object.assign({}, ...where))))}`;
export const times = (dates, where) => ranking(timings(dates, where), "store", figure.seconds);

export const SPEED_QUESTIONS = {
  "avg drive thru time at midway during lunch": [time(DAYS_30, MIDWAY, DRIVE_THRU, LUNCH)],
  "average kitchen ticket time chain-wide yesterday": [time(YESTERDAY, KITCHEN)],
  "how long is the wait at the drive thru at harbor": [time(DAYS_30, HARBOR, DRIVE_THRU)],
  "drive thru times on fridays at midway": [time(DAYS_30, MIDWAY, DRIVE_THRU, { weekday: 5 })],
  "which store has the slowest drive-thru": highest(times(DAYS_30, DRIVE_THRU), clock),
  "who's got the quickest window": lowest(times(DAYS_30, WINDOW), clock),
  "what % of window timings were within target last week": [
    percent(figure.withinTarget(timings(LAST_WEEK, WINDOW))),
  ],
  "how many drive thru timings were over target at Midway in june": [
    many(timings(JUNE, { ...MIDWAY, ...DRIVE_THRU, over: true })),
  ],
  "which stores are over the drive thru target at lunch": stores(
    times(DAYS_30, { ...DRIVE_THRU, ...LUNCH }).filter(([, seconds]) => seconds > 240),
  ),
  "how many DT cars took more than 5 minutes this week": [
    many(timings(THIS_WEEK, { ...DRIVE_THRU, seconds: (each) => each > 300 })),
  ],
  "slowest drive thru time yesterday": [
    `: Drive-thru ${clock(Math.max(...timings(YESTERDAY, DRIVE_THRU).map(({ seconds }) => seconds)))}`,
  ],
  "when is the drive thru slowest at Midway": [
    "Lunch has the highest",
    time(DAYS_30, MIDWAY, DRIVE_THRU, LUNCH).slice(4),
  ],
  "midway drive thru june vs july": [
    time(JULY, MIDWAY, DRIVE_THRU),
    `against average ${time(JUNE, MIDWAY, DRIVE_THRU)}`,
  ],
  "how many timings did Ben record this week": [
    many(timings(THIS_WEEK, { person: "Ben Kowalski" }), "timings"),
  ],
  "average drive thru time at Midway > what about the window?": [time(DAYS_30, MIDWAY, WINDOW)],
  "which store has the most flags > how fast is their kitchen?": [
    time(DAYS_30, { store: ranking(flags(DAYS_30), "store")[0][0] }, KITCHEN),
  ],
};

export const RICK = { person: "Rick Sandoval" };
export const open = (where?) => actions(EVER, { ...where, open: true });
export const overdue = (where?) => open({ ...where, overdue: true });

export function hoursToDone(done) {
  const waits = done.map(({ doneAt, createdAt }) => ({ seconds: (doneAt - createdAt) / 1000 }));
  return `(${Math.round(figure.seconds(waits) / 3600)} h)`;
}

export const ACTION_QUESTIONS = {
  "How many corrective actions are still open across all locations?": [
    many(open(), "open actions"),
  ],
  "how many open actions does Rick have": [many(open(RICK), "open actions")],
  "Who has the most overdue actions?": highest(ranking(overdue(), "person")),
  "which store has the biggest backlog": highest(ranking(open(), "store")),
  "how many stores have overdue actions": stores(ranking(overdue(), "store")),
  "which stores don't have overdue actions": stores(
    EVERY_STORE.filter(([store]) => overdue({ store }).length === 0),
  ),
  "what's the oldest overdue action": [
    `• ${overdue().sort((a, b) => a.createdAt - b.createdAt)[0].title} at`,
  ],
  "list Rick's overdue actions": overdue(RICK).map(({ title }) => `• ${title} at`),
  "what's on my plate": open({ person: "Avery Stone" }).map(({ title }) => `• ${title} at`),
  "how many actions are more than a week overdue": [
    many(overdue({ dueAt: (at) => NOW - at > 7 * 86_400_000 })),
  ],
  "how many actions haven't been acknowledged": [many(open({ acknowledgedAt: null }))],
  "how many actions are waiting to be verified": [
    many(actions(EVER, { open: false, verifiedAt: null }), "action"),
  ],
  "how many actions were completed last week": [
    many(actions(EVER, { doneOn: LAST_WEEK }), "actions completed"),
  ],
  "how many corrective actions were raised at Lakeview in May": [
    many(actions(MAY, LAKEVIEW), "actions raised"),
  ],
  "acknowledgement rate for Sandoval in June": [percent(figure.acknowledged(actions(JUNE, RICK)))],
  "how long did it take Rick to close actions in May": [hoursToDone(actions(MAY, RICK))],
  "how many open actions at Harbor > how many are overdue?": [many(overdue(HARBOR))],
  "What should I fix first?": [
    "1. Harbor Road, high risk",
    `; ${overdue(HARBOR).length} actions overdue`,
  ],
};
