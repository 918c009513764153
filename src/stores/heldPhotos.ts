import { uniqBy } from "es-toolkit/array";
import { DAY } from "@/domain/calendar";
import type { LocalPhoto } from "@/domain/localPhoto";
import {
  submittedElsewhere,
  type OutboxUnit,
  type RecordWrite,
} from "@/services/outbox/outboxUnit";
import type { Album } from "@/services/photos/openAlbum";
import { readRecords } from "@/services/recordReads";
import { announceForm, isFormOpen } from "./openForms";
import { draftById } from "./useDraftsStore";
import { useEchoStore } from "./useEchoStore";
import { unitOf } from "./useOutboxStore";
import { myPhotos } from "./usePhotosStore";

// Saving a draft or a form is one write, to the outbox. Its photos follow from what the outbox
// holds, so there is no second step for a crash to come before.

type Fate = "saved" | "discarded" | "open";

function fateAfter({ collection, record, remove }: RecordWrite): Fate {
  if (remove) return "discarded";
  return collection === "inspections" && record.status === "draft" ? "open" : "saved";
}

const photosOf = (album: Album, workId: string) =>
  album.list().filter((photo) => photo.workId === workId);

/** As far as this device knows. */
function fateOf(workId: string): Fate {
  const write =
    unitOf(workId)?.writes[0] ??
    useEchoStore.getState().echoes.find(({ record }) => record.id === workId);
  return write ? fateAfter(write) : "open";
}

async function settle(album: Album, workId: string, fate: Fate) {
  for (const { id, held } of photosOf(album, workId)) {
    if (fate === "discarded") await album.remove(id);
    if (fate === "saved" && held) await album.update(id, (photo) => ({ ...photo, held: false }));
  }
}

const heldIn = (album: Album) => album.list().filter(({ held }) => held);
const newestOfEachWork = (album: Album) => uniqBy(heldIn(album).reverse(), ({ workId }) => workId);

/** On a form that died with the app, and that nobody came back to. */
const isForgotten = async ({ form, workId, record }: LocalPhoto) =>
  form !== null && Date.now() - record.takenAt > DAY && !(await isFormOpen(workId));

export async function settleHeldPhotos(album: Album): Promise<void> {
  for (const photo of newestOfEachWork(album)) {
    const forgotten = await isForgotten(photo);
    const fate = fateOf(photo.workId);
    await settle(album, photo.workId, fate === "open" && forgotten ? "discarded" : fate);
  }
}

/** How many photos go if this work is discarded. Those of a submitted inspection are still sent. */
export function countPhotosLostWith(workId: string): number {
  return submittedElsewhere(unitOf(workId)) ? 0 : photosOf(myPhotos().album, workId).length;
}

/** Runs before the unit leaves the outbox, and so before the device forgets that it was saved. */
export function settlePhotosOf(album: Album, unit: OutboxUnit, how: "delivered" | "discarded") {
  if (how === "delivered") return settle(album, unit.id, fateAfter(unit.writes[0]));
  return settle(album, unit.id, submittedElsewhere(unit) ? "saved" : "discarded");
}

/** Asks the server about drafts that left this device, since another may have submitted them. */
export async function settleFinishedElsewhere(album: Album): Promise<void> {
  for (const { form, workId, record } of newestOfEachWork(album)) {
    if (!album.isOpen() || form !== null || draftById(workId) || fateOf(workId) !== "open")
      continue;
    const [inspection] = await readRecords({
      collection: "inspections",
      orgId: record.orgId,
      storeIds: [record.storeId],
      where: [["id", "==", workId]],
      limit: 1,
    });
    if (inspection?.status !== "draft")
      await settle(album, workId, inspection ? "saved" : "discarded");
  }
}

const closedUnsaved = async (workId: string) =>
  !(await isFormOpen(workId)) && fateOf(workId) === "open";

/**
 * Gives a form the photos that it had when the app was killed. Returns how to close it, which
 * erases its photos unless it was saved, or was `interrupted` and not left.
 */
export function openPhotoForm(form: string, workId: string, ownerId: string) {
  const { album } = myPhotos();
  const withdraw = announceForm(workId);
  const asOwn = (photo: LocalPhoto) => ({ ...photo, workId, record: { ...photo.record, ownerId } });
  const adopted = Promise.allSettled(
    heldIn(album)
      .filter((photo) => photo.form === form)
      .map(async (photo) => (await closedUnsaved(photo.workId)) && album.update(photo.id, asOwn)),
  );
  return (interrupted = false) => {
    withdraw();
    if (interrupted) return;
    void adopted.then(async () => {
      if (!(await closedUnsaved(workId))) return;
      const abandoned = heldIn(album).filter((photo) => photo.workId === workId);
      return Promise.allSettled(abandoned.map(({ id }) => album.remove(id)));
    });
  };
}
