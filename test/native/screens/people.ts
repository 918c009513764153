import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { DAY } from "@/domain/calendar";
import { AppError, errorMessage } from "@/domain/errors";
import { STORES_PER_CALL } from "@/domain/imports/storeImport";
import { sendStores } from "@/stores/importing";
import { signOut, signOutForGood } from "@/stores/session";
import { useDeviceStore } from "@/stores/useDeviceStore";
import { saveWork } from "@/stores/useOutboxStore";
import { localBilling } from "../../../dev/localBilling";
import { reading } from "../../support/builders";
import { expectShown, fill, tap } from "../support/gestures";
import { cooler, organisation, person, store } from "../support/records";
import { settle, startPhone } from "../support/startPhone";

const admin = person("admin");
const inspector = person("inspector");
const cached = { people: [admin, inspector] };

async function findSignal() {
  act(() => useDeviceStore.setState({ online: true }));
  await settle();
}

test("an admin finds someone and changes their role", async () => {
  const changeAccess = jest.fn(() => null);
  await startPhone({ me: admin, at: "/settings/people", cached, replies: { changeAccess } });
  await fill({ "Search by name, role or store": "elm" });
  expect(screen.queryByText("The admin (you)")).toBeNull();
  await tap(/The inspector/);
  await tap(/^Manager/, { role: "radio" });
  await tap("Save");
  expect(changeAccess.mock.calls).toEqual([
    [{ userId: inspector.id, role: "manager", storeIds: [store.id] }],
  ]);
});

test("a name that cannot be saved offline stays in its field", async () => {
  await startPhone({ at: "/settings/profile" });
  await fill({ "Your name": "Robin" });
  await tap("Save profile");
  expectShown(errorMessage("offline"));
  expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Robin");
});

test("without a Billing, Upgrade shows the operator's contact", async () => {
  const services = { operatorContact: "plans@example.test" };
  const onTrial = { organisation: [{ ...organisation, entitledUntil: Date.now() + 8.5 * DAY }] };
  await startPhone({ me: admin, at: "/settings/subscription", cached: onTrial, services });
  expectShown("Free trial", "9 days left");
  expect(screen.queryByText("Restore purchase")).toBeNull();
  await tap("Upgrade to Pro");
  expectShown(/contact plans@example.test/);
});

test("the seller hears of the trial, and takes no payment without a connection", async () => {
  const billing = localBilling(AsyncStorage);
  const redeemReceipt = jest.fn(() => ({ plan: "pro", inForce: true }));
  await startPhone({
    ...{ me: admin, at: "/settings/subscription" },
    ...{ services: { billing }, replies: { redeemReceipt } },
  });
  await tap("Upgrade to Pro");
  expectShown(errorMessage("offline"));
  await findSignal();
  expect(await billing.plan()).toMatchObject({ plan: "trial", receipt: null });
  await tap("Upgrade to Pro");
  expect(redeemReceipt.mock.calls).toEqual([[{ receipt: (await billing.plan()).receipt }]]);
});

test("someone else's receipt on the device is not handed in unasked", async () => {
  const billing = localBilling(AsyncStorage);
  await billing.purchase("pro");
  const plan = jest.spyOn(billing, "plan");
  const redeemReceipt = jest.fn();
  await startPhone({ me: admin, services: { billing }, replies: { redeemReceipt } });
  await findSignal();
  expect(plan).toHaveBeenCalledTimes(1);
  expect(redeemReceipt).not.toHaveBeenCalled();
});

async function openDeletionWithUnsentWork(replies) {
  await startPhone({ me: inspector, at: "/settings/deletion", cached, replies });
  const record = reading(inspector, store, cooler);
  const writes = [{ collection: "tempLogs", record }];
  await act(() => saveWork({ id: record.id, label: "Reading", writes }));
  await findSignal();
  return record;
}

test("a deletion that is still sending work is dropped once its person signs out", async () => {
  const requestDeletion = jest.fn(() => null);
  await openDeletionWithUnsentWork({ requestDeletion });
  await tap("Delete my data");
  await tap("Discard and delete");
  act(() => void signOut());
  await settle(120_000);
  expectShown("Sign in to Linewalk");
  expect(requestDeletion).not.toHaveBeenCalled();
});

test("a deletion is confirmed although Auth ends the session before the reply comes", async () => {
  function requestDeletion() {
    void signOut(new AppError("signed-out"));
    return null;
  }
  await openDeletionWithUnsentWork({ requestDeletion });
  await tap("Delete my data");
  await tap("Discard and delete");
  await settle(120_000);
  expectShown(errorMessage("account-deleted"));
});

test("a deletion that is confirmed late leaves the next person signed in", async () => {
  await startPhone({ me: admin });
  await AsyncStorage.setItem(`linewalk/${inspector.id}/outbox/left`, "{}");
  act(() => void signOutForGood(inspector.id));
  await settle(120_000);
  expectShown("Start inspection");
  expect(await AsyncStorage.getItem(`linewalk/${inspector.id}/outbox/left`)).toBeNull();
});

test("an import sends no further part once its admin signs out", async () => {
  const importStores = jest.fn(() => null);
  await startPhone({ me: admin, replies: { importStores } });
  await findSignal();
  const rows = Array.from({ length: 3 * STORES_PER_CALL }, (_, n) => ({ code: `${n}` }));
  const outcome = sendStores({ rows }, () => void signOut()).catch(({ code }) => code);
  await settle(120_000);
  expect(await outcome).toBe("signed-out");
  expect(importStores.mock.calls.length).toBeLessThan(3);
});

test("unsent work is discarded only by choice, and only once the server has the request", async () => {
  const replies = {};
  const keysLeft = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`linewalk/${inspector.id}/`));
  async function discardAndDelete() {
    await tap("Delete my data");
    await tap("Discard and delete");
    await settle(120_000);
  }
  const record = await openDeletionWithUnsentWork(replies);

  await discardAndDelete();
  expectShown(errorMessage("offline"));
  expect(await keysLeft()).toContainEqual(expect.stringContaining(record.id));

  replies.requestDeletion = () => null;
  await discardAndDelete();
  expectShown(errorMessage("account-deleted"));
  expect(await keysLeft()).toEqual([]);
});
