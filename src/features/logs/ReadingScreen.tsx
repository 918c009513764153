import { useLocalSearchParams } from "expo-router";
import { useLiveRecord } from "@/hooks/useLiveRecord";
import { useStoreById } from "@/stores/chain";
import { useEquipmentStore } from "@/stores/chainMirrors";
import { PushedScreen } from "@/ui/PushedScreen";
import { Unavailable } from "@/ui/Unavailable";
import { ReadingForm } from "./components/ReadingForm";

export function ReadingScreen() {
  const { equipmentId } = useLocalSearchParams<{ equipmentId: string }>();
  const kept = useEquipmentStore((mirror) => mirror.byId.get(equipmentId));
  const live = useLiveRecord("equipment", kept ? null : equipmentId);
  const equipment = kept ?? live.record;
  const store = useStoreById(equipment?.storeId);
  if (equipment && store)
    return <ReadingForm key={equipment.id} store={store} equipment={equipment} />;
  return (
    <PushedScreen title="Temperature">
      <Unavailable error={live.error} />
    </PushedScreen>
  );
}
