import { useRef } from "react";
import type { ScrollView } from "react-native";
import { REPORT_VIEWS, type ReportFilter } from "@/domain/reportFilter";
import { grouped } from "@/domain/wording";
import { Chip, ChipRow } from "@/ui/Chip";
import { changeFilter } from "../changeFilter";
import { VIEWS } from "../tables";

/** How much stays in sight to the left of a view that a link opened. */
const LEAD_IN = 120;

type ViewChipsProps = { chosen: ReportFilter["view"]; atRisk: number };

export function ViewChips({ chosen, atRisk }: ViewChipsProps) {
  const row = useRef<ScrollView>(null);
  return (
    <ChipRow label="Report" role="tablist" scrolls scrollRef={row}>
      {REPORT_VIEWS.map((view) => (
        <Chip
          key={view}
          role="tab"
          label={VIEWS[view].name + (view === "risk" && atRisk > 0 ? ` · ${grouped(atRisk)}` : "")}
          selected={view === chosen}
          onPress={() => changeFilter({ view })}
          onLayout={({ nativeEvent: { layout } }) =>
            view === chosen &&
            row.current?.scrollTo({ x: Math.max(0, layout.x - LEAD_IN), animated: false })
          }
        />
      ))}
    </ChipRow>
  );
}
