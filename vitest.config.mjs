import { readdirSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const MOCKING_UNIT_TESTS = readdirSync("test/unit")
  .filter((file) => file.endsWith(".test.ts"))
  .map((file) => `test/unit/${file}`)
  .filter((file) => /vi\.mock|storageCopy|outboxRig/.test(readFileSync(file, "utf8")));

const EMULATED = {
  globalSetup: "test/support/sharedEmulators.ts",
  // The emulator runs triggers one at a time, and scheduled jobs act on every organisation.
  fileParallelism: false,
};
/** For files that mock no module. Loading all afresh for each can take as long as its tests. */
const SHARING_MODULES = { isolate: false, restoreMocks: true };

const suite = (name, groupOrder, settings) => ({
  extends: true,
  test: { name, sequence: { groupOrder }, include: [`test/${name}/**/*.test.ts`], ...settings },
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
      suite("unit", 1, { ...SHARING_MODULES, exclude: MOCKING_UNIT_TESTS }),
      suite("unit-mocking", 2, { include: MOCKING_UNIT_TESTS }),
      suite("rules", 3, { ...EMULATED, ...SHARING_MODULES }),
      suite("faults", 4, EMULATED),
      suite("functions", 5, { ...EMULATED, ...SHARING_MODULES }),
    ],
  },
});
