import { partition } from "es-toolkit/array";
import { useState } from "react";
import { View } from "react-native";
import type { AppError } from "@/domain/errors";
import type { Store } from "@/domain/store";
import { counted } from "@/domain/wording";
import { InspectionSummary } from "@/features/coach/components/InspectionSummary";
import { InspectionPdfButton } from "@/features/exports/components/InspectionPdfButton";
import { SyncNotice } from "@/features/sync/components/SyncNotice";
import { InspectionTimings } from "@/features/timers/components/InspectionTimings";
import type { ScoredInspection } from "@/stores/useInspectionsStore";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/CardList";
import { Hint } from "@/ui/Hint";
import { LoadNotice } from "@/ui/LoadNotice";
import { Section } from "@/ui/Section";
import { Unavailable } from "@/ui/Unavailable";
import type { AnswerRow } from "../hooks/useInspectionResult";
import { useRaising } from "../hooks/useRaising";
import { AnswerCard } from "./AnswerCard";
import { FailedItem } from "./FailedItem";
import { ScoreSummary } from "./ScoreSummary";

/** The row between the failed items and the other answers. No item's id has a slash. */
const BETWEEN = { id: "/between", answer: null };

type Row = AnswerRow | typeof BETWEEN;

const kindOf = ({ id, answer }: Row) => answer?.result ?? id;

type ResultListProps = {
  inspection: ScoredInspection;
  store: Store | null;
  rows: AnswerRow[] | null;
  keptRows: AnswerRow[];
  rowsError: AppError | null;
};

/** Every answer is a row of one list, so that only those on screen are drawn. */
export function ResultList({ inspection, store, rows, keptRows, rowsError }: ResultListProps) {
  const [showsAll, setShowsAll] = useState(false);
  const [failed, others] = partition(rows ?? [], ({ answer }) => answer.result === "fail");
  const raising = useRaising(inspection, failed);
  const { raisable, raise, busy } = raising;
  const failures = inspection.failedItemIds.length;
  const fromDevice = !rows && rowsError !== null && keptRows.length > 0;

  function draw(row: Row) {
    if (rows && row.answer && row.answer.result === "fail")
      return <FailedItem row={row} raising={raising} />;
    if (row.answer) return <AnswerCard row={row} />;
    return (
      <View className="gap-4 pt-2">
        <InspectionTimings inspectionId={inspection.id} storeId={inspection.storeId} />
        {others.length > 0 && (
          <Button
            variant="link"
            label={`${showsAll ? "Hide" : "Show"} ${counted(others.length, "other answer")}`}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </View>
    );
  }

  return (
    <View role="group" aria-label="Result" className="flex-1">
      <CardList<Row>
        data={[...(fromDevice ? keptRows : failed), BETWEEN, ...(showsAll ? others : [])]}
        getItemType={kindOf}
        renderItem={({ item }) => draw(item)}
        ListHeaderComponent={
          <View className="gap-4 pb-2">
            <SyncNotice workId={inspection.id} />
            <ScoreSummary inspection={inspection} />
            <InspectionSummary inspection={inspection} />
            {store && rows && (
              <InspectionPdfButton store={store} inspection={inspection} rows={rows} />
            )}
            <Section title="Failed items">
              {failures === 0 && <Hint>Nothing failed.</Hint>}
              {failures > 0 && !rows && !fromDevice && <Unavailable error={rowsError} />}
              {fromDevice && (
                <>
                  <LoadNotice error={rowsError} />
                  <Hint>{`This device holds ${keptRows.length} of ${counted(failures, "failed item")}, with long notes cut short.`}</Hint>
                </>
              )}
              {raisable.length > 1 && (
                <Button
                  variant="secondary"
                  label={`Raise ${counted(raisable.length, "action")}`}
                  busy={busy}
                  onPress={() => raise(raisable)}
                />
              )}
            </Section>
          </View>
        }
      />
    </View>
  );
}
