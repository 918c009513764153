import { range } from "es-toolkit/math";
import { localInstant } from "@/domain/calendar";
import { changedStore } from "@/domain/store";
import { writeRecords } from "../../dev/sample/writeRecords";
import { timing } from "../support/builders";
import { records } from "../support/chain";
import { launchOptions } from "../support/chromium";
import { expect, test } from "./support/fixtures";
import { SERVICES } from "./support/Phone";

test("a screen that crashes offers a way back, and unsent work is kept", async ({
  phone,
  chain,
}) => {
  const sound = timing(chain.inspector, chain.store, { at: Date.parse("2025-06-02T16:00Z") });
  const stored = records("timerSessions").doc(sound.id);
  await stored.set({ ...sound, note: { undrawable: true } });
  const home = await phone.signInAs(chain.inspector);
  await phone.holdsShift();
  const reconnect = await phone.cutOff(SERVICES.writes);
  await home.logReading(chain.cooler.name, "38");

  await phone.open(`/timings/${sound.id}`);
  await expect(phone.heading("Something went wrong")).toBeVisible();
  await phone.tap("Back");
  await expect(home.syncPill).toContainText("1 waiting");

  await phone.open(`/timings/${sound.id}`);
  await expect(phone.heading("Something went wrong")).toBeVisible();
  await stored.set(sound);
  await expect(async () => {
    if (await phone.button("Try again").isVisible()) await phone.tap("Try again");
    await expect(phone.text("Timed by Ivy Inspector")).toBeVisible({ timeout: 5000 });
  }).toPass();
  await reconnect();
  await (await phone.restart()).allSent();
  await expect.poll(() => chain.all("tempLogs")).toMatchObject([{ enteredValue: 38 }]);
});

test("an old record keeps its time after the store changes timezone", async ({ phone, chain }) => {
  const at = localInstant("2025-06-02", "12:10", chain.store.timezone);
  const old = timing(chain.inspector, chain.store, { at });
  const moved = changedStore(chain.store, { timezone: "America/Denver" }, Date.now());
  await writeRecords({ timerSessions: [old], stores: [moved] });
  await phone.signInAs(chain.inspector);
  await phone.open(`/timings/${old.id}`);
  await expect(phone.text(/Jun 2.* 12:\d\d · Elm Street/)).toBeVisible();
});

test("a long list loads on a second try, draws no more rows while covered, and keeps its place", async ({
  phone,
  page,
  chain,
}) => {
  await chain.setTemplate(range(300).map(() => ({})));
  await phone.signInAs(chain.admin);
  const mend = await phone.failQueries("templateItems");
  await phone.open("/settings/template");
  await expect(phone.heading("Could not load this")).toBeVisible();
  // Mended by the tap's own request for a token, so that no automatic retry gets there first.
  await phone.intercept([SERVICES.auth], (route) => mend().then(() => route.continue()));
  await phone.tap("Try again");
  await phone.text(/^Item 1$/).hover();
  const last = phone.text(/^Item 300$/);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(last).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await last.click();
  await expect(page).toHaveURL(/items\/item-300/);
  await phone.button("Back").hover();
  expect(await page.getByText(/^Item \d+$/).count()).toBeLessThan(60);
  await phone.tap("Back");
  await expect(last).toBeInViewport();
});

test("a second tap on Submit does not close the result", async ({ phone, page, chain }) => {
  await chain.setTemplate([{}]);
  const run = await (await phone.signInAs(chain.inspector)).startInspection();
  await run.answer("Item 1", "Pass");
  // Taps the same spot from inside the page, in the first frame that shows Done.
  await run.button("Submit").evaluate(async (submit) => {
    const { x, y, width, height } = submit.getBoundingClientRect();
    submit.click();
    while (!document.querySelector('[aria-label="Done"]'))
      await new Promise((painted) => requestAnimationFrame(painted));
    document.elementFromPoint(x + width / 2, y + height / 2).click();
  });
  await expect.poll(() => chain.all("inspections")).toMatchObject([{ status: "submitted" }]);
  await expect(phone.section("By category")).toBeVisible();
  await phone.tap("Done");
  await expect(phone.button("Start inspection")).toBeVisible();
});

test("the connection is followed though the browser's estimate of its speed stays the same", async ({
  phone,
  page,
  chain,
}) => {
  await page.addInitScript(() => (navigator.connection.addEventListener = () => {}));
  const home = await phone.signInAs(chain.inspector);
  await phone.goOffline();
  await expect(home.button("Offline")).toBeVisible();
  await phone.goOnline();
  await expect(home.button("Offline")).toBeHidden();
});

test("the browser finds the web build installable", async ({ playwright, baseURL }) => {
  // Nothing installs from a private window, which is what the usual context is.
  const context = await playwright.chromium.launchPersistentContext("", launchOptions());
  const page = await context.newPage();
  await page.goto(baseURL);
  await page.evaluate(() => navigator.serviceWorker.ready);
  const devTools = await context.newCDPSession(page);
  const { errors, data } = await devTools.send("Page.getAppManifest");
  const { installabilityErrors } = await devTools.send("Page.getInstallabilityErrors");
  await context.close();
  expect([...errors, ...installabilityErrors]).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ name: "Linewalk", display: "standalone" });
});
