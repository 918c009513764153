import type { ActionEvent } from "@/domain/action";
import { records, transact } from "../platform/database";

/** Adds an event on the server's own behalf. The first with its id stands, so a repeat changes nothing. */
export function appendEvent(event: ActionEvent): Promise<void> {
  const reference = records("actionEvents").doc(event.id);
  return transact(async (transaction) => {
    if (!(await transaction.get(reference)).exists) transaction.create(reference, event);
  });
}
