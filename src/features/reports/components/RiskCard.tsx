import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";
import { comparedIf } from "@/domain/reportRows";
import { changeOf } from "@/domain/reports/period";
import type { RiskKind, StoreAtRisk } from "@/domain/reports/risk";
import { Button } from "@/ui/Button";
import { Change, changeWords } from "@/ui/Change";
import { GradeBadge } from "@/ui/GradeBadge";
import { Hint } from "@/ui/Hint";
import { Pill } from "@/ui/Pill";
import { Text } from "@/ui/Text";
import { COLOURS, TONES, type Tone } from "@/ui/theme";
import { useOpenRecords } from "../hooks/useOpenRecords";

const LEVELS: Record<StoreAtRisk["level"], { label: string; tone: Tone }> = {
  high: { label: "High risk", tone: "bad" },
  medium: { label: "Medium risk", tone: "warn" },
  low: { label: "Low risk", tone: "neutral" },
};
const AT_A_GLANCE = 3;

type RiskCardProps = { risk: StoreAtRisk; wide: boolean; expanded: boolean; onToggle: () => void };

/** A store's weightiest reasons. It expands to all of them, each leading to its records. */
export function RiskCard({ risk, wide, expanded, onToggle }: RiskCardProps) {
  const openRecords = useOpenRecords();
  const { store, latest, level, reasons, days } = risk;
  const glimpsed = wide ? reasons : reasons.slice(0, AT_A_GLANCE);
  const unseen = reasons.length - glimpsed.length;

  function open(kind: RiskKind) {
    if (kind === "lowGrade") router.navigate(`/inspections/${latest?.id}`);
    else openRecords({ show: kind === "nothingLogged" ? "logsDue" : kind, at: store.id });
  }

  return (
    <View
      role="group"
      aria-label={`At risk: ${store.name}`}
      className={`rounded-xl ${TONES[LEVELS[level].tone].card}`}
    >
      <Pressable
        role="button"
        aria-expanded={expanded}
        onPress={() => onToggle()}
        className="flex-row items-center gap-3 px-4 py-3 active:opacity-70"
      >
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2 pb-1">
            <Text className="shrink text-base font-semibold text-gray-900">{store.name}</Text>
            <Pill {...LEVELS[level]} />
          </View>
          {!expanded && (
            <View className="flex-row flex-wrap">
              {glimpsed.map(({ kind, text }) => (
                <View key={kind} className={wide ? "w-1/2 pr-3" : "w-full"}>
                  <Hint>{text}</Hint>
                </View>
              ))}
            </View>
          )}
          {!expanded && unseen > 0 && (
            <Text className="text-sm font-medium text-blue-700">{`and ${unseen} more`}</Text>
          )}
        </View>
        <GradeBadge grade={latest?.grade ?? null} />
      </Pressable>
      {expanded && (
        <View className="gap-1 px-2">
          {reasons.map(({ kind, text, count }) => {
            const by = changeOf(
              comparedIf(kind !== "nothingLogged" && days.before.length > 0, count),
            );
            return (
              <Pressable
                key={kind}
                role="button"
                aria-label={[text, changeWords({ by })].filter(Boolean).join(", ")}
                onPress={() => open(kind)}
                className="min-h-12 flex-row items-center gap-2 rounded-lg bg-white py-2 pl-3 pr-2 active:opacity-70"
              >
                <Text className="flex-1 text-sm text-gray-900">{text}</Text>
                <Change by={by} lowerIsBetter />
                <ChevronRight size={18} color={COLOURS.muted} />
              </Pressable>
            );
          })}
          <Button
            variant="link"
            label="Open store"
            onPress={() => router.navigate(`/stores/${store.id}`)}
          />
        </View>
      )}
    </View>
  );
}
