import { expect, test, vi } from "vitest";
import { HOUR, MINUTE } from "@/domain/calendar";
import { memoryServer } from "./memoryServer";
import { createWorld, settle } from "./world";

// Rare turns of the schedules, each played on purpose.

/** One person's phone and tablet, with a draft that the phone has sent and not yet heard back. */
async function sharedDraft() {
  const server = memoryServer();
  const world = Object.assign(createWorld(1, server), { healed: true });
  const [phone, tablet] = world.devices;
  const done = async (work?) => (await Promise.all([work, settle(world)]))[0];
  await done(world.devices.forEach((device) => device.restart(server.manager)));
  const id = await done(phone.app.startInspection(server.store));
  const draftOn = (device) => device.session.drafts[0];
  const hear = (device) => done(device.network.catchUp());
  function answer({ app }, itemId, result) {
    app.answerItem(id, itemId, { result });
    return done(app.queueDrafts());
  }
  await answer(phone, "item-1", "pass");
  await hear(tablet);
  return {
    ...{ world, server, phone, tablet, id, done, draftOn, hear, answer },
    submit: (device) => done(device.app.submitInspection(draftOn(device), world.template, "UTC")),
    discard: (device) => done(device.app.discardDraft(draftOn(device))),
  };
}

test("discarding a draft that was submitted elsewhere sends its photos", async () => {
  const { world, server, phone, tablet, id, done, answer, submit, discard } = await sharedDraft();
  const target = { storeId: server.store.id, ownerType: "answer", ownerId: id, sentIds: [] };
  const request = { ...target, hold: { workId: id, form: null } };
  await done(phone.app.attachPhotos(request, async () => [{ uri: "torn mat" }]));
  await submit(tablet);
  await answer(phone, "item-1", "fail");
  expect(phone.app.countPhotosLostWith(id)).toBe(0);

  await discard(phone);
  expect([...world.images.values()]).toEqual(["torn mat"]);
  expect(phone.session).toMatchObject({ drafts: [], units: [] });
});

test("a draft that was submitted elsewhere leaves a device that never heard it back", async () => {
  const { world, phone, tablet, done, submit } = await sharedDraft();
  await submit(tablet);
  await done(world.passTime(6 * MINUTE));
  await done(phone.restart());
  expect(phone.session.drafts).toEqual([]);
});

test("a draft that goes on after a discard elsewhere comes back with every answer", async () => {
  const { world, phone, tablet, done, draftOn, hear, answer, discard } = await sharedDraft();
  tablet.clockError = 30 * HOUR;
  await discard(tablet);
  tablet.clockError = 0;
  await answer(phone, "item-2", "na");
  await hear(phone);
  await done(world.passTime(6 * MINUTE));
  await hear(tablet);
  expect(draftOn(tablet).answers).toEqual({
    "item-1": { result: "pass" },
    "item-2": { result: "na" },
  });
});

test("an answer changed offline stays changed when it is sent behind another device's", async () => {
  const { phone, tablet, done, draftOn, hear, answer } = await sharedDraft();
  phone.offline = true;
  await answer(phone, "item-1", "fail");
  await answer(tablet, "item-2", "na");
  phone.offline = false;
  await hear(phone);
  await done(phone.app.retryUnsent([]));
  expect(draftOn(phone)).toMatchObject({ answers: { "item-1": { result: "fail" } } });
  expect(phone.session.units).toEqual([]);
});

test("a copy that the listener repeats undoes nothing acknowledged since", async () => {
  const { server, phone, done, draftOn, answer } = await sharedDraft();
  phone.restart();
  const watch = vi.spyOn(phone.network, "watch");
  await done();
  const heard = server.all("inspections");
  await answer(phone, "item-1", "fail");
  await answer(phone, "item-2", "na");
  const sent = draftOn(phone);
  const [, , onRecords] = watch.mock.lastCall;
  await done(onRecords(heard));
  expect(draftOn(phone)).toEqual(sent);
});
