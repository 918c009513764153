import { delay } from "es-toolkit/promise";
import { hasNews } from "@/domain/localPhoto";
import { coalesced } from "@/lib/coalesced";
import type { OutboxUnit } from "@/services/outbox/outboxUnit";
import type { Album } from "@/services/photos/openAlbum";
import { recoverPickedPhotos, useAttachingStore } from "./attachingPhotos";
import { settleFinishedElsewhere, settleHeldPhotos, settlePhotosOf } from "./heldPhotos";
import type { ShiftPart } from "./shiftPart";
import { watchReconnection } from "./useDeviceStore";
import { onDeparture, saveWork, useOutboxStore } from "./useOutboxStore";
import { myPhotos, usePhotosStore } from "./usePhotosStore";

/** Previews are heavy beside other records, so only this many share the outbox with them. */
const MOST_IN_OUTBOX = 5;
/** Even a write that a full device refuses calls for the next run, which would never end. */
const REST_AFTER_FAILURE = 5000;

async function queueRecords(album: Album) {
  const news = album.list().filter(hasNews);
  if (news.length === 0) return;
  const { units } = useOutboxStore.getState();
  const queued = new Set(units.map(({ id }) => id));
  const going = units.filter(
    ({ writes, failure }) => writes[0].collection === "photos" && !failure,
  );
  const ready = news.filter(({ id, workId }) => !queued.has(id) && !queued.has(workId));
  for (const { id } of ready.slice(0, Math.max(0, MOST_IN_OUTBOX - going.length))) {
    const photo = await album.read(id);
    if (!photo || !hasNews(photo) || !album.isOpen()) continue;
    const { label, record } = photo;
    await saveWork({ id, label, writes: [{ collection: "photos", record }] });
  }
}

async function afterDeparture(album: Album, unit: OutboxUnit, how: "delivered" | "discarded") {
  const [{ collection, record }] = unit.writes;
  if (collection !== "photos") return settlePhotosOf(album, unit, how);
  if (how === "delivered" && record.uploadState !== "uploaded")
    return album.update(record.id, (photo) => ({ ...photo, confirmed: record.uploadState }));
  await album.remove(record.id);
}

/** What a failed step leaves undone is stored as it was, and tried again at the next change or tick. */
const quietly = (step?: Promise<unknown>) => void step?.catch(() => {});

let stops: (() => void)[] = [];
let tick: (() => void) | null = null;

function startSync() {
  const { album, uploader } = myPhotos();
  const askServer = coalesced(() => settleFinishedElsewhere(album));
  const sendRecords = coalesced(() =>
    settleHeldPhotos(album)
      .then(() => queueRecords(album))
      .catch(() => delay(REST_AFTER_FAILURE)),
  );
  function advance() {
    quietly(sendRecords());
    quietly(uploader?.run());
  }
  stops = [
    onDeparture(async (units, how) => {
      const pictured = new Set(album.list().map(({ workId }) => workId));
      const concerned = units.filter(
        ({ id, writes }) => pictured.has(id) || writes[0].collection === "photos",
      );
      await Promise.all(concerned.map((unit) => afterDeparture(album, unit, how)));
    }),
    useOutboxStore.subscribe(advance),
    usePhotosStore.subscribe(advance),
    watchReconnection(() => quietly(uploader?.retry())),
  ];
  quietly(recoverPickedPhotos());
  return () => {
    advance();
    quietly(askServer());
  };
}

export const photoSyncPart: ShiftPart = {
  async open() {},
  follow() {
    // Not before every part is open, because a photo's fate is read from the outbox and the drafts.
    tick ??= startSync();
    tick();
  },
  close() {
    stops.forEach((stop) => stop());
    tick = null;
    useAttachingStore.setState({}, true);
  },
};
