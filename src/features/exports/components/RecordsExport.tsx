import { useState } from "react";
import { View } from "react-native";
import type { Store } from "@/domain/store";
import { RECORD_SOURCES } from "@/services/exports/recordSources";
import { exportRecords } from "@/stores/exporting";
import { Chip, ChipRow } from "@/ui/Chip";
import { ExportButton } from "./ExportButton";

type RecordsExportProps = { stores: readonly Store[]; from: string; to: string };

/** One kind of record as CSV, for these stores and store-local days. */
export function RecordsExport({ stores, from, to }: RecordsExportProps) {
  const [source, setSource] = useState(RECORD_SOURCES[0]);
  return (
    <View className="gap-4">
      <ChipRow label="Kind of record">
        {RECORD_SOURCES.map((each) => (
          <Chip
            key={each.label}
            label={each.label}
            selected={each === source}
            onPress={() => setSource(each)}
          />
        ))}
      </ChipRow>
      <ExportButton
        // Another choice ends the last one's export, and clears its message.
        key={[source.label, from, to, ...stores.map(({ id }) => id)].join()}
        label={`Export ${source.label.toLowerCase()} as CSV`}
        work={(report) => exportRecords({ source, stores, from, to }, report)}
      />
    </View>
  );
}
