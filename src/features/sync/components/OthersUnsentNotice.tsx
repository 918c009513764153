import { useEffect, useState } from "react";
import { countOthersUnsent } from "@/stores/signingIn";
import { Notice } from "@/ui/Notice";

type OthersUnsentNoticeProps = { userId: string | null };

/** Says that other people have unsent work here, and nothing about whose or what. */
export function OthersUnsentNotice({ userId }: OthersUnsentNoticeProps) {
  const [count, setCount] = useState(0);
  useEffect(() => {
    countOthersUnsent(userId).then(setCount, () => {});
  }, [userId]);
  if (count === 0) return null;
  return (
    <Notice
      tone="warn"
      message="Someone has unsent work on this device. It is sent when they sign in here again."
    />
  );
}
