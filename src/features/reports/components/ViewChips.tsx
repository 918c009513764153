import { REPORT_VIEWS, type ReportFilter } from "@/domain/reportFilter";
import { grouped } from "@/domain/wording";
import { Chip, ChipRow } from "@/ui/Chip";
import { changeFilter } from "../changeFilter";
import { VIEWS } from "../tables";

type ViewChipsProps = { chosen: ReportFilter["view"]; atRisk: number };

export function ViewChips({ chosen, atRisk }: ViewChipsProps) {
  return (
    <ChipRow label="Report" role="tablist" scrolls>
      {REPORT_VIEWS.map((view) => (
        <Chip
          key={view}
          role="tab"
          label={VIEWS[view].name + (view === "risk" && atRisk > 0 ? ` · ${grouped(atRisk)}` : "")}
          selected={view === chosen}
          onPress={() => changeFilter({ view })}
        />
      ))}
    </ChipRow>
  );
}
