import { useEffect, useState } from "react";
import { useServices } from "@/providers/ServicesProvider";
import { countOthersUnsent } from "@/stores/signingIn";
import { countOthersPhotos } from "@/stores/unsentWork";
import { Notice } from "@/ui/Notice";

type OthersUnsentNoticeProps = { userId: string | null };

/** Says that other people have unsent work here, and nothing about whose or what. */
export function OthersUnsentNotice({ userId }: OthersUnsentNoticeProps) {
  const [count, setCount] = useState(0);
  const { mediaStore } = useServices();
  useEffect(() => {
    Promise.all([countOthersUnsent(userId), countOthersPhotos(userId, Boolean(mediaStore))]).then(
      ([records, photos]) => setCount(records + photos),
      () => {},
    );
  }, [userId, mediaStore]);
  if (count === 0) return null;
  return (
    <Notice
      tone="warn"
      message="Someone has unsent work on this device. They need to sign in here to send it."
    />
  );
}
