import { router } from "expo-router";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { useEquipmentStore } from "@/stores/chainMirrors";
import { usePlanRefusal } from "@/stores/plan";
import { Button } from "@/ui/Button";
import { ButtonGrid } from "@/ui/ButtonGrid";
import { ListCard } from "@/ui/ListCard";
import { PushedScreen } from "@/ui/PushedScreen";
import { Section } from "@/ui/Section";
import { EpisodeCard, SavedExposure } from "./components/EpisodeCard";
import { ReadingVersion } from "./components/ReadingVersion";
import { useRouteReading } from "./hooks/useRouteReading";

export function SavedReadingScreen() {
  const { store, reading, error } = useRouteReading();
  const lapsed = usePlanRefusal("write") !== null;
  const equipment = useEquipmentStore((mirror) => mirror.byId.get(reading?.equipmentId ?? ""));
  if (!store || !reading) return <AwaitingScreen title="Reading" error={error} />;

  const steps = (
    <ButtonGrid>
      <Button
        variant="secondary"

        label="Correct"
        onPress={() => router.navigate(`/readings/${reading.id}/correct`)}
      />
      {equipment?.archived === false && (
        <Button label="New reading" onPress={() => router.replace(`/reading/${equipment.id}`)} />
      )}
    </ButtonGrid>
  );
  return (
    <PushedScreen title={reading.equipmentName} footer={!lapsed && !store.archived && steps}>
      <ReadingVersion log={reading}>
        {reading.outOfRange && <SavedExposure store={store} flag={reading} />}
      </ReadingVersion>
      {reading.outOfRange && <EpisodeCard store={store} flag={reading} />}
      {reading.replaced.length > 0 && (
        <Section title="Corrected from">
          {reading.replaced.map((log) => (
            <ReadingVersion key={log.id} log={log} replaced />
          ))}
        </Section>
      )}
      <ListCard
        title="History"
        detail={`${reading.equipmentName} at ${store.name}`}
        onPress={() => router.navigate(`/history/${reading.equipmentId}`)}
      />
    </PushedScreen>
  );
}
