import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import ListChecks from "lucide-react-native/icons/list-checks";
import Thermometer from "lucide-react-native/icons/thermometer";
import Timer from "lucide-react-native/icons/timer";
import Wrench from "lucide-react-native/icons/wrench";
import { Pressable, View } from "react-native";
import { dateText } from "@/domain/calendar";
import type { ReplayRow } from "@/domain/replay";
import type { Store } from "@/domain/store";
import { storeTimeText } from "@/domain/storeZone";
import { ReadingNotes } from "@/features/logs/components/ReadingNotes";
import { useNames } from "@/stores/chain";
import { Hint } from "@/ui/Hint";
import { Pill } from "@/ui/Pill";
import { Text } from "@/ui/Text";
import { COLOURS, TONES } from "@/ui/theme";
import { rowCard } from "../rowCard";

const ICONS: Record<ReplayRow["kind"], LucideIcon> = {
  inspections: ClipboardCheck,
  timings: Timer,
  hour: Timer,
  readings: Thermometer,
  food: CookingPot,
  checklists: ListChecks,
  actions: Wrench,
  missed: ClockAlert,
};

type TimelineRowProps = {
  row: ReplayRow;
  store: Store;
  date: string;
  now: number;
  /** Opens or folds an hour of timings. */
  onToggle: (id: string) => void;
};

export function TimelineRow({ row, store, date, now, onToggle }: TimelineRowProps) {
  const { title, facts, badge, note, href } = rowCard(row, useNames(), now);
  const tone = TONES[badge ? badge.tone : "neutral"];
  const Icon = ICONS[row.kind];
  const open = row.kind === "hour" ? row.open : undefined;
  const Fold = open ? ChevronUp : ChevronDown;
  const day = storeTimeText(store, row.at, "YYYY-MM-DD");
  return (
    <Pressable
      role="button"
      aria-expanded={open}
      onPress={() => (href ? router.navigate(href) : onToggle(row.id))}
      className="flex-row gap-2 active:opacity-70"
    >
      <View className="min-w-11 items-end pt-3.5">
        <Text className="text-sm font-semibold tabular-nums text-gray-700">
          {storeTimeText(store, row.at, "HH:mm")}
        </Text>
        {day !== date && <Text className="text-xs text-gray-600">{dateText(day)}</Text>}
      </View>
      <View className="items-center pt-2">
        <View className="absolute -bottom-2 top-0 w-0.5 bg-gray-200" />
        <View className={`h-8 w-8 items-center justify-center rounded-full ${tone.pill}`}>
          <Icon size={16} color={tone.icon} />
        </View>
      </View>
      <View
        className={`min-h-14 flex-1 flex-row items-center gap-1 rounded-xl p-3 ${(tone === TONES.bad ? tone : TONES.neutral).card}`}
      >
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text className="max-w-full text-base font-semibold text-gray-900">{title}</Text>
            {badge && <Pill {...badge} />}
          </View>
          <Hint>{facts.filter(Boolean).join(row.kind === "hour" ? "\n" : " · ")}</Hint>
          {row.kind === "readings" && (
            <ReadingNotes log={row.reading} replaced={row.reading.replaced} />
          )}
          {note ? (
            <Text numberOfLines={3} className="text-sm text-gray-600">{`“${note}”`}</Text>
          ) : null}
        </View>
        {row.kind === "hour" && <Fold size={20} color={COLOURS.muted} />}
      </View>
    </Pressable>
  );
}
