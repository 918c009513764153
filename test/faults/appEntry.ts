// What a schedule calls in the app. appCopy.ts bundles it.
import { draftSyncPart } from "@/stores/draftSync";
import { photoSyncPart } from "@/stores/photoSync";
import { draftsPart } from "@/stores/useDraftsStore";
import { echoPart } from "@/stores/useEchoStore";
import { outboxPart } from "@/stores/useOutboxStore";
import { photosPart } from "@/stores/usePhotosStore";

export { CACHE, openShelf } from "@/lib/deviceStorage";
export { createOutbox } from "@/services/outbox/createOutbox";
export { attachPhotos } from "@/stores/attachingPhotos";
export { useOrganisationStore, useStoreListStore } from "@/stores/chainMirrors";
export { queueDrafts } from "@/stores/draftSync";
export { countPhotosLostWith, openPhotoForm } from "@/stores/heldPhotos";
export { answerItem, discardDraft, startInspection, submitInspection } from "@/stores/inspecting";
export { admit, signOut } from "@/stores/session";
export { discardUnsent, retryUnsent, unsentWork } from "@/stores/unsentWork";
export { useDeviceStore } from "@/stores/useDeviceStore";
export { useDraftsStore } from "@/stores/useDraftsStore";
export { saveWork, useOutboxStore } from "@/stores/useOutboxStore";
export { usePhotosStore } from "@/stores/usePhotosStore";
export { useSessionStore } from "@/stores/useSessionStore";
export { useTemplatesStore } from "@/stores/useTemplatesStore";

/** The parts of a shift that hold or send work. */
export const SYNC_PARTS = [
  outboxPart,
  echoPart,
  draftsPart,
  draftSyncPart,
  photosPart,
  photoSyncPart,
];
