import { maxBy } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import {
  fieldsFound,
  fieldsOf,
  findLayout,
  type Field,
  type ImportShape,
  type Layout,
} from "./layout";
import { LIMITS } from "../limits";
import { isBlank, tidy, tooLarge, type Cell, type Sheet, type SheetRow } from "./sheet";

export interface Problem {
  line: number;
  message: string;
}

export interface Reading<Row> {
  rows: { line: number; row: Row }[];
  /** Why single rows are refused. */
  problems: Problem[];
  /** Why no row could be read at all. */
  obstacles: Problem[];
}

/** A sheet, and how to read it. */
export interface Table<Row> extends Layout<Row> {
  sheet: Sheet;
}

const DAMAGE: [sign: RegExp, cause: string][] = [
  [/\uFFFD/, 'The file\'s encoding is not UTF-8. Save it as "CSV UTF-8" or as .xlsx.'],
  [
    /[ÂÃ][\u0080-\u00BF]|Ã[€‚ƒ„†‡ˆ‰Š‘“–˜šœŸ]|â€|([ÐÑ][\u0080-\u00BF]){2}/,
    "Its accents were garbled by a wrong text encoding. Type them again.",
  ],
  [/^#(N\/A|NAME\?|[A-Z/0]+!|#{2,})$/, "It is a spreadsheet's error. Put the value in its place."],
  [/[\x01-\x08\x0E-\x1F\x7F]/, "It holds control characters. Type it again."],
];

/** Undoes the two ways in which a file keeps a spreadsheet from calculating a cell. */
const unguarded = (text: string) =>
  text.replace(/^="([\w-]*)"$/, "$1").replace(/^'(?='*[=+\-@])/, "");

function readCell({ label, cell: schema }: Field, cell: Cell): { value?: unknown; fault?: string } {
  if (cell instanceof Date)
    return { fault: `${label} is a date. Format its column as text, and type it again.` };
  const text = unguarded(tidy(cell));
  const { data, error } = schema.safeParse(text);
  const cause = DAMAGE.find(([sign]) => sign.test(cell))?.[1] ?? error?.issues[0]?.message;
  if (!cause) return { value: data };
  const quoted = text.length > 40 ? `"${text.slice(0, 40)}…"` : `"${text}"`;
  return { fault: `${label} ${text ? `${quoted} cannot be used` : "is empty"}. ${cause}` };
}

function rowFault({ cells, fault }: SheetRow, shifted: boolean, last: boolean): string | undefined {
  if (fault) return fault;
  if (shifted)
    return "This line has more cells than the table has columns. Remove a stray comma or semicolon, or put quotation marks around text that holds one.";
  const filled = cells.filter((cell) => !isBlank(cell));
  if (last && filled.length <= 2 && /^(grand )?totals?:?$/i.test(tidy(String(filled[0]))))
    return "This line looks like a total. Remove it from the file.";
}

function obstaclesTo<Row>(shape: ImportShape<Row>, { columns }: Layout<Row>, rows: number) {
  if (rows === 0) return ["There are no rows to import: the table is empty."];
  if (rows > LIMITS.importRows) return [tooLarge("This has too many rows.").message];
  return fieldsOf(shape).flatMap(([name, { label, needed }]) => {
    if (columns[name].length > 1) return `More than one column could be "${label}". Choose one.`;
    return needed && columns[name].length === 0
      ? `No column was recognised as "${label}". Match one, or give it that header.`
      : [];
  });
}

/** The first of the sheets whose header names the most fields. */
export function findTable<Row>(shape: ImportShape<Row>, sheets: readonly Sheet[]): Table<Row> {
  const tableIn = (sheet: Sheet) => ({ sheet, ...findLayout(shape, sheet.rows) });
  const best = maxBy(sheets.map(tableIn), (table) => fieldsFound(shape, table));
  return best ?? tableIn({ name: "", rows: [] });
}

/** Every row under the header becomes a usable row, or has its problems named. */
export function readRows<Row>(shape: ImportShape<Row>, table: Table<Row>): Reading<Row> {
  const { sheet, headerAt, columns } = table;
  const header = sheet.rows[headerAt];
  const body = sheet.rows.slice(headerAt + 1);
  const { line: top = 1, cells: topCells = [] } = header ?? body[0] ?? {};
  const obstacles = obstaclesTo(shape, table, body.length).map((message) => ({
    line: top,
    message,
  }));
  const reading: Reading<Row> = { rows: [], problems: [], obstacles };
  if (obstacles.length > 0) return reading;

  const matched = fieldsOf(shape).flatMap(([name, field]) =>
    columns[name].map((column) => ({ name, field, column })),
  );
  // A stray separator moves the later cells along. A row that ended in an empty cell is only longer.
  const usualLength = Math.max(topCells.length, Math.min(...body.map(({ cells }) => cells.length)));
  const isShifted = (cells: Cell[]) =>
    cells.length > usualLength || !cells.slice(topCells.length).every(isBlank);
  const firstLines = new Map<string, number>();

  function take(sheetRow: SheetRow): string[] {
    const { line, cells } = sheetRow;
    const fault = rowFault(sheetRow, isShifted(cells), sheetRow === body.at(-1));
    if (fault) return [fault];
    const read = matched.map(({ name, field, column }) => ({
      name,
      ...readCell(field, cells[column] ?? ""),
    }));
    const faults = read.flatMap((cell) => cell.fault ?? []);
    if (faults.length > 0) return faults;

    const row = Object.fromEntries(read.map(({ name, value }) => [name, value])) as Row;
    const identity = shape.identity(row);
    if (firstLines.has(identity))
      return [
        `This is a duplicate: line ${firstLines.get(identity)} has the same ${shape.identityName}.`,
      ];
    firstLines.set(identity, line);
    reading.rows.push({ line, row });
    return [];
  }

  // A report printed in pages repeats its header.
  for (const each of body.filter(({ cells }) => !isEqual(cells, header?.cells)))
    reading.problems.push(...take(each).map((message) => ({ line: each.line, message })));
  return reading;
}
