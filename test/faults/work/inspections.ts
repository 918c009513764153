import assert from "node:assert/strict";
import { isEqual } from "es-toolkit/predicate";
import { draftWrite, submission, withAnswer, withConfirmed, withServerCopy } from "@/domain/draft";
import { draft as blankInspection } from "../../support/builders";

/** Each device has an item of its own, whose last answer must survive. All share the fourth. */
const ITEMS = [1, 2, 3, 4].map((position) => ({ id: `item-${position}` }));

/** One inspection a person, answered on any of their devices and sometimes submitted. */
export function inspectionWork(world) {
  const { store, people, templateVersionId } = world.server;
  const blanks = new Map(
    people.map((person) => [
      person,
      blankInspection(person, store, templateVersionId, {
        id: world.newId(person),
        at: world.tick(),
      }),
    ]),
  );
  const taps = [];
  const shelfOf = ({ device, person }) => device.openShelf(person.id, "drafts");
  const copyFor = (person, stored) =>
    stored.inspections.find(({ id }) => id === blanks.get(person).id);
  const isFinished = ({ draft, units, submitting }) =>
    submitting || units.some((unit) => unit.id === draft.id && !unit.replaceable);

  function keep(session, draft) {
    session.draft = draft;
    return session.drafts.write(draft.id, draft);
  }

  async function queue(session) {
    const { draft } = session;
    if (isFinished(session) || Object.keys(draft.unsent).length === 0) return;
    const writes = [{ collection: "inspections", record: draftWrite(draft) }];
    await session.save({ id: draft.id, label: "draft", writes, replaceable: true });
  }

  function submit(session) {
    const { draft, device } = session;
    const { inspection, answers } = submission(draft, ITEMS, device.now(), draft.date);
    const writes = [
      { collection: "inspections", record: inspection },
      ...answers.map((record) => ({ collection: "inspectionAnswers", record })),
    ];
    session.submitting = true;
    return session.save({ id: draft.id, label: "submit", writes });
  }

  async function answer(session) {
    const { device, person, draft } = session;
    const shared = world.below(4) === 0;
    const tap = { device, person, result: world.pick(["pass", "na"]), saved: false };
    if (!shared) taps.push(tap);
    const { id } = ITEMS[shared ? 3 : device.index];
    await keep(session, withAnswer(draft, id, { result: tap.result }, device.now()));
    tap.saved = true;
    if (world.below(3) > 0) await queue(session);
  }

  function checkLastAnswer(person, device, copy) {
    const here = (entry) => entry.person === person && entry.device === device;
    const own = taps.filter(here);
    const last = own.findLastIndex((tap) => tap.saved);
    const discarded = world.ledger.some(
      (entry) => here(entry) && entry.discarded && entry.work.id === blanks.get(person).id,
    );
    if (last < 0 || discarded || copy?.status === "submitted") return;
    const result = copy?.draft[ITEMS[device.index].id]?.result;
    assert(
      own.slice(last).some((tap) => tap.result === result),
      `Lost: an answer on device ${device.index}`,
    );
  }

  const fresh = ({ person }) => ({
    ...withServerCopy(undefined, blanks.get(person)),
    mergedAt: null,
  });

  return {
    async open(session) {
      session.drafts = shelfOf(session);
      session.draft = (await session.drafts.readAll()).values[0] ?? fresh(session);
    },
    act(session) {
      if (isFinished(session)) return;
      const answered = Object.keys(session.draft.answers).length > 0;
      return answered && world.below(12) === 0 ? submit(session) : answer(session);
    },
    onDeparture(session, { id, writes: [{ record }] }, how) {
      if (id !== session.draft.id) return;
      const confirmed = how === "delivered" && record.draft;
      return keep(session, confirmed ? withConfirmed(session.draft, confirmed) : fresh(session));
    },
    async sync(session, stored) {
      const copy = copyFor(session.person, stored);
      if (copy?.status === "draft") await keep(session, withServerCopy(session.draft, copy));
      await queue(session);
    },
    checkServer(stored) {
      for (const person of people)
        for (const device of world.devices)
          checkLastAnswer(person, device, copyFor(person, stored));
    },
    checkDevice({ person, draft, device }, stored) {
      const copy = copyFor(person, stored);
      if (copy?.status === "draft")
        assert(
          isEqual(draft.answers, copy.draft),
          `Disagrees: the draft on device ${device.index}`,
        );
    },
  };
}
