/** A JPEG file for the picker: red on the left and blue on the right, with a camera's grain. */
export async function picture(page, { width = 640, height = 480, name = "photo.jpg" } = {}) {
  const base64 = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      const pixels = new ImageData(size.width, size.height);
      for (let pixel = 0, seed = 1; pixel < size.width * size.height; pixel++) {
        seed = (seed * 48271) % 2147483647;
        pixels.data.fill(seed % 48, pixel * 4, pixel * 4 + 3);
        pixels.data[pixel * 4 + (pixel % size.width < size.width / 2 ? 0 : 2)] += 200;
        pixels.data[pixel * 4 + 3] = 255;
      }
      canvas.getContext("2d").putImageData(pixels, 0, 0);
      return canvas.toDataURL("image/jpeg", 0.85).split(",")[1];
    },
    { width, height },
  );
  return { name, mimeType: "image/jpeg", buffer: Buffer.from(base64, "base64") };
}

const SIDEWAYS_WITH_LOCATION = [
  "ffe1 0064 457869660000 4d4d002a00000008", // An Exif segment, big-endian
  "0002 0112 0003 00000001 00060000", // Turn a quarter clockwise
  "8825 0004 00000001 00000026 00000000", // Where the GPS tags are
  "0002 0001 0002 00000002 4e000000 0002 0005 00000003 00000044 00000000", // Latitude, north
  "00000028 00000001 0000002c 00000001 00000036 00000001", // 40° 44′ 54″
];

/** The file as a phone held upright would tag it. */
export function withCameraTags({ buffer, ...file }) {
  const exif = Buffer.from(SIDEWAYS_WITH_LOCATION.join("").replaceAll(" ", ""), "hex");
  return { ...file, buffer: Buffer.concat([buffer.subarray(0, 2), exif, buffer.subarray(2)]) };
}

/** What is in the device's folders whose names begin so. */
export function storedPictures(page, folder) {
  return page.evaluate(async (prefix) => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open("linewalk-files"));
    const files = database.transaction("files").objectStore("files");
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const [keys, blobs] = await Promise.all(
      [files.getAllKeys(range), files.getAll(range)].map(result),
    );
    database.close();
    return Promise.all(
      blobs.map(async (blob, index) => {
        const bitmap = await createImageBitmap(blob);
        const pen = new OffscreenCanvas(1, 1).getContext("2d");
        pen.drawImage(bitmap, 1 - bitmap.width, 0);
        const [red, , blue] = pen.getImageData(0, 0, 1, 1).data;
        return {
          name: keys[index].split("/")[1],
          ...{ type: blob.type, width: bitmap.width, height: bitmap.height },
          topRight: red > blue ? "red" : "blue",
          tagged: (await blob.text()).includes("Exif\0"),
        };
      }),
    );
  }, folder);
}

/** Makes the local MediaStore's writes throw, or seem to work and store nothing. Resolves with the undo. */
export async function breakMediaStore(page, how: "refuses" | "loses") {
  const mend = await page.evaluateHandle((fault) => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (!String(key).startsWith("local-media/")) return put.call(this, value, key);
      if (fault === "refuses") throw new DOMException("No room.", "QuotaExceededError");
      return this.delete(key);
    };
    return () => void (IDBObjectStore.prototype.put = put);
  }, how);
  return () => mend.evaluate((undo) => undo());
}
