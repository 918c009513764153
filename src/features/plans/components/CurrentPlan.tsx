import { View } from "react-native";
import { planAt, TRIAL_LENGTH } from "@/domain/entitlement";
import type { Organisation, Plan } from "@/domain/organisation";
import { PLAN_NAMES, planTerm } from "@/domain/subscription";
import { counted } from "@/domain/wording";
import { Hint } from "@/ui/Hint";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { TONES, type Tone } from "@/ui/theme";

const LOOKS: Record<Plan, { tone: Tone; note?: string }> = {
  trial: { tone: "info", note: "The trial includes everything in Pro." },
  starter: { tone: "good" },
  pro: { tone: "good" },
  lapsed: {
    tone: "bad",
    note: "Records can still be read and exported, and nothing counts as missed. Choose a plan to log again.",
  },
};

type CurrentPlanProps = { org: Organisation; activeStores: number; now: number };

export function CurrentPlan({ org, activeStores, now }: CurrentPlanProps) {
  const plan = planAt(org, now);
  const { tone, note } = LOOKS[plan];
  return (
    <View
      role="group"
      aria-label="Your plan"
      className={`gap-2 rounded-xl p-4 ${TONES[tone].card}`}
    >
      <View>
        <Hint>{`${org.name} · ${counted(activeStores, "active store")}`}</Hint>
        <Text className="text-2xl font-bold text-gray-900">{PLAN_NAMES[plan]}</Text>
        <Text className={`text-base font-semibold ${TONES[tone].text}`}>{planTerm(org, now)}</Text>
      </View>
      {plan === "trial" && (
        <ProgressBar
          label="Trial left"
          percent={Math.min(100, (100 * (org.entitledUntil - now)) / TRIAL_LENGTH)}
        />
      )}
      {note ? <Hint>{note}</Hint> : null}
    </View>
  );
}
