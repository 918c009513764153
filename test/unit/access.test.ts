import { expect, test } from "vitest";
import { leavingNeeds, onlyNarrows } from "@/domain/access";

const as = (role, ...storeIds) => ({ role, storeIds });

test.each([
  [as("manager", "elm", "oak"), as("manager", "oak"), true],
  [as("manager", "elm"), as("inspector", "elm"), true],
  [as("admin"), as("manager", "elm"), true],
  [as("manager", "elm"), as("inspector", "oak"), false],
  [as("manager", "elm"), as("admin"), false],
])("from %j to %j only narrows access: %s", (before, after, narrows) => {
  expect(onlyNarrows(before, after)).toBe(narrows);
});

test.each([
  ["inspector", [{ role: "admin" }], "nothing"],
  ["admin", [{ role: "admin" }], "nothing"],
  ["admin", [{ role: "admin", disabled: true }, { role: "inspector" }], "successor"],
  ["admin", [{ role: "manager", disabled: true }], "closure"],
])("an %s who leaves %j behind needs %s", (role, others, needs) => {
  const leaver = { id: "leaver", role };
  expect(leavingNeeds(leaver, [leaver, ...others])).toBe(needs);
});
