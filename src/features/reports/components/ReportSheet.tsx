import { LONGEST_RANGE } from "@/domain/reportFilter";
import { RANKINGS } from "@/domain/reports/ranking";
import type { Store } from "@/domain/store";
import { CATEGORIES, CATEGORY_NAMES } from "@/domain/template";
import { compareNames } from "@/domain/wording";
import { storeChoice } from "@/features/stores/storeChoice";
import { PickerSheet, type Choice } from "@/ui/PickerSheet";
import { changeFilter } from "../changeFilter";
import { RANKED } from "../figures";
import type { ReportLoad } from "../hooks/useReport";
import { ExportSheet } from "./ExportSheet";
import { RangeSheet } from "./RangeSheet";

export type SheetName = "range" | "store" | "category" | "sort" | "export";

/** An archived store keeps its history, so it can be chosen too. */
function storeChoices(stores: readonly Store[]): Choice[] {
  return [...stores]
    .sort((a, b) => Number(a.archived) - Number(b.archived) || compareNames(a.name, b.name))
    .map(storeChoice);
}

type ReportSheetProps = { name: SheetName; load: ReportLoad; scope: string; onClose: () => void };

export function ReportSheet({ name, load, scope, onClose }: ReportSheetProps) {
  const { filter, range, today, allStores } = load;
  if (name === "range")
    return (
      <RangeSheet
        range={range}
        today={today}
        hint={`Up to ${LONGEST_RANGE} days, compared with as many days just before them.`}
        submitLabel="Show report"
        onChoose={(chosen) => changeFilter({ ...chosen, days: undefined })}
        onClose={onClose}
      />
    );
  if (name === "export") return <ExportSheet load={load} scope={scope} onClose={onClose} />;
  const picker = {
    store: {
      title: "Store",
      choices: [{ id: "", label: "All stores" }, ...storeChoices(allStores)],
    },
    category: {
      title: "Category",
      choices: [
        { id: "", label: "Overall" },
        ...CATEGORIES.map((id) => ({ id, label: CATEGORY_NAMES[id].full })),
      ],
    },
    sort: { title: "Sort by", choices: RANKINGS.map((id) => ({ id, label: RANKED[id].label })) },
  }[name];
  return (
    <PickerSheet
      {...picker}
      selectedIds={[filter[name] ?? ""]}
      onPick={(id) => changeFilter({ [name]: id || undefined })}
      onClose={onClose}
    />
  );
}
