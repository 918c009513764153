import Thermometer from "lucide-react-native/icons/thermometer";
import { View } from "react-native";
import type { Store } from "@/domain/store";
import { NoStore } from "@/features/home/components/NoStore";
import { SyncPill } from "@/features/sync/components/SyncPill";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useActiveEquipment, useCurrentStore } from "@/stores/chain";
import { useTempLogs } from "@/stores/useTempLogsStore";
import { EmptyState } from "@/ui/EmptyState";
import { Section } from "@/ui/Section";
import { TabScreen } from "@/ui/TabScreen";
import { EquipmentTile } from "./components/EquipmentTile";
import { ReadingCard } from "./components/ReadingCard";

function TodaysReadings({ store }: { store: Store }) {
  const equipment = useActiveEquipment(store.id);
  const { today } = useStoreClock(store.id);
  const logs = useTempLogs(store.id).filter((log) => log.date === today);
  if (equipment.length === 0) {
    return (
      <EmptyState
        icon={Thermometer}
        title="No equipment"
        message="This store has no equipment to check."
      />
    );
  }
  return (
    <>
      <View className="-m-1 flex-row flex-wrap">
        {equipment.map((piece) => (
          <EquipmentTile
            key={piece.id}
            equipment={piece}
            log={logs.find((log) => log.equipmentId === piece.id)}
            zone={store.timezone}
          />
        ))}
      </View>
      {logs.length > 0 && (
        <Section title="Logged today">
          {logs.map((log) => (
            <ReadingCard key={log.id} log={log} />
          ))}
        </Section>
      )}
    </>
  );
}

export function LogsScreen() {
  const store = useCurrentStore();
  return (
    <TabScreen
      context={store ? `${store.name} · today` : "Today"}
      title="Food-safety logs"
      tools={<SyncPill />}
    >
      {store ? <TodaysReadings store={store} /> : <NoStore />}
    </TabScreen>
  );
}
