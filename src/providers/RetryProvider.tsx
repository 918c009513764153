import type { ReactNode } from "react";
import { useTask } from "@/hooks/useTask";
import { restartFailedListeners } from "@/services/keepListening";
import { RetryContext } from "@/ui/retry";

type RetryProviderProps = { children: ReactNode };

export function RetryProvider({ children }: RetryProviderProps) {
  return <RetryContext value={useTask(restartFailedListeners)}>{children}</RetryContext>;
}
