import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { sheetsInFile } from "@/domain/imports/fileFormats";
import { STORE_SHAPE } from "@/domain/imports/storeImport";
import { fileExchange } from "@/lib/fileExchange";
import { workbook } from "../support/workbook";
import { cacheFile } from "./support/pictures";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
// The build that Metro gives a phone, which needs a Worker for anything large.
jest.mock("fflate", () => jest.requireActual("fflate/browser"));

test("a picked workbook of 5,000 rows is read with no Worker", async () => {
  expect(globalThis.Worker).toBeUndefined();
  const Stores = Array.from({ length: 5000 }, (_, n) => [`The store on street ${n}`, `S${n}`]);
  const { uri } = cacheFile(new Uint8Array(workbook({ Stores })));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: "Stores.xlsx" }] });
  const picked = await fileExchange.pick();
  const [{ rows }] = await sheetsInFile(STORE_SHAPE, await picked.bytes());
  expect(rows.at(-1)).toEqual({ line: 5000, cells: Stores.at(-1) });
});

test("a second export of the day shares its own text", async () => {
  for (const text of ["first, and longer", "second"])
    await fileExchange.share({ name: "stores.csv", mimeType: "text/csv", text });
  const [uri, options] = shareAsync.mock.lastCall;
  expect([await new File(uri).text(), options.mimeType]).toEqual(["second", "text/csv"]);
});
