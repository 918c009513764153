import { screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { printedPage, quoted } from "@/domain/print/page";
import { printer } from "@/lib/printer";
import { printablePhotos } from "@/services/exports/printablePhotos";
import { photo } from "../support/builders";
import { expectShown, tap } from "./support/gestures";
import { cacheFile, eraseFiles, fakeImageCodec, textsIn } from "./support/pictures";
import { person, store } from "./support/records";
import { startPhone } from "./support/startPhone";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
afterEach(eraseFiles);

test("a page is shared as a named PDF, which a second export replaces", async () => {
  printToFileAsync.mockImplementation(async ({ html }) => ({ uri: cacheFile(html).uri }));
  for (const note of ["first", "<second>"])
    await printer.sharePdf(printedPage({ subject: "inspection ../A/1", body: quoted(note) }));
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toBe(new File(Paths.cache, "linewalk-inspection-A-1.pdf").uri);
  expect(options).toMatchObject({ mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  expect(textsIn(Paths.cache)).toEqual([expect.stringContaining("&lt;second&gt;")]);
});

test("a photo prints from its full image, else its preview, and a hanging store is asked once", async () => {
  jest.useFakeTimers();
  fakeImageCodec();
  const answers = {
    there: async () => cacheFile("picture").uri,
    lost: () => Promise.reject(new Error("No such file")),
    hangs: () => new Promise(() => {}),
  };
  const mediaStore = { url: jest.fn((key) => answers[key]()) };
  const photos = ["lost", "there", "hangs", "hangs"].map((storageKey) =>
    photo(person("manager"), store, { storageKey }),
  );
  const printing = printablePhotos(photos, { mediaStore, localIds: new Set() }, () => {});
  await jest.runAllTimersAsync();
  const preview = { jpegBase64: "/9j/", isPreview: true };
  const sharp = { jpegBase64: btoa("picture, jpeg 800"), isPreview: false };
  expect(await printing).toMatchObject([preview, sharp, preview, preview]);
  expect(mediaStore.url).toHaveBeenCalledTimes(3);
});

test("with no signal, Replay calls nothing missed and an export is refused", async () => {
  await startPhone({ me: person("inspector"), at: "/replay?date=2025-03-01" });
  await tap("Previous day");
  expect(screen).toHaveSearchParams({ store: store.id, date: "2025-02-28" });
  expectShown("Needs connection", "Fri, Feb 28, 2025");
  await tap("Export records");
  await tap("Export readings as CSV");
  expectShown("Needs connection. Check your signal and try again.");
});
