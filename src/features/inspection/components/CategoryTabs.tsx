import { useEffect, useRef } from "react";
import type { ScrollView } from "react-native";
import { CATEGORY_NAMES, type Category, type Question } from "@/domain/template";
import { Chip, ChipRow } from "@/ui/Chip";
import { useRunCount, type Run } from "../hooks/useRunProgress";

/** How much of the tab before stays in view. */
const LEAD_IN = 64;

export interface CategoryGroup {
  category: Category;
  items: Question[];
}

type CategoryTabProps = CategoryGroup & {
  run: Run;
  selected: boolean;
  onPress: () => void;
  onPlaced: (x: number) => void;
};

function CategoryTab({ run, category, items, selected, onPress, onPlaced }: CategoryTabProps) {
  const answered = useRunCount(run, ({ answeredIn }) => answeredIn[category] ?? 0);
  const progress = answered === items.length ? "✓" : `${answered}/${items.length}`;
  return (
    <Chip
      role="tab"
      label={`${CATEGORY_NAMES[category].short} ${progress}`}
      selected={selected}
      onPress={onPress}
      onLayout={(event) => onPlaced(event.nativeEvent.layout.x)}
    />
  );
}

type CategoryTabsProps = {
  run: Run;
  groups: CategoryGroup[];
  selected: Category;
  onSelect: (category: Category) => void;
};

export function CategoryTabs({ run, groups, selected, onSelect }: CategoryTabsProps) {
  const scroller = useRef<ScrollView>(null);
  const places = useRef(new Map<Category, number>());
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, (places.current.get(selected) ?? 0) - LEAD_IN) });
  }, [selected]);
  return (
    <ChipRow label="Categories" role="tablist" scrolls scrollRef={scroller}>
      {groups.map((group) => (
        <CategoryTab
          key={group.category}
          {...group}
          run={run}
          selected={group.category === selected}
          onPress={() => onSelect(group.category)}
          onPlaced={(x) => places.current.set(group.category, x)}
        />
      ))}
    </ChipRow>
  );
}
