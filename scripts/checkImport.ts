import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { sheetsInFile } from "@/domain/imports/fileFormats";
import { ITEM_SHAPE } from "@/domain/imports/itemImport";
import type { ImportShape } from "@/domain/imports/layout";
import { findTable, readRows, type Problem } from "@/domain/imports/readRows";
import { requireImportSize } from "@/domain/imports/sheet";
import { STORE_SHAPE } from "@/domain/imports/storeImport";

function report(rows: unknown[], problems: Problem[]) {
  console.log(JSON.stringify({ rows, problems }, null, 2));
  process.exitCode = problems.length > 0 ? 1 : 0;
}

async function check<Row>(shape: ImportShape<Row>, given: string) {
  // npm runs a script from the project's root, and says where it was called from.
  const file = path.resolve(process.env.INIT_CWD ?? "", given);
  try {
    requireImportSize((await stat(file)).size);
    const sheets = await sheetsInFile(shape, await readFile(file));
    const { rows, problems, obstacles } = readRows(shape, findTable(shape, sheets));
    const usable = rows.map(({ row }) => row);
    report(usable, [...obstacles, ...problems]);
  } catch (error) {
    report([], [{ line: 1, message: (error as Error).message }]);
  }
}

const [kind, file] = process.argv.slice(2);
if (file && kind === "stores") void check(STORE_SHAPE, file);
else if (file && kind === "items") void check(ITEM_SHAPE, file);
else {
  console.error("Usage: npm run --silent check-import -- stores|items FILE");
  process.exitCode = 2;
}
