import { router, type Href } from "expo-router";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";
import { isMet, type PlanStep } from "@/domain/coach/planStep";
import type { Store } from "@/domain/store";
import { useStartInspection } from "@/features/inspection/hooks/useStartInspection";
import { Button } from "@/ui/Button";
import { Pill } from "@/ui/Pill";
import { Text } from "@/ui/Text";
import { COLOURS, TONES } from "@/ui/theme";
import { usePlanProgress } from "../hooks/usePlanProgress";

type PlanStepsProps = { store: Store; steps: readonly PlanStep[]; inFull?: boolean };

const open = (path: string) => router.navigate(path as Href);

export function PlanSteps({ store, steps, inFull }: PlanStepsProps) {
  const progress = usePlanProgress(store, steps);
  const { start } = useStartInspection(store);
  const lines = inFull ? undefined : 2;
  return (
    <View role="list" className="rounded-xl bg-blue-50 px-4 py-1">
      {steps.map(({ title, why, how, opens, evidence, goal }, index) => {
        const done = isMet(goal, progress);
        return (
          <View key={index} role="listitem" className={index > 0 ? "border-t border-blue-100" : ""}>
            <Pressable
              role="link"
              onPress={() => (opens ? open(opens) : start.run())}
              className="min-h-12 flex-row items-center gap-2 py-2.5 active:opacity-70"
            >
              <View className="min-h-6 min-w-5 justify-center self-start">
                {done ? (
                  <Check size={18} color={TONES.good.icon} />
                ) : (
                  <Text className="text-base font-bold text-blue-700">{index + 1}</Text>
                )}
              </View>
              <View className="flex-1">
                <Text
                  numberOfLines={lines}
                  className={`text-base font-medium ${done ? "text-gray-600" : "text-gray-900"}`}
                >
                  {title}
                </Text>
                <Text numberOfLines={lines} className="text-sm text-gray-600">
                  {why}
                </Text>
                {inFull && !done && <Text className="pt-1 text-sm text-gray-900">{how}</Text>}
              </View>
              {done ? (
                <Pill tone="good" label="Done" />
              ) : (
                <ChevronRight size={20} color={COLOURS.muted} />
              )}
            </Pressable>
            {inFull && evidence && (
              <Button
                variant="link"
                label="See the records"
                spokenLabel={`See the records: ${title}`}
                className="ml-6 self-start"
                onPress={() => open(evidence)}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}
