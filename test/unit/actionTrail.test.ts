import { expect, test } from "vitest";
import { actionTrail } from "@/domain/actionTrail";
import { actionEvent } from "../support/builders";

const store = { id: "elm", orgId: "org", timezone: "UTC" };
const step = (type, deviceAt) => ({
  ...actionEvent({ id: "ivy", role: "inspector" }, store, "mop", type, { at: 1000 }),
  deviceAt,
});

test("steps that the server pulled back to one time keep the order that they were taken in", () => {
  const trail = actionTrail([step("done", 9000), step("acknowledged", 8000)], []);
  expect(trail.map(({ event }) => event.type)).toEqual(["acknowledged", "done"]);
});
