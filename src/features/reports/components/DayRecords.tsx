import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { dateText } from "@/domain/calendar";
import type { Records } from "@/domain/collections";
import { isFoodFlag } from "@/domain/food/foodLog";
import {
  selectedFixes,
  selectedTimings,
  type SelectedDay,
  type Selection,
} from "@/domain/reportRecords";
import { standingReadings } from "@/domain/tempLog";
import { isSignalKind } from "@/domain/trustSignals";
import { ActionCard } from "@/features/actions/components/ActionCard";
import { FoodLogCard } from "@/features/food/components/FoodLogCard";
import { InspectionCard } from "@/features/inspection/components/InspectionCard";
import { ReadingCard } from "@/features/logs/components/ReadingCard";
import { TimingCard } from "@/features/timers/components/TimingCard";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { PAGE } from "@/services/recordReads";
import { useStoreById } from "@/stores/chain";
import { isScored } from "@/stores/useInspectionsStore";
import { useMe } from "@/stores/useSessionStore";
import { ListCard } from "@/ui/ListCard";
import { LoadingCards } from "@/ui/LoadingCards";
import { LoadNotice } from "@/ui/LoadNotice";
import { Section } from "@/ui/Section";
import { countText } from "../recordLists";
import { DaySignals } from "./DaySignals";

type DatedCollection = "inspections" | "tempLogs" | "timerSessions" | "actions" | "foodLogs";

type CardsProps<Name extends DatedCollection> = {
  collection: Name;
  day: SelectedDay;
  dateField?: keyof Records[Name] & string;
  children: (records: Records[Name][]) => ReactNode;
};

function Cards<Name extends DatedCollection>({
  collection,
  day,
  dateField = "date",
  children,
}: CardsProps<Name>) {
  const { records, error } = useLiveRecords<Name>({
    collection,
    orgId: useMe().orgId,
    storeIds: [day.storeId],
    where: [[dateField, "==", day.date]],
    limit: PAGE,
  });
  if (records) return children(records);
  if (error) return <LoadNotice error={error} />;
  return <LoadingCards cards={day.count} />;
}

type DayRecordsProps = { day: SelectedDay; selection: Selection };

/** One store-day of a list. It reads its own records, so only the days in sight are ever read. */
export function DayRecords({ day, selection }: DayRecordsProps) {
  const store = useStoreById(day.storeId);
  const { show, person } = selection;
  if (!store) return null;
  const title = `${store.name} · ${dateText(day.date)}`;
  const replay = (kind?: string) => () =>
    router.push(`/replay?store=${store.id}&date=${day.date}${kind ? `&kind=${kind}` : ""}`);

  if (show === "missedChecks" || show === "overdueChecklists") {
    const detail = countText(show, day.count);
    return <ListCard title={title} detail={detail} tone="bad" onPress={replay("missed")} />;
  }
  if (show === "logsDue") {
    const detail = `${day.onTime} of ${day.count} on time`;
    const tone = day.onTime === day.count ? "neutral" : "warn";
    return <ListCard title={title} detail={detail} tone={tone} onPress={replay()} />;
  }
  return (
    <View className="pb-3">
      <Section title={title} link={{ label: "Replay", onPress: replay() }}>
        {day.inspectionIds && (
          <Cards collection="inspections" day={day}>
            {(inspections) =>
              day.inspectionIds
                ?.flatMap((id) => inspections.filter((each) => each.id === id))
                .filter(isScored)
                .map((each) => <InspectionCard key={each.id} inspection={each} />)
            }
          </Cards>
        )}
        {show === "flags" && (
          <Cards collection="tempLogs" day={day}>
            {(logs) =>
              standingReadings(logs)
                .filter((log) => log.outOfRange)
                .reverse()
                .map((log) => <ReadingCard key={log.id} log={log} />)
            }
          </Cards>
        )}
        {show === "flags" && (
          // The readings above already hold the place for all of the day's flags.
          <Cards collection="foodLogs" day={{ ...day, count: 0 }}>
            {(logs) => logs.filter(isFoodFlag).map((log) => <FoodLogCard key={log.id} log={log} />)}
          </Cards>
        )}
        {(show === "fixes" || show === "fixesCameBack") && (
          <Cards collection="actions" day={day} dateField="holdDate">
            {(actions) =>
              selectedFixes(actions, selection).map((action) => (
                <ActionCard key={action.id} action={action} inStore />
              ))
            }
          </Cards>
        )}
        {isSignalKind(show) && <DaySignals store={store} date={day.date} kind={show} />}
        {show === "timings" && (
          <Cards collection="timerSessions" day={day}>
            {(timings) =>
              selectedTimings(timings, store, selection).map((timing) => (
                <TimingCard key={timing.id} timing={timing} />
              ))
            }
          </Cards>
        )}
        {show === "actionsRaised" && (
          <Cards collection="actions" day={day}>
            {(actions) =>
              actions
                .filter((action) => !person || action.assigneeId === person)
                .map((action) => <ActionCard key={action.id} action={action} inStore />)
            }
          </Cards>
        )}
      </Section>
    </View>
  );
}
