import { sortBy } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { actionIdFor } from "@/domain/action";
import { DAY, HOUR, localDate, localInstant, MINUTE } from "@/domain/calendar";
import { CHECKLIST_DEADLINES } from "@/domain/checklist";
import { changeSettings, settingsAt } from "@/domain/dated";
import { changedEquipment } from "@/domain/equipmentEditing";
import { withGrant } from "@/domain/planGrant";
import { datesIn } from "@/domain/reports/period";
import { changedStore } from "@/domain/store";
import { LANES } from "@/domain/timing";
import {
  actionEvent,
  checklistTick,
  draft,
  manualRaise,
  reading,
  submitted,
  timing,
} from "./builders";
import { fixEvents, itemRaise } from "./fixes";

// Unlike the sample chain, these histories crowd the deadlines and keep changing their settings.

export const QUESTIONS = [
  { id: "greeting", category: "guest", weight: 1, critical: false },
  { id: "tables", category: "guest", weight: 2, critical: false },
  { id: "floors", category: "cleanliness", weight: 3, critical: false },
  { id: "labels", category: "product", weight: 5, critical: false },
  { id: "sanitiser", category: "product", weight: 1, critical: true },
  ...range(5).map((n) => ({ id: `task-${n}`, category: "operations", weight: 1, critical: false })),
];
export const LINES = ["lock", "mop"].map((id) => ({ id, text: id }));

const CHECK_TIMES = [[], ["00:30", "12:00", "23:30"], ["09:00", "10:00"], ["14:00"]];
const AROUND_A_CHECK = [
  -HOUR - 1,
  -HOUR,
  0,
  HOUR + MINUTE - 1,
  HOUR + MINUTE,
  3 * HOUR - 1,
  3 * HOUR,
];

/** Each version of each setting, as { at, collection, record }, oldest first. */
function settingChanges(dice, { org, stores, equipment, templates }, since, now) {
  const versions = (collection, record, count, change) =>
    range(count)
      .map(() => dice.whole(since, now))
      .sort((a, b) => a - b)
      .map((at) => ({ at, collection, record: (record = change(record, at)) }));
  const aDate = () => localDate(dice.whole(since, now), "UTC");
  const toggled = ({ archived }) => ({ archived: !archived && dice.chance(0.3) });
  const changes = [
    versions("organisations", org, dice.pick([0, 0, 1, 2]), (was, at) => {
      const plan = was.plan === "lapsed" ? "pro" : "lapsed";
      return withGrant(was, { plan, at, until: now + DAY }, at);
    }),
    templates.flatMap((template) =>
      versions("checklistTemplates", template, dice.whole(0, 1), (was, at) => ({
        ...was,
        ...changeSettings(was.history, { lines: LINES.slice(1) }, at),
      })),
    ),
    stores.flatMap((store) =>
      versions("stores", store, dice.whole(0, 3), (was, at) => {
        const closed = { closedWeekdays: [dice.whole(0, 6)], closedDates: [aDate()] };
        return changedStore(was, { ...closed, ...toggled(was) }, at);
      }),
    ),
    equipment.flatMap((piece) =>
      versions("equipment", piece, dice.whole(0, 3), (was, at) =>
        changedEquipment(was, { checkTimes: dice.pick(CHECK_TIMES), ...toggled(was) }, at),
      ),
    ),
  ];
  return sortBy(changes.flat(), ["at"]);
}

function readingsOn(dice, { inspector }, store, pieces, date) {
  return pieces.flatMap((piece) =>
    ["00:30", "10:00", "14:00", "18:00", "23:30"].flatMap((time) => {
      if (dice.chance(0.35)) return [];
      const at = localInstant(date, time, store.timezone) + dice.pick(AROUND_A_CHECK);
      if (at < store.createdAt || localDate(at, store.timezone) < date) return [];
      const take = (fields) =>
        reading(inspector, store, piece, { value: dice.chance(0.15) ? 45 : 38, date, ...fields });
      const original = take({ at });
      const corrections = range(dice.pick([0, 0, 0, 0, 1, 2])).map((n) =>
        take({ at: at + (n + 1) * 9 * HOUR, correctsId: original.id, reason: "Mistyped" }),
      );
      return [original, ...corrections];
    }),
  );
}

function ticksOn(dice, { inspector }, store, templates, date) {
  return templates.flatMap(({ kind, history }) => {
    const dueAt = localInstant(date, CHECKLIST_DEADLINES[kind], store.timezone);
    const start = dueAt + dice.pick([-HOUR, -HOUR, MINUTE - 2, MINUTE - 1, 5 * HOUR]);
    const ticks = (settingsAt(history, start)?.lines ?? []).map(({ id }) => ({ lineId: id }));
    const undone = [...ticks, { ...ticks[0], done: false }];
    return dice
      .pick(ticks.length > 0 ? [ticks, ticks, ticks, [], ticks.slice(1), undone] : [[]])
      .map((tick, n) => checklistTick(inspector, store, { ...tick, kind, date, at: start + n }));
  });
}

function actionFrom(dice, { manager, inspector }, store, at) {
  let assignee = dice.pick([manager, inspector]);
  const raise = manualRaise(manager, store, assignee, { at, dueAt: at + dice.whole(1, 99) * HOUR });
  let reopenId = null;
  const steps = dice.pick([
    [],
    ["acknowledged"],
    ["edited", "acknowledged", "done"],
    ["done", "verified"],
    ["acknowledged", "done", "reopened"],
    ["done", "reopened", "done"],
  ]);
  const events = steps.map((type) => {
    if (type === "edited") assignee = assignee === manager ? inspector : manager;
    const author = ["acknowledged", "done"].includes(type) ? assignee : manager;
    const terms = type === "edited" ? { assigneeId: assignee.id } : {};
    at += dice.whole(MINUTE, DAY);
    const event = actionEvent(author, store, raise.actionId, type, { at, terms, reopenId });
    if (type === "reopened") reopenId = event.id;
    return event;
  });
  return [raise, ...events];
}

/** Some of the flags and failed items are fixed and verified. */
function fixesOf(dice, { manager }, store, readings, inspections) {
  const fix = (actionId, at) => fixEvents(manager, store, actionId, at + dice.whole(MINUTE, DAY));
  const raises = inspections.flatMap(([[, inspection], ...answers]) =>
    answers
      .filter(([, { result }]) => result === "fail" && dice.chance(0.5))
      .map(([, answer]) => itemRaise(manager, store, inspection, answer.templateItemId)),
  );
  return [
    ...raises.flatMap((raise) => [raise, ...fix(raise.actionId, raise.at)]),
    ...readings
      .filter((log) => log.outOfRange && dice.chance(0.5))
      .flatMap((log) => fix(actionIdFor(log, "templog", log.id), log.loggedAt)),
  ];
}

/** One store's day, as batches of [collection, record] pairs. */
function workOn(dice, chain, store, date) {
  const { inspector, org, equipment, templates } = chain;
  const pieces = equipment.filter((piece) => piece.storeId === store.id);
  const instants = (counts) =>
    range(dice.pick(counts)).map(
      () => localInstant(date, "00:00", store.timezone) + dice.whole(0, DAY),
    );
  const alone = (collection, records) => records.map((record) => [[collection, record]]);
  const inspect = (at) => {
    const odds = ["pass", "pass", "pass", "pass", "fail", "na"];
    const results = Object.fromEntries(QUESTIONS.map(({ id }) => [id, dice.pick(odds)]));
    const scorable = { ...results, labels: dice.chance(0.9) ? "pass" : "fail" };
    const startedAt = at - dice.pick([19_999, 20_000, HOUR, DAY]);
    return dice.chance(0.1)
      ? [["inspections", draft(inspector, store, org.templateVersionId, { at })]]
      : submitted(inspector, store, org.templateVersionId, scorable, { at, startedAt }).writes;
  };
  const time = (at) => {
    const measure = { seconds: dice.whole(230, 250), estimated: dice.chance(0.2) };
    const deviceAt = at + dice.pick([0, 0, 0, 5 * MINUTE, 5 * MINUTE + 1]);
    return timing(inspector, store, { at, deviceAt, lane: dice.pick(LANES), ...measure });
  };
  const events = instants([0, 1, 1]).flatMap((at) => actionFrom(dice, chain, store, at));
  const readings = readingsOn(dice, chain, store, pieces, date);
  const inspections = instants([0, 0, 1, 2]).map(inspect);
  return [
    ...alone("tempLogs", readings),
    ...alone("checklistTicks", ticksOn(dice, chain, store, templates, date)),
    ...alone("timerSessions", instants([0, 2, 4]).map(time)),
    ...alone("actionEvents", events),
    ...alone("actionEvents", fixesOf(dice, chain, store, readings, inspections)),
    ...inspections,
  ];
}

/**
 * What befalls a chain that uses QUESTIONS and LINES between two instants: its settings as they end
 * up, the `changes` that led there, and the `batches` that phones sent.
 */
export function messyHistory(dice, chain, since, now) {
  const changes = settingChanges(dice, chain, since, now);
  const latest = (first) =>
    changes.findLast(({ record }) => record.id === first.id)?.record ?? first;
  const ended = {
    ...chain,
    org: latest(chain.org),
    stores: chain.stores.map(latest),
    equipment: chain.equipment.map(latest),
    templates: chain.templates.map(latest),
  };
  const batches = ended.stores
    .flatMap((store) => {
      const dates = { from: localDate(since, store.timezone), to: localDate(now, store.timezone) };
      const worked = datesIn(dates).filter(() => dice.chance(0.75));
      return worked.flatMap((date) => workOn(dice, ended, store, date));
    })
    .filter(([[, { deviceAt }]]) => deviceAt >= since && deviceAt <= now);
  return { ...ended, changes, batches };
}
