import { create } from "zustand";
import type { DraftAnswers } from "@/domain/draft";
import { runProgress, type RunProgress } from "@/domain/runProgress";
import type { Question } from "@/domain/template";
import { afterPaint } from "@/lib/afterPaint";
import { useDraftsStore } from "@/stores/useDraftsStore";

/** An inspection under way, with all the items of its template. */
export type Run = { draftId: string; items: Question[] };

type Figure = string | number | null;

const NO_ANSWERS: DraftAnswers = {};

let latest: { items: Question[]; answers: DraftAnswers; progress: RunProgress } | undefined;

/** A dozen parts of the screen ask after each tap, and share one pass over the items. */
export function sharedProgress(items: Question[], answers = NO_ANSWERS): RunProgress {
  if (latest?.items !== items || latest.answers !== answers)
    latest = { items, answers, progress: runProgress(items, answers) };
  return latest.progress;
}

export function useRunProgress<Picked extends Figure>(
  { draftId, items }: Run,
  pick: (progress: RunProgress) => Picked,
): Picked {
  return useDraftsStore(({ drafts }) => pick(sharedProgress(items, drafts[draftId]?.answers)));
}

const currentDrafts = () => useDraftsStore.getState().drafts;
const usePaintedDrafts = create(currentDrafts);

useDraftsStore.subscribe(({ drafts }, before) => {
  if (drafts !== before.drafts) afterPaint(() => usePaintedDrafts.setState(currentDrafts(), true));
});

/** For counts, which are drawn a frame after the answer and the score, so as not to hold them up. */
export function useRunCount(
  { draftId, items }: Run,
  pick: (progress: RunProgress) => number,
): number {
  return usePaintedDrafts((drafts) => pick(sharedProgress(items, drafts[draftId]?.answers)));
}
