import { range } from "es-toolkit/math";
import { LIMITS } from "@/domain/limits";
import { findChromium } from "../../dev/runner/prerequisites";
import { PhotosPage } from "./pages/PhotosPage";
import { SignInPage } from "./pages/SignInPage";
import { expect, test } from "./support/fixtures";
import { SERVICES } from "./support/Phone";
import { breakMediaStore, picture, storedPictures, withCameraTags } from "./support/pictures";

// The headless shell grants no camera.
test.use({
  launchOptions: ({ launchOptions }, provide) =>
    provide({ ...launchOptions, executablePath: findChromium() }),
});

/** Starts an inspection of one item, and fails it. */
async function failOneItem(phone, chain) {
  await chain.setTemplate([{}]);
  const home = await phone.signInAs(chain.inspector);
  await phone.holdsShift();
  const run = await (await home.startInspection()).answer("Item 1", "Fail");
  return { home, run, photos: new PhotosPage(run.item("Item 1")) };
}

/** Wherever the app speaks of unsent work, it owns up to the draft's 19 photos. */
async function showsHeldPhotos(phone, home, { email }) {
  await home.tap("1 to finish");
  await expect(phone.text("19 photos are only on this device until you submit")).toBeVisible();
  await expect(phone.text("Everything else is sent")).toBeVisible();
  await phone.tap("Back");
  await home.tap("Settings");
  await expect(phone.text("19 photos in unfinished work")).toBeVisible();
  await phone.tap("Request data deletion");
  await expect(phone.text("1 unfinished inspection, 19 unsent photos.")).toBeVisible();
  await phone.tap("Back");
  await phone.tap("Sign out");
  await expect(phone.text("unfinished work has 19 photos only on this device")).toBeVisible();
  await phone.confirm("Sign out");
  await new SignInPage(phone.page).signIn(email);
  await expect(home.button("1 to finish")).toBeVisible();
}

const failedItems = (screen) => new PhotosPage(screen.section("Result"));
const copies = (file, count) => range(count).map((index) => ({ ...file, name: `${index}.jpg` }));

test(
  "an inspection with two photos is made offline, and syncs",
  { tag: "@acceptance-07" },
  async ({ phone, anotherPhone, chain, page, context }) => {
    await context.grantPermissions(["camera"]);
    await chain.setTemplate([{}, {}]);
    const home = await phone.signInAs(chain.inspector);
    await phone.goOffline();
    const run = await home.startInspection();
    await run.answer("Item 1", "Fail");
    await run.answer("Item 2", "Pass");
    await run.tap("Submit");
    const photos = new PhotosPage(run.item("Item 1"));
    await expect(photos.problem).toHaveText("A failed item needs a note or a photo.");

    await photos.take();
    await expect(photos.thumbnails()).toHaveCount(1);
    await photos.pick(withCameraTags(await picture(page, { width: 3000, height: 1500 })));
    await expect(photos.thumbnails()).toHaveCount(2);
    const result = await run.submit();
    await expect(failedItems(result).thumbnails("Pending")).toHaveCount(2);
    const resultPath = new URL(page.url()).pathname;
    await phone.restart();
    await expect(home.syncPill).toHaveText("3 waiting");
    expect(await chain.all("photos")).toEqual([]);

    await phone.goOnline();
    await home.allSent();
    await phone.open(resultPath);
    await expect(failedItems(phone).thumbnails("Uploaded")).toHaveCount(2);
    expect(await chain.all("inspections")).toMatchObject([{ status: "submitted" }]);
    const records = (await chain.all("photos")).sort((a, b) => a.takenAt - b.takenAt);
    const uploaded = await storedPictures(page, "local-media");
    expect(
      records.map(({ storageKey }) => uploaded.find(({ name }) => name === storageKey)),
    ).toMatchObject([
      { type: "image/jpeg", tagged: false },
      { type: "image/jpeg", tagged: false, width: 1024, height: 2048, topRight: "red" },
    ]);
    expect(await storedPictures(page, "photos-")).toEqual([]);
    expect(JSON.stringify(await phone.storedRows(""))).not.toContain(
      records[0].preview.slice(0, 12),
    );
    await failedItems(phone).view(1);
    await expect.poll(() => photos.viewedWidth()).toBe(1024);

    const managers = await anotherPhone();
    await managers.signInAs(chain.manager);
    await managers.open(resultPath);
    await failedItems(managers).view(1);
    await expect(managers.text("The full-size photo could not be loaded.")).toBeVisible();
    await expect.poll(() => failedItems(managers).viewedWidth()).toBe(210);
  },
);

test(
  "with the camera denied the library works, and bad files change nothing",
  { tag: "@acceptance-12" },
  async ({ phone, chain, page }) => {
    const { home, run, photos } = await failOneItem(phone, chain);
    await run.answer("Item 1", "Fail", "Grease behind the fryer");
    const good = await picture(page);
    await photos.openCamera();
    await expect(page.getByRole("dialog")).toContainText(/Camera access is off.*settings/);
    await photos.pick(good, phone.button("Choose from library"));
    await expect(photos.thumbnails()).toHaveCount(1);

    const padding = Buffer.alloc(LIMITS.photoMegabytes * 1024 * 1024);
    const text = Buffer.from("Not a picture");
    for (const [file, message] of [
      [{ name: "menu.pdf", mimeType: "application/pdf", buffer: text }, "could not be read"],
      [{ ...good, buffer: Buffer.concat([good.buffer, padding]) }, "over 25 MB"],
      [{ ...good, buffer: text }, "could not be read"],
    ]) {
      await photos.pick(file);
      await expect(photos.problem).toContainText(message);
      await expect(photos.thumbnails()).toHaveCount(1);
    }
    await expect(run.chosen("Item 1")).toHaveAccessibleName("Fail");
    await expect(run.field("Note")).toHaveValue("Grease behind the fryer");

    await photos.pick(copies(good, 20));
    await expect(photos.problem).toContainText("Up to 20 photos");
    await expect(photos.thumbnails()).toHaveCount(20);
    await photos.remove();
    await expect(photos.thumbnails()).toHaveCount(19);
    await expect(photos.problem).toBeHidden();

    await run.tap("Back");
    await home.allSent();
    await showsHeldPhotos(phone, home, chain.inspector);
    await home.tap("Discard the draft for Elm Street");
    await expect(page.getByRole("dialog")).toContainText("1 answer and 19 photos");
    await home.confirm("Discard");
    await expect(home.button("1 to finish")).toBeHidden();
    await expect.poll(() => phone.storedRows("/photos/")).toEqual([]);
    await expect.poll(() => storedPictures(page, "")).toEqual([]);
    expect(await chain.all("photos")).toEqual([]);
  },
);

test("a failed upload shows a badge, and is retried", async ({ phone, chain, page }) => {
  await page.clock.install();
  const { home, run, photos } = await failOneItem(phone, chain);
  const mend = await breakMediaStore(page, "refuses");
  await photos.pick(await picture(page));
  await expect(photos.thumbnails()).toHaveCount(1);
  const result = await run.submit();
  await expect(failedItems(result).thumbnails("Failed")).toHaveCount(1);
  await expect
    .poll(() => chain.all("photos"))
    .toMatchObject([{ uploadState: "failed", storageKey: null, preview: expect.any(String) }]);
  await failedItems(result).view();
  await expect(phone.alert("could not be uploaded").getByRole("button")).toHaveText("Retry");
  await phone.tap("Close");

  await result.tap("Done");
  await expect(home.syncPill).toHaveText("1 failed");
  await home.syncPill.click();
  await expect(phone.text("Photo: Item 1")).toBeVisible();

  // The put now works, but the server cannot be given the key.
  const reconnect = await phone.cutOff(SERVICES.writes);
  await mend();
  await page.clock.fastForward("11:00");
  await expect(phone.text(/^Waiting$/)).toBeVisible();
  expect(await storedPictures(page, "photos-")).toHaveLength(1);
  await reconnect();
  await expect(phone.text("Everything is sent")).toBeVisible({ timeout: 90_000 });
  expect(await chain.all("photos")).toMatchObject([{ uploadState: "uploaded" }]);
});

test(
  "the app dies after a dozen photos, or a photo reads uploaded and is not there",
  { tag: "@field" },
  async ({ phone, chain, page }) => {
    const { photos } = await failOneItem(phone, chain);
    await photos.pick(copies(await picture(page, { width: 2400, height: 1800 }), 12));
    await expect(photos.thumbnails()).toHaveCount(12, { timeout: 90_000 });

    const second = await phone.crash();
    const run = await (await second.restart()).startInspection();
    await expect(new PhotosPage(run.item("Item 1")).thumbnails()).toHaveCount(12);
    await breakMediaStore(second.page, "loses");
    const result = await run.submit();
    await expect(failedItems(result).thumbnails("Failed").first()).toBeVisible();
    await expect(failedItems(result).thumbnails("Uploaded")).toHaveCount(0);

    const third = await second.crash();
    await (await third.restart()).allSent();
    const keys = (await chain.all("photos")).map(({ storageKey }) => storageKey);
    expect(keys).toHaveLength(12);
    const files = await storedPictures(third.page, "");
    expect(files.map(({ name }) => name).sort()).toEqual(keys.sort());
  },
);

test("photos follow a draft that is submitted on another device", async ({
  phone,
  anotherPhone,
  chain,
  page,
}) => {
  const { photos } = await failOneItem(phone, chain);
  await photos.pick(await picture(page));
  await expect(photos.thumbnails()).toHaveCount(1);

  const tablets = await (await anotherPhone()).signInAs(chain.inspector);
  await expect(tablets.button("Resume inspection")).toBeVisible();
  const run = await tablets.startInspection();
  expect(await chain.all("photos")).toEqual([]);
  const result = await (await run.answer("Item 1", "Fail", "See the photo")).submit();
  await expect(failedItems(result).thumbnails("Uploaded")).toHaveCount(1, { timeout: 60_000 });
});

test("a form's entry and photo pass to another tab only once their own is gone", async ({
  phone,
  chain,
  page,
}) => {
  const photosOn = (form) => new PhotosPage(form.page.locator("body"));
  const logs = await (await phone.signInAs(chain.manager)).openLogs();
  const form = await (await logs.openReading("Walk-in cooler")).type("38");
  await photosOn(form).pick(await picture(page));
  await expect(photosOn(form).thumbnails()).toHaveCount(1);

  const otherLogs = await (await (await phone.newTab()).restart()).openLogs();
  const blank = await otherLogs.openReading("Walk-in cooler");
  await blank.trySave();
  await expect(blank.alert("Enter the reading on the keypad")).toBeVisible();
  await blank.tap("Back");
  await expect(otherLogs.tile("Walk-in cooler")).toBeVisible();
  await expect(photosOn(form).thumbnails()).toHaveCount(1);

  await page.close();
  await (await otherLogs.openReading("Walk-in cooler")).save();
  await expect.poll(() => chain.all("photos")).toHaveLength(1);
  const [{ ownerId }] = await chain.all("photos");
  expect(await chain.all("tempLogs")).toMatchObject([{ id: ownerId, enteredValue: 38 }]);
});
