import type { ActionStatus } from "@/domain/action";
import type { Role } from "@/domain/people";
import type { Lane } from "@/domain/timing";

/** A value on the first day and today. It moves evenly between them. */
export type Drift = readonly [first: number, today: number];

export interface PersonStory {
  /** Also the part of their address before the @. */
  key: string;
  displayName: string;
  role: Role;
  /** They have finished no action that was raised in this many days. */
  ignoresActionsFor?: number;
}

/** An action raised by hand. */
export interface TaskStory {
  title: string;
  note: string;
  assignee: string;
  hoursAgo: number;
  dueInHours: number;
  status: Extract<ActionStatus, "open" | "acknowledged">;
}

/** People are named by their keys. */
export interface StoreStory {
  name: string;
  code: string;
  timezone: string;
  closedWeekdays?: number[];
  manager: string;
  /** Inspects the store each week, and verifies its actions. */
  visitor: string;
  crew: string[];
  lastVisitDaysAgo: number;
  score: Drift;
  /** The items that fail first. */
  weakItems?: string[];
  /** Critical items that failed, by how many visits ago. */
  criticalFails?: Record<number, string>;
  /** The odds that a round or a checklist is skipped, and again that it is late. */
  slackness: Drift;
  skippedClosingsDaysAgo?: number[];
  /** Its recent records hold a case of each trust signal. */
  raisesSignals?: boolean;
  /** When a lane is timed each day. */
  timings: [clock: string, lane: Lane][];
  /** A usual timing, as a share of its target. */
  pace: Drift;
  lunchDriveThruPace?: Drift;
  /** The walk-in has been warming for this many days, and its latest reading is flagged. */
  coolerFailingFor?: number;
  /** That evening, hot holding was out of range for over 4 hours. */
  dryWellDaysAgo?: number;
  /** A batch is cooling now, after a first-stage miss and undercooked chicken in the last days. */
  hasFoodTrouble?: boolean;
  /** The last checklist to fall due and the round under way are unfinished. */
  behindToday?: boolean;
  tasks?: TaskStory[];
}

export interface ChainStory {
  name: string;
  timezone: string;
  /** Today is the last of them. */
  days: number;
  people: PersonStory[];
  stores: StoreStory[];
}
