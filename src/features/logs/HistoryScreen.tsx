import { useState } from "react";
import { View } from "react-native";
import { dateText } from "@/domain/calendar";
import type { Equipment } from "@/domain/equipment";
import type { Store } from "@/domain/store";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { CardList } from "@/ui/CardList";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { Hint } from "@/ui/Hint";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";
import { Unavailable } from "@/ui/Unavailable";
import { HistoryChart } from "./components/HistoryChart";
import { ReadingCard } from "./components/ReadingCard";
import { LONGEST_HISTORY, useEquipmentHistory } from "./hooks/useEquipmentHistory";
import { useRouteEquipment } from "./hooks/useRouteEquipment";

const WEEK = 7;

type RecentReadingsProps = { store: Store; equipment: Equipment };

function RecentReadings({ store, equipment }: RecentReadingsProps) {
  const [days, setDays] = useState(WEEK);
  const { shown, cutShort, fromDevice, error } = useEquipmentHistory(store, equipment, days);
  if (!shown) return <Unavailable error={error} />;
  return (
    <CardList
      data={[...shown.readings].reverse()}
      renderItem={({ item }) => <ReadingCard log={item} />}
      ListEmptyComponent={<Hint>Nothing was logged in this time.</Hint>}
      ListHeaderComponent={
        <View className="gap-4 pb-4">
          <ChoiceChips
            label="Period"
            choices={[1, WEEK, LONGEST_HISTORY]}
            nameOf={(span) => (span === 1 ? "Today" : `${span} days`)}
            value={days}
            onChange={setDays}
          />
          {cutShort && (
            <Notice
              tone="warn"
              message={`Readings before ${dateText(shown.from)} are not loaded.`}
            />
          )}
          <HistoryChart store={store} equipment={equipment} history={shown} />
          {fromDevice && <Hint>Readings taken on other phones may not show yet.</Hint>}
        </View>
      }
    />
  );
}

export function HistoryScreen() {
  const { store, equipment, error } = useRouteEquipment();
  if (!store || !equipment) return <AwaitingScreen title="History" error={error} />;
  return (
    <PushedScreen title={equipment.name} scrolls={false}>
      <RecentReadings store={store} equipment={equipment} />
    </PushedScreen>
  );
}
