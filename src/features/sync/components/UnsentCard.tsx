import { View } from "react-native";
import { localText } from "@/domain/calendar";
import { counted } from "@/domain/wording";
import { useTask } from "@/hooks/useTask";
import { deviceZone } from "@/lib/deviceLocale";
import { useStoreById } from "@/stores/chain";
import { countPhotosLostWith } from "@/stores/heldPhotos";
import { discardUnsent, retryUnsent, type UnsentItem } from "@/stores/unsentWork";
import { Button } from "@/ui/Button";
import { ask } from "@/ui/Dialog";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import { Text } from "@/ui/Text";

type UnsentCardProps = { item: UnsentItem };

export function UnsentCard({ item }: UnsentCardProps) {
  const store = useStoreById(item.storeId);
  const retry = useTask(() => retryUnsent([item.id]));
  const discard = useTask(async () => {
    const photos = countPhotosLostWith(item.id);
    const message = `“${item.label}” is only on this device${photos > 0 ? `, with its ${counted(photos, "photo")}` : ""}. Discarding it cannot be undone.`;
    if (await ask({ title: "Discard this?", message, confirmLabel: "Discard", destructive: true }))
      await discardUnsent(item.id);
  });
  const saved = localText(item.savedAt, store?.timezone ?? deviceZone(), "MMM D, HH:mm");
  return (
    <ListCard
      title={item.label}
      detail={store ? `${store.name} · ${saved}` : saved}
      tone={item.problem ? "bad" : "neutral"}
      trailing={
        item.problem ? <Pill label="Failed" tone="bad" /> : <Pill label="Waiting" tone="warn" />
      }
    >
      {item.problem !== null && (
        <>
          <Text className="mt-1 text-sm text-red-700">{item.problem}</Text>
          <View className="-mb-2 -ml-1 flex-row gap-4">
            <Button label="Retry" variant="link" busy={retry.busy} onPress={retry.run} />
            <Button label="Discard" variant="dangerLink" onPress={discard.run} />
          </View>
        </>
      )}
    </ListCard>
  );
}
