import { sortBy, uniqBy } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import {
  checklistLogId,
  type ChecklistKey,
  type ChecklistLine,
  type ChecklistLog,
  type ChecklistTemplate,
  type ChecklistTick,
} from "./checklist";
import { settingsAt } from "./dated";

type LineHistory = ChecklistTemplate["history"];
type Tick = Pick<ChecklistTick, "id" | "userId" | "lineId" | "done" | "at">;

/** A slow clock can date a tick before the first lines existed. */
export function linesAt(history: LineHistory, at: number): ChecklistLine[] {
  return (settingsAt(history, at) ?? history[0])?.lines ?? [];
}

export function blankChecklist(key: ChecklistKey, lines: readonly ChecklistLine[]): ChecklistLog {
  const { orgId, storeId, date, kind } = key;
  return {
    id: checklistLogId(key),
    orgId,
    storeId,
    date,
    kind,
    items: lines.map(({ id, text }) => ({ id, text, done: false, tick: null })),
    startedAt: null,
    completedBy: null,
    completedAt: null,
  };
}

/** The lines at the first tick, and any other that a phone with older or newer lines ticked. */
function linesOfDay(history: LineHistory, startedAt: number, ticks: readonly Tick[]) {
  const ticked = new Set(ticks.map((tick) => tick.lineId));
  const others = history.flatMap(({ lines }) => lines.filter((line) => ticked.has(line.id)));
  return uniqBy([...linesAt(history, startedAt), ...others.reverse()], (line) => line.id);
}

/**
 * One checklist from its ticks, whatever their order or repeats. The latest tick on a line wins.
 * Null without a tick. `knownStart` is for a caller that holds only some of the ticks.
 */
export function foldChecklist(
  key: ChecklistKey,
  history: LineHistory,
  ticks: readonly Tick[],
  knownStart = Infinity,
): ChecklistLog | null {
  const inOrder = sortBy(
    uniqBy(ticks, (tick) => tick.id),
    ["at", "id"],
  );
  if (!inOrder[0]) return null;
  const startedAt = Math.min(inOrder[0].at, knownStart);
  const log = blankChecklist(key, linesOfDay(history, startedAt, inOrder));

  let finish: Tick | null = null;
  for (const tick of inOrder) {
    const item = log.items.find(({ id }) => id === tick.lineId);
    if (!item) continue;
    item.done = tick.done;
    item.tick = { id: tick.id, userId: tick.userId, at: tick.at };
    // Ticking a line again, unaware that a colleague had finished, does not make the list late.
    if (!tick.done) finish = null;
    else if (log.items.every(({ done }) => done)) finish ??= tick;
  }
  return {
    ...log,
    startedAt,
    completedBy: finish?.userId ?? null,
    completedAt: finish?.at ?? null,
  };
}

/** The server's copy, if it has one, as it will stand once these ticks reach it. */
export function withTicks(
  key: ChecklistKey,
  history: LineHistory,
  stored: ChecklistLog | undefined,
  ticks: readonly Tick[],
): ChecklistLog | null {
  if (!stored) return foldChecklist(key, history, ticks);
  const confirmed = stored.items.flatMap(({ id, done, tick }) =>
    tick ? { ...tick, lineId: id, done } : [],
  );
  // Confirmed ticks come first, because the server may have pulled their times back.
  const folded = foldChecklist(
    key,
    history,
    [...confirmed, ...ticks],
    stored.startedAt ?? Infinity,
  );
  return isEqual(folded?.items, stored.items) ? stored : folded;
}
