import type { ReactNode } from "react";
import type { AppError } from "@/domain/errors";
import { useTask } from "@/hooks/useTask";
import { askAgain } from "@/hooks/useWaitingError";
import { restartFailedListeners } from "@/services/keepListening";
import { RetryContext } from "@/ui/retry";

const retry = ({ code }: AppError) =>
  code === "unanswered" ? askAgain() : restartFailedListeners();

type RetryProviderProps = { children: ReactNode };

export function RetryProvider({ children }: RetryProviderProps) {
  return <RetryContext value={useTask(retry)}>{children}</RetryContext>;
}
