import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";
import { photoFiles } from "@/lib/photoFiles";
import { createUploader } from "@/services/photos/createUploader";
import { openAlbum } from "@/services/photos/openAlbum";
import { withPreviews } from "@/services/photos/withPreviews";
import { localMediaStore } from "../../dev/localMediaStore";
import { MEDIA_STORE_CONTRACT } from "../contracts/mediaStore";
import { cacheFile, eraseFiles, fakeImageCodec, textsIn } from "./support/pictures";

afterEach(async () => {
  jest.useRealTimers();
  eraseFiles();
  await AsyncStorage.clear();
});

test.each(Object.entries(MEDIA_STORE_CONTRACT))("the local MediaStore: %s", (_promise, check) =>
  check({
    open: localMediaStore,
    writeFile: async (bytes) => cacheFile(bytes).uri,
    eraseFile: async (uri) => new File(uri).delete(),
    download: (url) => new File(url).bytes(),
  }),
);

/** An album of photos whose records the server already has. */
async function albumWith(userId, ...ids) {
  const album = openAlbum(userId, () => {});
  for (const id of ids) {
    const record = { id, userId, storageKey: null, uploadState: "pending", deviceAt: 1 };
    await album.add({ id, record, confirmed: "pending" }, cacheFile(`picture ${id}`).uri);
  }
  return album;
}

test("a stray file is erased unless a row is unreadable, and a wipe takes one person's", async () => {
  const [album] = [await albumWith("ada", "sink"), await albumWith("bo", "fryer")];
  await photoFiles.keep({ id: "stray", userId: "ada" }, cacheFile("picture stray").uri);
  await AsyncStorage.setItem("linewalk/ada/photos/stray", "{");
  await album.eraseStrayFiles();
  expect(textsIn(Paths.document, "photos-ada")).toHaveLength(2);

  await AsyncStorage.removeItem("linewalk/ada/photos/stray");
  await album.eraseStrayFiles();
  expect(textsIn(Paths.document, "photos-ada")).toEqual(["picture sink"]);

  await photoFiles.wipe("ada");
  expect(textsIn(Paths.document, "photos-ada")).toEqual([]);
  expect(textsIn(Paths.document, "photos-bo")).toEqual(["picture fryer"]);
});

test("a preview is made as a record is sent, and a lost file sets only its photo aside", async () => {
  fakeImageCodec();
  const album = await albumWith("ada", "sink", "fryer");
  const [sink, fryer] = album.list().map(({ record }) => ({ collection: "photos", record }));
  await photoFiles.remove(fryer.record);
  const commit = jest.fn(async () => true);
  const transport = withPreviews({ commit, diagnose: async () => "write-refused" });

  expect(await transport.commit([sink, fryer])).toBe(false);
  expect(await transport.diagnose({ writes: [fryer] })).toBe("photo-unreadable");
  expect(await transport.commit([sink])).toBe(true);
  expect(commit.mock.calls).toMatchObject([
    [[{ record: { preview: btoa("picture sink, jpeg 420") } }]],
  ]);
  expect(sink.record).not.toHaveProperty("preview");
});

test("a put that hangs, fails or gives no key is tried again, in time or by hand", async () => {
  jest.useFakeTimers();
  const album = await albumWith("ada", "sink", "fryer");
  const states = () => album.list().map(({ record }) => record.uploadState);
  const put = jest.fn().mockRejectedValue(new Error("No route"));
  let online = false;
  const uploader = createUploader(album, { put, url: async (key) => key }, () => online);
  await uploader.run();
  expect(states()).toEqual(["pending", "pending"]);

  online = true;
  put.mockReturnValueOnce(new Promise(() => {})).mockResolvedValueOnce("");
  await Promise.all([uploader.retry(), jest.advanceTimersByTimeAsync(180_000)]);
  await uploader.run();
  expect(states()).toEqual(["failed", "failed"]);
  expect(put).toHaveBeenCalledTimes(4);

  put.mockResolvedValueOnce("key-1");
  jest.advanceTimersByTime(10_000);
  await uploader.run();
  expect(states()).toEqual(["uploaded", "failed"]);

  put.mockResolvedValueOnce("key-2");
  await uploader.retry();
  expect(album.list().map(({ record }) => record.storageKey)).toEqual(["key-1", "key-2"]);
});
