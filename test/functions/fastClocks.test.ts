import { expect, test } from "vitest";
import { DAY, localDate } from "@/domain/calendar";
import { photo, timing } from "../support/builders";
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

test("a photo from the future is timed by its arrival, and stays so through its upload", async () => {
  const chain = await seedChain();
  const sent = photo(chain.inspector, chain.store, { at: Date.now() + 3 * DAY });
  const client = await clientFor(chain.inspector);
  const read = async () => (await chain.all("photos"))[0];
  await client.write(["photos", sent]);
  await expect.poll(async () => (await read()).takenAt).toBeLessThan(sent.takenAt - 2 * DAY);
  const { takenAt } = await read();

  const uploaded = { ...sent, uploadState: "uploaded", storageKey: "a.jpg" };
  await client.write(["photos", uploaded]);
  const date = localDate(takenAt, chain.store.timezone);
  await expect.poll(read).toEqual({ ...uploaded, takenAt, date });
});
