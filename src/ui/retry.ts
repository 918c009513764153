import { createContext, use } from "react";
import type { AppError } from "@/domain/errors";

/** Asks again for everything that failed to load. The shell provides it. */
export const RetryContext = createContext<{ run: () => void; busy: boolean } | null>(null);

/** The button for a load that the server failed. One that lacks a connection resumes by itself. */
export function useRetry(error: AppError | null | undefined) {
  const retry = use(RetryContext);
  if (!retry || error?.code !== "unexpected") return undefined;
  return { label: "Try again", onPress: retry.run, busy: retry.busy };
}
