import { partition, sortBy, uniqBy } from "es-toolkit/array";
import type { Reminder } from "@/domain/reminders";
import type { Shelf } from "@/lib/deviceStorage";
import { inTurn } from "@/lib/inTurn";
import type { Notifier } from "./notifier";

/** iOS keeps 64 scheduled notifications for an app. */
const MOST_AHEAD = 60;

const keyOf = ({ at, title }: Reminder) => `${at} ${title}`;

/**
 * Gives a function that makes the Notifier hold exactly the reminders passed to it. Their ids are
 * kept on the device, because a phone's notifications outlive the launch that scheduled them.
 */
export function reminderBook(notifier: Notifier, shelf: Shelf<string[]>) {
  const turn = inTurn();
  let booked: Map<string, string> | null = null;

  return (wanted: readonly Reminder[]) =>
    turn(async () => {
      // An earlier launch's ids match no key, so they are cancelled and booked afresh.
      const ids = (booked ??= new Map((await shelf.read("ids"))?.map((id) => [id, id])));
      const [ahead, past] = partition(uniqBy(wanted, keyOf), ({ at }) => at > Date.now());
      const soonest = sortBy(ahead, ["at"]).slice(0, MOST_AHEAD);
      const keys = new Set([...past, ...soonest].map(keyOf));
      const stale = [...ids].filter(([key]) => !keys.has(key));
      const fresh = soonest.filter((reminder) => !ids.has(keyOf(reminder)));
      if (stale.length + fresh.length === 0) return;
      // Whatever the Notifier refuses is left as it was, and tried again at the next change.
      await Promise.allSettled(
        stale.map(([key, id]) => notifier.cancel(id).then(() => ids.delete(key))),
      );
      await Promise.allSettled(
        fresh.map(async (reminder) =>
          ids.set(keyOf(reminder), await notifier.schedule(new Date(reminder.at), reminder.title)),
        ),
      );
      await shelf.write("ids", [...ids.values()]);
    });
}
