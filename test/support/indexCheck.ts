import { differenceWith, isSubsetWith } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { HOST, PROJECT_ID } from "../../dev/ports";
import { TEST_PORTS } from "../../dev/runner/settings";
import declared from "../../firestore.indexes.json";

// The emulator reports "equals x" and "ascending by x" alike. A shape's last field is taken to be a
// sort or a range, which needs an index, unless it is one of these, which are only ever matched.
const ONLY_MATCHED =
  /^(id|\w+(Id|Key|Type)|active|archived|disabled|email|kind|lane|outOfRange|role|status|type)$/;

/** The emulator lists a query's equality filters first, by name, and then its sort. */
function splitShape(fields) {
  const scalars = fields.filter((field) => !field.arrayConfig);
  const start = scalars.findIndex(
    ({ fieldPath, order }, position) =>
      order === "DESCENDING" ||
      fieldPath < scalars[position - 1]?.fieldPath ||
      (position === scalars.length - 1 && !ONLY_MATCHED.test(fieldPath)),
  );
  const sort = start < 0 ? [] : scalars.slice(start);
  return { filters: fields.filter((field) => !sort.includes(field)), sort };
}

/** Firestore merges indexes that end in the same sort, if together they hold every equality filter. */
function isServed({ collectionGroup, fields }, { indexes, fieldOverrides }) {
  const here = (entry) => entry.collectionGroup === collectionGroup;
  const { filters, sort } = splitShape(fields);
  if (sort.length === 0) {
    const unindexed = fieldOverrides.filter(
      (override) => here(override) && override.indexes.length === 0,
    );
    return !filters.some((filter) =>
      unindexed.some(({ fieldPath }) => `${filter.fieldPath}.`.startsWith(`${fieldPath}.`)),
    );
  }
  const usable = indexes
    .filter((index) => here(index) && isEqual(index.fields.slice(-sort.length), sort))
    .map((index) => index.fields.slice(0, -sort.length))
    .filter((prefix) => isSubsetWith(filters, prefix, isEqual));
  return usable.length > 0 && differenceWith(filters, usable.flat(), isEqual).length === 0;
}

/** The reported shapes that the configuration cannot serve, as firestore.indexes.json writes them. */
export function missingIndexes(reports, configuration) {
  return reports
    .map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: name.split("/").at(-3),
      queryScope,
      fields: fields.filter((field) => field.fieldPath !== "__name__"),
    }))
    .filter((shape) => !isServed(shape, configuration));
}

/** The emulator answers any query, so this fails the run if one would have failed in production. */
export async function requireIndexes() {
  const project = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `http://${HOST}:${TEST_PORTS.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok)
    throw new Error(`The emulator did not list its queries: ${await response.text()}`);
  const missing = missingIndexes((await response.json()).reports ?? [], declared);
  if (missing.length === 0) return;
  // Vitest prints an error from a teardown, but does not fail the run for it.
  process.exitCode = 1;
  throw new Error(
    `Queries run since the emulators started need these in firestore.indexes.json:\n${missing.map((index) => JSON.stringify(index)).join(",\n")}`,
  );
}
