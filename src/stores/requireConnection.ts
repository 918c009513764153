import { AppError } from "@/domain/errors";
import { useDeviceStore } from "./useDeviceStore";

/** For a step that must not begin unless the server can finish it, such as taking a payment. */
export function requireConnection(): void {
  if (!useDeviceStore.getState().online) throw new AppError("offline");
}
