import { defineConfig } from "@playwright/test";
import { HOST } from "./dev/ports";
import { TEST_PORTS } from "./dev/runner/settings";
import { launchOptions, PHONE } from "./test/support/chromium";

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/support/globalSetup.ts",
  // The emulator starts each trigger's process on first use, one at a time, so the first tests wait long.
  timeout: 300_000,
  expect: { timeout: 90_000 },
  workers: 2,
  forbidOnly: true,
  reporter: "list",
  use: {
    ...PHONE,
    baseURL: `http://${HOST}:${TEST_PORTS.web}`,
    actionTimeout: 90_000,
    // Under a debugger, each launch would otherwise parse the bundle again for one stack trace.
    launchOptions: launchOptions("--disable-gpu", "--js-flags=--no-enable-lazy-source-positions"),
    screenshot: "only-on-failure",
  },
});
