import { router } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import Plus from "lucide-react-native/icons/plus";
import Thermometer from "lucide-react-native/icons/thermometer";
import { View } from "react-native";
import { adminOnly } from "@/features/settings/adminOnly";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { useWorkableStores } from "@/stores/chain";
import { usePreferencesStore } from "@/stores/usePreferencesStore";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/CardList";
import { ChoiceField } from "@/ui/ChoiceField";
import { EmptyState } from "@/ui/EmptyState";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import { PushedScreen } from "@/ui/PushedScreen";
import { equipmentSummary } from "./equipmentSummary";
import { useStoreEquipment } from "./hooks/useStoreEquipment";
import { storeChoice } from "./storeChoice";

function StoreEquipment() {
  const { store, pieces, error } = useStoreEquipment();
  const stores = useWorkableStores();
  const unit = usePreferencesStore((preferences) => preferences.unit);
  if (!store || !pieces) return <AwaitingScreen title="Equipment" error={error} />;

  const open = (page: string) => router.navigate(`/stores/${store.id}/equipment/${page}`);
  const canCopy =
    stores.some(({ id }) => id !== store.id) && pieces.some(({ archived }) => !archived);
  const footer = (
    <>
      {canCopy && (
        <Button
          variant="link"
          icon={Copy}
          label="Copy to other stores"
          onPress={() => open("copy")}
        />
      )}
      <Button icon={Plus} label="Add equipment" onPress={() => open("new")} />
    </>
  );
  return (
    <PushedScreen title="Equipment" scrolls={false} footer={footer}>
      <View className="px-4 pt-4">
        <ChoiceField
          label="Store"
          placeholder={store.name}
          choices={stores.map(storeChoice)}
          value={store.id}
          onChange={(storeId) => router.setParams({ storeId })}
        />
      </View>
      <CardList
        data={pieces}
        renderItem={({ item: piece }) => (
          <ListCard
            title={piece.name}
            detail={equipmentSummary(piece, unit)}
            trailing={piece.archived ? <Pill label="Archived" /> : undefined}
            onPress={() => open(piece.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Thermometer}
            title="No equipment yet"
            message="Add each cooler, freezer and hot well that the team should check."
          />
        }
      />
    </PushedScreen>
  );
}

export const EquipmentScreen = adminOnly(StoreEquipment);
