import { sortBy } from "es-toolkit/array";
import { useShallow } from "zustand/react/shallow";
import {
  serverStanding,
  type LocalPhoto,
  type PhotoStanding,
  type PhotoTarget,
} from "@/domain/localPhoto";
import type { Photo } from "@/domain/photo";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { photoProgress } from "@/stores/unsentWork";
import { useEchoStore } from "@/stores/useEchoStore";
import { useOutboxStore } from "@/stores/useOutboxStore";
import { usePhotosStore } from "@/stores/usePhotosStore";
import { useMe } from "@/stores/useSessionStore";

/** Several people can each fill an action's limit while offline. */
const MOST_SHOWN = 100;

export interface ShownPhoto {
  record: Photo;
  /** Set while the full image is on this device. */
  local?: LocalPhoto;
  standing: PhotoStanding;
  problem: string | null;
}

/** An owner's photos, here or on the server, oldest first. A draft or a form has only its own. */
export function useOwnerPhotos({ storeId, ownerType, ownerId, hold }: PhotoTarget) {
  const { orgId } = useMe();
  const { records, error } = useLiveRecords(
    hold
      ? null
      : {
          collection: "photos",
          orgId,
          storeIds: [storeId],
          where: [
            ["ownerType", "==", ownerType],
            ["ownerId", "==", ownerId],
          ],
          limit: MOST_SHOWN,
        },
  );
  const echoes = useEchoStore(
    useShallow((state) =>
      state.echoes.flatMap(({ collection, record }) =>
        !hold && collection === "photos" && record.ownerId === ownerId ? [record] : [],
      ),
    ),
  );
  const here = usePhotosStore(({ byOwner }) => byOwner[ownerId]);
  const canUpload = usePhotosStore((state) => state.canUpload);
  const refused = useOutboxStore(useShallow(({ units }) => units.filter((unit) => unit.failure)));

  const shown = new Map<string, ShownPhoto>();
  for (const copy of sortBy([...echoes, ...(records ?? [])], ["deviceAt"])) {
    // An echo may be the newer, but only the server's copy has the preview.
    const record = { ...shown.get(copy.id)?.record, ...copy };
    shown.set(record.id, { record, standing: serverStanding(record, canUpload), problem: null });
  }
  for (const local of here ?? []) {
    if (hold && local.workId !== hold.workId) continue;
    const record = { ...shown.get(local.id)?.record, ...local.record };
    shown.set(local.id, { record, local, ...photoProgress(local, refused, canUpload) });
  }
  return { photos: sortBy([...shown.values()], [({ record }) => record.takenAt]), error };
}
