import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import type { ReportFilter } from "@/domain/reportFilter";
import type { Report } from "@/domain/reports/report";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/CardList";
import { EmptyState } from "@/ui/EmptyState";
import { Hint } from "@/ui/Hint";
import { Unavailable } from "@/ui/Unavailable";
import { sortBy } from "../changeFilter";
import { RANKED } from "../figures";
import { useReportTables, type Entry } from "../hooks/useReportTables";
import { VIEWS } from "../tables";
import { Dropdown } from "./Dropdown";
import type { SheetName } from "./ReportSheet";
import { RiskCard } from "./RiskCard";
import { RowCard, TableHead, TableRow } from "./Rows";
import { TrendCard } from "./TrendCard";
import { ViewChips } from "./ViewChips";

const SIDES = { paddingHorizontal: 16 };

type ReportBodyProps = {
  report: Report;
  filter: ReportFilter;
  wide: boolean;
  /** On a phone it scrolls away with the trend. */
  scopeLine: ReactElement;
  onOpen: (sheet: SheetName) => void;
};

/** On a phone, one list under the trend. On a wide screen, the trend beside a table. */
export function ReportBody({ report, filter, wide, scopeLine, onOpen }: ReportBodyProps) {
  const { view, category, sort, first } = filter;
  const { trend, atRisk, entries, error } = useReportTables(report, filter);
  const [expandedId, setExpandedId] = useState<string | null>(null);

  function renderItem({ item }: { item: Entry }) {
    if (!("reasons" in item)) {
      return wide ? <TableRow row={item} /> : <RowCard row={item} filter={filter} />;
    }
    const expanded = item.id === expandedId;
    const toggle = () => setExpandedId(expanded ? null : item.id);
    return <RiskCard risk={item} wide={wide} expanded={expanded} onToggle={toggle} />;
  }

  const list = {
    data: entries,
    renderItem,
    // Keyed by id, a row that changes place would keep its old turn for screen readers and Tab.
    keyExtractor: (_: Entry, place: number) => String(place),
    ListEmptyComponent: entries ? (
      <EmptyState icon={view === "risk" ? ShieldCheck : ChartColumn} {...VIEWS[view].empty} />
    ) : (
      <Unavailable error={error} />
    ),
  };
  const trendCard = (
    <TrendCard
      report={report}
      trend={trend}
      category={category}
      wide={wide}
      onChooseCategory={() => onOpen("category")}
    />
  );
  const viewChips = <ViewChips chosen={view} atRisk={atRisk} />;
  const top = entries?.[0];
  const note = top && <Hint>{VIEWS[view].note}</Hint>;

  if (!wide) {
    const header = (
      <View className="-mt-4 pb-3">
        {scopeLine}
        {trendCard}
        <View className="pt-3">{viewChips}</View>
        {view === "ranking" && (
          <View className="-mb-3 flex-row items-center justify-between gap-3">
            <Dropdown name="Sort by" value={RANKED[sort].label} onPress={() => onOpen("sort")} />
            <Button
              variant="link"
              icon={ArrowDownUp}
              label={first === "best" ? "Best first" : "Worst first"}
              onPress={() => sortBy(sort, filter)}
            />
          </View>
        )}
      </View>
    );
    const footer = <View className="pt-3">{note}</View>;
    return <CardList {...list} ListHeaderComponent={header} ListFooterComponent={footer} />;
  }

  return (
    <View className="flex-1 flex-row pt-3">
      <View className="w-1/3">
        <ScrollView contentContainerClassName="pb-4 pl-4">{trendCard}</ScrollView>
      </View>
      <View className="flex-1 gap-3">
        <View className="gap-3 px-4">
          {viewChips}
          {note}
        </View>
        {top && !("reasons" in top) ? (
          <View key={view} role="table" aria-label={VIEWS[view].name} className="flex-1">
            <TableHead row={top} filter={filter} />
            <CardList
              key={`${sort} ${first}`}
              {...list}
              ItemSeparatorComponent={null}
              contentContainerStyle={SIDES}
            />
          </View>
        ) : (
          <CardList {...list} contentContainerStyle={SIDES} />
        )}
      </View>
    </View>
  );
}
