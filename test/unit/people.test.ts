import * as fc from "fast-check";
import { expect, test } from "vitest";
import { nameOf, storeManager } from "@/domain/people";

const person = (id, role, storeIds, fields = {}) => ({
  id,
  role,
  storeIds,
  disabled: false,
  createdAt: 1,
  ...fields,
});
const PEOPLE = [
  person("owner", "admin", []),
  person("district", "manager", ["elm", "oak"]),
  person("local", "manager", ["elm"]),
  person("deputy", "manager", ["elm"], { createdAt: 2 }),
  person("gone", "manager", ["elm"], { disabled: true }),
  person("elsewhere", "manager", ["oak"]),
  person("crew", "inspector", ["elm"]),
];

test.each([
  ["the named manager", "district", [], "district"],
  ["a named admin", "owner", [], "owner"],
  ["the longest-serving manager with the fewest stores", null, [], "local"],
  ["not a named manager who is disabled", "gone", [], "local"],
  ["not a named manager who was unassigned", "elsewhere", [], "local"],
  ["not a named manager who was demoted", "crew", [], "local"],
  ["a district manager before an admin", null, ["local", "deputy"], "district"],
  ["an admin when it has no manager", null, ["local", "deputy", "district"], "owner"],
  ["nobody when nobody may be", null, ["local", "deputy", "district", "owner"], undefined],
])("the store's manager is %s, in any order", (_name, managerId, absent, expected) => {
  const present = PEOPLE.filter(({ id }) => !absent.includes(id));
  fc.assert(
    fc.property(fc.shuffledSubarray(present, { minLength: present.length }), (people) => {
      expect(storeManager({ id: "elm", managerId }, people)?.id).toBe(expected);
    }),
  );
});

test("someone unknown, or who asked for deletion, is a removed user", () => {
  const ivy = { displayName: "Ivy", deletionRequestedAt: null };
  expect([ivy, { ...ivy, deletionRequestedAt: 1 }, undefined].map(nameOf)).toEqual([
    "Ivy",
    "Removed user",
    "Removed user",
  ]);
});
