import { keyBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { useLocalSearchParams } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { View } from "react-native";
import { hasRole } from "@/domain/people";
import { UNKNOWN_ITEM } from "@/domain/reportRows";
import { rangeText } from "@/domain/reportFilter";
import {
  selectedActions,
  selectedDays,
  selectedRange,
  selectionSchema,
  type Selection,
} from "@/domain/reportRecords";
import { DAY_PART_DETAILS } from "@/domain/reports/dayParts";
import { CATEGORY_NAMES } from "@/domain/template";
import { LANE_NAMES } from "@/domain/timing";
import { ActionCard } from "@/features/actions/components/ActionCard";
import { NOT_FOUND } from "@/hooks/useLiveRecords";
import { CardList } from "@/ui/CardList";
import { EmptyState } from "@/ui/EmptyState";
import { Hint } from "@/ui/Hint";
import { PushedScreen } from "@/ui/PushedScreen";
import { Text } from "@/ui/Text";
import { Unavailable } from "@/ui/Unavailable";
import { useMe } from "@/stores/useSessionStore";
import { DayRecords } from "./components/DayRecords";
import { ManagersOnly, NoReport } from "./components/NoReport";
import { useReport } from "./hooks/useReport";
import { useReportNames } from "./hooks/useReportNames";
import { countText, LISTS } from "./recordLists";

type SelectedRecordsProps = { selection: Selection };

function SelectedRecords({ selection }: SelectedRecordsProps) {
  const load = useReport();
  const { report, filter, stores, today } = load;
  const { show, at = filter.store, category, item, lane, part, person } = selection;
  const names = useReportNames(item ? report : null);
  const store = stores.find(({ id }) => id === at);
  if (!report) return <NoReport load={load} />;
  if (at && !store) return <Unavailable error={NOT_FOUND} />;

  const days = selectedDays(report, selection);
  const unresolved = keyBy(load.actions ?? [], (action) => action.id);
  const actions = selectedActions(report, selection).flatMap(({ id }) => unresolved[id] ?? []);
  const facts = [
    item && names.ready && `Failed: ${names.item(item)?.text ?? UNKNOWN_ITEM}`,
    selection.equipment,
    person && names.person(person),
    category && CATEGORY_NAMES[category].full,
    lane && LANE_NAMES[lane],
    part && DAY_PART_DETAILS[part].name,
    store?.name ?? "All stores",
    show === "openActions" || show === "overdueActions"
      ? "Now"
      : rangeText(selectedRange(report, selection), today),
  ];
  return (
    <CardList
      data={[...days, ...actions]}
      renderItem={({ item: entry }) =>
        "count" in entry ? (
          <DayRecords day={entry} selection={selection} />
        ) : (
          <ActionCard action={entry} />
        )
      }
      ListHeaderComponent={
        <View className="pb-4">
          <Text role="heading" aria-level={2} className="text-2xl font-bold text-gray-900">
            {countText(show, actions.length + sumBy(days, (day) => day.count))}
          </Text>
          <Hint>{facts.filter(Boolean).join(" · ")}</Hint>
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No records"
          message="There are none behind this figure. Go back to try another range or store."
        />
      }
    />
  );
}

/** The records behind one figure of a report. */
export function RecordsScreen() {
  const selection = selectionSchema.parse(useLocalSearchParams());
  const allowed = hasRole(useMe(), "manager");
  return (
    <PushedScreen title={LISTS[selection.show].title} scrolls={false}>
      {allowed ? <SelectedRecords selection={selection} /> : <ManagersOnly />}
    </PushedScreen>
  );
}
