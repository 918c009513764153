import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { range } from "es-toolkit";
import { describe, expect, onTestFinished, test } from "vitest";
import { sheetsInFile } from "@/domain/imports/fileFormats";
import { ITEM_SHAPE } from "@/domain/imports/itemImport";
import { findTable, readRows } from "@/domain/imports/readRows";
import { STORE_SHAPE } from "@/domain/imports/storeImport";
import { LIMITS } from "@/domain/limits";
import { workbook } from "../support/workbook";

const readerOf = (shape) => async (file) => {
  const sheets = await sheetsInFile(shape, Buffer.from(file));
  const { rows, problems, obstacles } = readRows(shape, findTable(shape, sheets));
  return { rows: rows.map(({ row }) => row), problems: [...obstacles, ...problems] };
};
const [stores, items] = [readerOf(STORE_SHAPE), readerOf(ITEM_SHAPE)];
const problem = (line, words) => ({ line, message: expect.stringContaining(words) });

const ELM = { name: "Elm Street", code: "0042", timezone: "America/New_York" };
const CAFE = { name: "Café Niño, Plaza", code: "A-7", timezone: "America/Chicago" };
const CLEAN = `name,code,timezone\nElm Street,0042,America/New_York\n"Café Niño, Plaza",A-7,America/Chicago\n`;
const separatedBy = (separator) => CLEAN.replace(/,(?! )/g, separator);

describe("stores", () => {
  test.each([
    ["semicolons under a title", `Stores, by region\n\n${separatedBy(";").replaceAll('"', "")}`],
    ["tabs", separatedBy("\t").replaceAll('"', "")],
    ["spaces after commas", separatedBy(", ")],
    ["a byte-order mark and mixed line ends", `\uFEFF${CLEAN.replace("\n", "\r\n")}`],
    ["empty rows and a repeated header", `${CLEAN}\n,,\n  \nname,code,timezone\n`],
    ["separate accents and no-break spaces", CLEAN.normalize("NFD").replaceAll(" ", "\u00A0")],
    ["a code kept as text by a formula", CLEAN.replace("0042", '="0042"')],
    [
      "other headers among other columns",
      `Brand,Store ID,Phone Number,TIME ZONE,Manager Name,Store Name,Store #
       Grill,9,555-0100,GMT-05:00 America/New_York,Al,Elm Street,0042
       Grill,8,555-0101,(UTC-06:00) Central Time (US & Canada),Bo,"Café Niño, Plaza",A-7`,
    ],
    ["headers that could mean either", CLEAN.replace("name,code", "Location,Store")],
    [
      "a workbook with a chart, a cover sheet and formatted numbers",
      workbook({
        Chart: [],
        Cover: [["Name"], ["Our stores"]],
        Stores: [
          ["All stores"],
          [],
          ["Store No.", null, "Store Name", "tz"],
          [{ value: 42, format: "0000" }, null, ELM.name, "us/eastern"],
          [{ value: 7, format: '"A"\\-#0' }, null, CAFE.name, "America/Chicago (GMT-6)"],
        ],
      }),
    ],
  ])("%s read as a clean file does", async (_, file) => {
    expect(await stores(file)).toEqual({ rows: [ELM, CAFE], problems: [] });
  });

  test("each cell that cannot be understood is named, at its line in the file", async () => {
    const lines = ['"Two\nlines",1,UTC', "A,2,EST", "B,3,GMT-5", ",,UTC", "C,1.2E+11,UTC"];
    const more = ["D,a-7,UTC", "E, West,4,UTC", "CafÃ©,5,UTC", '"F,6,UTC', "G,7,UTC"];
    expect(await stores(CLEAN + [...lines, ...more].join("\n"))).toEqual({
      rows: [ELM, CAFE, { name: "Two lines", code: "1", timezone: "UTC" }],
      problems: [
        problem(6, 'Timezone "EST" cannot be used'),
        problem(7, 'Timezone "GMT-5"'),
        problem(8, "Store name is empty"),
        problem(8, "Store code is empty"),
        problem(9, "rounded"),
        problem(10, "line 3 has the same store code"),
        problem(11, "more cells"),
        problem(12, "garbled"),
        problem(13, "quotation mark"),
      ],
    });
  });

  test.each([
    ["Etc/UTC", "UTC"],
    ["America/New_York (EST)", "America/New_York"],
    ["(UTC-07:00) Arizona", "America/Phoenix"],
  ])("the timezone %s is %s", async (written, timezone) => {
    const { rows } = await stores(`name,code,timezone\nElm Street,0042,${written}`);
    expect(rows).toEqual([{ ...ELM, timezone }]);
  });

  test("a stray comma is noticed even where the last column is empty", async () => {
    expect(await stores("name,code,notes\nCafé, Plaza,7,\nElm,2,")).toEqual({
      rows: [{ name: "Elm", code: "2" }],
      problems: [problem(2, "more cells")],
    });
  });

  test("a workbook's dates, errors and totals are not taken for stores", async () => {
    const Stores = [
      ["Name", "Code"],
      ["A", { value: 45000, format: "d-mmm" }],
      ["B", { error: "#N/A" }],
      ["C", { value: 12345, format: "000" }],
      ["Total", 3],
    ];
    expect(await stores(workbook({ Stores }))).toEqual({
      rows: [{ name: "C", code: "12345" }],
      problems: [problem(2, "is a date"), problem(3, '"#N/A"'), problem(5, "a total")],
    });
  });

  test.each([
    ["", "empty"],
    ["name,code\n", "no rows"],
    ["name,Postal Code\nElm,10001", 'No column was recognised as "Store code"'],
    ["Name,Code,Name\nElm,1,Al", 'More than one column could be "Store name"'],
  ])("%j gives no rows, and says why", async (file, words) => {
    expect(await stores(file)).toEqual({ rows: [], problems: [problem(1, words)] });
  });

  test("another encoding or format is never misread", async () => {
    expect(await stores(Buffer.from(CLEAN, "latin1"))).toEqual({
      rows: [ELM],
      problems: [problem(3, "not UTF-8")],
    });
    await expect(stores(Buffer.from(`\uFEFF${CLEAN}`, "utf16le"))).rejects.toThrow("CSV UTF-8");
    await expect(stores(workbook({ A: [["name"]] }).subarray(0, 99))).rejects.toThrow("damaged");
  });

  test("the limits are exact", async () => {
    const file = (count) =>
      `name,code\n${range(count)
        .map((n) => `Store,${n}\n`)
        .join("")}`;
    expect((await stores(file(LIMITS.importRows))).rows).toHaveLength(LIMITS.importRows);
    expect(await stores(file(LIMITS.importRows + 1))).toEqual({
      rows: [],
      problems: [problem(1, "5,000 rows")],
    });
    await expect(stores(Buffer.alloc(LIMITS.importBytes + 1))).rejects.toThrow("up to 5 MB");
    await expect(stores(`name,code${",".repeat(20_000)}`)).rejects.toThrow("too many columns");
  });
});

describe("items", () => {
  test("categories, weights and ticks read as people write them", async () => {
    const file = `Item;Section;Description;Points (1-5);Critical?;Mandatory
      1.1;GUEST EXPERIENCE;Greets, smiles;2,0;;Y
      1.2;speed;Quick;3.0;x;FALSE
      1.3;Food safety;Cold;10;maybe;1`;
    expect(await items(file)).toEqual({
      rows: [
        { category: "guest", text: "Greets, smiles", weight: 2, critical: false, required: true },
        { category: "speed", text: "Quick", weight: 3, critical: true, required: false },
      ],
      problems: [
        problem(4, '"Food safety" cannot be used. Use one of: Guest Experience,'),
        problem(4, '"10" cannot be used. A weight is a whole number from 1 to 5.'),
        problem(4, '"maybe" cannot be used. Write yes or no.'),
      ],
    });
  });

  test("a Question column gives way to a Description only if it holds reference numbers", async () => {
    expect((await items("Question,Description\nQ1,Ice")).rows).toEqual([{ text: "Ice" }]);
    expect((await items("Question,Description\nIce,Look inside")).rows).toEqual([{ text: "Ice" }]);
    expect((await items("Question\n41°F")).rows).toEqual([{ text: "41°F" }]);
  });

  test("pasted text keeps its quotation marks", async () => {
    const texts = ['"Open" sign is lit', '12" pizzas are round', 'Staff say "hello"'];
    const { rows } = await items(
      ["Question\tWeight", ...texts.map((text) => `${text}\t1`)].join("\n"),
    );
    expect(rows).toEqual(texts.map((text) => ({ text, weight: 1 })));
  });

  test("a list of one column keeps its commas, and has no other field", async () => {
    const { rows } = await items("Question\nSinks are clear, with soap\nFloors; walls");
    expect(rows).toStrictEqual([{ text: "Sinks are clear, with soap" }, { text: "Floors; walls" }]);
  });
});

test("check-import reads a relative path, and exits 1 only for a problem", () => {
  const cwd = mkdtempSync(path.join(tmpdir(), "linewalk-"));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  function check(kind, text) {
    writeFileSync(path.join(cwd, "my rows.csv"), text);
    const script = ["run", "--silent", "check-import", "--", kind, "my rows.csv"];
    const { status, stdout } = spawnSync("npm", ["--prefix", process.cwd(), ...script], { cwd });
    return [status, JSON.parse(stdout)];
  }
  expect(check("stores", CLEAN)).toEqual([0, { rows: [ELM, CAFE], problems: [] }]);
  expect(check("items", "Question,Weight\nIce,2\nSoap,")).toEqual([
    1,
    { rows: [{ text: "Ice", weight: 2 }], problems: [problem(3, "Weight is empty. A weight is")] },
  ]);
}, 120_000);

test("a column that numbers the rows is not taken for store codes", async () => {
  const codesIn = async (text) => (await stores(text)).rows.map(({ code }) => code);
  expect(await codesIn("#,Store,Store Name\n1,0142,Elm\n2,0207,Oak")).toEqual(["0142", "0207"]);
  expect(await codesIn("No.,Name\n142,Elm\n207,Oak")).toEqual(["142", "207"]);
  expect(JSON.stringify((await stores("No.,Name\n1,Elm\n2,Oak")).problems)).toMatch(/store code/i);
});
