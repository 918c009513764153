import type { RiskKind } from "../reports/risk";
import type { Lane } from "../timing";

export const RISK_ADVICE: Record<RiskKind, string> = {
  nothingLogged: "Find out today whether the checks are not being done, or not being recorded.",
  lowGrade: "Walk the failed items with the shift leads, and inspect again this week.",
  criticalFails: "See each critical fix for yourself, then inspect again unannounced.",
  overdueActions: "Start with the oldest: finish it, or hand it to someone who can.",
  flags: "Check door seals, loading and settings, and book a service for any unit that repeats.",
  missedChecks: "Put one name against each round, and check the log at handover.",
  overdueChecklists: "Have the shift lead tick each line as it is done, and finish before leaving.",
};

export const CAME_BACK_ADVICE = "This time, find the cause and change the routine behind it.";

export const LANE_ADVICE: Record<Lane, string> = {
  drive_thru: "Fill every position before the rush, and park long orders.",
  window: "Have drinks poured and bags checked before the car pulls up.",
  kitchen: "Stock each station first, and add a hand where tickets pile up.",
};
