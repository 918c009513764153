import { readFileSync } from "node:fs";
import { mapValues } from "es-toolkit/object";
import { expect, test } from "vitest";
import { stamp } from "../support/builders";
import { COLLECTIONS, creation } from "./support/collections";
import {
  author,
  CALLERS,
  canDelete,
  canGet,
  canList,
  canUpdate,
  canWrite,
  IN_ORG,
  RULES,
  seed,
  store,
} from "./support/world";

const IN_STORE = ["author", "inspector", "manager", "admin"];
const READERS = {
  org: [...IN_STORE, "unassigned", "demoted"],
  store: IN_STORE,
  admin: ["admin"],
  author: ["author"],
  nobody: [],
};
const authorIf = (granted) => (granted ? READERS.author : []);

test.each([
  ["firestore.rules", RULES, /match \/(?!databases\/)([^/\s]+)/g],
  ["the domain", readFileSync("src/domain/collections.ts", "utf8"), /^ +(\w+): /gm],
])("every collection that %s names has a row", (_name, source, pattern) => {
  const named = [...source.matchAll(pattern)].map(([, name]) => name);
  expect(named).toContain("tempLogs");
  expect(named.filter((name) => !(name in COLLECTIONS))).toEqual([]);
});

test.each(Object.entries(COLLECTIONS))("who may do what in %s", async (name, row) => {
  const fresh = (person) =>
    row.build
      ? creation(name, { person })
      : [[name, { ...row.existing, ...stamp(person, store), userId: person.id }]];
  const listBy = row.listBy ?? (row.readers === "store" && ["storeId", "in", [store.id]]);
  // Each caller gets a record of the author's to try, so that they can all run at once.
  const targets = CALLERS.map(() => row.existing ?? fresh(author).at(-1)[1]);
  await seed(...targets.map((target) => [name, target]));

  const outcomes = await Promise.all(
    CALLERS.map(async (caller, position) => {
      const { id } = targets[position];
      return {
        get: await canGet(caller, name, id),
        getMissing: await canGet(caller, name, "missing"),
        list: await canList(caller, name, IN_ORG, ...(listBy ? [listBy] : [])),
        listEveryOrg: await canList(caller, name),
        createOwn: await canWrite(caller, ...fresh(caller)),
        createAsAuthor: await canWrite(caller, ...fresh(author)),
        repeat: await canWrite(caller, [name, targets[position]]),
        update: await canUpdate(caller, name, id, row.edit ?? { deviceAt: 1 }),
        delete: await canDelete(caller, name, id),
      };
    }),
  );

  const whoMay = (_outcome, attempt) =>
    CALLERS.filter((_caller, position) => outcomes[position][attempt]).map(({ id }) => id);
  expect(mapValues(outcomes[0], whoMay)).toEqual({
    get: READERS[row.readers],
    getMissing: [],
    list: READERS[row.readers],
    listEveryOrg: [],
    createOwn: row.build ? IN_STORE : [],
    createAsAuthor: authorIf(row.build),
    repeat: authorIf(row.build ?? row.edit),
    update: authorIf(row.edit),
    delete: authorIf(row.deletable),
  });
});
