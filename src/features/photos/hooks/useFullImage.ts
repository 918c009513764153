import { useEffect, useState } from "react";
import type { Photo } from "@/domain/photo";
import { within } from "@/lib/deadline";
import { photoFiles } from "@/lib/photoFiles";
import { useServices } from "@/providers/ServicesProvider";

const URL_WAIT = 15_000;

export const previewUri = ({ preview }: Photo) =>
  preview === undefined ? undefined : `data:image/jpeg;base64,${preview}`;

/** The address of a full image: undefined while it is sought, and null if it cannot be had. */
export function useFullImage({ id, userId, storageKey }: Photo, from: "device" | "store" | null) {
  const { mediaStore } = useServices();
  const [attempt, setAttempt] = useState(0);
  const [found, setFound] = useState<{ sought: string; uri: string | null }>();
  const key = from === "store" ? storageKey : null;
  const sought = [id, from, key, attempt].join(" ");

  useEffect(() => {
    if (!from) return;
    let wanted = true;
    async function find() {
      if (from === "device") return photoFiles.uriOf({ id, userId });
      return mediaStore && key !== null ? within(URL_WAIT, mediaStore.url(key)) : null;
    }
    void find()
      .catch(() => null)
      .then((uri) => wanted && setFound({ sought, uri }));
    return () => {
      wanted = false;
    };
  }, [sought, id, userId, from, key, mediaStore]);

  return {
    uri: found?.sought === sought ? found.uri : undefined,
    /** For an address that the image view could not load. */
    fail: () => setFound({ sought, uri: null }),
    retry: () => setAttempt(attempt + 1),
  };
}
