import { sortBy } from "es-toolkit/array";
import { create } from "zustand";
import { localDate } from "@/domain/calendar";
import { AppError } from "@/domain/errors";
import { noteField, parseInput } from "@/domain/fields";
import { elapsedBetween, type ClockReading } from "@/domain/stopwatch";
import type { Store } from "@/domain/store";
import {
  DEFAULT_TARGETS,
  judgeTiming,
  LANE_NAMES,
  rejectionText,
  secondsText,
  type Lane,
  type TimerSession,
} from "@/domain/timing";
import { readClocks, watchClocks } from "@/lib/deviceClocks";
import { openShelf, type Shelf } from "@/lib/deviceStorage";
import { useTimerTargetsStore } from "./chainMirrors";
import { newRecordId } from "./ownRecords";
import { requirePlan } from "./plan";
import type { ShiftPart } from "./shiftPart";
import { saveWork } from "./useOutboxStore";
import { currentUser } from "./useSessionStore";

/** A stopped timer keeps its place this long, so that a second tap cannot stop the next car. */
const LINGER = 1500;

export interface RunningTimer extends Pick<
  TimerSession,
  "id" | "orgId" | "storeId" | "userId" | "inspectionId" | "lane" | "targetSeconds"
> {
  zone: string;
  note: string;
  start: ClockReading;
  /** Set by the first Stop, so that a save that has to be repeated keeps the same time. */
  end: ClockReading | null;
  saved: boolean;
}

/** Oldest first. */
export const useTimersStore = create<{ timers: RunningTimer[] }>(() => ({ timers: [] }));

let shelf: Shelf<RunningTimer> | null = null;
let stopWatching = () => {};

function show(id: string, timer: RunningTimer | null) {
  useTimersStore.setState(({ timers }) => ({
    timers: sortBy(
      [...timers.filter((each) => each.id !== id), ...(timer ? [timer] : [])],
      [({ start }) => start.wall],
    ),
  }));
}

export function useTimerTarget(lane: Lane): number {
  return useTimerTargetsStore(
    ({ records }) =>
      records.find((target) => target.lane === lane)?.targetSeconds ?? DEFAULT_TARGETS[lane],
  );
}

export async function startTimer(
  store: Store,
  choice: Pick<RunningTimer, "lane" | "targetSeconds" | "inspectionId">,
) {
  const start = readClocks();
  requirePlan("write");
  const timer: RunningTimer = {
    ...{ id: newRecordId(), orgId: store.orgId, storeId: store.id, userId: currentUser().id },
    ...{ ...choice, zone: store.timezone, note: "", start, end: null, saved: false },
  };
  const own = shelf;
  await own?.write(timer.id, timer);
  // Its owner may have signed out meanwhile, and the next person must not inherit it.
  if (own && own === shelf) show(timer.id, timer);
}

function change(timer: RunningTimer) {
  show(timer.id, timer);
  // This copy only serves a restart. Stop saves from memory, and reports a full device.
  shelf?.write(timer.id, timer).catch(() => {});
}

export const noteTimer = (timer: RunningTimer, note: string) => change({ ...timer, note });

export async function cancelTimer({ id }: RunningTimer): Promise<void> {
  await shelf?.remove([id]);
  show(id, null);
}

/** Saves the timing, or throws the reason why it is rejected. */
export async function stopTimer(timer: RunningTimer): Promise<void> {
  const { zone, start, end: firstEnd, saved: _saved, ...fields } = timer;
  const end = firstEnd ?? readClocks();
  const { elapsedMs, estimated } = elapsedBetween(start, end);
  const verdict = judgeTiming(elapsedMs, timer.targetSeconds);
  if (!verdict) {
    await cancelTimer(timer);
    throw new AppError("invalid-input", { message: rejectionText(elapsedMs) });
  }
  change({ ...timer, end });
  const record: TimerSession = {
    ...{ ...fields, ...verdict, estimated, note: parseInput(noteField, timer.note) || null },
    ...{ startedAt: end.wall - Math.round(elapsedMs), endedAt: end.wall },
    ...{ date: localDate(end.wall, zone), deviceAt: end.wall },
  };
  const own = shelf;
  await saveWork({
    id: timer.id,
    label: `${LANE_NAMES[timer.lane]} timing of ${secondsText(verdict.seconds)}`,
    writes: [{ collection: "timerSessions", record }],
  });
  if (own === shelf) show(timer.id, { ...timer, end, saved: true });
  setTimeout(() => show(timer.id, null), LINGER);
  await own?.remove([timer.id]);
}

export const timersPart: ShiftPart = {
  async open(me) {
    stopWatching = watchClocks();
    shelf = openShelf(me.id, "timers");
    for (const timer of (await shelf.readAll()).values) show(timer.id, timer);
  },
  close() {
    stopWatching();
    shelf = null;
    useTimersStore.setState({ timers: [] });
  },
};
