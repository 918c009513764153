import { router, useLocalSearchParams } from "expo-router";
import { actionFilterSchema } from "@/domain/actionFilter";
import { NoStore } from "@/features/home/components/NoStore";
import { SyncPill } from "@/features/sync/components/SyncPill";
import { useStoreById, useWorkableStores } from "@/stores/chain";
import { TabScreen } from "@/ui/TabScreen";
import { ActionFilters } from "./components/ActionFilters";
import { ActionList } from "./components/ActionList";
import { NewActionButton } from "./components/NewActionButton";

export function ActionsScreen() {
  const filter = actionFilterSchema.parse(useLocalSearchParams());
  const stores = useWorkableStores();
  const only = useStoreById(filter.store) ?? (stores.length === 1 ? stores[0] : null);
  return (
    <TabScreen
      context={only?.name ?? "All stores"}
      title="Actions"
      scrolls={stores.length === 0}
      tools={
        <>
          <SyncPill />
          <NewActionButton stores={only && !only.archived ? [only] : stores} />
        </>
      }
    >
      {stores.length === 0 ? (
        <NoStore />
      ) : (
        <>
          <ActionFilters filter={filter} onChange={(change) => router.setParams(change)} />
          <ActionList key={JSON.stringify(filter)} filter={filter} />
        </>
      )}
    </TabScreen>
  );
}
