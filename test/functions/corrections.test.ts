import { expect, test } from "vitest";
import { DAY, HOUR } from "@/domain/calendar";
import { changeSettings } from "@/domain/dated";
import { reading } from "../support/builders";
import { records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { redeliver, stored } from "../support/server";

test("a correction takes its original's day, and the limits of its original's time", async () => {
  const { inspector, store, cooler, all } = await seedChain({ since: Date.now() - 3 * DAY });
  const stricter = { minC: 0, maxC: 2, checkTimes: [], archived: false };
  await records("equipment")
    .doc(cooler.id)
    .update(changeSettings(cooler.history, stricter, Date.now() - HOUR));
  const original = reading(inspector, store, cooler, { value: 33, at: Date.now() - 2 * DAY });
  const correction = reading(inspector, store, cooler, {
    value: 38,
    correctsId: original.id,
    reason: "Mistyped",
  });

  await (await clientFor(inspector)).write(["tempLogs", original], ["tempLogs", correction]);
  await redeliver("tempLogs", correction);
  expect(await stored("tempLogs", correction.id)).toEqual({ ...correction, date: original.date });
  expect(await stored("tempLogs", original.id)).toEqual(original);
  expect(await all("actionEvents")).toEqual([]);
});
