import type { ChatSources } from "../chatSources";
import type { Tag } from "./meaning";

export const FAULTS = ["failed", "missed", "flagged", "late", "overdue", "critical", "cameBack"];

/** A tag, with the words that it came from and those on either side of them. */
export interface Placed {
  tag: Tag;
  text: string;
  before: string;
  after: string;
}

/** Gives what a tag becomes among its neighbours, or nothing to leave it be. */
export type Rule = (
  here: Placed,
  around: { last?: Placed; behind: Placed[]; ahead: Placed[] },
  sources: ChatSources,
) => Tag[] | undefined;

export const touches = (first?: Placed, second?: Placed) =>
  Boolean(first && first.after === second?.text);
