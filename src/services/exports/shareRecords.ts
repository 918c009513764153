import { chunk } from "es-toolkit/array";
import type { CsvCell } from "@/domain/csv";
import { AppError } from "@/domain/errors";
import { requireExportSize, type ReportProgress } from "@/domain/exports/exportJob";
import { LIMITS } from "@/domain/limits";
import type { Store } from "@/domain/store";
import { compareNames } from "@/domain/wording";
import { MAX_DISJUNCTIONS } from "../recordQuery";
import { shareCsv } from "../spreadsheets";
import type { RecordSource } from "./recordSources";

export interface RecordsRequest {
  source: RecordSource;
  stores: readonly Store[];
  from: string;
  to: string;
}

/** Counts first, so that too much is refused before any of it is read. */
export async function shareRecords(
  { source, stores, from, to }: RecordsRequest,
  { orgId, nameOf }: { orgId: string; nameOf: (userId: string) => string },
  report: ReportProgress,
): Promise<void> {
  const daysOf = (some: readonly Store[]) => ({
    orgId,
    storeIds: some.map(({ id }) => id),
    from,
    to,
  });
  const total = await source.count(daysOf(stores), LIMITS.exportRecords + 1);
  requireExportSize(total, "records");

  let done = 0;
  function advance(count: number) {
    done += count;
    report({ done, total: Math.max(done, total), unit: "records" });
  }
  advance(0);
  const byName = [...stores].sort((a, b) => compareNames(a.name, b.name));
  let rows: CsvCell[][] = [];
  // One query's worth of stores at a time, so that cancelling spares the rest.
  for (const group of chunk(byName, MAX_DISJUNCTIONS)) {
    const cellsOf = await source.read(daysOf(group), advance);
    rows = rows.concat(group.flatMap((store) => cellsOf(store, nameOf)));
  }

  const subject = source.label.toLowerCase();
  if (rows.length === 0) {
    const message = `No ${subject} in these days, so there is nothing to export.`;
    throw new AppError("invalid-input", { message });
  }
  await shareCsv(`${subject} ${from} to ${to} as of`, [source.headings, ...rows]);
}
