import { expect, test } from "vitest";
import { DAY, localDate } from "@/domain/calendar";
import { timing } from "../support/builders";
import { seedChain } from "../support/chain";
import { clientFor } from "../support/client";

test("a timing from the future is pulled back whole", async () => {
  const chain = await seedChain();
  const sent = timing(chain.inspector, chain.store, { at: Date.now() + 3 * DAY, seconds: 200 });
  await (await clientFor(chain.inspector)).write(["timerSessions", sent]);

  await expect
    .poll(async () => (await chain.all("timerSessions"))[0].endedAt)
    .toBeLessThan(sent.endedAt - 2 * DAY);
  const [stored] = await chain.all("timerSessions");
  const date = localDate(stored.endedAt, chain.store.timezone);
  expect(stored).toEqual({
    ...sent,
    date,
    endedAt: stored.endedAt,
    startedAt: stored.endedAt - 200_000,
  });
});
