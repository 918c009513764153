import { defineConfig } from "@playwright/test";
import browserTests from "../../playwright.config";

export default defineConfig({
  ...browserTests,
  testDir: ".",
  testMatch: "record.ts",
  globalSetup: "../e2e/support/globalSetup.ts",
  timeout: 600_000,
});
