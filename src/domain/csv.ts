import Papa from "papaparse";

export type CsvCell = string | number | null;

// Text that already begins with the guarding apostrophe gets another, so that reading can drop one.
const FORMULA = /^'*[=+\-@\t\r]/;
/** Without it, Excel takes UTF-8 for the computer's own code page. */
const BYTE_ORDER_MARK = "\uFEFF";

/** A file for a spreadsheet. Pass figures as numbers: text that could be a formula is guarded. */
export function csvText(rows: CsvCell[][]): string {
  const quotes = (cell: CsvCell) => typeof cell === "string" && /[;\t]/.test(cell);
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA, quotes })}\r\n`;
}
