import { mergeWith } from "es-toolkit/object";
import { actionsOf } from "./actions";
import { checklistsOf } from "./checklists";
import { episodeReadingsOf } from "./episodes";
import { foodOf } from "./food";
import { visitsOf } from "./inspections";
import { readingsOf } from "./readings";
import { sceneOf, type Scene } from "./scene";
import { settingOf, type Telling } from "./setting";
import { withReadingSignals, withVisitSignal } from "./signals";
import type { ChainStory } from "./story";
import { timingsOf } from "./timings";

function workOf(scene: Scene) {
  const visits = visitsOf(scene).map((visit) => withVisitSignal(scene, visit));
  const tempLogs = [...withReadingSignals(scene, readingsOf(scene)), ...episodeReadingsOf(scene)];
  const food = foodOf(scene);
  return {
    ...food,
    inspections: visits.map((visit) => visit.inspection),
    inspectionAnswers: visits.flatMap((visit) => visit.answers),
    tempLogs,
    timerSessions: timingsOf(scene),
    ...checklistsOf(scene),
    ...actionsOf(scene, visits, tempLogs, food.foodLogs),
  };
}

export type ChainRecords = ReturnType<typeof generateRecords>;

/** A story as records, by collection, just as phones and triggers would have left them. Pure. */
export function generateRecords(story: ChainStory, telling: Telling) {
  const setting = settingOf(story, telling);
  const work = story.stores
    .map((store) => workOf(sceneOf(story, store, setting, telling)))
    .reduce((all, more) => mergeWith(all, more, (some, others) => [...some, ...others]));
  return { ...setting, ...work };
}
