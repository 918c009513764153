/** The browser's own form of src/lib/deviceFiles, spelt out so that a rename there fails the test. */
const openFiles = (page) =>
  page.evaluateHandle(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open("linewalk-files");
        opening.onupgradeneeded = () => opening.result.createObjectStore("files");
        opening.onsuccess = () => resolve(opening.result);
      }),
  );

/** All that the app keeps in this page's browser. */
export async function copyDevice(page) {
  const entries = await page.evaluate(() => Object.entries(localStorage).sort());
  const rows = entries.map(([key, row]) => ({ key, row: JSON.parse(row) }));
  // By any later release, the session's hour-long token has run out.
  for (const { row } of rows.filter(({ key }) => key.startsWith("firebase:authUser")))
    Object.assign(row.stsTokenManager, { accessToken: "expired", expirationTime: 1 });

  const files = await (
    await openFiles(page)
  ).evaluate(async (database) => {
    const store = database.transaction("files").objectStore("files");
    const [names, blobs] = [store.getAllKeys(), store.getAll()];
    await new Promise((resolve) => (store.transaction.oncomplete = resolve));
    return Promise.all(
      blobs.result.map(async (blob, index) => {
        const reader = new FileReader();
        reader.readAsDataURL(blob);
        await new Promise((resolve) => (reader.onload = resolve));
        return { name: names.result[index], uri: reader.result };
      }),
    );
  });
  return { rows, files };
}

/** Fills an empty browser, without starting the app. */
export async function restoreDevice(page, { rows, files }) {
  await page.route("/blank", (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await page.goto("/blank");
  await page.evaluate((all) => {
    for (const { key, row } of all) localStorage.setItem(key, JSON.stringify(row));
  }, rows);
  await (
    await openFiles(page)
  ).evaluate(async (database, all) => {
    for (const { name, uri } of all) {
      const blob = await (await fetch(uri)).blob();
      const store = database.transaction("files", "readwrite").objectStore("files");
      store.put(blob, name);
      await new Promise((resolve) => (store.transaction.oncomplete = resolve));
    }
  }, files);
}
