import { askBack, notFollowed } from "../declined";
import { type Meaning } from "../reading/meaning";
import { Clues } from "./clues";
import { namesTopic } from "./merging";
import type { Thread } from "./thread";
import { withBefore, withDates } from "./datePointers";
import {
  withEachListed,
  withFirstToDo,
  withPair,
  withPlace,
  withStoresToChoose,
} from "./listPointers";
import {
  withEarlierVisit,
  withNotedFails,
  withRecords,
  withThingToFix,
  withVisit,
} from "./recordPointers";
import { withDetails, withFixes, withMissedItems, withOpposite } from "./topicPointers";

/** Puts the things themselves in place of words that point into the last answer. */
export function withPointersResolved(said: Meaning, thread: Thread | null, today: string): Meaning {
  const meaning = withPlace(said, thread?.listed ?? []);
  return thread
    ? [
        withThingToFix,
        withNotedFails,
        withEarlierVisit,
        withPair,
        withEachListed,
        withFirstToDo,
        withStoresToChoose,
        withDates,
        withBefore,
        withOpposite,
        withMissedItems,
        withFixes,
        withDetails,
        withVisit,
        withRecords,
      ].reduce((soFar, resolve) => resolve(soFar, thread, today), meaning)
    : meaning;
}

/** Asks about a "he" or a "there" that stands for nothing. */
export function requireReferents(meaning: Meaning): Meaning {
  const clues = new Clues(meaning);
  if (clues.touches("person") || clues.has("ask:who")) return meaning;
  const isCompared =
    clues.has("refer:thing") && (clues.has("comparative") || clues.hasAny("change"));
  if (
    (clues.has("refer:records") || isCompared) &&
    !namesTopic(meaning) &&
    !clues.touches("store") &&
    !clues.has("chain")
  )
    notFollowed();
  if (clues.has("refer:person")) askBack("Who do you mean?");
  if (
    clues.has("refer:place") &&
    !clues.touches("store", "piece", "dish", "food") &&
    !clues.has("chain")
  )
    askBack("Which store do you mean?");
  return meaning;
}
