import { act, screen, within } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { Paths } from "expo-file-system";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { router } from "expo-router";
import { AppState, Linking } from "react-native";
import { firestoreTransport } from "@/services/outbox/firestoreTransport";
import { signOut } from "@/stores/session";
import { useDeviceStore } from "@/stores/useDeviceStore";
import { localMediaStore } from "../../dev/localMediaStore";
import { expectShown, tap } from "./support/gestures";
import { cacheFile, eraseFiles, fakeImageCodec, textsIn } from "./support/pictures";
import { settle, startPhone } from "./support/startPhone";

jest.mock("expo-image-picker");
jest.mock("@/services/outbox/firestoreTransport");

const item = (name) => within(screen.getByLabelText(name));
const picked = (...texts) => ({ canceled: false, assets: texts.map((text) => cacheFile(text)) });
const kept = () => textsIn(Paths.document, "photos-manager");

let unreleased;
let sent;
beforeEach(() => {
  eraseFiles();
  unreleased = fakeImageCodec();
  sent = [];
  firestoreTransport.mockReturnValue({
    ready: async () => {},
    commit: async (writes) => sent.push(...writes) > 0,
  });
});

async function failFirstItem(services = {}) {
  const phone = await startPhone({ services, items: [{}, { required: false }] });
  await tap("Start inspection");
  await tap("Fail", { role: "radio", inside: item("Item 1") });
  return phone;
}

async function pick(...texts) {
  launchImageLibraryAsync.mockResolvedValueOnce(picked(...texts));
  await tap("From library");
}

/** The person picks, but by then the system has killed the app. */
async function pickWhileKilled(phone, text) {
  launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
  await tap("From library");
  getPendingResultAsync.mockResolvedValueOnce(picked(text));
  await phone.restart();
}

test("a denied camera leads to Settings, and the library still works", async () => {
  jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue({ granted: false });
  await failFirstItem();
  await tap("Add photo");
  expectShown("Camera access is off");
  await tap("Open settings");
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await pick("a spreadsheet", "picture of a sink");
  expectShown(/^That file could not be read as a photo/);
  expect(item("Item 1").getByLabelText("Photo 1 of 1")).toBeVisible();
  expect(kept()).toEqual(["picture of a sink, jpeg 2048"]);
  expect(textsIn(Paths.cache)).toEqual([]);
  expect(unreleased.size).toBe(0);
});

test("a photo picked after the app was killed lands on its item, and with no MediaStore stays here", async () => {
  await pickWhileKilled(await failFirstItem(), "picture of a sink");
  await tap("Resume inspection");
  expect(item("Item 1").getByLabelText("Photo 1 of 1")).toBeVisible();
  expect(sent.map(({ collection }) => collection)).not.toContain("photos");

  await tap("Submit");
  expect(screen.getByLabelText("Photo 1 of 1, On device")).toBeVisible();
  const answer = sent.find(({ collection }) => collection === "inspectionAnswers");
  expect(sent.at(-1).record).toMatchObject({ ownerId: answer.record.id, uploadState: "pending" });

  act(() => router.navigate("/sync"));
  await settle();
  expectShown("Everything is sent", /^1 full-size photo stays on this device/);
  expect(kept()).toHaveLength(1);
  await tap("Free space");
  await tap("Erase");
  expect(kept()).toEqual([]);
});

test("a draft's unqueued answers and held photos never read as sent", async () => {
  await failFirstItem();
  await pick("picture of a sink");
  await tap("Pass", { role: "radio", inside: item("Item 1") });
  act(() => router.navigate("/sync"));
  await settle();
  expectShown("Everything else is sent", /^1 answer and 1 photo are only on this device/);

  await settle(5000);
  expect(sent.map(({ collection }) => collection)).toEqual(["inspections"]);
  expectShown("Everything else is sent", /^1 photo is only on this device until you submit/);
});

test.each([
  ["mentions a draft's photo", "Back", 1],
  ["leaves out a photo whose record is sent", "Submit", 0],
])("without a MediaStore, the sign-in screen %s", async (_what, lastStep, notices) => {
  const phone = await failFirstItem();
  act(() => useDeviceStore.setState({ online: true }));
  await pick("picture of a sink");
  await tap(lastStep);
  await settle(60_000);
  act(() => void signOut());
  await settle();
  await phone.restart();
  expectShown("Sign in to Linewalk");
  expect(screen.queryAllByText(/^Someone has unsent work/)).toHaveLength(notices);
});

test("Retry uploads a failed photo, and its file is freed once the server has the key", async () => {
  const mediaStore = localMediaStore();
  jest.spyOn(mediaStore, "put").mockRejectedValueOnce(new Error("The store is down"));
  await failFirstItem({ mediaStore });
  act(() => useDeviceStore.setState({ online: true }));
  await pick("picture of a sink");
  await tap("Submit");
  await tap("Photo 1 of 1, Failed");
  await tap("Retry");
  expectShown("Uploaded");
  const photoWrites = sent.filter(({ collection }) => collection === "photos");
  expect(photoWrites.map(({ record }) => record.uploadState)).toEqual([
    "pending",
    "failed",
    "uploaded",
  ]);
  expect(textsIn(Paths.document, "local-media")).toEqual(["picture of a sink, jpeg 2048"]);
  expect(kept()).toEqual([]);
});

async function openForm() {
  act(() => router.push("/reading/cooler"));
  await settle();
}

test("a form keeps its photo when Android takes the screens down behind another app", async () => {
  const phone = await startPhone();
  await openForm();
  await pick("picture of the dial");
  const { currentState } = AppState;
  AppState.currentState = "background";
  screen.unmount();
  await settle();
  AppState.currentState = currentState;
  await phone.restart();
  await openForm();
  expect(screen.getByLabelText("Photo 1 of 1")).toBeVisible();
  expect(kept()).toEqual(["picture of the dial, jpeg 2048"]);
});

test("a form's photo outlasts the app, goes with the saved record, and is erased on leaving", async () => {
  const phone = await startPhone();
  await openForm();
  await pick("picture of the floor");
  await tap("Back");
  await tap("Leave");
  expect(kept()).toEqual([]);

  await openForm();
  await pickWhileKilled(phone, "picture of the dial");
  await openForm();
  expect(screen.getByLabelText("Photo 1 of 1")).toBeVisible();
  expect(sent).toEqual([]);
  await tap("°C", { role: "radio" });
  await tap("3");
  await tap(/^Save/);
  expect(sent).toMatchObject([
    { collection: "tempLogs" },
    { collection: "photos", record: { ownerType: "log", ownerId: sent[0].record.id } },
  ]);
});
