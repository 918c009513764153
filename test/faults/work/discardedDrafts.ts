import { draft } from "../../support/builders";

/** Drafts that are begun and then discarded, often while the draft itself is still on its way. */
export function discardedDraftWork(world) {
  const { store, templateVersionId } = world.server;
  const begun = new Map();
  return {
    act({ person, device, save }) {
      const place = `${person.id} ${device.index}`;
      const earlier = begun.get(place);
      const record =
        earlier ??
        draft(person, store, templateVersionId, { id: world.newId(person), at: device.now() });
      begun.set(place, earlier ? null : record);
      const write = { collection: "inspections", record };
      return earlier
        ? save({ id: record.id, label: "discard", writes: [{ ...write, remove: true }] })
        : save({ id: record.id, label: "draft", writes: [write], replaceable: true });
    },
  };
}
