import { sortBy } from "es-toolkit/array";
import { router } from "expo-router";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { View } from "react-native";
import { CATEGORIES, CATEGORY_NAMES, type Category } from "@/domain/template";
import { activeIn } from "@/domain/templateEditing";
import { grouped } from "@/domain/wording";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/CardList";
import { Chip, ChipRow } from "@/ui/Chip";
import { EmptyState } from "@/ui/EmptyState";
import { PushedScreen } from "@/ui/PushedScreen";
import { hasEveryWord, SearchField } from "@/ui/SearchField";
import { adminOnly } from "./adminOnly";
import { ImportLink } from "./components/ImportLink";
import { TemplateItemCard } from "./components/TemplateItemCard";
import { useTemplateItems } from "./hooks/useTemplateItems";

const TITLE = "Inspection template";

function Template() {
  const { items, error } = useTemplateItems();
  const [category, setCategory] = useState<Category>(CATEGORIES[0]);
  const [search, setSearch] = useState("");
  if (!items) return <AwaitingScreen title={TITLE} error={error} />;

  const searching = search.trim() !== "";
  const shown = sortBy(
    items.filter((item) =>
      searching ? hasEveryWord(item.text, search) : item.category === category,
    ),
    [({ active }) => Number(!active)],
  );
  const footer = (
    <>
      <ImportLink href="/import/items" />
      <View className="flex-row flex-wrap gap-2">
        {!searching && activeIn(category, items).length > 1 && (
          <Button
            variant="secondary"
            icon={ArrowUpDown}
            label="Reorder"
            onPress={() => router.navigate(`/settings/template/${category}/order`)}
          />
        )}
        <Button
          icon={Plus}
          label="Add item"
          className="shrink grow basis-32"
          onPress={() => router.navigate(`/settings/template/${category}/new`)}
        />
      </View>
    </>
  );
  return (
    <PushedScreen title={TITLE} scrolls={false} footer={footer}>
      <View className="gap-3 px-4 pb-2 pt-4">
        <SearchField label="Search all items" value={search} onChange={setSearch} />
        {!searching && (
          <ChipRow label="Categories" role="tablist" scrolls>
            {CATEGORIES.map((each) => (
              <Chip
                key={each}
                role="tab"
                label={`${CATEGORY_NAMES[each].short} · ${grouped(activeIn(each, items).length)}`}
                selected={each === category}
                onPress={() => setCategory(each)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      <CardList
        key={searching ? "found" : category}
        data={shown}
        renderItem={({ item }) => <TemplateItemCard item={item} showCategory={searching} />}
        ListEmptyComponent={
          <EmptyState
            icon={ClipboardList}
            title={searching ? "No item matches" : "No items here"}
            message={
              searching
                ? "Try fewer words, or add it."
                : `Add the first thing to check under ${CATEGORY_NAMES[category].full}.`
            }
          />
        }
      />
    </PushedScreen>
  );
}

export const TemplateScreen = adminOnly(Template);
