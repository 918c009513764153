import type { Subject } from "../platform/subject";
import { planOnRequest } from "./gamePlan";
import { summariseOnceScored, summariseOnRequest } from "./inspectionSummary";
import { followTimezone, writeWeeklySummaries } from "./weeklyRuns";
import { retryOnRequest } from "./weeklySummary";
import { failAbandonedNotes } from "./writeNote";

export const coach: Subject = {
  operations: [summariseOnRequest, planOnRequest, retryOnRequest],
  reactions: [summariseOnceScored, followTimezone],
  jobs: [writeWeeklySummaries, failAbandonedNotes],
};
