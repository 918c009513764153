import type { AppError } from "@/domain/errors";
import { toastError } from "@/ui/toast";

export function announceFailure(error: AppError, shownInline: boolean): void {
  if (!shownInline) toastError(error);
}
