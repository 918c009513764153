import { useState } from "react";
import type { ImportShape } from "@/domain/imports/layout";
import { findTable, readRows } from "@/domain/imports/readRows";
import { useTask } from "@/hooks/useTask";
import { pastedSpreadsheet, pickSpreadsheet, type Spreadsheet } from "@/services/spreadsheets";

export type ImportSource<Row> = ReturnType<typeof useImportSource<Row>>;

/** The file or pasted rows being imported, how their columns are matched, and what that reads as. */
export function useImportSource<Row>(shape: ImportShape<Row>) {
  const [pasted, setPasted] = useState("");
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet | null>(null);
  const [table, setTable] = useState(() => findTable(shape, []));

  function open(next: Spreadsheet | null) {
    setSpreadsheet(next);
    setTable(findTable(shape, next?.sheets ?? []));
  }
  const picking = useTask(async () => open(await pickSpreadsheet(shape)), "inline");
  const pasting = useTask(async () => open(await pastedSpreadsheet(shape, pasted)), "inline");
  const reading = readRows(shape, table);
  return {
    shape,
    pasted,
    setPasted,
    picking,
    pasting,
    spreadsheet,
    table,
    setTable,
    reading,
    close: () => open(null),
  };
}
