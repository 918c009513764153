import { PhotosPage } from "./pages/PhotosPage";
import { expect, test } from "./support/fixtures";
import { picture } from "./support/pictures";

/** Takes a lock, as a tab that is busy sending does. Resolves with the undo. */
async function holdLock(page, name) {
  const held = await page.evaluateHandle(
    (lock) =>
      new Promise((taken) => {
        void navigator.locks.request(lock, () => new Promise((release) => taken({ release })));
      }),
    name,
  );
  return () => held.evaluate(({ release }) => release());
}

test("progress counts only what the server has whole, and starts again once all is sent", async ({
  phone,
  page,
  chain,
}) => {
  const home = await phone.signInAs(chain.manager);
  await phone.goOffline();
  const form = await (await (await home.openLogs()).openReading("Walk-in cooler")).type("38");
  const photos = new PhotosPage(page.getByRole("main"));
  await photos.pick(await picture(page));
  await expect(photos.thumbnails()).toHaveCount(1);
  await form.save();
  await home.logReading("Prep line", "39");
  await home.syncPill.click();
  const bar = page.getByRole("progressbar", { name: "Work sent" });
  await expect(phone.text("You are offline")).toBeVisible();
  await expect(bar).toBeHidden();

  const allowUploads = await holdLock(page, `linewalk-uploads-${chain.manager.id}`);
  await phone.goOnline();
  await expect.poll(() => chain.all("photos")).toMatchObject([{ uploadState: "pending" }]);
  await expect(phone.text("2 of 3 sent")).toBeVisible();
  await expect(bar).toHaveAttribute("aria-valuenow", "67");
  expect(await chain.all("tempLogs")).toHaveLength(2);
  await allowUploads();
  await expect(phone.text("Everything is sent")).toBeVisible();
  await expect(bar).toBeHidden();

  await phone.tap("Back");
  await holdLock(page, `linewalk-outbox-${chain.manager.id}`);
  await home.logReading("Hot holding", "150");
  await home.syncPill.click();
  await expect(phone.text("0 of 1 sent")).toBeVisible();
});
