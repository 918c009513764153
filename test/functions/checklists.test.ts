import { beforeEach, expect, test } from "vitest";
import { DAY, HOUR, localDate } from "@/domain/calendar";
import { checklistLogId, checklistTemplateId } from "@/domain/checklist";
import { foldChecklist } from "@/domain/checklistFold";
import { changeSettings } from "@/domain/dated";
import { checklistTick } from "../support/builders";
import { records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { redeliver, stored } from "../support/server";

let chain;
beforeEach(async () => void (chain = await seedChain({ since: Date.now() - 2 * DAY })));

const send = async (person, ticks) =>
  (await clientFor(person)).write(...ticks.map((tick) => ["checklistTicks", tick]));

test("two people's ticks make one checklist, despite repeats and an edit of its lines", async () => {
  const began = Date.now() - HOUR;
  const date = localDate(began, chain.store.timezone);
  const template = await stored("checklistTemplates", checklistTemplateId(chain.orgId, "opening"));
  const ticks = template.lines.map(({ id }, index) =>
    checklistTick(index < 5 ? chain.inspector : chain.manager, chain.store, {
      lineId: id,
      at: began + index,
      date,
    }),
  );
  await records("checklistTemplates")
    .doc(template.id)
    .update(changeSettings(template.history, { lines: [{ id: "new", text: "New" }] }, began + 3));

  await send(chain.manager, ticks.slice(5));
  await send(chain.inspector, ticks.slice(0, 5));
  const expected = foldChecklist(ticks[0], template.history, ticks);
  expect(expected).toMatchObject({ completedBy: chain.manager.id, completedAt: ticks.at(-1).at });
  await expect.poll(() => chain.all("checklistLogs")).toEqual([expected]);
  await Promise.all(ticks.slice(0, 2).map((tick) => redeliver("checklistTicks", tick)));
  expect(await chain.all("checklistLogs")).toEqual([expected]);
});

test("a tick from a fast clock counts from when it arrived, so it can be undone", async () => {
  const early = checklistTick(chain.inspector, chain.store, { at: Date.now() + 3 * DAY });
  await send(chain.inspector, [early]);
  const arrivedAt = (await records("checklistTicks").doc(early.id).get()).createTime.toMillis();
  const date = localDate(arrivedAt, chain.store.timezone);
  const firstLine = async () =>
    (await stored("checklistLogs", checklistLogId({ ...early, date })))?.items[0];
  await expect.poll(firstLine).toMatchObject({ done: true, tick: { at: arrivedAt } });

  await send(chain.manager, [checklistTick(chain.manager, chain.store, { done: false, date })]);
  await redeliver("checklistTicks", early);
  expect(await firstLine()).toMatchObject({ done: false, tick: { userId: chain.manager.id } });
  expect(await chain.all("checklistLogs")).toHaveLength(1);
});
