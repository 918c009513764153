import assert from "node:assert/strict";
import { wasRemoved } from "../invariants";

/** Drafts that are begun, answered on any of their author's devices, and submitted or discarded. */
export function inspectionWork(world) {
  const { store } = world.server;
  const { template } = world;
  /** Each device has an item of its own, whose last answer must survive. All share the fourth. */
  const itemOf = (device) => template.items[device.index].id;
  const taps = [];
  const tapsOn = (device, id) => taps.filter((tap) => tap.device === device && tap.id === id);

  function checkLastAnswer(device, id, answers) {
    const own = tapsOn(device, id);
    const last = own.findLastIndex((tap) => tap.saved && !tap.discarded);
    if (last < 0 || wasRemoved(world, id)) return;
    assert(
      own.slice(last).some((tap) => tap.result === answers?.[itemOf(device)]?.result),
      `Lost: an answer to ${id} on device ${device.index}`,
    );
  }

  function answer({ app, device }, { id }) {
    const shared = world.below(4) === 0;
    const tap = { device, id, result: world.pick(["pass", "na"]), saved: false };
    if (!shared) taps.push(tap);
    app.answerItem(id, shared ? template.items[3].id : itemOf(device), { result: tap.result });
    const stop = app.useDraftsStore.subscribe(({ drafts, unstored }) => {
      if (unstored[id]) return;
      tap.saved = id in drafts;
      stop();
    });
    // As when the person pauses, or leaves the screen.
    if (world.below(3) > 0) return app.queueDrafts();
  }

  return {
    amongDrafts: 4,
    async act(session) {
      const { app, device } = session;
      const draft = world.pick(session.drafts);
      if (!draft) return app.startInspection(store);
      checkLastAnswer(device, draft.id, draft.answers);
      const roll = world.below(12);
      if (roll === 0) return session.discard(draft.id, () => app.discardDraft(draft));
      if (roll > 2 || Object.keys(draft.answers).length === 0) return answer(session, draft);
      return session.finish(draft.id, () => app.submitInspection(draft, template, store.timezone));
    },
    beforeDiscard({ device }, id) {
      for (const tap of tapsOn(device, id)) tap.discarded = true;
    },
    checkServer({ inspections }) {
      for (const { device, id } of taps) {
        const copy = inspections.find((inspection) => inspection.id === id);
        if (copy?.status !== "submitted") checkLastAnswer(device, id, copy?.draft);
      }
    },
    checkDevice({ person, drafts, device }, { inspections }) {
      const answered = drafts.filter(({ answers }) => Object.keys(answers).length > 0);
      const copies = inspections.filter((each) => each.inspectorId === person.id && each.draft);
      assert.deepEqual(
        Object.fromEntries(answered.map(({ id, answers }) => [id, answers])),
        Object.fromEntries(copies.map(({ id, draft }) => [id, draft])),
        `Disagrees: the drafts on device ${device.index}`,
      );
    },
  };
}
