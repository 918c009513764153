import { useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { CATEGORY_NAMES, type Category, type TemplateItem } from "@/domain/template";
import { activeIn, itemOrderSchema, reorderTemplate } from "@/domain/templateEditing";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { callServer } from "@/services/callServer";
import { CardList } from "@/ui/CardList";
import { Hint } from "@/ui/Hint";
import { ListCard } from "@/ui/ListCard";
import { PickerSheet } from "@/ui/PickerSheet";
import { PushedScreen } from "@/ui/PushedScreen";
import { adminOnly } from "./adminOnly";
import { MoveButtons } from "./components/MoveButtons";
import { SaveFooter } from "./components/SaveFooter";
import { useEditForm } from "./hooks/useEditForm";
import { useRouteCategory } from "./hooks/useRouteCategory";
import { useTemplateItems } from "./hooks/useTemplateItems";

type OrderFormProps = { category: Category; items: TemplateItem[] };

function OrderForm({ category, items }: OrderFormProps) {
  const { control, saving } = useEditForm(
    itemOrderSchema,
    { itemIds: activeIn(category, items).map(({ id }) => id) },
    (edit) => callServer(reorderTemplate, { category, ...edit }),
    "Order saved",
  );
  const { value: itemIds, onChange } = useController({ control, name: "itemIds" }).field;
  const [liftedId, setLiftedId] = useState<string | null>(null);
  const texts = new Map(items.map(({ id, text }) => [id, text]));
  const rows = itemIds.map((id, index) => ({ id, label: `${index + 1}. ${texts.get(id)}` }));

  function move(from: number, to: number) {
    const moved = [...itemIds];
    moved.splice(to, 0, ...moved.splice(from, 1));
    onChange(moved);
  }
  return (
    <PushedScreen
      title={CATEGORY_NAMES[category].full}
      scrolls={false}
      footer={<SaveFooter label="Save order" saving={saving} />}
    >
      <View className="px-4 pt-4">
        <Hint>Use the arrows, or tap an item to move it further.</Hint>
      </View>
      <CardList
        data={rows}
        renderItem={({ item: { id, label }, index }) => (
          <ListCard
            title={label}
            onPress={() => setLiftedId(id)}
            tools={<MoveButtons name={label} index={index} count={rows.length} onMove={move} />}
          />
        )}
      />
      {liftedId && (
        <PickerSheet
          title="Move it to the place of"
          choices={rows}
          selectedIds={[liftedId]}
          onPick={(id) => move(itemIds.indexOf(liftedId), itemIds.indexOf(id))}
          onClose={() => setLiftedId(null)}
        />
      )}
    </PushedScreen>
  );
}

export const ItemOrderScreen = adminOnly(function OrderLoader() {
  const category = useRouteCategory();
  const { items, error } = useTemplateItems();
  if (!items) return <AwaitingScreen title={CATEGORY_NAMES[category].full} error={error} />;
  return <OrderForm category={category} items={items} />;
});
