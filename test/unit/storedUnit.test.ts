import { uniqBy } from "es-toolkit/array";
import { expect, test } from "vitest";
import { packUnit, unpackUnit } from "@/services/outbox/storedUnit";
import { offlineWeek } from "../support/offlineWeek";

const manager = { id: "ada", role: "manager" };
const store = { id: "elm", orgId: "chain", timezone: "UTC" };
const cooler = { id: "cooler", name: "Walk-in cooler", minC: 0, maxC: 5 };
const units = uniqBy(
  offlineWeek({ manager, store, cooler, equipment: [cooler] }, "template"),
  ({ writes }) => writes[0].collection,
).map((work) => ({ ...work, after: ["earlier"], revision: "1", queuedAt: 1, failure: null }));

const throughStorage = (unit) => unpackUnit(JSON.parse(JSON.stringify(packUnit(unit))));

test.each(units)("$label is stored without field names, and comes back whole", (unit) => {
  expect(JSON.stringify(packUnit(unit).writes.at(-1))).not.toContain("storeId");
  expect(throughStorage(unit)).toStrictEqual(unit);
});

test("a record with a field more or a field fewer comes back as it was", () => {
  const [{ collection, record }] = units[0].writes;
  const { date: _date, ...fewer } = record;
  const writes = [{ ...record, probe: "A" }, fewer].map((each) => ({ collection, record: each }));
  expect(throughStorage({ ...units[0], writes }).writes).toStrictEqual(writes);
});
