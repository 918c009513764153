import assert from "node:assert/strict";
import { foldFoodLog } from "@/domain/food/foodFold";
import { foodReading } from "../../support/food";

export const foldFoodLogs = ({ foodReadings }) => foodReadings.map((each) => foldFoodLog([each]));

const idsOf = (records) => records.map(({ id }) => id).sort();

/** Checks of reheated food, each of which makes one log. */
export function foodWork(world) {
  return {
    act({ person, device, save }) {
      const id = world.newId(person);
      const fields = { id, logId: id, at: device.now(), kind: "reheating", value: 170 };
      const record = foodReading(person, world.server.store, fields);
      return save({
        id: record.id,
        label: "food",
        writes: [{ collection: "foodReadings", record }],
      });
    },
    checkServer: ({ foodReadings, foodLogs }) =>
      assert.deepEqual(
        idsOf(foodLogs.flatMap((log) => log?.readings ?? [])),
        idsOf(foodReadings),
        "Duplicate or missing food log",
      ),
  };
}
