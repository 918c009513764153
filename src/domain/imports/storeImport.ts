import { pick } from "es-toolkit/object";
import * as z from "zod/mini";
import { serverCall } from "../serverCall";
import { newStoreSchema, storeCodeKey, type Store } from "../store";
import { canonicalZone } from "../timezones";
import { mostlyCodes, type ImportShape } from "./layout";
import { comparedEntry, refusedEntries, type PreviewEntry } from "./preview";
import type { Reading } from "./readRows";
import { tidy } from "./sheet";

const COLUMNS = ["code", "name", "timezone"] as const;
type StoreFacts = Pick<Store, (typeof COLUMNS)[number]>;
export type StoreRow = Omit<StoreFacts, "timezone"> & { timezone?: string };

export const STORES_PER_CALL = 100;

export const importStores = serverCall<{ added: number; changed: number; unchanged: number }>()(
  "importStores",
  "admin",
  z.object({
    rows: z
      .array(z.object(pick(newStoreSchema.shape, COLUMNS)))
      .check(z.minLength(1), z.maxLength(STORES_PER_CALL)),
    presets: newStoreSchema.shape.presets,
    startDate: newStoreSchema.shape.startDate,
  }),
);

const OFFSET = /\(?\b(GMT|UTC) ?[+\-−–] ?\d[\d:.]*\)?( [-–] )?|\((GMT|UTC)\)/i;
/** The zone database has an "EST", but it is Panama's time, with no summer time. */
const ABBREVIATION = /^(?!UTC)[a-z]{3}$/i;
/** As in "America/New_York (EST)". */
const ASIDE = /(?<=\/\S+) \([a-z]{2,4}\)$/i;
const WINDOWS_ZONES = new Map([
  ["eastern time (us & canada)", "America/New_York"],
  ["central time (us & canada)", "America/Chicago"],
  ["mountain time (us & canada)", "America/Denver"],
  ["pacific time (us & canada)", "America/Los_Angeles"],
  ["arizona", "America/Phoenix"],
  ["alaska", "America/Anchorage"],
  ["hawaii", "Pacific/Honolulu"],
]);

function zoneIn(text: string): string | null {
  const name = text.replace(OFFSET, "").trim();
  if (ABBREVIATION.test(name)) return null;
  return WINDOWS_ZONES.get(name.toLowerCase()) ?? canonicalZone(name.replace(ASIDE, ""));
}

const PLACES = ["store", "restaurant", "location", "site", "branch", "unit", "shop", "outlet"];
const ofPlace = (word: string) => PLACES.map((place) => `${place} ${word}`);
const countsRows = (values: string[]) => values.every((value, at) => value === String(at + 1));

export const STORE_SHAPE: ImportShape<StoreRow> = {
  fields: {
    name: {
      label: "Store name",
      needed: true,
      headers: [...ofPlace("name"), "name", "business name", "facility name", "DBA name", "DBA"],
      vague: { headers: [...PLACES, "description"], fits: (values) => !mostlyCodes(values) },
      cell: newStoreSchema.shape.name,
    },
    code: {
      label: "Store code",
      needed: true,
      headers: [...ofPlace("code"), ...ofPlace("number"), "code", ...ofPlace("id"), "id"],
      vague: {
        headers: ["number", ...PLACES],
        fits: (values, header) => (header === "number" ? !countsRows(values) : mostlyCodes(values)),
      },
      cell: z.pipe(
        z.string().check(
          z.overwrite((text) => text.replace(/^'(?=0\d*$)/, "")),
          z.refine(
            (text) => !/^\d([.,]\d+)?E\+\d+$/i.test(text),
            "A spreadsheet has rounded it. Format its column as text, and type it again.",
          ),
        ),
        newStoreSchema.shape.code,
      ),
    },
    timezone: {
      label: "Timezone",
      headers: [
        ...["IANA timezone", "Olson timezone", "Olson timezone id", "timezone id", "timezone"],
        ...[...ofPlace("timezone"), "timezone name", "local timezone", "tz"],
      ],
      vague: { headers: ["zone"], fits: (values) => values.some(zoneIn) },
      cell: z.pipe(z.transform(zoneIn), z.string("Name a zone, such as America/New_York.")),
    },
  },
  identity: ({ code }) => storeCodeKey(tidy(code)),
  identityName: "store code",
};

const factsOf = (store: StoreFacts) => COLUMNS.map((name) => tidy(store[name]));
const lessZeros = (store: StoreRow) => STORE_SHAPE.identity(store).replace(/^0+/, "");

/** What the rows would do to these stores, and the rows to send. A new store without a zone gets `timezone`. */
export function planStores(
  reading: Reading<StoreRow>,
  stores: readonly (StoreFacts & Pick<Store, "archived">)[],
  timezone: string,
) {
  const { identity } = STORE_SHAPE;
  const known = new Map(stores.map((store) => [identity(store), store]));
  const listed = new Set(reading.rows.map(({ row }) => identity(row)));
  const unlisted = new Map(
    stores.filter((store) => !listed.has(identity(store))).map((each) => [lessZeros(each), each]),
  );
  const problems = [...reading.problems];
  const entries: PreviewEntry[] = [];
  const toSave: StoreFacts[] = [];

  for (const { line, row } of reading.rows) {
    const store = known.get(identity(row));
    // A spreadsheet drops the zeros of a CSV that it opens, which would add every store again.
    const twin = !store && unlisted.get(lessZeros(row));
    if (twin) {
      const message = `Store code "${row.code}" differs from ${twin.name}'s "${twin.code}" only in leading zeros. Make them the same or, for another store, use Add store.`;
      problems.push({ line, message });
      continue;
    }
    const next = { timezone: store?.timezone ?? timezone, ...row, code: store?.code ?? row.code };
    const entry = comparedEntry(`line ${line}`, row.name, factsOf(next), store && factsOf(store));
    entries.push(store?.archived ? { ...entry, detail: `${entry.detail}\nStays archived` } : entry);
    if (entry.outcome !== "unchanged") toSave.push(next);
  }
  return { entries: [...refusedEntries(problems), ...entries], toSave };
}

/** The active stores, as the import reads them. */
export function storesTable(stores: readonly Store[]): string[][] {
  return [
    COLUMNS.map((name) => STORE_SHAPE.fields[name].label),
    ...stores.filter(({ archived }) => !archived).map(factsOf),
  ];
}
