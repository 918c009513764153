import { MINUTE } from "./calendar";
import type { Duty } from "./dueLogs";
import { episodesOf, EXPOSURE_LIMIT, latestFlag, recheckDueAt, type Episode } from "./episodes";
import type { Equipment } from "./equipment";
import type { OpenDays } from "./rounds";
import { originalId, readingText, type StandingReading } from "./tempLog";
import { durationText } from "./wording";

/** How long a piece of equipment's food may have been out of range. */
export interface Exposure {
  /** The last entry that was no flag. Without one, `length` is only the least that it can be. */
  before: StandingReading | null;
  /** In whole minutes, so that "4 h" never shows without its warning. */
  length: number;
  overLimit: boolean;
}

function exposureSince(before: StandingReading | null, firstFlagAt: number, at: number): Exposure {
  const length = Math.max(0, Math.floor((at - (before?.takenAt ?? firstFlagAt)) / MINUTE) * MINUTE);
  return { before, length, overLimit: length >= EXPOSURE_LIMIT };
}

/** An episode's clock at a moment. It stops at the episode's end. */
export function exposureOf({ before, flags, end }: Episode, at: number): Exposure {
  return exposureSince(before, flags[0].takenAt, Math.min(at, end?.takenAt ?? at));
}

/** For a flag that is not saved yet, from its equipment's readings. A correction goes in its original's place. */
export function exposureIfFlagged(
  readings: readonly StandingReading[],
  correctsId: string | null,
  now: number,
): Exposure {
  const place = readings.findIndex((reading) => originalId(reading) === correctsId);
  const earlier = place < 0 ? readings : readings.slice(0, place);
  const at = readings[place]?.takenAt ?? now;
  const last = earlier.findLastIndex((reading) => !reading.outOfRange);
  return exposureSince(earlier[last] ?? null, earlier[last + 1]?.takenAt ?? at, at);
}

/** "Last in range 3 h 50 min ago, at 39 °F". A clock that has stopped says "earlier". */
export function exposureText({ before, length }: Exposure, tense: "ago" | "earlier"): string {
  const when = `${durationText(length)} ${tense}`;
  if (before?.readingC === null) return `Not in use ${when}, and not seen in range since`;
  if (before) return `Last in range ${when}, at ${readingText(before)}`;
  return length > 0
    ? `Out of range for at least ${durationText(length)}. No earlier good reading is known`
    : "No earlier good reading is known, so it may have been out of range for hours";
}

/** How an episode ended, and the whole time for which its food is in doubt. Null while it is open. */
export function outcomeText(episode: Episode): string | null {
  const { before, flags, end } = episode;
  if (!end) return null;
  const how = end.readingC === null ? "Taken out of use" : `Back in range at ${readingText(end)},`;
  const ending = `${how} ${durationText(end.takenAt - flags[0].takenAt)} after the first flag`;
  if (!before) return ending;
  return `${ending}. Out of range for up to ${durationText(exposureOf(episode, end.takenAt).length)}`;
}

export interface Recheck extends Duty {
  equipment: Equipment;
  flag: StandingReading;
}

export const recentEpisodes = ({ yesterday, today }: OpenDays) =>
  episodesOf([...yesterday.readings, ...today.readings]);

/** One for each piece whose latest reading, today or yesterday, is a flag. Soonest first. */
export function rechecksOf(days: OpenDays, active: readonly Equipment[]): Recheck[] {
  return recentEpisodes(days)
    .flatMap((episode): Recheck[] => {
      const flag = latestFlag(episode);
      const dueAt = recheckDueAt(episode);
      const equipment = active.find(({ id }) => id === flag.equipmentId);
      if (dueAt === null || !equipment) return [];
      return [{ equipment, flag, opensAt: dueAt, dueAt, missedAt: Infinity, doneAt: null }];
    })
    .sort((a, b) => a.dueAt - b.dueAt);
}
