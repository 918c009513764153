import { LIMITS } from "@/domain/limits";
import { PREVIEW_SIZES, type Photo } from "@/domain/photo";
import { inTurn } from "@/lib/inTurn";
import { jpeg } from "@/lib/jpeg";
import { photoFiles } from "@/lib/photoFiles";
import type { OutboxTransport, RecordWrite } from "../outbox/outboxUnit";

const oneAtATime = inTurn();

async function previewOf(photo: Photo): Promise<string> {
  const uri = await photoFiles.uriOf(photo);
  for (const size of PREVIEW_SIZES) {
    const preview = await jpeg.toBase64(uri, size);
    if (preview.length <= LIMITS.previewBytes) return preview;
  }
  throw new Error("No preview was small enough.");
}

/** A photo's first write gains its preview. Later ones merge into it, and leave it alone. */
async function completed(write: RecordWrite): Promise<RecordWrite> {
  if (write.collection !== "photos" || write.record.uploadState !== "pending") return write;
  const preview = await oneAtATime(() => previewOf(write.record));
  return { ...write, record: { ...write.record, preview } };
}

const allCompleted = (writes: RecordWrite[]) =>
  Promise.all(writes.map(completed)).catch(() => null);

/** Makes previews as records are sent, so that the outbox and its echoes store no image. */
export function withPreviews(transport: OutboxTransport): OutboxTransport {
  return {
    ...transport,
    async commit(writes) {
      // An unreadable file counts as a refusal, which sets its photo aside and lets the rest go.
      const ready = await allCompleted(writes);
      return ready !== null && transport.commit(ready);
    },
    async diagnose(unit) {
      const reason = await transport.diagnose(unit);
      return reason && !(await allCompleted(unit.writes)) ? "photo-unreadable" : reason;
    },
  };
}
