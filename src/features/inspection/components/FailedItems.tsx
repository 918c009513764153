import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { counted } from "@/domain/wording";
import { StatusPill } from "@/features/actions/components/StatusPill";
import { useInspectionActions } from "@/features/actions/hooks/useInspectionActions";
import { useTask } from "@/hooks/useTask";
import { raiseForItems, usualAssigneeId } from "@/stores/acting";
import { useNames, useStoreById } from "@/stores/chain";
import type { ScoredInspection } from "@/stores/useInspectionsStore";
import { Button } from "@/ui/Button";
import { toast } from "@/ui/toast";
import type { AnswerRow } from "../hooks/useInspectionResult";
import { AnswerCard } from "./AnswerCard";

type FailedItemsProps = { inspection: ScoredInspection; rows: AnswerRow[] };

/** Each failed item with its action, or with the one tap that raises it. */
export function FailedItems({ inspection, rows }: FailedItemsProps) {
  const nameOf = useNames();
  const store = useStoreById(inspection.storeId);
  const actions = useInspectionActions(inspection);
  const raisable = store && !store.archived ? rows.filter(({ id }) => !actions.has(id)) : [];
  const raise = useTask(async (chosen: AnswerRow[]) => {
    if (!store) return;
    await raiseForItems(store, chosen);
    toast(`${counted(chosen.length, "action")} raised for ${nameOf(usualAssigneeId(store))}`);
  });
  return (
    <>
      {raisable.length > 1 && (
        <Button
          variant="secondary"
          label={`Raise ${counted(raisable.length, "action")}`}
          busy={raise.busy}
          onPress={() => raise.run(raisable)}
        />
      )}
      {rows.map((row) => {
        const action = actions.get(row.id);
        return (
          <AnswerCard key={row.id} row={row}>
            <View className="-ml-1 flex-row flex-wrap items-center gap-x-2">
              {action && (
                <>
                  <Button
                    variant="link"
                    label="See action"
                    spokenLabel={`See action: ${row.item.text}`}
                    onPress={() => router.navigate(`/actions/${action.id}`)}
                  />
                  <StatusPill status={action.status} />
                </>
              )}
              {raisable.includes(row) && (
                <Button
                  variant="link"
                  icon={Plus}
                  label="Raise action"
                  spokenLabel={`Raise action: ${row.item.text}`}
                  onPress={() => raise.run([row])}
                />
              )}
            </View>
          </AnswerCard>
        );
      })}
    </>
  );
}
