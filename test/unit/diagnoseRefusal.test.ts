import { expect, test } from "vitest";
import { diagnoseRefusal } from "@/services/outbox/diagnoseRefusal";
import { draft, reading, submitted } from "../support/builders";

const store = { id: "elm", orgId: "org", timezone: "UTC" };
const me = { id: "ada", role: "inspector", storeIds: ["elm"], disabled: false };
const org = { id: "org", entitledUntil: Infinity };
const log = reading(me, store, { id: "cooler", name: "Cooler", minC: 0, maxC: 5 });
const sameStamp = { id: "ada_visit", at: 5000 };
const submit = (result) => submitted(me, store, "v1", { hands: result }, sameStamp).writes;
const drafted = (answers) => [
  ["inspections", draft(me, store, "v1", { ...sameStamp, draft: answers })],
];

function diagnose(writes, stored) {
  const server = [...stored, ["users", me], ["organisations", org]];
  return diagnoseRefusal(
    { writes: writes.map(([collection, record]) => ({ collection, record })) },
    me.id,
    async (name, id) =>
      server.find(([collection, record]) => collection === name && record.id === id)?.[1],
  );
}

test.each([
  [null, ["tempLogs", { ...log, loggedAt: 1 }]],
  ["write-refused", ["tempLogs", { ...log, deviceAt: 1 }]],
  ["account-disabled", ["users", { ...me, disabled: true }]],
  ["store-unassigned", ["users", { ...me, storeIds: [] }]],
  ["plan-lapsed", ["organisations", { ...org, entitledUntil: 1 }]],
])("a refused reading is diagnosed as %s", async (reason, stored) => {
  expect(await diagnose([["tempLogs", log]], [stored])).toBe(reason);
});

test.each([
  ["starter", true, "store-archived"],
  ["starter", false, "write-refused"],
  ["pro", true, "write-refused"],
])("on %s, with its store archived %s, a refusal is %s", async (plan, archived, reason) => {
  const stored = [
    ["organisations", { ...org, plan }],
    ["stores", { ...store, archived }],
  ];
  expect(await diagnose([["tempLogs", log]], stored)).toBe(reason);
});

test("another device's inspection with the same deviceAt is not taken for a repeat", async () => {
  const [hands, floor] = [{ hands: { result: "pass" } }, { floor: { result: "na" } }];
  expect(await diagnose(submit("pass"), submit("pass"))).toBeNull();
  expect(await diagnose(submit("fail"), submit("pass"))).toBe("already-submitted");
  expect(await diagnose(drafted(hands), submit("fail"))).toBe("already-submitted");
  expect(await diagnose(submit("pass"), drafted(hands))).toBe("write-refused");
  expect(await diagnose(drafted(hands), drafted(floor))).toBe("write-refused");
  expect(await diagnose(drafted(hands), drafted({ ...hands, ...floor }))).toBeNull();
});
