import type { AppError } from "@/domain/errors";
import { Notice } from "./Notice";
import { useRetry } from "./retry";

type LoadNoticeProps = {
  /** Nothing shows without one. */
  error: AppError | null;
};

/** Says that part of a screen did not load, where <Unavailable> would take too much room. */
export function LoadNotice({ error }: LoadNoticeProps) {
  const retry = useRetry(error);
  const message = retry ? "Could not load all of this." : error?.message;
  return <Notice tone="warn" message={message} action={retry} />;
}
