import dayjs from "dayjs";
import type { CsvCell } from "@/domain/csv";
import { AppError } from "@/domain/errors";
import type { ImportShape } from "@/domain/imports/layout";
import { requireImportSize, type Sheet } from "@/domain/imports/sheet";
import { SCRIPT_WAIT, within } from "@/lib/deadline";
import { deviceFiles } from "@/lib/deviceFiles";
import { fileExchange } from "@/lib/fileExchange";

export interface Spreadsheet {
  name: string;
  sheets: Sheet[];
}

/** On the web the parsers are a script of their own, fetched when first needed. */
const fileFormats = () =>
  within(SCRIPT_WAIT, import("@/domain/imports/fileFormats")).catch((cause: unknown) => {
    throw new AppError("offline", { cause });
  });

/** Null if the person cancels. */
export async function pickSpreadsheet<Row>(shape: ImportShape<Row>): Promise<Spreadsheet | null> {
  const file = await fileExchange.pick();
  if (!file) return null;
  try {
    requireImportSize(file.size);
    const { sheetsInFile } = await fileFormats();
    return { name: file.name, sheets: await sheetsInFile(shape, await file.bytes()) };
  } finally {
    deviceFiles.dropTemporary(file.uri);
  }
}

export async function pastedSpreadsheet<Row>(shape: ImportShape<Row>, text: string) {
  const { sheetsInText } = await fileFormats();
  return { name: "Pasted rows", sheets: sheetsInText(shape, text) };
}

/** Shares or downloads the rows as linewalk-<subject>-<today>.csv. */
export async function shareCsv(subject: string, rows: CsvCell[][]): Promise<void> {
  const { csvText } = await fileFormats();
  const name = `linewalk-${subject.replace(/\W+/g, "-")}-${dayjs().format("YYYY-MM-DD")}.csv`;
  await fileExchange.share({ name, mimeType: "text/csv", text: csvText(rows) });
}
