import { uniqBy } from "es-toolkit/array";
import { AppError } from "@/domain/errors";
import { changedStore, storeCodeKey, type NewStore } from "@/domain/store";
import { records, transact } from "../platform/database";
import { writeNewStore } from "./createStore";
import { requireRoom, storesWithCodes } from "./storeGuards";
import { writeStore } from "./writeStore";

interface StoreBatch extends Pick<NewStore, "presets" | "startDate"> {
  rows: readonly Pick<NewStore, "name" | "code" | "timezone">[];
}

/**
 * Adds the rows whose code is new, and gives the rest their row's name and timezone: all or none.
 * Presets and the start date are for new stores only, and an archived store stays archived.
 */
export function saveStores(orgId: string, { rows, ...forNew }: StoreBatch, now: number) {
  const codes = rows.map(({ code }) => code);
  return transact(async (transaction) => {
    if (uniqBy(codes, storeCodeKey).length < codes.length) throw new AppError("store-code-taken");
    const known = await storesWithCodes(transaction, orgId, codes);
    const added = rows.length - known.size;
    await requireRoom(transaction, orgId, added, now);

    let changed = 0;
    for (const { name, code, timezone } of rows) {
      const store = known.get(storeCodeKey(code));
      if (!store) {
        const { id } = records("stores").doc();
        writeNewStore(transaction, { id, orgId }, { ...forNew, name, code, timezone }, now);
        continue;
      }
      if (store.name === name && store.timezone === timezone) continue;
      writeStore(transaction, changedStore(store, { name, timezone }, now));
      changed += 1;
    }
    return { added, changed, unchanged: known.size - changed };
  });
}
