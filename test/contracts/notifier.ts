import { describe, expect, test } from "vitest";
import { DAY, MINUTE } from "@/domain/calendar";
import type { Notifier } from "@/services/notifier";

interface Device {
  notifier: Notifier;
  /** Lets this much time pass, and resolves with the titles shown meanwhile. */
  pass(ms: number): Promise<string[]>;
}

const after = (ms) => new Date(Date.now() + ms);

/** What Linewalk relies on from a Notifier. */
export function notifierContract(name: string, newDevice: () => Device) {
  describe(`${name} keeps the Notifier contract`, () => {
    test.each([MINUTE, 40 * DAY])(
      "a reminder %i ms ahead shows once, and not early",
      async (wait) => {
        const { notifier, pass } = newDevice();
        await notifier.schedule(after(wait), "Check <the> cooler");
        expect(await pass(wait - 1000)).toEqual([]);
        expect(await pass(2000)).toEqual(["Check <the> cooler"]);
        expect(await pass(DAY)).toEqual([]);
      },
    );

    test("cancelling one leaves another of the same time", async () => {
      const { notifier, pass } = newDevice();
      const first = await notifier.schedule(after(MINUTE), "First");
      await notifier.schedule(after(MINUTE), "Second");
      await notifier.cancel(first);
      expect(await pass(2 * MINUTE)).toEqual(["Second"]);
    });

    test("cancelling one that has shown, or is unknown, is no error", async () => {
      const { notifier, pass } = newDevice();
      const id = await notifier.schedule(after(MINUTE), "Shown");
      await pass(2 * MINUTE);
      await expect(
        Promise.all([notifier.cancel(id), notifier.cancel("unknown")]),
      ).resolves.toHaveLength(2);
    });
  });
}
