import { escape } from "es-toolkit/string";
import { strToU8, zipSync } from "fflate";

const RELATION = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

/**
 * An xlsx file from rows by sheet name. A sheet with no rows is a chart.
 * A cell is a value, `{ value, format }` or `{ error }`.
 */
export function workbook(sheets) {
  const formats = [];
  function cellXml(cell, r) {
    if (cell === null) return `<c r="${r}" s="0"/>`;
    if (typeof cell === "string")
      return `<c r="${r}" t="inlineStr"><is><t>${escape(cell)}</t></is></c>`;
    if (typeof cell === "boolean") return `<c r="${r}" t="b"><v>${Number(cell)}</v></c>`;
    if (cell.error) return `<c r="${r}" t="e"><f>NA()</f><v>${cell.error}</v></c>`;
    const style = cell.format ? formats.push(cell.format) : 0;
    return `<c r="${r}" s="${style}"><v>${cell.value ?? cell}</v></c>`;
  }
  const each = (list, xml) => list.map((value, at) => xml(value, at + 1)).join("");
  const rowXml = (cells, r) =>
    `<row r="${r}">${each(cells, (cell, c) => cellXml(cell, String.fromCharCode(64 + c) + r))}</row>`;

  const names = Object.keys(sheets);
  const parts = [
    ...names.map((name, at) => [
      `xl/worksheets/sheet${at + 1}.xml`,
      `<worksheet><sheetData>${each(sheets[name], rowXml)}</sheetData></worksheet>`,
    ]),
    [
      "xl/workbook.xml",
      `<workbook xmlns:r="${RELATION}"><sheets>${each(names, (name, n) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    ],
    [
      "xl/_rels/workbook.xml.rels",
      `<Relationships>${each(names, (name, n) => `<Relationship Id="r${n}" Type="${RELATION}/${sheets[name].length ? "worksheet" : "chartsheet"}" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
    ],
    [
      "xl/styles.xml",
      `<styleSheet><numFmts>${each(formats, (code, n) => `<numFmt numFmtId="${163 + n}" formatCode="${escape(code)}"/>`)}</numFmts>
       <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
       <cellXfs><xf numFmtId="0"/>${each(formats, (_, n) => `<xf numFmtId="${163 + n}"/>`)}</cellXfs></styleSheet>`,
    ],
  ];
  return Buffer.from(zipSync(Object.fromEntries(parts.map(([name, xml]) => [name, strToU8(xml)]))));
}
