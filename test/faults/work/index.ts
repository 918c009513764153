import { actionWork, foldActions } from "./actions";
import { checklistWork, foldChecklists } from "./checklists";
import { foldFoodLogs, foodWork } from "./food";
import { inspectionWork } from "./inspections";
import { photoWork } from "./photos";

/**
 * A kind of work takes the world and returns the first of these, and any of the rest:
 * - `act(session)`: one random thing that a person does
 * - `amongDrafts`: its share of the acts in a schedule that dwells on drafts
 * - `sync(session, stored)`: what the app does when it hears from the server
 * - `checkServer(stored)` and `checkDevice(session, stored)`: what must hold after healing
 * - `beforeDiscard(session, id)`
 *
 * A new kind also lists its collections here, with the in-memory form of its trigger.
 */
export const WORK_KINDS = [actionWork, checklistWork, inspectionWork, foodWork, photoWork];
export const AUTHORED = [
  "tempLogs",
  "actionEvents",
  "checklistTicks",
  "inspections",
  "inspectionAnswers",
  "foodReadings",
  "photos",
];
export const FOLDED = {
  actions: foldActions,
  checklistLogs: foldChecklists,
  foodLogs: foldFoodLogs,
};
