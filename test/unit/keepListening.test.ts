import { afterEach, expect, test, vi } from "vitest";
import { keepListening, restartFailedListeners } from "@/services/keepListening";

vi.mock("@/lib/backend", () => ({}));
vi.mock("@/services/accounts", () => ({ refreshToken: async () => {} }));
afterEach(() => vi.useRealTimers());

/** A listener whose first starts fail. */
function failing(times) {
  const listen = vi.fn((onError) => {
    if (times-- > 0) queueMicrotask(() => onError({ code: "failed-precondition" }));
    return () => {};
  });
  return { starts: () => listen.mock.calls.length, stop: keepListening(listen) };
}

test("a retry restarts each failed listener at once and only once, and no other", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  const [sound, failed, left] = [failing(0), failing(2), failing(2)];
  const starts = () => [sound, failed, left].map((listener) => listener.starts());
  await vi.advanceTimersByTimeAsync(0);
  expect(starts()).toEqual([1, 2, 2]);

  left.stop();
  await restartFailedListeners();
  expect(starts()).toEqual([1, 3, 2]);
  await restartFailedListeners();
  await vi.runAllTimersAsync();
  expect(starts()).toEqual([1, 3, 2]);
});
