import type { DraftAnswers } from "./draft";
import { scoreAnswers, type ScorableAnswer, type Score } from "./scoring";
import type { Category, Question } from "./template";

/** How far an inspection under way has come. */
export interface RunProgress {
  score: Score | null;
  answered: number;
  answeredIn: Partial<Record<Category, number>>;
  /** The required items that have no answer yet. */
  unanswered: Question[];
}

export function runProgress(items: readonly Question[], answers: DraftAnswers): RunProgress {
  const given: ScorableAnswer[] = [];
  const answeredIn: RunProgress["answeredIn"] = {};
  const unanswered: Question[] = [];
  for (const item of items) {
    const result = answers[item.id]?.result;
    if (result) {
      given.push({ weight: item.weight, critical: item.critical, result });
      answeredIn[item.category] = (answeredIn[item.category] ?? 0) + 1;
    } else if (item.required) unanswered.push(item);
  }
  return { score: scoreAnswers(given), answered: given.length, answeredIn, unanswered };
}
