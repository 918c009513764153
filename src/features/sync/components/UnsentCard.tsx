import { Text, View } from "react-native";
import { localText } from "@/domain/calendar";
import { errorMessage } from "@/domain/errors";
import { useTask } from "@/hooks/useTask";
import { deviceZone } from "@/lib/deviceLocale";
import type { OutboxUnit } from "@/services/outbox/outboxUnit";
import { useStoreById } from "@/stores/chain";
import { discardWork, retryWork } from "@/stores/useOutboxStore";
import { Button } from "@/ui/Button";
import { ask } from "@/ui/Dialog";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";

type UnsentCardProps = { unit: OutboxUnit };

export function UnsentCard({ unit }: UnsentCardProps) {
  const store = useStoreById(unit.writes[0].record.storeId);
  const retry = useTask(() => retryWork([unit.id]));
  const discard = useTask(async () => {
    const message = `“${unit.label}” is only on this device. Discarding it cannot be undone.`;
    if (await ask({ title: "Discard this?", message, confirmLabel: "Discard", destructive: true }))
      await discardWork(unit);
  });
  const saved = localText(unit.queuedAt, store?.timezone ?? deviceZone(), "MMM D, HH:mm");
  return (
    <ListCard
      title={unit.label}
      detail={store ? `${store.name} · ${saved}` : saved}
      tone={unit.failure ? "bad" : "neutral"}
      trailing={
        unit.failure ? <Pill label="Failed" tone="bad" /> : <Pill label="Waiting" tone="warn" />
      }
    >
      {unit.failure && (
        <>
          <Text className="mt-1 text-sm text-red-700">{errorMessage(unit.failure)}</Text>
          <View className="-mb-2 -ml-1 flex-row gap-4">
            <Button label="Retry" variant="link" onPress={retry.run} />
            <Button label="Discard" variant="dangerLink" onPress={discard.run} />
          </View>
        </>
      )}
    </ListCard>
  );
}
