import { expect, test } from "vitest";
import { handOverActions } from "../../functions/src/actions/handOver";
import { sendEvents } from "../support/actions";
import { eventsUpTo } from "../support/actionStories";
import { actionEvent } from "../support/builders";
import { records, seedChain } from "../support/chain";
import { stored } from "../support/server";

const chain = await seedChain();
const { orgId, admin, manager, store: elm } = chain;
const harbour = await chain.addStore("Harbour Road");

async function seed(status, store, assignee) {
  const events = eventsUpTo(status, { manager: admin, store, assignee });
  await sendEvents(...events);
  const read = () => stored("actions", events[0].actionId);
  await expect.poll(read).toMatchObject({ status });
  return read;
}

test("losing a store hands over what is outstanding there, once, and nothing else", async () => {
  const mover = await chain.addPerson("inspector", [elm, harbour]);
  const [underWay, done, elsewhere] = await Promise.all([
    seed("acknowledged", elm, mover),
    seed("done", elm, mover),
    seed("open", harbour, mover),
  ]);
  const before = await underWay();
  const person = records("users").doc(mover.id);
  await person.update({ storeIds: [harbour.id] });
  await expect.poll(underWay).toMatchObject({ assigneeId: manager.id });
  await handOverActions(orgId, mover.id, [before]);
  expect((await chain.all("actionEvents")).filter(({ type }) => type === "edited")).toMatchObject([
    { actionId: before.id },
  ]);

  await sendEvents(actionEvent(manager, elm, (await done()).id, "reopened"));
  await expect.poll(done).toMatchObject({ status: "open", assigneeId: manager.id });

  await person.update({ disabled: true });
  await expect.poll(elsewhere).toMatchObject({ assigneeId: admin.id });
});

test("a hand-over that read an action just before its reassignment leaves that standing", async () => {
  const leaver = await chain.addPerson("inspector", [elm]);
  const read = await seed("open", elm, leaver);
  const before = await read();
  const terms = { assigneeId: chain.inspector.id };
  await sendEvents(actionEvent(admin, elm, before.id, "edited", { terms }));
  await expect.poll(read).toMatchObject(terms);
  await records("users").doc(leaver.id).update({ disabled: true });
  await handOverActions(orgId, leaver.id, [before]);
  const events = (await chain.all("actionEvents")).filter(({ actionId }) => actionId === before.id);
  expect(events.map(({ type }) => type).sort()).toEqual(["edited", "raised"]);
});

test("an action for someone in another organisation goes to the manager", async () => {
  const { admin: outsider } = await seedChain();
  await expect.poll(await seed("open", elm, outsider)).toMatchObject({ assigneeId: manager.id });
});
