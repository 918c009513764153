import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const suite = (name: string, emulated: boolean) => ({
  extends: true as const,
  test: {
    name,
    include: [`test/${name}/**/*.test.ts`],
    ...(emulated && {
      globalSetup: "test/support/emulatorSetup.ts",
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
    expect: { requireAssertions: true, poll: { timeout: 60_000, interval: 100 } },
    projects: [
      suite("unit", false),
      suite("rules", true),
      suite("functions", true),
      suite("faults", true),
    ],
  },
});
