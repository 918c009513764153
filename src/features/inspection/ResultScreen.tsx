import { Redirect, useLocalSearchParams } from "expo-router";
import { useStoreById } from "@/stores/chain";
import { useDraftsStore } from "@/stores/useDraftsStore";
import { PushedScreen } from "@/ui/PushedScreen";
import { Unavailable } from "@/ui/Unavailable";
import { DoneButton } from "./components/DoneButton";
import { ResultList } from "./components/ResultList";
import { useInspectionResult } from "./hooks/useInspectionResult";

export function ResultScreen() {
  const { inspectionId } = useLocalSearchParams<{ inspectionId: string }>();
  const { inspection, error, ...answers } = useInspectionResult(inspectionId);
  const store = useStoreById(inspection?.storeId);
  // A link to a draft can arrive before the draft does.
  const underWay = useDraftsStore(({ drafts }) => inspectionId in drafts);
  if (underWay) return <Redirect href={`/inspections/${inspectionId}/run`} />;
  return (
    <PushedScreen
      title={store?.name ?? "Inspection"}
      scrolls={false}
      footer={inspection && <DoneButton />}
    >
      {inspection ? (
        <ResultList inspection={inspection} store={store} {...answers} />
      ) : (
        <Unavailable error={error} />
      )}
    </PushedScreen>
  );
}
