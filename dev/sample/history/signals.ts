import { HOUR, MINUTE } from "@/domain/calendar";
import { checkReading } from "@/domain/temperature";
import type { TempLog } from "@/domain/tempLog";
import type { Visit } from "./inspections";
import type { Scene } from "./scene";

const SAME_FREEZER_F = -4;
const SAME_FOR_DAYS = 6;
const CLOCK_AHEAD_BY = HOUR + 4 * MINUTE;

/** Gives a store's last few days a repeated freezer reading, a very fast round and a fast clock. */
export function withReadingSignals(scene: Scene, logs: readonly TempLog[]): TempLog[] {
  const [, freezer] = scene.equipment;
  if (!scene.story.raisesSignals || !freezer) return [...logs];
  const dates = scene.days.slice(-SAME_FOR_DAYS).map((day) => day.date);
  const roundFrom = (date = "") =>
    logs.filter((log) => log.date >= date && !log.correctsId).slice(0, scene.equipment.length);
  const [hurried, early] = [roundFrom(dates[1]), roundFrom(dates[3])];

  return logs.map((log) => {
    const changed = { ...log };
    if (log.equipmentId === freezer.id && dates.includes(log.date) && !log.outOfRange)
      Object.assign(changed, checkReading(SAME_FREEZER_F, "F", freezer), {
        enteredValue: SAME_FREEZER_F,
      });
    if (hurried[0] && hurried.includes(log))
      changed.deviceAt = changed.loggedAt = hurried[0].loggedAt + hurried.indexOf(log) * 3000;
    if (early.includes(log)) changed.deviceAt += CLOCK_AHEAD_BY;
    return changed;
  });
}

/** The visit before last took a minute and a half. */
export function withVisitSignal(scene: Scene, visit: Visit): Visit {
  if (!scene.story.raisesSignals || visit.visitsAgo !== 1) return visit;
  const startedAt = visit.inspection.submittedAt - 90_000;
  return { ...visit, inspection: { ...visit.inspection, startedAt } };
}
