import { beforeEach, describe, expect, test } from "vitest";
import { memoryDisk } from "../support/memoryDisk";
import { storageCopy } from "./storageCopy";

const KEY = "linewalk/ada/outbox/a";
const NEWER = JSON.stringify({ format: 2, value: "later" });
const mount = await storageCopy();
let disk, storage, shelf, cache;

beforeEach(() => {
  disk = memoryDisk();
  storage = mount(disk);
  shelf = storage.openShelf("ada", "outbox");
  cache = storage.openShelf("bo", storage.CACHE);
});

test("keeps each value under its own key, with the format", async () => {
  await shelf.write("a", 0);
  expect([...disk.rows]).toEqual([[KEY, '{"format":1,"value":0}']]);
  expect([await shelf.read("a"), await shelf.read("b")]).toEqual([0, null]);
});

test("keeps people apart, even when one id begins with another", async () => {
  const other = storage.openShelf("adam", "outbox");
  await Promise.all([shelf.write("a", "hers"), other.write("a", "his"), cache.write("a", "copy")]);
  expect(await shelf.readAll()).toEqual({ values: ["hers"], unreadable: 0 });
  expect(await storage.countForOthers(["outbox"], "ada")).toBe(1);
  await storage.wipeOwner("ada");
  expect([await shelf.read("a"), await other.read("a")]).toEqual([null, "his"]);
});

test("never takes a failed read as empty", async () => {
  disk.unreadable = true;
  for (const read of [shelf.readAll, () => shelf.read("a"), () => storage.countForOthers([], null)])
    await expect(read()).rejects.toMatchObject({ code: "device-unreadable" });
});

describe("a row that cannot be read", () => {
  test.each([NEWER, '{"format":1,"val', '{"format":1}', "null", ""])(
    "is counted and left in place: %j",
    async (row) => {
      disk.rows.set(KEY, row);
      await shelf.write("b", "fine");
      expect(await shelf.readAll()).toEqual({ values: ["fine"], unreadable: 1 });
      await shelf.remove(["a", "b"]);
      expect([...disk.rows]).toEqual([[KEY, row]]);
    },
  );

  test("is simply replaced in a cache", async () => {
    disk.rows.set("linewalk/bo/cache/a", NEWER);
    expect(await cache.read("a")).toBeNull();
    await cache.write("a", "fresh");
    expect(await cache.readAll()).toEqual({ values: ["fresh"], unreadable: 0 });
  });
});

describe("a full device", () => {
  const COPY = "x".repeat(200);
  beforeEach(async () => {
    await cache.write("stores", COPY);
    await shelf.write("a", "unsent");
    disk.capacity = disk.used() + 40;
  });

  test("gives up anyone's caches for unsent work", async () => {
    await shelf.write("b", COPY);
    expect((await shelf.readAll()).values).toEqual(["unsent", COPY]);
    expect(await cache.read("stores")).toBeNull();
  });

  test("gives up nothing for a cache", async () => {
    await expect(cache.write("people", COPY)).rejects.toMatchObject({ code: "device-full" });
    expect(disk.rows.size).toBe(2);
  });

  test("says so when that is not enough, and keeps the earlier value", async () => {
    await expect(shelf.write("a", COPY + COPY)).rejects.toMatchObject({ code: "device-full" });
    expect(await shelf.read("a")).toBe("unsent");
  });

  test("keeps the later of two writes when the earlier had to make room", async () => {
    await Promise.all([shelf.write("b", COPY), shelf.write("b", "later")]);
    expect(await shelf.read("b")).toBe("later");
  });
});
