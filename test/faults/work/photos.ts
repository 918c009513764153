import assert from "node:assert/strict";
import { answerId } from "@/domain/inspection";
import { reading } from "../../support/builders";
import { wasRemoved } from "../invariants";

/** Photos on drafts, on forms and on saved records. Each one's label stands for its image. */
export function photoWork(world) {
  const { store, cooler } = world.server;
  const taken = [];
  const albumOf = ({ app }) => app.usePhotosStore.getState().photos;

  async function take(session, target) {
    const { app, person, device } = session;
    const label = `photo ${world.tick()}`;
    const photo = { person, device, label, workId: target.hold?.workId };
    taken.push(photo);
    const request = { ownerType: "log", storeId: store.id, sentIds: [], label, ...target };
    await app.attachPhotos(request, async () => [{ uri: label }]);
    const id = albumOf(session).find((each) => each.label === label)?.id;
    return Object.assign(photo, { id, saved: Boolean(id) && !target.hold?.form });
  }

  async function takeOnForm(session) {
    const { app, person, device } = session;
    const record = reading(person, store, cooler, { id: world.newId(person), at: device.now() });
    const { id } = record;
    const close = app.openPhotoForm("reading", id, id);
    const photo = await take(session, { ownerId: id, hold: { workId: id, form: "reading" } });
    if (!session.open) return close();
    const writes = [{ collection: "tempLogs", record }];
    await session.save({ id, label: "tempLogs", writes }).finally(close);
    photo.saved = Boolean(photo.id);
  }

  return {
    amongDrafts: 1,
    act(session) {
      const id = world.pick(session.drafts)?.id;
      if (id && world.below(3) > 0) {
        const owner = { ownerType: "answer", ownerId: answerId(id, "item-1"), inspectionId: id };
        return take(session, { ...owner, hold: { workId: id, form: null } });
      }
      if (world.below(2) === 0) return takeOnForm(session);
      return take(session, { ownerId: world.newId(session.person) });
    },
    // A photo may go with other work only if the question before the discard said so.
    beforeDiscard({ app, device }, id) {
      const warned = app.countPhotosLostWith(id) > 0;
      for (const photo of taken.filter((each) => each.device === device))
        if (photo.id === id || (photo.workId === id && (warned || !photo.id)))
          photo.discarded = true;
    },
    checkDevice(session, { photos }) {
      const { person, device, drafts } = session;
      for (const photo of taken.filter(
        (each) => each.person === person && each.device === device,
      )) {
        const { id, label, workId, saved, discarded } = photo;
        if (!saved || discarded || wasRemoved(world, workId)) continue;
        const waits = drafts.some((draft) => draft.id === workId);
        const image = waits
          ? albumOf(session).some((each) => each.id === id) &&
            device.disk.files.get(`photos-${person.id}/${id}.jpg`)
          : world.images.get(photos.find((record) => record.id === id)?.storageKey);
        assert(image === label, `Lost: ${label} of ${workId} on device ${device.index}`);
      }
      for (const { id, storageKey, uploadState } of photos)
        assert(uploadState !== "uploaded" || world.images.has(storageKey), `Not there: ${id}`);
    },
  };
}
