import Download from "lucide-react-native/icons/download";
import FileUp from "lucide-react-native/icons/file-up";
import type { CsvCell } from "@/domain/csv";
import { IMPORT_LIMIT } from "@/domain/imports/sheet";
import { useTask } from "@/hooks/useTask";
import { shareCsv } from "@/services/spreadsheets";
import { Button } from "@/ui/Button";
import { Hint } from "@/ui/Hint";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";
import { Section } from "@/ui/Section";
import { TextField } from "@/ui/TextField";
import type { ImportSource } from "../hooks/useImportSource";

export interface ImportWords {
  title: string;
  noun: "store" | "item";
  /** Which columns a file should have. */
  advice: string;
  example: string;
}

const PASTE_BOX = { height: 140, textAlignVertical: "top" } as const;

type SourceFormProps<Row> = {
  words: ImportWords;
  source: ImportSource<Row>;
  exported: () => Promise<CsvCell[][]>;
};

export function SourceForm<Row>({ words, source, exported }: SourceFormProps<Row>) {
  const { pasted, setPasted, picking, pasting } = source;
  const plural = `${words.noun}s`;
  const exporting = useTask(async () => shareCsv(plural, await exported()));
  const hasPasted = pasted.trim() !== "";
  return (
    <PushedScreen
      title={words.title}
      footer={
        hasPasted && (
          <Button label="Preview pasted rows" busy={pasting.busy} onPress={pasting.run} />
        )
      }
    >
      <Section title="From a spreadsheet">
        <Hint>{words.advice} You will see a preview before anything is saved.</Hint>
        <Button
          variant={hasPasted ? "secondary" : "primary"}
          icon={FileUp}
          label="Choose a CSV or Excel file"
          busy={picking.busy}
          onPress={picking.run}
        />
        {picking.error ? <Notice message={picking.error.message} /> : <Hint>{IMPORT_LIMIT}</Hint>}
      </Section>
      <TextField
        label="Or paste rows, with their header"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={PASTE_BOX}
        placeholder={words.example}
        value={pasted}
        onChangeText={setPasted}
        error={pasting.error?.message}
      />
      <Section title="Export">
        <Hint>Get your {plural} as a CSV file that you can edit and import again.</Hint>
        <Button
          variant="secondary"
          icon={Download}
          label={`Export ${plural}`}
          busy={exporting.busy}
          onPress={exporting.run}
        />
      </Section>
    </PushedScreen>
  );
}
