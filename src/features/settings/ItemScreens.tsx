import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { addTemplateItem, editTemplateItem, itemDetails } from "@/domain/templateEditing";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { NOT_FOUND, useLiveRecords } from "@/hooks/useLiveRecords";
import { randomId } from "@/lib/ids";
import { callServer } from "@/services/callServer";
import { useMe } from "@/stores/useSessionStore";
import { adminOnly } from "./adminOnly";
import { ItemForm } from "./components/ItemForm";
import { useRouteCategory } from "./hooks/useRouteCategory";

export const AddItemScreen = adminOnly(function AddItem() {
  const category = useRouteCategory();
  const [requestId] = useState(randomId);
  return (
    <ItemForm
      title="Add item"
      item={{ text: "", category, weight: 1, required: true, critical: false, active: true }}
      onSave={(item) => callServer(addTemplateItem, { ...itemDetails(item), requestId })}
    />
  );
});

export const EditItemScreen = adminOnly(function EditItem() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const { orgId } = useMe();
  const { records, error } = useLiveRecords({
    collection: "templateItems",
    orgId,
    where: [["id", "==", itemId]],
    limit: 1,
  });
  const item = records?.[0];
  if (!item) return <AwaitingScreen title="Edit item" error={records ? NOT_FOUND : error} />;
  return (
    <ItemForm
      title="Edit item"
      item={itemDetails(item)}
      onSave={(edit) => callServer(editTemplateItem, { ...edit, itemId })}
    />
  );
});
