import Download from "lucide-react-native/icons/download";
import { ScrollView } from "react-native";
import { REPORT_CSV } from "@/domain/reportCsv";
import { rangeText, REPORT_VIEWS, type ReportView } from "@/domain/reportFilter";
import { namesItems } from "@/domain/reportRows";
import { RecordsExport } from "@/features/exports/components/RecordsExport";
import { useTask } from "@/hooks/useTask";
import { shareCsv } from "@/services/spreadsheets";
import { everyName } from "@/stores/exporting";
import { Button } from "@/ui/Button";
import { ButtonGrid } from "@/ui/ButtonGrid";
import { Hint } from "@/ui/Hint";
import { LoadNotice } from "@/ui/LoadNotice";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { Unavailable } from "@/ui/Unavailable";
import type { ReportLoad } from "../hooks/useReport";
import { useReportNames } from "../hooks/useReportNames";
import { VIEWS } from "../tables";

type ExportSheetProps = { load: ReportLoad; scope: string; onClose: () => void };

export function ExportSheet({ load, scope, onClose }: ExportSheetProps) {
  const { report, filter, range, today } = load;
  const names = useReportNames(report);
  const exporting = useTask(async (view: ReportView) => {
    if (!report) return;
    const subject = `${VIEWS[view].name.toLowerCase()} ${range.from} to ${range.to} made`;
    const person = view === "people" ? await everyName() : names.person;
    await shareCsv(subject, REPORT_CSV[view](report, filter, { ...names, person }));
  }, "inline");
  return (
    <Sheet title="Export as CSV" onClose={onClose}>
      {report ? (
        <ScrollView contentContainerClassName="gap-4 p-4 pt-0">
          <Hint>{`${scope} · ${rangeText(range, today)}`}</Hint>
          <Section title="Tables">
            <ButtonGrid>
              {REPORT_VIEWS.map((view) => (
                <Button
                  key={view}
                  variant="secondary"
                  icon={Download}
                  label={VIEWS[view].name}
                  disabled={namesItems(view) && !names.ready}
                  onPress={() => exporting.run(view)}
                />
              ))}
            </ButtonGrid>
            <LoadNotice error={names.error} />
            <Notice message={exporting.error?.message} />
          </Section>
          <Section title="Records">
            <RecordsExport stores={load.stores} {...range} />
          </Section>
        </ScrollView>
      ) : (
        <Unavailable error={load.error} />
      )}
    </Sheet>
  );
}
