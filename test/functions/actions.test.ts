import { expect, test } from "vitest";
import { foldAction } from "@/domain/actionFold";
import { DAY, localDate } from "@/domain/calendar";
import { actionEvent, manualRaise } from "../support/builders";
import { seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { redeliver, stored } from "../support/server";

const { manager, inspector, store } = await seedChain();
const clients = {
  [manager.id]: await clientFor(manager),
  [inspector.id]: await clientFor(inspector),
};
const YESTERDAY = Date.now() - DAY;

async function send(...events) {
  for (const event of events) await clients[event.userId].write(["actionEvents", event]);
}

function newAction() {
  const raise = manualRaise(manager, store, inspector, { at: YESTERDAY });
  return {
    raise,
    event: (person, type, after, fields = {}) =>
      actionEvent(person, store, raise.actionId, type, { at: YESTERDAY + after, ...fields }),
    read: () => stored("actions", raise.actionId),
  };
}

test("events that arrive backwards wait for the raise, and a repeat changes nothing", async () => {
  const { raise, event, read } = newAction();
  const later = [
    event(manager, "verified", 3),
    event(inspector, "done", 2),
    event(inspector, "acknowledged", 1),
  ];
  await send(...later);
  await redeliver("actionEvents", later[0]);
  expect(await read()).toBeUndefined();

  await send(raise);
  await expect.poll(read).toMatchObject({ status: "verified", doneNote: "Fixed" });
  await redeliver("actionEvents", later[2]);
  expect(await read()).toEqual(foldAction([raise, ...later]));
});

test("a stale done does not undo a reopen, and only the assignee's new one counts", async () => {
  const { raise, event, read } = newAction();
  const reopen = event(manager, "reopened", 2);
  await send(
    raise,
    event(inspector, "done", 1),
    reopen,
    event(inspector, "done", 3),
    event(manager, "done", 4, { reopenId: reopen.id }),
  );
  await expect.poll(read).toHaveProperty("history.length", 5);
  expect(await read()).toMatchObject({ status: "open", reopenId: reopen.id });

  await send(event(inspector, "done", 5, { reopenId: reopen.id }));
  await expect.poll(read).toMatchObject({ status: "done", doneAt: YESTERDAY + 5 });
});

test("an edit from a fast clock does not outrank a later one", async () => {
  const { raise, event, read } = newAction();
  const early = event(manager, "edited", 9 * DAY, { terms: { title: "First" } });
  await send(raise, early);
  await expect.poll(read).toMatchObject({ title: "First" });
  const { at, date } = await stored("actionEvents", early.id);
  expect([at, date]).toEqual([(await read()).updatedAt, localDate(at, store.timezone)]);
  await send(event(manager, "edited", Date.now() - YESTERDAY, { terms: { title: "Second" } }));
  await expect.poll(read).toMatchObject({ title: "Second" });
});
