export const RESULTS = ["pass", "fail", "na"] as const;
export type Result = (typeof RESULTS)[number];
export const RESULT_NAMES: Record<Result, string> = { pass: "Pass", fail: "Fail", na: "N/A" };
export const RESULT_TONES = { pass: "good", fail: "bad", na: "neutral" } as const;

export const GRADES = ["A", "B", "C", "D", "F"] as const;
export type Grade = (typeof GRADES)[number];

export interface ScorableAnswer {
  weight: number;
  critical: boolean;
  result?: Result | null;
}

export interface Score {
  scorePct: number;
  grade: Grade;
  criticalFail: boolean;
}

/** To one decimal, half up. */
export function percentOf(part: number, whole: number): number {
  return Math.round((part * 1000) / whole) / 10;
}

export const LEAST_SCORES: Record<Grade, number> = { A: 90, B: 80, C: 70, D: 60, F: 0 };

export function gradeFor(scorePct: number): Grade {
  return GRADES.find((grade) => scorePct >= LEAST_SCORES[grade]) ?? "F";
}

export function isPassing(grade: Grade): boolean {
  return grade !== "D" && grade !== "F";
}

/** Null when nothing is scorable: no answer yet, or only N/A. */
export function scoreAnswers(answers: readonly ScorableAnswer[]): Score | null {
  let passed = 0;
  let failed = 0;
  let criticalFail = false;
  for (const { weight, critical, result } of answers) {
    if (result === "pass") passed += weight;
    if (result === "fail") {
      failed += weight;
      criticalFail ||= critical;
    }
  }
  if (passed + failed === 0) return null;
  const scorePct = percentOf(passed, passed + failed);
  const earned = gradeFor(scorePct);
  return { scorePct, grade: criticalFail && isPassing(earned) ? "D" : earned, criticalFail };
}
