import { useLocalSearchParams } from "expo-router";
import { useLiveRecord } from "@/hooks/useLiveRecord";
import { useStoreById } from "@/stores/chain";
import { useEquipmentStore } from "@/stores/chainMirrors";

/** The equipment that the route names. Without it or its store, show <Unavailable> with `error`. */
export function useRouteEquipment() {
  const { equipmentId } = useLocalSearchParams<{ equipmentId: string }>();
  const kept = useEquipmentStore((mirror) => mirror.byId.get(equipmentId));
  const live = useLiveRecord("equipment", kept ? null : equipmentId);
  const equipment = kept ?? live.record;
  return { equipment, store: useStoreById(equipment?.storeId), error: live.error };
}
