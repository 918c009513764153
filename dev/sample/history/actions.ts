import { orderBy } from "es-toolkit/array";
import { actionIdFor, raiseForReading, type ActionEvent } from "@/domain/action";
import { foldAction } from "@/domain/actionFold";
import {
  raisingByHand,
  raisingForItem,
  ROLE_NEEDED,
  type ActionStep,
  type Raising,
} from "@/domain/actionSteps";
import { DAY, HOUR, localDate, MINUTE } from "@/domain/calendar";
import { judgeFix } from "@/domain/fixHold";
import { raiseForFood } from "@/domain/food/foodFlag";
import type { FoodLog } from "@/domain/food/foodLog";
import { STARTER_QUESTIONS } from "@/domain/starterTemplate";
import type { TempLog } from "@/domain/tempLog";
import type { Dice } from "./dice";
import { foodFix } from "./food";
import type { Visit } from "./inspections";
import { FINDINGS } from "./notes";
import { isFailing, mishapOf } from "./readings";
import type { Scene } from "./scene";
import type { TaskStory } from "./story";

/** The other failed items are put right on the spot. */
const RAISED_A_VISIT = 2;

function raiseOf(scene: Scene, userId: string, at: number, raising: Raising): ActionEvent {
  const stamp = scene.stamp(userId, localDate(at, scene.store.timezone), at, raising.terms.title);
  const { sourceType, sourceId } = raising.source;
  const actionId = actionIdFor(stamp, sourceType, sourceId ?? stamp.id);
  const role = ROLE_NEEDED.raised;
  return { ...stamp, ...raising, actionId, type: "raised", role, reopenId: null, at };
}

function stepOf(
  scene: Scene,
  { actionId }: ActionEvent,
  type: ActionStep,
  userId: string,
  at: number,
): ActionEvent {
  return {
    ...scene.stamp(userId, localDate(at, scene.store.timezone), at, `${actionId} ${at}`),
    actionId,
    type,
    role: ROLE_NEEDED[type],
    at,
    reopenId: null,
    terms: {},
    source: null,
    note: null,
  };
}

/** The raise and all that will come of it. The store's manager may hand it to the crew. */
function followUp(scene: Scene, dice: Dice, raise: ActionEvent, fix: string): ActionEvent[] {
  const { story, chain, idOf, now } = scene;
  const events = [raise];
  const allowed = (raise.terms.dueAt ?? now) - raise.at;
  let [at, assigneeId] = [raise.at, idOf(story.manager)];
  function then(type: ActionStep, userId: string, wait: number, fields?: Partial<ActionEvent>) {
    at += Math.round(wait);
    const event = { ...stepOf(scene, raise, type, userId, at), ...fields };
    events.push(event);
    return event;
  }
  // Whole days keep the work within the store's hours.
  const days = (least: number, most: number) =>
    dice.whole(least, most) * DAY + dice.whole(5, 40) * MINUTE;

  const ignoresFor = chain.people.find(({ key }) => key === story.manager)?.ignoresActionsFor;
  if (ignoresFor !== undefined) {
    if (raise.at > now - ignoresFor * DAY) return events;
    then("done", assigneeId, days(6, 12), { note: fix });
  } else if (allowed <= DAY) {
    then("acknowledged", assigneeId, dice.between(4, 25) * MINUTE);
    then("done", assigneeId, dice.between(25, 90) * MINUTE, { note: fix });
  } else {
    if (dice.chance(0.5)) {
      assigneeId = dice.pick(scene.crewIds);
      then("edited", idOf(story.manager), days(0, 0), { terms: { assigneeId } });
    }
    then("acknowledged", assigneeId, days(0, 1));
    then("done", assigneeId, days(1, 3), { note: fix });
  }

  const reviewerId = idOf(story.visitor);
  let reopenId: string | null = null;
  if (allowed > DAY && dice.chance(0.08)) {
    const note = "Still not right when I stopped by. Please look again.";
    reopenId = then("reopened", reviewerId, days(1, 1), { note }).id;
    then("done", assigneeId, days(1, 1), { reopenId, note: "Redone, and checked on both shifts." });
  }
  then("verified", reviewerId, days(1, 2), { reopenId });
  return events;
}

function afterVisit(scene: Scene, { inspection, answers, visitsAgo }: Visit): ActionEvent[][] {
  const failed = STARTER_QUESTIONS.flatMap((item) => {
    const answer = answers.find(({ templateItemId }) => templateItemId === item.id);
    return answer?.result === "fail" ? { item, answer } : [];
  });
  const urgency = ({ item }: (typeof failed)[number]) =>
    item.weight + (scene.story.weakItems?.includes(item.id) && !item.critical ? 1 : 0);
  return orderBy(failed, [({ item }) => Number(item.critical), urgency], ["desc", "desc"])
    .slice(0, RAISED_A_VISIT)
    .map((failure, index) => {
      const at = inspection.submittedAt + (index + 1) * 20_000;
      const raising = raisingForItem(failure, scene.idOf(scene.story.manager), at);
      const raise = raiseOf(scene, inspection.inspectorId, at, raising);
      const dice = scene.dice("fix", visitsAgo, index);
      return followUp(scene, dice, raise, FINDINGS[failure.item.id]?.[1] ?? "Put right.");
    });
}

function afterFlags(scene: Scene, logs: readonly TempLog[]): ActionEvent[][] {
  const managerId = scene.idOf(scene.story.manager);
  return scene.equipment.flatMap((piece) =>
    logs
      .filter((log) => log.equipmentId === piece.id)
      .flatMap((log) => raiseForReading(log, managerId) ?? [])
      .map((raise, index, all) => {
        if (isFailing(scene, piece) && raise === all.at(-1)) return [raise];
        const dice = scene.dice("flag", piece.name, index);
        return followUp(scene, dice, raise, mishapOf(scene, piece)[1]);
      }),
  );
}

function afterFood(scene: Scene, log: FoodLog): ActionEvent[] {
  const raise = raiseForFood(log, scene.store, scene.idOf(scene.story.manager));
  return raise ? followUp(scene, scene.dice("food flag", log.food), raise, foodFix(log)) : [];
}

function afterTask(scene: Scene, task: TaskStory): ActionEvent[] {
  const { idOf, now } = scene;
  const assigneeId = idOf(task.assignee);
  const dueAt = (Math.ceil(now / HOUR) + task.dueInHours) * HOUR;
  const raising = raisingByHand({ title: task.title, assigneeId, dueAt }, task.note);
  const raise = raiseOf(scene, idOf(scene.story.manager), now - task.hoursAgo * HOUR, raising);
  if (task.status === "open") return [raise];
  return [raise, stepOf(scene, raise, task.status, assigneeId, raise.at + 35 * MINUTE)];
}

export function actionsOf(
  scene: Scene,
  visits: readonly Visit[],
  logs: readonly TempLog[],
  food: readonly FoodLog[],
) {
  const histories = [
    ...visits.flatMap((visit) => afterVisit(scene, visit)),
    ...afterFlags(scene, logs),
    ...food.map((log) => afterFood(scene, log)),
    ...(scene.story.tasks ?? []).map((task) => afterTask(scene, task)),
  ].map((events) => events.filter((event) => event.at <= scene.now));
  const inspections = visits.map((visit) => visit.inspection);
  const evidence = { store: scene.store, inspections, tempLogs: logs };
  return {
    actionEvents: histories.flat(),
    actions: histories
      .flatMap((events) => foldAction(events) ?? [])
      .map((action) => ({ ...action, ...judgeFix(action, evidence, scene.now) })),
  };
}
