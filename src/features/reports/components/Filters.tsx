import { View } from "react-native";
import { isCustom, RANGE_PRESETS, rangeText, type ReportFilter } from "@/domain/reportFilter";
import { periodBefore } from "@/domain/reports/period";
import { Chip, ChipRow } from "@/ui/Chip";
import { Text } from "@/ui/Text";
import { changeFilter } from "../changeFilter";
import type { ReportLoad } from "../hooks/useReport";
import { Dropdown } from "./Dropdown";

type RangeChipsProps = { filter: ReportFilter; onCustom: () => void };

export function RangeChips({ filter, onCustom }: RangeChipsProps) {
  const custom = isCustom(filter);
  return (
    <ChipRow label="Range" scrolls>
      {RANGE_PRESETS.map((days) => (
        <Chip
          key={days}
          label={`${days} days`}
          selected={!custom && days === filter.days}
          onPress={() => changeFilter({ days, from: undefined, to: undefined })}
        />
      ))}
      <Chip label="Custom" selected={custom} onPress={onCustom} />
    </ChipRow>
  );
}

type ScopeLineProps = { load: ReportLoad; onChooseStore: () => void };

/** Which stores and days the figures are for, and which days they are compared with. */
export function ScopeLine({ load, onChooseStore }: ScopeLineProps) {
  const { filter, allStores, stores, range, today, problem, updating } = load;
  const chosen = filter.store ? (stores[0]?.name ?? "Not found") : "All stores";
  const choosable = allStores.length > 1 || !!filter.store;
  return (
    <View className="min-h-12 flex-row items-center justify-between gap-6">
      {choosable && <Dropdown name="Store" value={chosen} onPress={onChooseStore} />}
      {!problem && (
        <View className={choosable ? "max-w-[60%] items-end" : ""}>
          <Text className="text-xs font-semibold text-gray-900">{rangeText(range, today)}</Text>
          <Text className="text-xs text-gray-600">
            {updating ? "Updating…" : `against ${rangeText(periodBefore(range), today)}`}
          </Text>
        </View>
      )}
    </View>
  );
}
