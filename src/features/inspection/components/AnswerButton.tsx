import type { Result } from "@/domain/scoring";
import { tick } from "@/lib/haptics";
import { answerItem } from "@/stores/inspecting";
import { useDraftsStore } from "@/stores/useDraftsStore";
import { QuickRadio } from "./QuickRadio";

const LOOKS: Record<Result, { label: string; mark: string; chosen: string }> = {
  pass: { label: "Pass", mark: "✓", chosen: "border-green-700 bg-green-700" },
  fail: { label: "Fail", mark: "✕", chosen: "border-red-600 bg-red-600" },
  na: { label: "N/A", mark: "–", chosen: "border-gray-600 bg-gray-600" },
};

type AnswerButtonProps = { draftId: string; itemId: string; result: Result };

/** Subscribes to its own state alone, and has no pressed style: both keep a tap fast. */
export function AnswerButton({ draftId, itemId, result }: AnswerButtonProps) {
  const chosen = useDraftsStore(
    ({ drafts }) => drafts[draftId]?.answers[itemId]?.result === result,
  );
  const look = LOOKS[result];
  return (
    <QuickRadio
      label={look.label}
      chosen={chosen}
      onPress={() => {
        tick();
        answerItem(draftId, itemId, { result });
      }}
      className={`min-h-12 flex-1 items-center justify-center rounded-lg border ${chosen ? look.chosen : "border-gray-300 bg-white"}`}
      textClassName={`text-base font-semibold ${chosen ? "text-white" : "text-gray-700"}`}
    >
      {`${look.mark} ${look.label}`}
    </QuickRadio>
  );
}
