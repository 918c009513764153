import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";
import { localDate, relativeDayText } from "@/domain/calendar";
import type { Store } from "@/domain/store";
import { percentText } from "@/domain/wording";
import { useNow } from "@/stores/useDeviceStore";
import { useInspectionsStore, useRecentInspections } from "@/stores/useInspectionsStore";
import { Change } from "@/ui/Change";
import { GradeBadge } from "@/ui/GradeBadge";
import { Hint } from "@/ui/Hint";
import { Text } from "@/ui/Text";
import { COLOURS } from "@/ui/theme";

type LatestGradeCardProps = { store: Store; onPress: () => void };

export function LatestGradeCard({ store, onPress }: LatestGradeCardProps) {
  const [latest, previous] = useRecentInspections(store.id);
  const known = useInspectionsStore((mirror) => mirror.storeId === store.id);
  const today = localDate(useNow(), store.timezone);
  const withoutGrade = known ? "Not inspected yet" : "Grade not loaded yet";
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-xl border border-gray-200 p-4 active:opacity-70"
    >
      <GradeBadge grade={latest?.grade ?? null} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text className="text-base font-semibold text-gray-900">
            {latest ? percentText(latest.scorePct) : withoutGrade}
          </Text>
          <Change by={latest && previous ? latest.scorePct - previous.scorePct : null} />
        </View>
        <Hint>
          {latest
            ? `Last inspected ${relativeDayText(latest.date, today)}`
            : "See the store's details"}
        </Hint>
      </View>
      <ChevronRight size={20} color={COLOURS.muted} />
    </Pressable>
  );
}
