import { groupBy, sortBy } from "es-toolkit/array";
import { actionIdFor } from "./action";
import { HOUR, MINUTE } from "./calendar";
import { originalId, type StandingReading, type TempLog } from "./tempLog";

/** The US Food Code's limit on time without temperature control. */
export const EXPOSURE_LIMIT = 4 * HOUR;
const RECHECK_AFTER = 30 * MINUTE;

/** Flags in a row on one piece of equipment. */
export interface Episode {
  /** Its first flag's original, so correcting that flag to another bad value leaves it alone. */
  id: string;
  /** The entry just before: in range, or not in use. Null when the readings given hold none. */
  before: StandingReading | null;
  /** Oldest first. */
  flags: [StandingReading, ...StandingReading[]];
  /** The first good reading, or the entry that took the equipment out of use. Null while open. */
  end: StandingReading | null;
}

function episodesOfPiece(readings: readonly StandingReading[]): Episode[] {
  const episodes: Episode[] = [];
  readings.forEach((reading, index) => {
    const before = readings[index - 1] ?? null;
    const open = before?.outOfRange ? episodes.at(-1) : undefined;
    if (open && reading.outOfRange) open.flags.push(reading);
    else if (open) open.end = reading;
    else if (reading.outOfRange)
      episodes.push({ id: originalId(reading), before, flags: [reading], end: null });
  });
  return episodes;
}

/**
 * The episodes among `standingReadings`, oldest first. A correction stands at its original's time,
 * so a mistyped flag is no episode. "Not in use" ends one, since the equipment then holds no food.
 */
export function episodesOf(readings: readonly StandingReading[]): Episode[] {
  const byPiece = groupBy(readings, (log) => `${log.orgId} ${log.storeId} ${log.equipmentId}`);
  return sortBy(Object.values(byPiece).flatMap(episodesOfPiece), [
    ({ flags }) => flags[0].takenAt,
    "id",
  ]);
}

/** The episode in which a reading, named by any of its versions, stands as a flag. */
export function episodeWith(episodes: readonly Episode[], log: TempLog): Episode | undefined {
  return episodes.find(({ flags }) => flags.some((flag) => originalId(flag) === originalId(log)));
}

export const latestFlag = ({ flags }: Episode) => flags.at(-1) ?? flags[0];

/** Null once the episode has ended. */
export function recheckDueAt(episode: Episode): number | null {
  return episode.end ? null : latestFlag(episode).takenAt + RECHECK_AFTER;
}

/** Every flagged version of a reading raised an action, and a correction closes none. */
export function actionIdsOf(reading: StandingReading): string[] {
  return [...reading.replaced, reading]
    .filter((log) => log.outOfRange)
    .map((log) => actionIdFor(log, "templog", log.id));
}
