import { MINUTE } from "@/domain/calendar";
import {
  CHECKLIST_DEADLINES,
  type ChecklistTemplate,
  type ChecklistTick,
} from "@/domain/checklist";
import { foldChecklist } from "@/domain/checklistFold";
import type { OpenDay, Scene } from "./scene";

const LINES_LEFT = 3;

function ticksOn(scene: Scene, day: OpenDay, template: ChecklistTemplate, unfinished: boolean) {
  const { kind, lines } = template;
  const dice = scene.dice("checklist", day.daysAgo, kind);
  const slackness = day.level(scene.story.slackness);
  const skipped = kind === "closing" && scene.story.skippedClosingsDaysAgo?.includes(day.daysAgo);
  // Home shows two days, which are left to the story and not to chance.
  if (skipped || (dice.chance(slackness) && day.daysAgo > 1)) return [];
  const userId = dice.pick(scene.crewIds);
  const minutesAhead = kind === "opening" ? dice.whole(120, 200) : dice.whole(60, 100);
  const dueAt = day.instantOf(CHECKLIST_DEADLINES[kind]);
  let at = dueAt - (dice.chance(slackness) ? 5 : minutesAhead) * MINUTE;
  return lines
    .slice(0, unfinished ? -LINES_LEFT : undefined)
    .map(({ id: lineId }): ChecklistTick => {
      at += dice.whole(MINUTE, 5 * MINUTE);
      const stamp = scene.stamp(userId, day.date, at, `${kind} ${lineId}`);
      return { ...stamp, kind, lineId, done: true, at };
    })
    .filter((tick) => tick.at <= scene.now);
}

export function checklistsOf(scene: Scene) {
  const { orgId, id: storeId } = scene.store;
  const due = scene.days.flatMap((day) =>
    scene.setting.checklistTemplates.map((template) => ({ day, template })),
  );
  const lastDue = due.findLast(
    ({ day, template }) => day.instantOf(CHECKLIST_DEADLINES[template.kind]) + MINUTE <= scene.now,
  );
  const worked = due.map((each) => {
    const { day, template } = each;
    const ticks = ticksOn(scene, day, template, !!scene.story.behindToday && each === lastDue);
    const key = { orgId, storeId, date: day.date, kind: template.kind };
    return { ticks, log: foldChecklist(key, template.history, ticks) };
  });
  return {
    checklistTicks: worked.flatMap(({ ticks }) => ticks),
    checklistLogs: worked.flatMap(({ log }) => log ?? []),
  };
}
