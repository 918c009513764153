import { View } from "react-native";
import { gradeFor, isPassing } from "@/domain/scoring";
import { CATEGORIES, CATEGORY_NAMES } from "@/domain/template";
import { percentText } from "@/domain/wording";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNames } from "@/stores/chain";
import type { ScoredInspection } from "@/stores/useInspectionsStore";
import { GRADE_TONES, GradeBadge } from "@/ui/GradeBadge";
import { Hint } from "@/ui/Hint";
import { Notice } from "@/ui/Notice";
import { Pill } from "@/ui/Pill";
import { ProgressBar } from "@/ui/ProgressBar";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

type ScoreSummaryProps = { inspection: ScoredInspection };

export function ScoreSummary({ inspection }: ScoreSummaryProps) {
  const nameOf = useNames();
  const { momentText } = useStoreClock(inspection.storeId);
  return (
    <>
      <View className="flex-row items-center gap-4 rounded-xl border border-gray-200 p-4">
        <GradeBadge large grade={inspection.grade} />
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Text className="text-3xl font-bold text-gray-900">
              {percentText(inspection.scorePct)}
            </Text>
            {isPassing(inspection.grade) ? (
              <Pill label="Passed" tone="good" />
            ) : (
              <Pill label="Failed" tone="bad" />
            )}
          </View>
          <Hint>{`${momentText(inspection.submittedAt)} · ${nameOf(inspection.inspectorId)}`}</Hint>
        </View>
      </View>
      {inspection.criticalFail && (
        <Notice message="Critical fail: the grade can be no better than D." />
      )}
      <Section title="By category">
        {CATEGORIES.map((category) => {
          const percent = inspection.categoryPcts[category];
          const { full } = CATEGORY_NAMES[category];
          return (
            percent !== undefined && (
              <View key={category} className="gap-1 pb-1">
                <View className="flex-row justify-between gap-2">
                  <Text className="shrink text-sm text-gray-700">{full}</Text>
                  <Text className="text-sm font-semibold text-gray-900">
                    {percentText(percent)}
                  </Text>
                </View>
                <ProgressBar label={full} percent={percent} tone={GRADE_TONES[gradeFor(percent)]} />
              </View>
            )
          );
        })}
      </Section>
    </>
  );
}
