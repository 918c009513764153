import { maxBy, uniq } from "es-toolkit/array";
import { distance } from "fastest-levenshtein";
import { STREET_WORDS } from "./nicknames";
import { wordsOf } from "./words";

export interface Vocabulary {
  /** Every word that means something, names included. */
  known: ReadonlySet<string>;
  /** The words of stores' and people's names. */
  names: ReadonlySet<string>;
  /** The words of stores' names, which may be cut short. Carl is not short for Carla. */
  places: ReadonlySet<string>;
}

const KEY_ROWS = "qwertyuiop asdfghjkl zxcvbnm";
const BEFORE_A_NAME =
  /^(at|is|was|does|did|has|vs|versus|than|about|and|or|compare|visit|visiting|to|with|for|by|in|of)$/;
const AFTER_A_NAME = /^(doing|store|location|restaurant)$/;
const OPENERS = ["what", "which", "where", "when", "show", "list", "rank", "compare", "average"];
/** A phone gives a sentence's first word its capital, so that one tells nothing. */
const WRITTEN_AS_A_NAME = /(?<=[^\s.?!]\s+)\p{Lu}\p{Ll}+|(?<=\s)\p{L}+(?=['’]s\b)/gu;
/** Few names lie one slip from a word as long as this. */
const FAR_FROM_NAMES = 7;
/** A word as long as this is still plain after a wrong vowel, or two slips. */
const LONG = 8;

/** Real words that are one slip from a meaning. */
const NO_TYPOS = new Set(
  "beast cases cooker diner employer faction files guess latter saying stating string though tracing waist warning widow".split(
    " ",
  ),
);

const lettersOf = (word: string) => [...word].sort().join("");

/** Whether fingers make this slip. Short words lie so close together that few slips count. */
function isSlip(typed: string, meant: string): boolean {
  const at = [...`${typed} `].findIndex((letter, index) => letter !== meant[index]);
  const [rest, wanted] = [typed.slice(at), meant.slice(at)];
  const [hit, missed] = [rest.charAt(0), wanted.charAt(0)];
  const isSwapped = rest === `${wanted.charAt(1)}${missed}${wanted.slice(2)}`;
  // "Standing" is a word of its own, and no slip for "standings".
  if (rest === wanted.slice(1))
    return typed.length >= 5 && !(wanted === "s" && typed.endsWith("ing"));
  if (rest.slice(1) === wanted) {
    const isVariant = rest === "s" || typed.replace("our", "or") === meant;
    return typed.length >= 6 && (hit === typed[at - 1] || isVariant);
  }
  if (rest.slice(1) !== wanted.slice(1)) return isSwapped;
  const isNextKey = KEY_ROWS.includes(hit + missed) || KEY_ROWS.includes(missed + hit);
  return isNextKey ? typed.length >= 6 : typed.length >= LONG && /[aeiouy]{2}/.test(hit + missed);
}

/** "Lakveiw" has lost one letter and swapped two. */
const isJumbled = (typed: string, name: string) =>
  name.length >= LONG &&
  name.length === typed.length + 1 &&
  distance(lettersOf(typed), lettersOf(name)) === 1 &&
  distance(typed, name) <= 3;

/** "Strs" and "wrst" have lost vowels, and enough of them to be no word at all. */
const isClipped = (typed: string, meant: string) =>
  /^[^aeiou]+$|[^aeiouy]{4}/.test(typed) &&
  new RegExp(`^${meant.replace(/\W/g, "").replace(/[aeiou]/g, "$&?")}$`).test(typed);

function respell(
  typed: string,
  words: Iterable<string>,
  { known, names, places }: Vocabulary,
): string {
  const [begun, alsoBegun] = [...places].filter((place) => place.startsWith(typed));
  if (begun && !alsoBegun && typed.length > 3) return begun;
  const fits = (word: string) =>
    names.has(word)
      ? !word.startsWith(typed) && (isSlip(typed, word) || isJumbled(typed, word))
      : isSlip(typed, word);
  const beginsAlike = (word: string) => word[0] === typed[0];
  const near = uniq([
    ...(typed.length < 4 ? [] : [...names, ...words].filter(beginsAlike).filter(fits)),
    ...[...known].filter((word) => beginsAlike(word) && isClipped(typed, word)),
  ]);
  // Forms of one word mean the same, and two names never do.
  const stems = uniq(near.map((word) => (names.has(word) ? word : word.slice(0, 4))));
  return (stems.length === 1 && maxBy(near, (word) => word.length)) || typed;
}

/**
 * A question's words, with typos mended and stores' names completed. A word with no clear mend stays
 * as it is. One that may be a name becomes no common word, since the asker may not have that store.
 */
export function respelt(text: string, vocabulary: Vocabulary) {
  const { known, names } = vocabulary;
  const typed = wordsOf(text);
  const writtenAsNames = (text.match(WRITTEN_AS_A_NAME) ?? []).flatMap(wordsOf);
  const isSplitName = (at: number) =>
    at >= 0 && at + 1 < typed.length && names.has(`${typed[at]}${typed[at + 1]}`);

  function commonWordsFor(word: string, at: number): Iterable<string> {
    const [before = "", after = ""] = [typed[at - 1], typed[at + 1]];
    if (writtenAsNames.includes(word) || (STREET_WORDS.has(after) && after !== "drive")) return [];
    const sure = [...known].filter(
      (each) => each.length >= FAR_FROM_NAMES || lettersOf(each) === lettersOf(word),
    );
    if (at === 0) return [...OPENERS, ...sure];
    return BEFORE_A_NAME.test(before) || AFTER_A_NAME.test(after) ? sure : known;
  }

  const mends: string[] = [];
  const words = typed.flatMap((word, at) => {
    if (isSplitName(at - 1)) return [];
    if (isSplitName(at)) return `${word}${typed[at + 1]}`;
    if (known.has(word) || NO_TYPOS.has(word) || word.length < 3 || /\d/.test(word)) return word;
    if (word.endsWith("s") && names.has(word.slice(0, -1))) return word.slice(0, -1);
    const meant = respell(word, commonWordsFor(word, at), vocabulary);
    if (meant !== word) mends.push(meant);
    return meant;
  });
  return { words, mends: uniq(mends) };
}
