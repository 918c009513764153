import type { ReadingSubject } from "@/domain/readingEntry";

const ROOM_TEMPERATURE_C = 21;

/** A note made of one-tap choices, and of words where those are not enough. */
export interface QuickNote {
  chosen: string[];
  /** Null until the person chooses to write. */
  written: string | null;
}

export const NO_NOTE: QuickNote = { chosen: [], written: null };

export function noteText({ chosen, written }: QuickNote): string {
  return [...chosen, written?.trim()].filter(Boolean).join(". ");
}

export function remedyPrompt({ minC }: ReadingSubject) {
  return {
    question: "What did you do?",
    fieldLabel: "Corrective note",
    choices:
      minC > ROOM_TEMPERATURE_C
        ? ["Reheated the food", "Discarded", "Adjusted the heat", "Called for repair"]
        : ["Moved the food", "Discarded", "Shut the door", "Called for repair"],
    hint: "The store’s manager gets an action, due in 2 hours.",
  };
}

export function reasonPrompt({ correctsId }: ReadingSubject) {
  return correctsId === null
    ? {
        question: "Why is it not in use?",
        fieldLabel: "Reason",
        choices: ["Switched off", "Empty", "Being cleaned", "Awaiting repair"],
        hint: "This counts in place of one reading.",
      }
    : {
        question: "Why the correction?",
        fieldLabel: "Reason",
        choices: ["Mistyped", "Wrong unit", "Wrong equipment"],
        hint: "The original stays on record, struck through.",
      };
}
