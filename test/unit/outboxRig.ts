import { randomUUID } from "node:crypto";
import { onTestFinished, vi } from "vitest";
import { createOutbox } from "@/services/outbox/createOutbox";
import { memoryDisk } from "../support/memoryDisk";
import { storageCopy } from "./storageCopy";

const mount = await storageCopy();

/** `text` stands for the content, and is what `sent` reports. */
export const work = (id, { text = id, storeId = "elm", ...options } = {}) => ({
  id,
  label: text,
  writes: [{ collection: "tempLogs", record: { id, storeId, text } }],
  ...options,
});

export const draftWork = (text) => work("draft", { text, replaceable: true });

export const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

/** Makes the mock's next call hang, and returns how to answer it. */
export function holdNext(mock) {
  let answer;
  mock.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  return answer;
}

/** An outbox on real device storage, whose server accepts everything until told otherwise. */
export function outboxRig(disk = memoryDisk()) {
  if (!vi.isFakeTimers()) vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const transport = {
    ready: vi.fn(async () => {}),
    commit: vi.fn(async (_writes) => true),
    refreshToken: vi.fn(async () => {}),
    diagnose: vi.fn(async () => "store-unassigned"),
  };
  const onChange = vi.fn();
  const onDelivered = vi.fn(async (_units) => {});
  const outbox = createOutbox({
    ...{ transport, onChange, onDelivered, newRevision: randomUUID },
    shelf: mount(disk).openShelf("ada", "outbox"),
    exclusively: (task) => task(),
  });
  return {
    ...{ outbox, transport, disk, onChange },
    shown: () =>
      onChange.mock.lastCall[0].units.map(({ label, failure }) =>
        failure ? `${label}: ${failure}` : label,
      ),
    sent: () =>
      transport.commit.mock.calls.map(([writes]) => writes.map(({ record }) => record.text)),
    delivered: () => onDelivered.mock.calls.flatMap(([units]) => units.map(({ label }) => label)),
    refuse: (...ids) =>
      transport.commit.mockImplementation(
        async (writes) => !writes.some(({ record }) => ids.includes(record.id)),
      ),
    async saveOffline(...works) {
      transport.ready.mockRejectedValue(new Error("offline"));
      for (const each of works) await outbox.put(each);
      await pass();
      transport.ready.mockReset();
    },
  };
}
