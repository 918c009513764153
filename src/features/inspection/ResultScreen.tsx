import { partition } from "es-toolkit/array";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { counted } from "@/domain/wording";
import { InspectionPdfButton } from "@/features/exports/components/InspectionPdfButton";
import { SyncNotice } from "@/features/sync/components/SyncNotice";
import { InspectionTimings } from "@/features/timers/components/InspectionTimings";
import { useStoreById } from "@/stores/chain";
import { useDraftsStore } from "@/stores/useDraftsStore";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/CardList";
import { Hint } from "@/ui/Hint";
import { goBack, PushedScreen } from "@/ui/PushedScreen";
import { Section } from "@/ui/Section";
import { Unavailable } from "@/ui/Unavailable";
import { AnswerCard } from "./components/AnswerCard";
import { FailedItems } from "./components/FailedItems";
import { ScoreSummary } from "./components/ScoreSummary";
import { useInspectionResult } from "./hooks/useInspectionResult";

export function ResultScreen() {
  const { inspectionId } = useLocalSearchParams<{ inspectionId: string }>();
  const { inspection, error, rows, rowsError } = useInspectionResult(inspectionId);
  const store = useStoreById(inspection?.storeId);
  const [showsAll, setShowsAll] = useState(false);
  const [failed, others] = partition(rows ?? [], ({ answer }) => answer.result === "fail");
  // A link to a draft can arrive before the draft does.
  const underWay = useDraftsStore(({ drafts }) => inspectionId in drafts);
  if (underWay) return <Redirect href={`/inspections/${inspectionId}/run`} />;
  return (
    <PushedScreen
      title={store?.name ?? "Inspection"}
      scrolls={false}
      footer={inspection && <Button label="Done" onPress={goBack} />}
    >
      {inspection ? (
        <CardList
          data={showsAll ? others : []}
          renderItem={({ item }) => <AnswerCard row={item} />}
          ListHeaderComponent={
            <View className="gap-4">
              <SyncNotice workId={inspection.id} />
              <ScoreSummary inspection={inspection} />
              <Section title="Failed items">
                {inspection.failedItemIds.length === 0 ? (
                  <Hint>Nothing failed.</Hint>
                ) : (
                  !rows && <Unavailable error={rowsError} />
                )}
                {failed.length > 0 && <FailedItems inspection={inspection} rows={failed} />}
              </Section>
              <InspectionTimings inspectionId={inspection.id} storeId={inspection.storeId} />
              {store && rows && (
                <InspectionPdfButton store={store} inspection={inspection} rows={rows} />
              )}
              {others.length > 0 && (
                <Button
                  variant="link"
                  label={`${showsAll ? "Hide" : "Show"} ${counted(others.length, "other answer")}`}
                  onPress={() => setShowsAll(!showsAll)}
                />
              )}
            </View>
          }
        />
      ) : (
        <Unavailable error={error} />
      )}
    </PushedScreen>
  );
}
