import { mapValues } from "es-toolkit/object";
import { unescape } from "es-toolkit/string";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import { isBlank, tooLarge, type Sheet } from "./sheet";

// read-excel-file drops number formats, reads an error as an empty cell, and unpacks large parts
// in a Worker, which Hermes lacks. So it is handed an uncompressed copy with those cells as text.

const MOST_UNPACKED_BYTES = 40 * 2 ** 20;
/** The parser fills in every cell above and left of the furthest one. */
const MOST_CELLS = 5_000_000;

const CELL = /<((?:\w+:)?c)(\s[^<>]*[^<>/])>([^]*?)<\/\1>/g;
const WHOLE_NUMBER = /(<(?:\w+:)?v>)(\d+)(?:\.0+)?(?=<)/;

const attribute = (tag: string, name: string) =>
  new RegExp(`\\s${name}=(["'])(.*?)\\1`).exec(tag)?.[2];
const tagsIn = (xml: string, name: string) =>
  xml.match(new RegExp(`<(\\w+:)?${name}\\b[^>]*>`, "g")) ?? [];

/** The custom number format of each cell style, where it has one. */
function numberFormats(styles: string): (string | undefined)[] {
  const codes = new Map(
    tagsIn(styles.split("cellXfs")[0] ?? "", "numFmt").map((tag) => [
      attribute(tag, "numFmtId"),
      unescape(attribute(tag, "formatCode") ?? ""),
    ]),
  );
  const cellStyles = tagsIn(styles.split("cellXfs")[1] ?? "", "xf");
  return cellStyles.map((tag) => codes.get(attribute(tag, "numFmtId")));
}

/** 42 as 0000 or "S-"000 shows it. Null for a format of amounts or dates. */
function asCode(digits: string, format: string): string | null {
  const tokens = format.split(";")[0]?.match(/"[^"]*"|\[.*?\]|[\\_*].|./g) ?? [""];
  const isDigit = (token: string) => token === "0" || token === "#";
  const first = tokens.findIndex(isDigit);
  if (first < 0 || tokens.some((token) => /^[a-z.,%?@]$/i.test(token))) return null;

  const left = [...digits];
  return tokens.reduceRight((shown, token, at) => {
    if (!isDigit(token)) return token.replace(/^[[_*].+|^\\|"/g, "") + shown;
    const taken = left.splice(at === first ? 0 : -1).join("");
    return (taken || token.replace("#", "")) + shown;
  }, "");
}

function withCellsAsShown(xml: string, formats: (string | undefined)[]): string {
  const extent = { rows: 0, columns: 0 };
  return xml.replace(CELL, (cell, tag: string, attributes: string, content: string) => {
    const address = attribute(attributes, "r") ?? "";
    const letters = [...address.replace(/\d/g, "")];
    const column = letters.reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    extent.columns = Math.max(extent.columns, column);
    extent.rows = Math.max(extent.rows, Number(address.slice(letters.length)));
    if (extent.rows * extent.columns > MOST_CELLS)
      throw tooLarge(`A sheet reaches as far as cell ${address}.`);

    const asText = (text: string) => `<${tag} r="${address}" t="str">${text}</${tag}>`;
    const type = attribute(attributes, "t") ?? "n";
    if (type === "e") return asText(content);
    const format = type === "n" && formats[Number(attribute(attributes, "s") ?? 0)];
    const digits = format && WHOLE_NUMBER.exec(content)?.[2];
    const code = format && digits && asCode(digits, format);
    return code ? asText(`<v>${code.replaceAll("&", "&amp;").replaceAll("<", "&lt;")}</v>`) : cell;
  });
}

function unpack(bytes: Uint8Array): Record<string, string> {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpacked += originalSize;
      if (unpacked > MOST_UNPACKED_BYTES) throw tooLarge("This workbook holds too much.");
      return true;
    },
  });
  return mapValues(parts, (part) => strFromU8(part));
}

export async function workbookSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const parts = unpack(bytes);
  const formats = numberFormats(parts["xl/styles.xml"] ?? "");
  const shown = mapValues(parts, (xml) =>
    strToU8(xml.includes("sheetData>") ? withCellsAsShown(xml, formats) : xml),
  );
  const sheets = await readXlsxFile(zipSync(shown, { level: 0 }).buffer);
  // A sheet that is only a chart has no data.
  return sheets.map(({ sheet: name, data = [] }) => ({
    name,
    rows: data
      .map((cells, at) => ({
        line: at + 1,
        cells: cells.map((cell) => (cell instanceof Date ? cell : String(cell ?? ""))),
      }))
      .filter(({ cells }) => !cells.every(isBlank)),
  }));
}
