import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState } from "react";
import { View } from "react-native";
import { CATEGORIES, type Category, type Question, type TemplateVersion } from "@/domain/template";
import { InspectionTimings } from "@/features/timers/components/InspectionTimings";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useStoreById } from "@/stores/chain";
import { draftById } from "@/stores/useDraftsStore";
import { CardList } from "@/ui/CardList";
import { PushedScreen } from "@/ui/PushedScreen";
import { useLastFails } from "../hooks/useLastFails";
import { CategoryTabs } from "./CategoryTabs";
import { ItemRow } from "./ItemRow";
import { RunFooter } from "./RunFooter";
import { RunningScore } from "./RunningScore";

interface Place {
  category: Category;
  /** The row that the tab opens at. */
  index?: number;
  pointedId?: string;
}

type InspectionFormProps = { draftId: string; storeId: string; template: TemplateVersion };

export function InspectionForm({ draftId, storeId, template }: InspectionFormProps) {
  const store = useStoreById(storeId);
  const { zone } = useStoreClock(storeId);
  const lastFails = useLastFails(storeId, zone);
  const list = useRef<FlashListRef<Question>>(null);
  const run = { draftId, items: template.items };
  const itemsIn = (category: Category) =>
    template.items.filter((item) => item.category === category);
  const groups = CATEGORIES.map((category) => ({ category, items: itemsIn(category) })).filter(
    ({ items }) => items.length > 0,
  );
  const [place, setPlace] = useState<Place>(() => {
    const answers = draftById(draftId)?.answers;
    const unfinished = groups.find(({ items }) =>
      items.some((item) => item.required && !answers?.[item.id]?.result),
    );
    return { category: (unfinished ?? groups[0])?.category ?? "guest" };
  });

  function jump(candidates: Question[], point: boolean) {
    const stepsAhead = ({ category }: Question) =>
      (CATEGORIES.indexOf(category) - CATEGORIES.indexOf(place.category) + CATEGORIES.length) %
      CATEGORIES.length;
    const [target] = [...candidates].sort((a, b) => stepsAhead(a) - stepsAhead(b));
    if (!target) return;
    const index = itemsIn(target.category).indexOf(target);
    const pointedId = point ? target.id : undefined;
    if (target.category !== place.category)
      return setPlace({ category: target.category, index: index || undefined, pointedId });
    setPlace({ ...place, pointedId });
    void list.current?.scrollToIndex({ index, animated: true, viewPosition: 0.1 });
  }

  return (
    <PushedScreen
      title={store?.name ?? "Inspection"}
      scrolls={false}
      footer={<RunFooter draftId={draftId} template={template} zone={zone} onJump={jump} />}
    >
      <View className="gap-3 border-b border-gray-200 px-4 py-3">
        <RunningScore {...run} />
        <CategoryTabs
          run={run}
          groups={groups}
          selected={place.category}
          onSelect={(category) => setPlace({ category })}
        />
      </View>
      <CardList
        key={place.category}
        ref={list}
        data={itemsIn(place.category)}
        initialScrollIndex={place.index}
        ListHeaderComponent={
          place.category === "speed" ? (
            <View className="pb-4">
              <InspectionTimings underWay inspectionId={draftId} storeId={storeId} />
            </View>
          ) : null
        }
        renderItem={({ item }) => (
          <ItemRow
            draftId={draftId}
            item={item}
            lastFail={lastFails.get(item.id)}
            pointedAt={item.id === place.pointedId}
          />
        )}
      />
    </PushedScreen>
  );
}
