import { useServices } from "@/providers/ServicesProvider";
import { exportInspection, type ShownInspection } from "@/stores/exporting";
import { useKeptActions } from "@/stores/useActionsStore";
import { ExportButton } from "./ExportButton";

export function InspectionPdfButton(shown: ShownInspection) {
  const { mediaStore } = useServices();
  const keptActions = useKeptActions();
  return (
    <ExportButton
      label="Export as PDF"
      work={(report) => exportInspection(shown, { keptActions, mediaStore }, report)}
    />
  );
}
