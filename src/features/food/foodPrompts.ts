import type { FoodReview } from "@/domain/food/foodEntry";
import type { FoodKind } from "@/domain/food/foodLimits";

const CORRECTIONS = ["Mistyped", "Wrong unit"];

function remedies(kind: FoodKind): string[] {
  if (kind === "receiving") return ["Refused the delivery", "Discarded", "Told the supplier"];
  if (kind === "cooling")
    return ["Discarded", "Reheated to cool again", "Set aside for the manager"];
  return [kind === "reheating" ? "Kept heating" : "Kept cooking", "Discarded"];
}

/** The question that an entry's note answers. */
export function notePrompt({ reading: { kind, correctsId }, needsRemedy }: FoodReview) {
  if (needsRemedy) {
    return {
      question: correctsId ? "Why the correction, and what did you do?" : "What did you do?",
      fieldLabel: "Corrective note",
      choices: [...(correctsId ? CORRECTIONS : []), ...remedies(kind)],
      hint: "The store’s manager gets an action.",
    };
  }
  return correctsId
    ? {
        question: "Why the correction?",
        fieldLabel: "Reason",
        choices: CORRECTIONS,
        hint: "The original stays on record, struck through.",
      }
    : {
        question: "What became of it?",
        fieldLabel: "Reason",
        choices: ["Reheated", "Served", "Discarded", "Started by mistake"],
        hint: "This stops the countdown. Reheated food cools as a new batch.",
      };
}
