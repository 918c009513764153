import { orderBy } from "es-toolkit/array";
import Papa from "papaparse";
import { LIMITS } from "../limits";
import { fieldsFound, findLayout, type ImportShape } from "./layout";
import { isBlank, tooLarge, TOP_ROWS, type Sheet, type SheetRow } from "./sheet";

/** For a list with one value to a line, commas and all. */
const WHOLE_LINES = Papa.UNIT_SEP;
const SEPARATORS = [WHOLE_LINES, "\t", ";", ",", "|"];
const SAMPLE_LENGTH = 20_000;
/** As many as Excel has. */
const MOST_COLUMNS = 16_384;

/** Mends what people type and CSV forbids: a space before a quoted cell, and `"Open" sign is lit`. */
function withStrictQuotes(text: string, delimiter: string): string {
  const spaced = new RegExp(`([${delimiter}]) +"(?!")`, "g");
  const plain = `[^"\\n${delimiter}]`;
  const opensWithQuote = new RegExp(
    `(^|[${delimiter}])("${plain}+" *[^"\\s${delimiter}][^\\n${delimiter}]*)`,
    "gm",
  );
  return text
    .replace(spaced, '$1"')
    .replace(opensWithQuote, (_, before: string, cell: string) => before + Papa.unparse([[cell]]));
}

function split(text: string, delimiter: string, mostRows: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let line = 1;
  Papa.parse<string[]>(withStrictQuotes(text, delimiter), {
    delimiter,
    newline: "\n",
    step({ data: cells, errors }, parser) {
      if (cells.length > MOST_COLUMNS) throw tooLarge(`Line ${line} has too many columns.`);
      const fault =
        errors[0] && "A quotation mark here is not closed, so later lines may be lost in its cell.";
      if (fault || !cells.every(isBlank)) rows.push({ line, cells, fault });
      line += cells.join("").split("\n").length;
      if (rows.length > mostRows) parser.abort();
    },
  });
  return rows;
}

/** The one that reveals a header. The parser's own guess is thrown by a title above the table. */
function separatorOf<Row>(shape: ImportShape<Row>, sample: string): string {
  const trials = SEPARATORS.map((separator) => {
    const rows = split(sample, separator, TOP_ROWS);
    const layout = findLayout(shape, rows);
    const width = rows[layout.headerAt]?.cells.length ?? 0;
    return { separator, found: fieldsFound(shape, layout), width };
  });
  const [best] = orderBy(trials, ["found", "width"], ["desc", "desc"]);
  if (best?.found) return best.separator;
  if (sample.includes("\t")) return "\t";
  const { errors, meta } = Papa.parse(sample, { preview: TOP_ROWS, skipEmptyLines: "greedy" });
  return errors.some(({ type }) => type === "Delimiter") ? WHOLE_LINES : meta.delimiter;
}

/** Stops just past the row limit, which is enough for the reader to refuse it. */
export function delimitedSheet<Row>(shape: ImportShape<Row>, text: string): Sheet {
  const lines = text.replace(/\r\n?/g, "\n");
  const separator = separatorOf(shape, lines.slice(0, SAMPLE_LENGTH));
  return { name: "", rows: split(lines, separator, TOP_ROWS + LIMITS.importRows) };
}
