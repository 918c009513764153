import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { CsvCell } from "@/domain/csv";
import type { PreviewEntry } from "@/domain/imports/preview";
import { counted, grouped } from "@/domain/wording";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useTask } from "@/hooks/useTask";
import { announce } from "@/ui/announce";
import { Button } from "@/ui/Button";
import { Hint } from "@/ui/Hint";
import { Notice } from "@/ui/Notice";
import { ProgressBar } from "@/ui/ProgressBar";
import { PushedScreen } from "@/ui/PushedScreen";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import type { ImportSource } from "../hooks/useImportSource";
import { ColumnMatch } from "./ColumnMatch";
import { OutcomeList, withOutcome } from "./OutcomeList";
import { SourceForm, type ImportWords } from "./SourceForm";

type ImportFlowProps<Row> = {
  words: ImportWords;
  source: ImportSource<Row>;
  /** Stands in until what the rows are compared with has arrived. */
  awaiting: ReactNode;
  exported: () => Promise<CsvCell[][]>;
  plan: { entries: PreviewEntry[]; reorders?: boolean };
  /** Why the import cannot start. */
  hindrance?: string | null;
  /** The choices that this kind of import offers. */
  children: ReactNode;
  confirm?: () => Promise<boolean>;
  save: (onProgress: (saved: number) => void) => Promise<unknown>;
};

/** Choose rows, preview them, watch them save, and see what was done. */
export function ImportFlow<Row>(props: ImportFlowProps<Row>) {
  const { words, source, awaiting, exported, plan, hindrance, children, confirm, save } = props;
  const { title, noun } = words;
  const { spreadsheet, reading } = source;
  const usable = reading.rows.length > 0;
  const refused = withOutcome(plan.entries, "refused");
  const entries = usable ? plan.entries : refused;
  const writes = withOutcome(entries, "added", "changed").length;

  const [progress, setProgress] = useState<{ saved: number; total: number } | null>(null);
  const [done, setDone] = useState<PreviewEntry[] | null>(null);
  const [tried, setTried] = useState<typeof spreadsheet>(null);
  const leave = useLeaveGuard(!done && (spreadsheet !== null || source.pasted.trim() !== ""));
  const importing = useTask(async () => {
    if (confirm && !(await confirm())) return;
    const report = (saved: number) => setProgress({ saved, total: writes });
    setTried(spreadsheet);
    report(0);
    await save(report).finally(() => setProgress(null));
    setDone(entries);
    announce("Import complete");
  }, "inline");

  if (done) {
    const left = withOutcome(done, "refused").length;
    const advice = ` Correct the ${counted(left, "refused row")} and import again; nothing is added twice.`;
    return (
      <PushedScreen title={title} scrolls={false} footer={<Button label="Done" onPress={leave} />}>
        <OutcomeList key="done" entries={done}>
          <Notice tone={left ? "warn" : "good"} message={`Import complete.${left ? advice : ""}`} />
        </OutcomeList>
      </PushedScreen>
    );
  }
  if (progress) {
    const { saved, total } = progress;
    return (
      <PushedScreen
        title={title}
        footer={<Button busy label="Importing" onPress={importing.run} />}
      >
        <View className="grow justify-center gap-3">
          <Text role="status" className="text-xl font-bold text-gray-900">
            {total > 0 ? `${grouped(saved)} of ${counted(total, noun)} saved` : "Saving"}
          </Text>
          <ProgressBar label="Import progress" percent={(100 * saved) / Math.max(total, 1)} />
          <Hint>Keep Linewalk open. If this is interrupted, import the same rows again.</Hint>
        </View>
      </PushedScreen>
    );
  }
  if (awaiting) return awaiting;
  if (!spreadsheet) return <SourceForm words={words} source={source} exported={exported} />;

  const changes = writes > 0 || (usable && plan.reorders);
  const idle = usable && refused.length === 0 ? "Nothing to change" : "Nothing to import";
  const action = writes > 0 ? `Import ${counted(writes, noun)}` : "Apply this list";
  const failure = tried === spreadsheet ? importing.error : null;
  const footer = (
    <>
      <Notice
        message={reading.obstacles[0]?.message ?? (usable ? hindrance : null) ?? failure?.message}
      />
      {changes && refused.length > 0 && (
        <Hint>{counted(refused.length, "refused row")} will be left out.</Hint>
      )}
      <Button
        label={changes ? action : idle}
        disabled={!changes || Boolean(hindrance)}
        onPress={importing.run}
      />
    </>
  );
  return (
    <PushedScreen title={title} scrolls={false} footer={footer}>
      <OutcomeList entries={entries}>
        <Section title={spreadsheet.name} link={{ label: "Change", onPress: source.close }}>
          <Hint>This is a preview. Nothing is saved until you import.</Hint>
          <ColumnMatch source={source} />
        </Section>
        {usable && children}
      </OutcomeList>
    </PushedScreen>
  );
}
