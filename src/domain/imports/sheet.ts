import { AppError } from "../errors";
import { LIMITS } from "../limits";
import { grouped } from "../wording";

export type Cell = string | Date;

export interface SheetRow {
  /** Where it begins in the file, from 1. */
  line: number;
  cells: Cell[];
  /** Why its cells could not be told apart. */
  fault?: string;
}

/** A table, less its empty rows. Only a workbook's sheets have names. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

/** The header is looked for among this many rows. */
export const TOP_ROWS = 30;

export const IMPORT_LIMIT = `An import can have up to ${LIMITS.importBytes / 2 ** 20} MB and ${grouped(LIMITS.importRows)} rows.`;

export function tooLarge(cause: string): AppError {
  return new AppError("over-limit", { message: `${cause} ${IMPORT_LIMIT}` });
}

export function requireImportSize(bytes: number): void {
  if (bytes > LIMITS.importBytes) throw tooLarge("This is too large.");
}

/** Text as it looks: accents joined, spaces single, and nothing invisible. */
export function tidy(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\0\u00AD\u200B\u200E\u200F\uFEFF]/g, "")
    .replace(/\s+/g, " ")
    .trim();
}

/** Empty, or only a ruled line. */
export function isBlank(cell: Cell): boolean {
  return typeof cell === "string" && /^[\s\0\x1A\u200B`=_-]*$/.test(cell);
}
