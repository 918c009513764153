import { maxBy } from "es-toolkit/array";
import { deburr } from "es-toolkit/string";
import type * as z from "zod/mini";
import { tidy, TOP_ROWS, type SheetRow } from "./sheet";

export interface Field<Value = unknown> {
  /** Its name on screen, and its header in an export. */
  label: string;
  /** What people call its column, the surest first. */
  headers: string[];
  /** Headers that mean this field only when the first values under them fit. */
  vague?: { headers: string[]; fits: (values: string[], header: string) => boolean };
  /** No row is usable without its column. */
  needed?: boolean;
  cell: z.ZodMiniType<Value>;
}

/** What one kind of import looks for. */
export interface ImportShape<Row> {
  fields: { [Name in keyof Row]-?: Field<Row[Name]> };
  /** Rows with one identity are the same thing listed twice. */
  identity(row: Row): string;
  identityName: string;
}

export type FieldName<Row> = keyof Row & string;

export interface Layout<Row> {
  /** The header's place among the sheet's rows. */
  headerAt: number;
  /** Each field's column. A header that appears twice gives two, and a person has to choose. */
  columns: Record<FieldName<Row>, number[]>;
}

export const NO_HEADER = -1;

export function fieldsOf<Row>({ fields }: ImportShape<Row>) {
  return Object.entries(fields) as [FieldName<Row>, Field][];
}

/** "Store #", "store_no" and "STORE NUMBER (4 digits)" are one word. */
export function wordKey(text: string): string {
  return deburr(text.slice(0, 200).normalize("NFKC"))
    .toLowerCase()
    .replace(/\(.*?\)|\[.*?\]/g, "")
    .replace(/#/g, "number")
    .replace(/[^a-z0-9]/g, "")
    .replace(/(no|nr|num|nbr)$/, "number");
}

export function mostlyCodes(values: string[]): boolean {
  return values.filter((value) => /^\S*\d\S*$/.test(value)).length > values.length / 2;
}

export function layoutUnder<Row>(
  shape: ImportShape<Row>,
  rows: readonly SheetRow[],
  headerAt: number,
): Layout<Row> {
  const titles = rows[headerAt]?.cells.map((cell) => wordKey(String(cell))) ?? [];
  const below = rows.slice(headerAt + 1, headerAt + TOP_ROWS);
  const firstValues = (column: number) =>
    below.map(({ cells }) => tidy(String(cells[column] ?? ""))).filter(Boolean);
  const titled = (key: string) => titles.flatMap((title, column) => (title === key ? column : []));

  const matches = fieldsOf(shape).map(([name, { label, headers, vague }]) => {
    const fitting = (key: string) => titled(key).filter((at) => vague?.fits(firstValues(at), key));
    const candidates = [
      ...headers.map(wordKey).map(titled),
      ...(vague?.headers ?? []).map(wordKey).map(fitting),
      titled(wordKey(label)),
    ];
    return [name, candidates.find((columns) => columns.length > 0) ?? []];
  });
  return { headerAt, columns: Object.fromEntries(matches) };
}

/** How many fields a layout finds. A row that names no needed field is no header. */
export function fieldsFound<Row>(shape: ImportShape<Row>, { columns }: Layout<Row>): number {
  const found = fieldsOf(shape).filter(([name]) => columns[name].length > 0);
  return found.some(([, field]) => field.needed) ? found.length : 0;
}

/** The header is the row near the top that names the most fields. */
export function findLayout<Row>(shape: ImportShape<Row>, rows: readonly SheetRow[]): Layout<Row> {
  const headless = layoutUnder(shape, rows, NO_HEADER);
  const layouts = rows.slice(0, TOP_ROWS).map((_, at) => layoutUnder(shape, rows, at));
  return maxBy([headless, ...layouts], (layout) => fieldsFound(shape, layout));
}
