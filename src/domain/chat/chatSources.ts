import type { Action, ActionStatus } from "../action";
import type { ChecklistTemplate } from "../checklist";
import type { Records } from "../collections";
import type { Equipment } from "../equipment";
import type { InspectionAnswer } from "../inspection";
import type { Organisation } from "../organisation";
import type { User } from "../people";
import type { DateRange } from "../reports/period";
import type { Report } from "../reports/report";
import type { Store } from "../store";
import type { Unit } from "../temperature";
import type { TemplateItem } from "../template";
import type { TimerTarget } from "../timing";

/** No answer reads more records of one kind than this. */
export const MOST_RECORDS = 20_000;
/** Nor the rollups of more stores × days than this, which is what fits in a function's memory. */
export const MOST_STORE_DAYS = 220_000;

export type DatedCollection =
  "inspections" | "tempLogs" | "foodLogs" | "checklistLogs" | "timerSessions" | "actions";

/** All that an answer can draw on. It holds the asker's stores and no other. */
export interface ChatSources {
  org: Organisation;
  askerId: string;
  now: number;
  unit: Unit;
  stores: Store[];
  people: User[];
  items: TemplateItem[];
  equipment(): Promise<Equipment[]>;
  targets(): Promise<TimerTarget[]>;
  checklistTemplates(): Promise<ChecklistTemplate[]>;
  report(storeIds: string[], range: DateRange): Promise<Report>;
  /** Null if there are more than MOST_RECORDS. */
  dated<Name extends DatedCollection>(
    collection: Name,
    storeIds: string[],
    range: DateRange,
  ): Promise<Records[Name][] | null>;
  answers(ids: string[]): Promise<InspectionAnswer[]>;
  /** Null if there are more than MOST_RECORDS. */
  actions(
    storeIds: string[],
    which: { status: ActionStatus } | { changedSince: number },
  ): Promise<Action[] | null>;
}
