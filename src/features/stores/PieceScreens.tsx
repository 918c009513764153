import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { DEFAULT_CHECK_TIMES, EQUIPMENT_PRESETS } from "@/domain/equipment";
import {
  addEquipment,
  archiveEquipment,
  editEquipment,
  equipmentDetails,
  restoreEquipment,
} from "@/domain/equipmentEditing";
import { adminOnly } from "@/features/settings/adminOnly";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { NOT_FOUND } from "@/hooks/useLiveRecords";
import { useRouteStore } from "@/hooks/useRouteStore";
import { randomId } from "@/lib/ids";
import { callServer } from "@/services/callServer";
import { ArchiveControl } from "./components/ArchiveControl";
import { EquipmentForm } from "./components/EquipmentForm";
import { useStoreEquipment } from "./hooks/useStoreEquipment";

/** Starts as cold holding, the most common kind. */
const NEW_PIECE = { ...EQUIPMENT_PRESETS.cooler, name: "", checkTimes: DEFAULT_CHECK_TIMES };

export const AddPieceScreen = adminOnly(function AddPiece() {
  const { store, error } = useRouteStore();
  const [requestId] = useState(randomId);
  if (!store) return <AwaitingScreen title="Add equipment" error={error} />;
  return (
    <EquipmentForm
      title="Add equipment"
      piece={NEW_PIECE}
      onSave={(piece) =>
        callServer(addEquipment, { ...equipmentDetails(piece), storeId: store.id, requestId })
      }
    />
  );
});

export const EditPieceScreen = adminOnly(function EditPiece() {
  const { equipmentId } = useLocalSearchParams<{ equipmentId: string }>();
  const { pieces, error } = useStoreEquipment();
  const piece = pieces?.find(({ id }) => id === equipmentId);
  if (!piece) return <AwaitingScreen title="Edit equipment" error={pieces ? NOT_FOUND : error} />;
  return (
    <EquipmentForm
      title="Edit equipment"
      piece={equipmentDetails(piece)}
      onSave={(edit) => callServer(editEquipment, { equipmentId, ...edit })}
    >
      <ArchiveControl
        noun="equipment"
        subject={piece}
        consequence="It leaves this store's temperature round."
        onArchive={() => callServer(archiveEquipment, { equipmentId })}
        onRestore={() => callServer(restoreEquipment, { equipmentId })}
      />
    </EquipmentForm>
  );
});
