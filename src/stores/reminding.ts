import { memoize } from "es-toolkit/function";
import type { Reminder } from "@/domain/reminders";
import { DEVICE, openShelf } from "@/lib/deviceStorage";
import type { Notifier } from "@/services/notifier";
import { reminderBook } from "@/services/reminderBook";
import type { ShiftPart } from "./shiftPart";
import { useSessionStore } from "./useSessionStore";

const bookOf = memoize((notifier: Notifier) =>
  reminderBook(notifier, openShelf(DEVICE, "reminders")),
);

let notifier: Notifier | undefined;

export function remindOf(reminders: readonly Reminder[]): void {
  // Home shows the same work as overdue, so a reminder that cannot be booked loses nothing.
  if (notifier) bookOf(notifier)(reminders).catch(() => {});
}

export const remindersPart: ShiftPart = {
  async open(_me, services) {
    notifier = services.notifier;
  },
  close() {
    // Closing the app also closes the shift, and its reminders must stay.
    if (useSessionStore.getState().phase === "signedOut") remindOf([]);
    notifier = undefined;
  },
};
