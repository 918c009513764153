import type { Notifier } from "@/services/notifier";

/** setTimeout fires at once when given more than this. */
const LONGEST_WAIT = 2 ** 31 - 1;

/** Raises reminders inside the running app. */
export function localNotifier(raise: (title: string) => void): Notifier {
  const waiting = new Map<string, ReturnType<typeof setTimeout>>();
  let count = 0;

  function wait(id: string, localAt: Date, title: string) {
    const left = localAt.getTime() - Date.now();
    const ring = () => (left > LONGEST_WAIT ? wait(id, localAt, title) : raise(title));
    waiting.set(id, setTimeout(ring, Math.min(left, LONGEST_WAIT)));
  }

  return {
    async schedule(localAt, title) {
      const id = String(++count);
      wait(id, localAt, title);
      return id;
    },
    async cancel(id) {
      clearTimeout(waiting.get(id));
      waiting.delete(id);
    },
  };
}
