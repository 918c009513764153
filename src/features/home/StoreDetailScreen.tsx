import { StartInspectionButton } from "@/features/inspection/components/StartInspectionButton";
import { useRouteStore } from "@/hooks/useRouteStore";
import { Hint } from "@/ui/Hint";
import { PushedScreen } from "@/ui/PushedScreen";
import { zoneLabel } from "@/ui/TimezoneField";
import { Unavailable } from "@/ui/Unavailable";
import { StoreActivity } from "./components/StoreActivity";

export function StoreDetailScreen() {
  const { store, error } = useRouteStore();
  return (
    <PushedScreen
      title={store?.name ?? "Store"}
      footer={store && !store.archived && <StartInspectionButton store={store} />}
    >
      {store ? (
        <>
          <Hint>{`Store ${store.code} · ${zoneLabel(store.timezone)}${store.archived ? " · Archived" : ""}`}</Hint>
          <StoreActivity store={store} />
        </>
      ) : (
        <Unavailable error={error} />
      )}
    </PushedScreen>
  );
}
