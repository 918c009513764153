import { execFile } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { expect, test } from "@playwright/test";
import { omitBy } from "es-toolkit/object";
import { HOST, PROJECT_ID } from "../../dev/ports";
import { serveWeb } from "../../dev/runner/expo";
import { ROOT, scratch, STAY_LOCAL, TEST_PORTS } from "../../dev/runner/settings";
import { dependencies } from "../../functions/package.json";
import { launchOptions } from "../support/chromium";

const RELEASE = scratch("release");
const UNSHIPPED = /^(\.*\/)*(dev|test|bench)\//;

const read = (...parts) => readFileSync(path.join(...parts), "utf8");

/** Runs a command without this checkout's own Firebase settings. */
function run(command, args, settings = {}) {
  const inherited = omitBy(process.env, (_, name) => name.startsWith("EXPO_PUBLIC_"));
  const env = { ...inherited, ...STAY_LOCAL, EXPO_NO_DOTENV: "1", ...settings };
  return promisify(execFile)(command, args, { cwd: ROOT, env });
}

test.use({ launchOptions: launchOptions() });
test.describe.configure({ timeout: 180_000 });

test.describe("the app", () => {
  test.beforeAll(async () => {
    test.setTimeout(3_600_000);
    await run("npm", ["run", "build:app", "--", "--output-dir", RELEASE, "--source-maps"]);
  });

  for (const platform of ["web", "ios", "android"]) {
    test(`the ${platform} bundle holds the routes, and no stand-in or test`, () => {
      const folder = path.join(RELEASE, "_expo/static/js", platform);
      const sources = readdirSync(folder)
        .filter((name) => name.endsWith(".map"))
        .flatMap((name) => JSON.parse(read(folder, name)).sources)
        .map((source) => source.replace(ROOT, ""));
      expect(sources).toEqual(expect.arrayContaining(["/index.tsx", "/app/_layout.tsx"]));
      expect(sources.filter((source) => UNSHIPPED.test(source))).toEqual([]);
    });
  }

  test("the service worker keeps the web bundle and its fonts, and no phone's bundle", () => {
    const worker = read(RELEASE, "sw.js");
    expect(new Set(worker.match(/(?<=static\/js\/)\w+/g))).toEqual(new Set(["web"]));
    expect(worker).toMatch(/Ionicons\.\w+\.ttf/);
  });

  test("a web build without Firebase settings names them", async ({ page }) => {
    const stopServing = await serveWeb(RELEASE, TEST_PORTS.web);
    await page.goto(`http://${HOST}:${TEST_PORTS.web}`);
    const message = await page.getByText("This build has no").innerText().finally(stopServing);
    const settings = /EXPO_PUBLIC_FIREBASE_\w+/g;
    expect(message.match(settings)).toEqual(read(ROOT, ".env.example").match(settings));
  });
});

test.describe("the functions", () => {
  test.beforeAll(() => run("npm", ["run", "build", "--workspace", "functions"]));

  test("hold no stand-in or test, and need only the packages that they list", () => {
    const bundle = read(ROOT, "functions/lib/index.js");
    const found = (pattern) => [...bundle.matchAll(pattern)].map(([, part]) => part);
    // esbuild heads each module with its path.
    const sources = found(/^\/\/ (\S+)$/gm);
    expect(sources).toEqual(expect.arrayContaining(["src/index.ts", "../src/domain/errors.ts"]));
    expect(sources.filter((source) => UNSHIPPED.test(source))).toEqual([]);
    const packages = found(/\brequire\("(?!node:)((?:@[^/]+\/)?[^/"]+)/g);
    expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(packages));
  });

  test("load as a deploy loads them: one callable, retried triggers and schedules", async () => {
    const manifest = test.info().outputPath("functions.json");
    await run("npm", ["exec", "--workspace", "functions", "firebase-functions"], {
      GCLOUD_PROJECT: PROJECT_ID,
      FUNCTIONS_MANIFEST_OUTPUT_PATH: manifest,
    });
    const { api, ...others } = JSON.parse(read(manifest)).endpoints;
    expect(api).toHaveProperty("callableTrigger");
    expect(Object.keys(others)).toEqual(
      expect.arrayContaining(["inspectionsWritten", "tempLogsWritten", "actionEventsWritten"]),
    );
    expect(
      Object.values(others).filter((each) => !each.eventTrigger?.retry && !each.scheduleTrigger),
    ).toEqual([]);
  });
});
