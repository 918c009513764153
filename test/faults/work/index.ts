import { actionWork, foldActions } from "./actions";
import { checklistWork, foldChecklists } from "./checklists";
import { inspectionWork } from "./inspections";

/**
 * A kind of work takes the world and returns:
 * - `act(session)`: one random thing that a person does
 * - `sync(session, stored)`: what the app does when it hears from the server
 * - `checkServer(stored)` and `checkDevice(session, stored)`: what must hold after healing
 * - optionally `open(session)` and `onDeparture(session, unit, how)`
 *
 * A new kind also lists its collections here, with the in-memory form of its trigger.
 */
export const WORK_KINDS = [actionWork, checklistWork, inspectionWork];
export const AUTHORED = [
  "tempLogs",
  "actionEvents",
  "checklistTicks",
  "inspections",
  "inspectionAnswers",
];
export const FOLDED = { actions: foldActions, checklistLogs: foldChecklists };
