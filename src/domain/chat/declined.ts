import type { Phrase } from "../coach/phrase";

interface Help {
  /** Questions or replies to offer. */
  prompts?: string[];
  /** It is a question back, and the reply completes what was asked. */
  awaitsReply?: boolean;
  strangeWords?: string[];
}

/** Thrown wherever going on would answer some other question than the one asked. */
export class Declined extends Error {
  readonly says: Phrase;
  readonly help: Help;

  constructor(says: Phrase | string, help: Help = {}) {
    super("The question was declined.");
    this.says = typeof says === "string" ? [says] : says;
    this.help = help;
  }
}

export function notFollowed(): never {
  throw new Declined(
    "I can’t answer that as it is put, and I would rather not guess. Ask for one figure at a time, with a store and dates if you like.",
  );
}

const RECORDS =
  "inspections, temperatures, food checks, checklists, service times, actions and fixes";

export function notRecorded(strangeWords: string[] = []): never {
  throw new Declined(`I can’t answer that from your stores’ records. I know their ${RECORDS}.`, {
    strangeWords,
  });
}

/** An unknown word may be something that no record holds, or only another way to say what one does. */
export const notKnown = (strangeWords: string[]) =>
  new Declined(
    `I can’t answer that. I know only your own stores’ ${RECORDS}. If it is about those, try other words.`,
    { strangeWords },
  );

export const unlessDeclined = <Result>(attempt: Promise<Result>) =>
  attempt.catch((error: unknown) => {
    if (error instanceof Declined) return null;
    throw error;
  });

export function tooManyRecords(): never {
  throw new Declined(
    "I can’t answer that for so many records at once. Name a store, or a shorter period.",
    { awaitsReply: true, prompts: ["Yesterday", "Last 7 days"] },
  );
}

export function askBack(question: Phrase | string, prompts: string[] = []): never {
  throw new Declined(question, { prompts, awaitsReply: true });
}
