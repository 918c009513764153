import { uniq } from "es-toolkit/array";
import { View } from "react-native";
import { addDays, dateText, daysBetween } from "@/domain/calendar";
import type { Equipment } from "@/domain/equipment";
import type { EquipmentHistory } from "@/domain/equipmentHistory";
import type { Store } from "@/domain/store";
import { storeInstant } from "@/domain/storeDay";
import { degreesText, fromCelsius, limitsText, signed } from "@/domain/temperature";
import { counted } from "@/domain/wording";
import { usePreferencesStore } from "@/stores/usePreferencesStore";
import { Hint } from "@/ui/Hint";
import { LineChart } from "@/ui/LineChart";
import { Text } from "@/ui/Text";

const DAY_MARKS = ["06:00", "12:00", "18:00"];

function ticksOver(store: Store, from: string, to: string) {
  if (from === to) return DAY_MARKS.map((label) => ({ x: storeInstant(store, to, label), label }));
  const middle = addDays(from, Math.floor(daysBetween(from, to) / 2));
  return uniq([from, middle, to]).map((date) => ({
    x: storeInstant(store, date, "12:00"),
    label: dateText(date),
  }));
}

type HistoryChartProps = {
  store: Store;
  equipment: Equipment;
  history: EquipmentHistory & { from: string; to: string };
};

export function HistoryChart({ store, equipment, history }: HistoryChartProps) {
  const unit = usePreferencesStore((preferences) => preferences.unit);
  const { from, to, trace, missed } = history;
  const end = storeInstant(store, addDays(to, 1), "00:00");
  const start = storeInstant(store, from, "00:00");
  const points = trace.map(({ at, readingC, outOfRange }) => ({
    x: at,
    y: readingC === null ? null : fromCelsius(readingC, unit),
    flagged: outOfRange,
  }));
  const limits = equipment.history
    .map((settings, index) => ({ ...settings, until: equipment.history[index + 1]?.from ?? end }))
    .filter(({ until, archived }) => until > start && !archived);

  const values = points.flatMap(({ y }) => y ?? []);
  const tally = [
    counted(values.length, "reading"),
    counted(points.filter(({ flagged }) => flagged).length, "flag"),
    counted(missed.length, "missed check"),
  ].join(" · ");
  const spread =
    values.length === 0
      ? "No temperatures."
      : `Lowest ${degreesText(Math.min(...values), unit)}, highest ${degreesText(Math.max(...values), unit)}.`;

  return (
    <View className="gap-2 rounded-xl border border-gray-200 p-4">
      <Text className="text-base font-semibold text-gray-900">{tally}</Text>
      <LineChart
        summary={`Chart of ${equipment.name}. ${spread}`}
        points={points}
        xSpan={[start, end]}
        xTicks={ticksOver(store, from, to)}
        yText={(degrees) => `${signed(degrees)}°`}
        bands={limits.map((each) => ({
          x: [each.from, each.until],
          y: [fromCelsius(each.minC, unit), fromCelsius(each.maxC, unit)],
        }))}
      />
      <Hint>{`The band is the safe range, now ${limitsText(equipment, unit)}. A triangle is a flag. A gap is a missed check, or not in use.`}</Hint>
    </View>
  );
}
