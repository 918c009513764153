import Thermometer from "lucide-react-native/icons/thermometer";
import type { Store } from "@/domain/store";
import {
  archiveStore,
  editStore,
  restoreStore,
  storeDetails,
  storeDetailsSchema,
} from "@/domain/storeEditing";
import { adminOnly } from "@/features/settings/adminOnly";
import { SaveFooter } from "@/features/settings/components/SaveFooter";
import { SettingRow } from "@/features/settings/components/SettingRow";
import { useEditForm } from "@/features/settings/hooks/useEditForm";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { useRouteStore } from "@/hooks/useRouteStore";
import { callServer } from "@/services/callServer";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";
import { ArchiveControl } from "./components/ArchiveControl";
import { ManagerField } from "./components/ManagerField";
import { OpenDaysFields } from "./components/OpenDaysFields";
import { StoreNameFields } from "./components/StoreNameFields";

const TITLE = "Edit store";

function StoreForm({ store }: { store: Store }) {
  const storeId = store.id;
  const { control, saving } = useEditForm(
    storeDetailsSchema,
    storeDetails(store),
    (edit) => callServer(editStore, { storeId, ...edit }),
    "Store saved",
  );
  return (
    <PushedScreen title={TITLE} footer={<SaveFooter label="Save store" saving={saving} />}>
      {store.archived && (
        <Notice tone="warn" message="This store is archived, so nothing is due." />
      )}
      <StoreNameFields control={control} />
      <ManagerField storeId={storeId} control={control} />
      <OpenDaysFields store={store} control={control} />
      <SettingRow
        icon={Thermometer}
        title="Equipment"
        detail="Temperature limits and check times"
        href={`/stores/${storeId}/equipment`}
      />
      <ArchiveControl
        noun="store"
        subject={store}
        consequence="It leaves everyone's list of stores, and nothing more is due there."
        onArchive={() => callServer(archiveStore, { storeId })}
        onRestore={() => callServer(restoreStore, { storeId })}
      />
    </PushedScreen>
  );
}

export const EditStoreScreen = adminOnly(function StoreLoader() {
  const { store, error } = useRouteStore();
  return store ? (
    <StoreForm key={store.id} store={store} />
  ) : (
    <AwaitingScreen title={TITLE} error={error} />
  );
});
