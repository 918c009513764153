import { chunk, intersection, xor } from "es-toolkit/array";
import Copy from "lucide-react-native/icons/copy";
import { useState } from "react";
import { useController } from "react-hook-form";
import * as z from "zod/mini";
import type { Equipment } from "@/domain/equipment";
import { copyEquipment, storesPerCopy } from "@/domain/equipmentEditing";
import { LIMITS } from "@/domain/limits";
import type { Store } from "@/domain/store";
import { counted, grouped } from "@/domain/wording";
import { adminOnly } from "@/features/settings/adminOnly";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { callServer } from "@/services/callServer";
import { useEquipmentStore, useStoreListStore } from "@/stores/chainMirrors";
import { usePreferencesStore } from "@/stores/usePreferencesStore";
import { Button } from "@/ui/Button";
import { CheckRow } from "@/ui/CheckRow";
import { ask } from "@/ui/Dialog";
import { FieldError } from "@/ui/FieldError";
import { Hint } from "@/ui/Hint";
import { Notice } from "@/ui/Notice";
import { ProgressBar } from "@/ui/ProgressBar";
import { PushedScreen } from "@/ui/PushedScreen";
import { Section } from "@/ui/Section";
import { toast } from "@/ui/toast";
import { StoresField } from "./components/StoresField";
import { equipmentSummary } from "./equipmentSummary";
import { useStoreEquipment } from "./hooks/useStoreEquipment";

const TITLE = "Copy equipment";

/** The whole copy, which may take many calls. */
const copySchema = z.object(copyEquipment.input.shape);

/** Resolves with the stores that had no room. */
async function copyInParts(
  { equipmentIds, storeIds }: z.output<typeof copySchema>,
  onProgress: (stores: number) => void,
): Promise<string[]> {
  const full: string[] = [];
  let done = 0;
  // The server reads neighbouring ids as one range.
  for (const part of chunk([...storeIds].sort(), storesPerCopy(equipmentIds.length))) {
    onProgress(done);
    full.push(...(await callServer(copyEquipment, { equipmentIds, storeIds: part })).fullStoreIds);
    done += part.length;
  }
  return full;
}

function tellOfFullStores(storeIds: string[]) {
  const names = storeIds.map((id) => useStoreListStore.getState().byId.get(id)?.name);
  return ask({
    title: `${counted(storeIds.length, "store")} had no room`,
    message: `A store can have up to ${LIMITS.equipmentPerStore} pieces of equipment, so nothing changed at: ${names.join(", ")}.`,
    confirmLabel: "OK",
    cancelLabel: null,
  });
}

function CopyForm({ store, pieces }: { store: Store; pieces: Equipment[] }) {
  const unit = usePreferencesStore((preferences) => preferences.unit);
  const [done, setDone] = useState(0);
  const pieceIds = pieces.map(({ id }) => id);
  const { control, submit, busy, error } = useSchemaForm(
    copySchema,
    { equipmentIds: pieceIds, storeIds: [] },
    async ({ equipmentIds, storeIds }, leave) => {
      const stores = counted(storeIds.length, "store");
      const sure = await ask({
        title: `Copy to ${stores}?`,
        message:
          "Where a store has equipment of the same name, its limits and check times are replaced.",
        confirmLabel: "Copy",
        icon: Copy,
      });
      if (!sure) return;
      const full = await useEquipmentStore.pausedFor(() =>
        copyInParts({ equipmentIds: intersection(equipmentIds, pieceIds), storeIds }, setDone),
      );
      if (full.length > 0) await tellOfFullStores(full);
      else toast(`Copied to ${stores}`);
      leave();
    },
    "guarded",
  );
  const what = useController({ control, name: "equipmentIds" });
  const where = useController({ control, name: "storeIds" });
  const total = where.field.value.length;
  const footer = (
    <>
      {done > 0 && busy && <ProgressBar label="Copying" percent={(100 * done) / total} />}
      {done > 0 && <Hint>{grouped(done)} stores done so far. It is safe to copy again.</Hint>}
      <Notice message={error?.message} />
      <Button
        label={total > 0 ? `Copy to ${counted(total, "store")}` : "Copy"}
        busy={busy}
        onPress={submit}
      />
    </>
  );
  return (
    <PushedScreen title={TITLE} footer={footer}>
      <StoresField
        label="Copy to"
        whenEmpty="Choose stores"
        exceptId={store.id}
        value={where.field.value}
        onChange={where.field.onChange}
        error={where.fieldState.error?.message}
      />
      <Section title={`From ${store.name}`}>
        <Hint>
          Each store gets these, with their limits and check times. Its other equipment stays.
        </Hint>
        <FieldError message={what.fieldState.error?.message} />
        {pieces.map((piece) => (
          <CheckRow
            key={piece.id}
            label={piece.name}
            detail={equipmentSummary(piece, unit)}
            checked={what.field.value.includes(piece.id)}
            onPress={() => what.field.onChange(xor(what.field.value, [piece.id]))}
          />
        ))}
      </Section>
    </PushedScreen>
  );
}

export const CopyEquipmentScreen = adminOnly(function CopyLoader() {
  const { store, pieces, error } = useStoreEquipment();
  if (!store || !pieces) return <AwaitingScreen title={TITLE} error={error} />;
  return <CopyForm store={store} pieces={pieces.filter(({ archived }) => !archived)} />;
});
