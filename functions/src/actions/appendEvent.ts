import type { ActionEvent } from "@/domain/action";
import { records } from "../platform/database";
import { unlessOvertaken } from "../platform/writes";

/** Adds an event on the server's own behalf. The first with its id stands, so a repeat changes nothing. */
export async function appendEvent(event: ActionEvent): Promise<void> {
  await unlessOvertaken(records("actionEvents").doc(event.id).create(event));
}
