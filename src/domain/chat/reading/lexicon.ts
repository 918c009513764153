import { ASKING_WORDS } from "./askingWords";
import { BOUND_WORDS } from "./bounds";
import { FOLLOW_THROUGH_WORDS } from "./followThroughWords";
import type { Match, Tag } from "./meaning";
import { PERIOD_WORDS } from "./periods";
import { TOPIC_WORDS } from "./topicWords";
import { phrasesOf } from "./words";

const LONGEST_PHRASE = 16;

export type Phrases = ReadonlyMap<string, Tag[]>;

export const LEXICON: Phrases = new Map(
  [...ASKING_WORDS, ...TOPIC_WORDS, ...FOLLOW_THROUGH_WORDS].flatMap(([phrases, ...tags]) =>
    phrasesOf(phrases).map((phrase) => [phrase, tags] as const),
  ),
);

export const wordsOfPhrases = (phrases: Phrases) =>
  [...phrases.keys()].flatMap((phrase) => phrase.split(" "));

export const COMMON_WORDS = new Set([...wordsOfPhrases(LEXICON), ...PERIOD_WORDS, ...BOUND_WORDS]);

/** The longest of the phrases that these words begin with. */
export function phraseAt(words: readonly string[], phrases: Phrases): Match | null {
  for (let length = Math.min(words.length, LONGEST_PHRASE); length > 0; length--) {
    const tags = phrases.get(words.slice(0, length).join(" "));
    if (tags) return { length, tags };
  }
  return null;
}
