import { useNavigation } from "expo-router";
import { useState } from "react";
import { Controller } from "react-hook-form";
import { PRESET_IDS } from "@/domain/equipment";
import { addStore } from "@/domain/store";
import { adminOnly } from "@/features/settings/adminOnly";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { deviceZone } from "@/lib/deviceLocale";
import { randomId } from "@/lib/ids";
import { callServer } from "@/services/callServer";
import { useOrganisation } from "@/stores/chain";
import { switchStore } from "@/stores/usePreferencesStore";
import { FormScreen } from "@/ui/FormScreen";
import { toast } from "@/ui/toast";
import { PresetChecks } from "./components/PresetChecks";
import { StoreNameFields } from "./components/StoreNameFields";

function AddStore() {
  const timezone = useOrganisation()?.timezone ?? deviceZone();
  const navigation = useNavigation();
  const [requestId] = useState(randomId);
  const { control, ...form } = useSchemaForm(
    addStore.input,
    { requestId, name: "", code: "", timezone, presets: [...PRESET_IDS] },
    async (store, leave) => {
      const { storeId } = await callServer(addStore, store);
      // Someone who left during a slow save may be at work in their own store by now.
      if (navigation.isFocused()) switchStore(storeId);
      toast(`${store.name} added`);
      leave();
    },
    "guarded",
  );
  return (
    <FormScreen title="Add store" saveLabel="Save store" form={form}>
      <StoreNameFields control={control} />
      <Controller
        control={control}
        name="presets"
        render={({ field }) => <PresetChecks value={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
}

export const AddStoreScreen = adminOnly(AddStore);
