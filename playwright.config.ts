import { defineConfig } from "@playwright/test";
import { HOST } from "./dev/ports";
import { findChromium } from "./dev/runner/prerequisites";
import { TEST_PORTS } from "./dev/runner/settings";
import { launchOptions, PHONE } from "./test/support/chromium";

const V8_FLAGS = [
  // Under a debugger, each launch would otherwise parse the bundle again for one stack trace.
  "--no-enable-lazy-source-positions",
  // A test's page lives too briefly to repay the optimising compilers.
  ...["--no-turbofan", "--no-maglev"],
];

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/support/globalSetup.ts",
  // The emulator starts each trigger's process on first use, one at a time, so the first tests wait long.
  timeout: 300_000,
  expect: { timeout: 90_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  use: {
    ...PHONE,
    baseURL: `http://${HOST}:${TEST_PORTS.web}`,
    actionTimeout: 90_000,
    launchOptions: {
      ...launchOptions("--disable-gpu", `--js-flags=${V8_FLAGS.join(" ")}`),
      // The whole browser draws a window around each page, even when headless.
      executablePath: findChromium("chromium-headless-shell"),
    },
    screenshot: "only-on-failure",
  },
});
