import { afterPut } from "@/domain/localPhoto";
import { photo } from "../../support/builders";

const workOf = (record) => ({
  id: record.id,
  label: "photo",
  writes: [{ collection: "photos", record }],
});

/** A photo's record goes twice under one id: as pending, then with the key of its full image. */
export function photoWork(world) {
  const taken = [];
  return {
    act({ person, device, save }) {
      const record = photo(person, world.server.store, {
        id: world.newId(person),
        at: device.now(),
      });
      taken.push({ person, device, record });
      return save(workOf(record));
    },
    async sync(session, { photos }) {
      for (const { person, device, record } of taken) {
        const mine = person === session.person && device === session.device;
        const pending = photos.some(
          ({ id, uploadState }) => id === record.id && uploadState === "pending",
        );
        if (mine && pending && !session.units.some(({ id }) => id === record.id))
          await session.save(workOf(afterPut({ record }, `key-${record.id}`, 0).record));
      }
    },
  };
}
