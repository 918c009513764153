import { maxBy, uniq } from "es-toolkit/array";
import { distance } from "fastest-levenshtein";

export interface Vocabulary {
  /** Every word that means something, names included. */
  known: ReadonlySet<string>;
  /** The words of stores', people's and equipment's names. */
  names: ReadonlySet<string>;
}

const lettersOf = (word: string) => [...word].sort().join("");

/** Short words lie so close together that "fired" must not become "fixed". */
function slipsBetween(typed: string, meant: string, isName: boolean): number {
  if (typed[0] !== meant[0]) return Infinity;
  const edits = distance(typed, meant);
  if (edits === 2 && lettersOf(typed) === lettersOf(meant)) return 0.5;
  const lacksALetter =
    meant.length > typed.length && distance(lettersOf(typed), lettersOf(meant)) === 1;
  if (isName && typed.length >= 7 && edits <= 3 && edits > 1 && lacksALetter) return 1.5;
  if (edits === 2) return typed.length >= 8 && typed.at(-1) === meant.at(-1) ? 2 : Infinity;
  if (edits > 2) return Infinity;
  if (meant.length > typed.length || typed.replace(/(.)\1/, "$1") === meant) return 0.75;
  return typed.length >= (isName ? 5 : 6) ? 1 : Infinity;
}

function respell(typed: string, { known, names }: Vocabulary): string {
  if (known.has(typed) || typed.length < 4 || /\d/.test(typed)) return typed;
  const begun = [...names].filter((name) => name.startsWith(typed) || `${name}s` === typed);
  if (begun.length === 1) return begun[0] ?? typed;
  const near = [...known]
    .map((word) => ({ word, slips: slipsBetween(typed, word, names.has(word)) }))
    .filter(({ slips }) => slips < Infinity);
  const fewest = Math.min(...near.map(({ slips }) => slips));
  const nearest = near.filter(({ slips }) => slips === fewest).map(({ word }) => word);
  const shareAStem = uniq(nearest.map((word) => word.slice(0, 4))).length === 1;
  return (shareAStem && maxBy(nearest, (word) => word.length)) || typed;
}

/** Mends typos and completes names. A word with no clear mend stays as it is. */
export function respelt(words: readonly string[], vocabulary: Vocabulary): string[] {
  const isSplitName = (at: number) =>
    at >= 0 && at + 1 < words.length && vocabulary.names.has(`${words[at]}${words[at + 1]}`);
  return words.flatMap((word, at) => {
    if (isSplitName(at - 1)) return [];
    return isSplitName(at) ? `${word}${words[at + 1]}` : respell(word, vocabulary);
  });
}
