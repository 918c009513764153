import { useEffect, useEffectEvent } from "react";
import { MINUTE } from "@/domain/calendar";
import type { CoachNote } from "@/domain/coachNote";
import type { AppError } from "@/domain/errors";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useTask } from "@/hooks/useTask";
import { useWaitingError } from "@/hooks/useWaitingError";
import type { RecordFilter } from "@/services/recordQuery";
import { useOnline } from "@/stores/useDeviceStore";
import { useMe } from "@/stores/useSessionStore";
import { useRetry } from "@/ui/retry";

/** By now the server should have written the note, or marked it as failed. */
export const WRITING_PATIENCE = 2 * MINUTE;

type NoteFilter = Omit<RecordFilter<"coachNotes">, "collection" | "orgId">;

/**
 * Follows one note. `request` has the server write it: on Retry, and by itself whenever there is a
 * connection and `isWanting` says that what is stored will not do.
 */
export function useNote(
  filter: NoteFilter,
  request: () => Promise<unknown>,
  isWanting: (stored: CoachNote | undefined) => boolean = () => false,
) {
  const { orgId } = useMe();
  const online = useOnline();
  const live = useLiveRecords({ collection: "coachNotes", orgId, ...filter, limit: 1 });
  const writing = useTask(request, "inline");
  const note = live.records?.[0];
  const shouldAsk = online && live.records !== null && isWanting(note);
  const ask = useEffectEvent(() => void writing.run());
  useEffect(() => {
    if (shouldAsk) ask();
  }, [shouldAsk]);

  function stage(readingError: AppError | null) {
    const error = readingError ?? (note?.status === "pending" ? null : writing.error);
    const replacing = isWanting(note) && (writing.busy || writing.error || !online);
    if (note?.status === "ready" && !replacing) return "ready";
    if (!online || error?.code === "offline") return "offline";
    return !writing.busy && (error || note?.status === "failed") ? "failed" : "pending";
  }

  const overdue = useWaitingError(stage(live.error) === "pending", WRITING_PATIENCE);
  const error = live.error ?? overdue;
  // Writing it again is no help when it is the reading that failed.
  const retry = useRetry(error)?.onPress ?? writing.run;
  const missing = live.records?.length === 0 || live.error?.code === "not-found";
  return { note, stage: stage(error), missing, error, retry } as const;
}

export type FollowedNote = ReturnType<typeof useNote>;
