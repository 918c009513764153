import { View } from "react-native";
import { percentText } from "@/domain/wording";
import { useDraftsStore } from "@/stores/useDraftsStore";
import { GradeBadge } from "@/ui/GradeBadge";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { useRunCount, useRunProgress, type Run } from "../hooks/useRunProgress";
import { QuickText } from "./QuickText";

const STORAGE_WORDS = { saving: "Saving", failed: "Not saved", stored: "Saved" };

function StorageState({ draftId }: { draftId: string }) {
  const state = useDraftsStore(({ unstored }) => unstored[draftId] ?? "stored");
  return (
    <QuickText
      widest={STORAGE_WORDS[state === "stored" ? "saving" : state]}
      className={`min-w-11 text-sm ${state === "failed" ? "font-semibold text-red-700" : "text-gray-600"}`}
    >
      {STORAGE_WORDS[state]}
    </QuickText>
  );
}

// Each figure is a component of its own, so that a tap renders only those that it changes.

function Grade(run: Run) {
  return <GradeBadge grade={useRunProgress(run, ({ score }) => score?.grade ?? null)} />;
}

function Percentage(run: Run) {
  const scorePct = useRunProgress(run, ({ score }) => score?.scorePct ?? null);
  return (
    <QuickText
      testID="running-score"
      widest={percentText(100)}
      className="grow text-2xl font-bold text-gray-900"
    >
      {scorePct === null ? "–" : percentText(scorePct)}
    </QuickText>
  );
}

function AnsweredCount(run: Run) {
  const count = useRunCount(run, ({ answered }) => answered);
  return <Text className="text-sm text-gray-600">{`${count} of ${run.items.length} ·`}</Text>;
}

function AnsweredBar(run: Run) {
  const count = useRunCount(run, ({ answered }) => answered);
  return <ProgressBar label="Items answered" percent={(count / run.items.length) * 100} />;
}

export function RunningScore(run: Run) {
  return (
    <View className="flex-row items-center gap-3">
      <Grade {...run} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline gap-x-1">
          <Percentage {...run} />
          <AnsweredCount {...run} />
          <StorageState draftId={run.draftId} />
        </View>
        <AnsweredBar {...run} />
      </View>
    </View>
  );
}
