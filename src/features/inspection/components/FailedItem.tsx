import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { StatusPill } from "@/features/actions/components/StatusPill";
import { Button } from "@/ui/Button";
import type { AnswerRow } from "../hooks/useInspectionResult";
import type { ItemRaising } from "../hooks/useRaising";
import { AnswerCard } from "./AnswerCard";

type FailedItemProps = { row: AnswerRow; raising: ItemRaising };

/** A failed item with its action, or with the one tap that raises it. */
export function FailedItem({ row, raising: { actions, raisable, raise } }: FailedItemProps) {
  const action = actions.get(row.id);
  return (
    <AnswerCard row={row}>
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
            onPress={() => raise([row])}
          />
        )}
      </View>
    </AnswerCard>
  );
}
