import { createContext, use } from "react";
import type { AppError } from "@/domain/errors";

/** Asks again for everything that did not load for this reason. The shell provides it. */
export const RetryContext = createContext<{
  run: (reason: AppError) => void;
  busy: boolean;
} | null>(null);

/**
 * The button for a load that the server failed or left unanswered. One that lacks a connection
 * resumes by itself.
 */
export function useRetry(error: AppError | null | undefined) {
  const retry = use(RetryContext);
  if (!retry || (error?.code !== "unexpected" && error?.code !== "unanswered")) return undefined;
  return { label: "Try again", onPress: () => retry.run(error), busy: retry.busy };
}
