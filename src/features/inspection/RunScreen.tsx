import { Redirect, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { queueDraftsSoon } from "@/stores/draftSync";
import { useDraftsStore } from "@/stores/useDraftsStore";
import { InspectionForm } from "./components/InspectionForm";
import { useTemplateVersion } from "./hooks/useTemplateVersion";

export function RunScreen() {
  const { inspectionId } = useLocalSearchParams<{ inspectionId: string }>();
  const storeId = useDraftsStore(({ drafts }) => drafts[inspectionId]?.storeId);
  const template = useTemplateVersion(
    useDraftsStore(({ drafts }) => drafts[inspectionId]?.templateVersionId),
  );
  // The next screen must count the last answers among what is unsent.
  useEffect(() => () => queueDraftsSoon.flush(), []);
  // Once submitted, here or on another device, it is no longer a draft.
  if (!storeId) return <Redirect href={`/inspections/${inspectionId}`} />;
  if (!template) return <AwaitingScreen title="Inspection" />;
  return <InspectionForm draftId={inspectionId} storeId={storeId} template={template} />;
}
