import { router } from "expo-router";
import { useStoreById } from "@/stores/chain";
import type { UnfinishedItem } from "@/stores/unfinishedWork";
import { ListCard } from "@/ui/ListCard";
import { Text } from "@/ui/Text";
import { unfinishedText } from "../unfinishedText";

const WORDS = {
  draft: { title: "Unfinished inspection", until: "you submit the inspection" },
  form: { title: "Unsaved form", until: "you save the form. Open it again within a day" },
  closed: { title: "Inspection photos", until: "the server confirms the inspection" },
};

type UnfinishedCardProps = { item: UnfinishedItem };

export function UnfinishedCard({ item }: UnfinishedCardProps) {
  const store = useStoreById(item.storeId);
  const { title, until } = WORDS[item.kind];
  const verb = item.answers + item.photos === 1 ? "is" : "are";
  const resume = () => router.navigate(`/inspections/${item.id}/run`);
  return (
    <ListCard
      tone="info"
      title={title}
      detail={store?.name}
      onPress={item.kind === "draft" ? resume : undefined}
    >
      <Text className="mt-1 text-sm text-gray-900">
        {`${unfinishedText([item])} ${verb} only on this device until ${until}.`}
      </Text>
    </ListCard>
  );
}
