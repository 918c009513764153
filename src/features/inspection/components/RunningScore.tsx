import { Text, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { scoreAnswers } from "@/domain/scoring";
import type { Question } from "@/domain/template";
import { percentText } from "@/domain/wording";
import { useDraftsStore } from "@/stores/useDraftsStore";
import { GradeBadge } from "@/ui/GradeBadge";
import { ProgressBar } from "@/ui/ProgressBar";

const STORAGE_WORDS = { saving: "Saving", failed: "Not saved", stored: "Saved" };

function StorageState({ draftId }: { draftId: string }) {
  const state = useDraftsStore(({ unstored }) => unstored[draftId] ?? "stored");
  return (
    <Text
      className={`min-w-12 text-right text-sm ${state === "failed" ? "font-semibold text-red-700" : "text-gray-600"}`}
    >
      {STORAGE_WORDS[state]}
    </Text>
  );
}

type RunningScoreProps = { draftId: string; items: Question[] };

export function RunningScore({ draftId, items }: RunningScoreProps) {
  const { scorePct, grade, answered } = useDraftsStore(
    useShallow(({ drafts }) => {
      const answers = drafts[draftId]?.answers ?? {};
      const results = items.map(({ id, weight, critical }) => ({
        weight,
        critical,
        result: answers[id]?.result,
      }));
      return { ...scoreAnswers(results), answered: results.filter(({ result }) => result).length };
    }),
  );
  return (
    <View className="flex-row items-center gap-3">
      <GradeBadge grade={grade ?? null} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline gap-x-1">
          <Text testID="running-score" className="grow text-2xl font-bold text-gray-900">
            {scorePct === undefined ? "–" : percentText(scorePct)}
          </Text>
          <Text className="text-sm text-gray-600">{`${answered} of ${items.length} ·`}</Text>
          <StorageState draftId={draftId} />
        </View>
        <ProgressBar label="Items answered" percent={(answered / items.length) * 100} />
      </View>
    </View>
  );
}
