import type { Action, ActionEvent } from "./action";
import type { ChecklistLog, ChecklistTemplate, ChecklistTick } from "./checklist";
import type { CoachNote } from "./coachNote";
import type { Equipment } from "./equipment";
import type { ChainFoodLimits } from "./food/foodLimits";
import type { FoodLog, FoodReading } from "./food/foodLog";
import type { Inspection, InspectionAnswer } from "./inspection";
import type { Invitation } from "./invitation";
import type { Organisation } from "./organisation";
import type { User } from "./people";
import type { Photo } from "./photo";
import type { Rollup } from "./reports/rollup";
import type { Store } from "./store";
import type { TemplateItem, TemplateVersion } from "./template";
import type { TempLog } from "./tempLog";
import type { TimerSession, TimerTarget } from "./timing";

/** Written on a phone by their author, through the outbox. */
export interface AuthoredRecords {
  inspections: Inspection;
  inspectionAnswers: InspectionAnswer;
  tempLogs: TempLog;
  timerSessions: TimerSession;
  photos: Photo;
  actionEvents: ActionEvent;
  checklistTicks: ChecklistTick;
  foodReadings: FoodReading;
}

/** Every Firestore collection that the app reads. Only functions write those added here. */
export interface Records extends AuthoredRecords {
  organisations: Organisation;
  users: User;
  invitations: Invitation;
  stores: Store;
  equipment: Equipment;
  templateItems: TemplateItem;
  templateVersions: TemplateVersion;
  timerTargets: TimerTarget;
  checklistTemplates: ChecklistTemplate;
  checklistLogs: ChecklistLog;
  foodLimits: ChainFoodLimits;
  foodLogs: FoodLog;
  actions: Action;
  rollups: Rollup;
  coachNotes: CoachNote;
}

export type AuthoredCollection = keyof AuthoredRecords;
export type CollectionName = keyof Records;
