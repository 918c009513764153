import { useState } from "react";
import {
  importItems,
  ITEM_SHAPE,
  itemsTable,
  planItems,
  type ItemChoices,
} from "@/domain/imports/itemImport";
import { CATEGORIES, CATEGORY_NAMES, templateSizeProblem, type Category } from "@/domain/template";
import { counted } from "@/domain/wording";
import { adminOnly } from "@/features/settings/adminOnly";
import { useTemplateItems } from "@/features/settings/hooks/useTemplateItems";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { callServer } from "@/services/callServer";
import { Chip, ChipRow } from "@/ui/Chip";
import { ChoiceField } from "@/ui/ChoiceField";
import { ask } from "@/ui/Dialog";
import { Hint } from "@/ui/Hint";
import { ImportFlow } from "./components/ImportFlow";
import { withOutcome } from "./components/OutcomeList";
import type { ImportWords } from "./components/SourceForm";
import { useImportSource } from "./hooks/useImportSource";

const WORDS: ImportWords = {
  title: "Import items",
  noun: "item",
  advice:
    "Each row needs a question, and can have a category, a weight from 1 to 5, and yes or no for required and critical. Other columns are ignored.",
  example: "Category, Question, Weight\nCleanliness, Floors are dry, 2",
};

const MODES = [
  { mode: "add", label: "Add", effect: "Your other items stay as they are." },
  {
    mode: "replace",
    label: "Replace",
    effect: "Inspections will ask only these items, in this order. The others become inactive.",
  },
] as const;
const CATEGORY_CHOICES = CATEGORIES.map((id) => ({ id, label: CATEGORY_NAMES[id].full }));
const WEIGHT_CHOICES = ["1", "2", "3", "4", "5"].map((id) => ({ id, label: id }));

function ItemImport() {
  const source = useImportSource(ITEM_SHAPE);
  const { items, error } = useTemplateItems();
  const [choices, setChoices] = useState<ItemChoices>({
    mode: "add",
    category: "operations",
    weight: 1,
  });
  const { columns } = source.table;
  const plan = planItems(source.reading, items ?? [], choices);
  const adds = withOutcome(plan.entries, "added").length > 0;
  const retired = withOutcome(plan.entries, "retired").length;

  async function confirm() {
    if (retired === 0) return true;
    const caution = source.reading.problems.length > 0 ? ", even if its row was only refused" : "";
    return ask({
      title: `Make ${counted(retired, "item")} inactive?`,
      message: `New inspections will not ask an item that this import leaves out${caution}. Past inspections and drafts keep their items.`,
      confirmLabel: "Replace",
      destructive: true,
    });
  }

  return (
    <ImportFlow
      words={WORDS}
      source={source}
      awaiting={!items && <AwaitingScreen title={WORDS.title} error={error} />}
      exported={async () => itemsTable(items ?? [])}
      plan={plan}
      hindrance={templateSizeProblem(plan.activeItems)?.message}
      confirm={confirm}
      save={() => callServer(importItems, { ...choices, rows: plan.toSave })}
    >
      <ChipRow label="Add to the template, or replace it">
        {MODES.map(({ mode, label }) => (
          <Chip
            key={mode}
            label={label}
            selected={mode === choices.mode}
            onPress={() => setChoices({ ...choices, mode })}
          />
        ))}
      </ChipRow>
      <Hint>{MODES.find(({ mode }) => mode === choices.mode)?.effect}</Hint>
      {adds && columns.category.length === 0 && (
        <ChoiceField
          label="Category for new items"
          choices={CATEGORY_CHOICES}
          value={choices.category}
          onChange={(id) => setChoices({ ...choices, category: id as Category })}
        />
      )}
      {adds && columns.weight.length === 0 && (
        <ChoiceField
          label="Weight for new items"
          choices={WEIGHT_CHOICES}
          value={String(choices.weight)}
          onChange={(id) => setChoices({ ...choices, weight: Number(id) })}
        />
      )}
    </ImportFlow>
  );
}

export const ItemImportScreen = adminOnly(ItemImport);
