import { router } from "expo-router";
import { CATEGORY_NAMES, type TemplateItem } from "@/domain/template";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";

type TemplateItemCardProps = { item: TemplateItem; showCategory: boolean };

export function TemplateItemCard({ item, showCategory }: TemplateItemCardProps) {
  const facts = [
    showCategory && CATEGORY_NAMES[item.category].full,
    `Weight ${item.weight}`,
    item.required ? "Required" : "Optional",
  ];
  const critical = item.critical ? <Pill label="Critical" tone="bad" /> : undefined;
  return (
    <ListCard
      title={item.text}
      detail={facts.filter(Boolean).join(" · ")}
      trailing={item.active ? critical : <Pill label="Inactive" />}
      onPress={() => router.navigate(`/settings/template/items/${item.id}`)}
    />
  );
}
