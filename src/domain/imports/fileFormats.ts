import { AppError } from "../errors";
import { delimitedSheet } from "./delimitedText";
import type { ImportShape } from "./layout";
import { requireImportSize, type Sheet } from "./sheet";
import { workbookSheets } from "./workbook";

// Everything that needs a parser is reached through this module, which the app loads on demand.
export { csvText } from "../csv";

const isZip = (bytes: Uint8Array) => String.fromCharCode(...bytes.slice(0, 4)) === "PK\x03\x04";
/** How UTF-16, an old .xls and other binary files look when read as UTF-8. */
const NOT_TEXT = /^\uFFFD{2}|\0.\0.\0/;

function unreadable(what: string, cause?: unknown): AppError {
  const message = `${what} Save it as "CSV UTF-8", or as .xlsx with no password.`;
  return new AppError("invalid-input", { message, cause });
}

export function sheetsInText<Row>(shape: ImportShape<Row>, text: string): Sheet[] {
  requireImportSize(text.length);
  if (NOT_TEXT.test(text)) throw unreadable("This file's format or text encoding cannot be read.");
  return [delimitedSheet(shape, text)];
}

export async function sheetsInFile<Row>(shape: ImportShape<Row>, bytes: Uint8Array) {
  requireImportSize(bytes.length);
  if (!isZip(bytes)) return sheetsInText(shape, new TextDecoder().decode(bytes));
  return workbookSheets(bytes).catch((cause: unknown) => {
    if (cause instanceof AppError) throw cause;
    throw unreadable("This file is damaged, or is not an Excel workbook.", cause);
  });
}
