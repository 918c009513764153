import { View } from "react-native";
import { grouped } from "@/domain/wording";
import type { UnsentItem } from "@/stores/unsentWork";
import { useOnline } from "@/stores/useDeviceStore";
import { useSentStore } from "@/stores/useSentStore";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";

type SendingProgressProps = { items: UnsentItem[] };

/** Work counts as sent once the server has acknowledged the whole of it. */
export function SendingProgress({ items }: SendingProgressProps) {
  const online = useOnline();
  const acknowledged = useSentStore(({ ids }) => ids);
  const sent = acknowledged.size - items.filter(({ id }) => acknowledged.has(id)).length;
  if (items.every(({ problem }) => problem !== null) || (!online && sent === 0)) return null;
  const total = sent + items.length;
  return (
    <View className="gap-2 pb-2">
      <Text className="text-base font-semibold text-gray-900">
        {`${grouped(sent)} of ${grouped(total)} sent`}
      </Text>
      <ProgressBar label="Work sent" percent={(100 * sent) / total} />
      {online && (
        <Text className="text-sm text-gray-600">Keep Linewalk open until it is done.</Text>
      )}
    </View>
  );
}
