import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import type { PaidPlan, Plan } from "@/domain/organisation";
import { PLAN_FEATURES, PLAN_NAMES } from "@/domain/subscription";
import { Button } from "@/ui/Button";
import { Pill } from "@/ui/Pill";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { TONES } from "@/ui/theme";

type PlanOfferProps = { plan: PaidPlan; current: Plan; busy: boolean; onChoose: () => void };

export function PlanOffer({ plan, current, busy, onChoose }: PlanOfferProps) {
  return (
    <View className="rounded-xl border border-gray-200 p-4">
      <Section title={PLAN_NAMES[plan]}>
        {PLAN_FEATURES[plan].map((feature) => (
          <View key={feature} className="flex-row items-center gap-2">
            <Check size={18} color={TONES.good.icon} />
            <Text className="flex-1 text-sm text-gray-900">{feature}</Text>
          </View>
        ))}
        {plan === current ? (
          <View className="mt-1 flex-row">
            <Pill label="Current plan" tone="good" />
          </View>
        ) : (
          <Button
            className="mt-1"
            label={plan === "pro" ? "Upgrade to Pro" : "Choose Starter"}
            variant={plan === "pro" ? "primary" : "secondary"}
            busy={busy}
            onPress={onChoose}
          />
        )}
      </Section>
    </View>
  );
}
