import { expect, test } from "vitest";
import { missingIndexes } from "../support/indexCheck";

/** "-" marks a descending field, and "*" an array's. */
const fieldsOf = (shape) =>
  shape.split(" ").map((word) => ({
    fieldPath: word.replace(/^[-*]/, ""),
    ...(word.startsWith("*")
      ? { arrayConfig: "CONTAINS" }
      : { order: word.startsWith("-") ? "DESCENDING" : "ASCENDING" }),
  }));
const indexOn = (collectionGroup, shape) => ({
  collectionGroup,
  queryScope: "COLLECTION",
  fields: fieldsOf(shape),
});

test.each([
  ["equality filters alone", "date orgId status storeId", [], true],
  ["equality and array filters", "orgId *storeIds", [], true],
  ["a filter on an unindexed field", "note orgId", [], false],
  ["a descending sort without an index", "orgId -dueAt", [], false],
  ["an ascending sort without an index", "orgId dueAt", [], false],
  ["a range that looks like a filter", "orgId submittedAt", [], false],
  ["filters in another order", "orgId storeId -dueAt", ["storeId orgId -dueAt"], true],
  ["a sort in the other direction", "orgId dueAt", ["orgId -dueAt"], false],
  ["two merged indexes", "orgId storeId -dueAt", ["orgId -dueAt", "storeId -dueAt"], true],
  ["an index that lacks a filter", "orgId storeId -dueAt", ["orgId -dueAt"], false],
  ["an index with a filter too many", "orgId -dueAt", ["orgId storeId -dueAt"], false],
])("%s", (_name, shape, indexes, served) => {
  const report = {
    index: {
      name: "projects/p/databases/(default)/collectionGroups/actions/indexes/_",
      queryScope: "COLLECTION",
      fields: fieldsOf(`${shape} __name__`),
    },
  };
  const configuration = {
    indexes: [indexOn("others", shape), ...indexes.map((each) => indexOn("actions", each))],
    fieldOverrides: [{ collectionGroup: "actions", fieldPath: "note", indexes: [] }],
  };
  expect(missingIndexes([report], configuration)).toEqual(
    served ? [] : [indexOn("actions", shape)],
  );
});
