import { CATEGORY_NAMES, type Category, type Question } from "@/domain/template";
import { Chip, ChipRow } from "@/ui/Chip";
import { useRunCount, type Run } from "../hooks/useRunProgress";

interface CategoryGroup {
  category: Category;
  items: Question[];
}

type CategoryTabProps = CategoryGroup & {
  run: Run;
  selected: boolean;
  onPress: () => void;
};

function CategoryTab({ run, category, items, selected, onPress }: CategoryTabProps) {
  const answered = useRunCount(run, ({ answeredIn }) => answeredIn[category] ?? 0);
  const progress = answered === items.length ? "✓" : `${answered}/${items.length}`;
  return (
    <Chip
      role="tab"
      label={`${CATEGORY_NAMES[category].short} ${progress}`}
      selected={selected}
      onPress={onPress}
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
  return (
    <ChipRow label="Categories" role="tablist" scrolls>
      {groups.map((group) => (
        <CategoryTab
          key={group.category}
          {...group}
          run={run}
          selected={group.category === selected}
          onPress={() => onSelect(group.category)}
        />
      ))}
    </ChipRow>
  );
}
