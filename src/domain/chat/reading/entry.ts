import type { Dimension } from "../query";
import type { SaidState, Tag } from "./meaning";

/** Phrases, as phrasesOf reads them, then what they stand for. */
export type Entry = [phrases: string, ...tags: Tag[]];

export const is = (state: SaidState): Tag => ({ state });
export const isNot = (state: SaidState): Tag => ({ state, negated: true });
export const of = (facet: Dimension, ...values: string[]): Tag => ({ facet, values });

export const TEMP = "(temp|temperature)";
