import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const suite = (name: string, groupOrder: number, { emulated = true, isolate = true } = {}) => ({
  extends: true as const,
  test: {
    name,
    isolate,
    sequence: { groupOrder },
    restoreMocks: !isolate,
    include: [`test/${name}/**/*.test.ts`],
    ...(emulated && {
      globalSetup: "test/support/sharedEmulators.ts",
      // The emulator runs triggers one at a time, and scheduled jobs act on every organisation.
      fileParallelism: false,
    }),
  },
});

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("src", import.meta.url)) } },
  test: {
    setupFiles: "test/support/seedProperties.ts",
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each poll has the emulator scan a collection, which holds up the trigger that it waits for.
    expect: { requireAssertions: true, poll: { timeout: 60_000, interval: 300 } },
    // The emulator slows as it fills, so the suite that fills it goes last.
    projects: [
      suite("unit", 1, { emulated: false }),
      suite("rules", 2),
      suite("faults", 3),
      // Loading the server and both SDKs again for each file would take a fifth of the time.
      suite("functions", 4, { isolate: false }),
    ],
  },
});
