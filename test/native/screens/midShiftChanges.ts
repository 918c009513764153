import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { range } from "es-toolkit/math";
import { foldFoodLog } from "@/domain/food/foodFold";
import {
  useEquipmentStore,
  useOrganisationStore,
  usePeopleStore,
  useStoreListStore,
} from "@/stores/chainMirrors";
import { signOut } from "@/stores/session";
import { useDeviceStore } from "@/stores/useDeviceStore";
import { useFoodLogsStore } from "@/stores/useFoodLogsStore";
import { saveWork, useOutboxStore } from "@/stores/useOutboxStore";
import { switchStore } from "@/stores/usePreferencesStore";
import { useSessionStore } from "@/stores/useSessionStore";
import { keepTemplate, useTemplatesStore } from "@/stores/useTemplatesStore";
import { manualRaise, photo, reading } from "../../support/builders";
import { foodReading } from "../../support/food";
import { expectShown, fill, tap } from "../support/gestures";
import { cooler, organisation, person, store } from "../support/records";
import { settle, startPhone } from "../support/startPhone";

const admin = person("admin");
const archived = { ...store, archived: true };
const oak = { ...store, id: "oak", name: "Oak Avenue" };

function arrive(mirror, records) {
  act(() => mirror.setState({ records, byId: new Map(records.map((each) => [each.id, each])) }));
  return settle();
}

const STORE_CHANGES = [
  ["is archived", [archived, oak]],
  ["is taken from its author", [oak]],
];

test.each(STORE_CHANGES)(
  "a food check stays with a store that %s while it is typed",
  async (_change, records) => {
    await startPhone({ me: admin, at: "/food/check", cached: { stores: [store, oak] } });
    await fill({ Food: "Chicken" });
    await tap("°F", { role: "radio" });
    for (const digit of "170") await tap(digit);
    await arrive(useStoreListStore, records);
    await tap("Save");
    const saved = useOutboxStore.getState().units.map(({ writes }) => writes[0].record);
    expect(saved).toMatchObject([{ food: "Chicken", storeId: store.id }]);
  },
);

test.each(STORE_CHANGES)(
  "a reading can be finished in a store that %s",
  async (_change, records) => {
    await startPhone({ me: admin, at: `/reading/${cooler.id}` });
    await tap("°F", { role: "radio" });
    await tap("2");
    await arrive(useStoreListStore, records);
    await arrive(useEquipmentStore, []);
    for (const key of ["Erase", "3", "8"]) await tap(key);
    await tap("Save");
    const saved = useOutboxStore.getState().units.map(({ writes }) => writes[0].record);
    expect(saved).toMatchObject([{ enteredValue: 38, storeId: store.id }]);
  },
);

test.each(STORE_CHANGES)("Timers stays with a store that %s", async (_change, records) => {
  await startPhone({ me: admin, at: "/timers", cached: { stores: [store, oak] } });
  await tap("Start");
  await arrive(useStoreListStore, records);
  expectShown(/^Elm Street is no longer among your stores/);
  expect(screen.queryByRole("button", { name: "Start" })).toBeNull();
  await settle(5000);
  await tap("Stop");
  expect(useOutboxStore.getState().units[0].writes[0].record.storeId).toBe(store.id);
});

test.each(STORE_CHANGES)(
  "a new action keeps its words in a store that %s",
  async (_change, records) => {
    await startPhone({ me: admin, at: `/actions/new?storeId=${store.id}` });
    act(() => useDeviceStore.setState({ online: true }));
    await fill({ "What needs doing?": "Mend the seal" });
    await arrive(useStoreListStore, records);
    expect(screen.getByLabelText("What needs doing?")).toHaveDisplayValue("Mend the seal");
  },
);

test("a change of role keeps the stores that another admin has changed meanwhile", async () => {
  const changeAccess = jest.fn(() => null);
  const ivy = person("inspector");
  const cached = { people: [admin, ivy] };
  await startPhone({
    me: admin,
    at: `/settings/people/${ivy.id}`,
    cached,
    replies: { changeAccess },
  });
  await tap(/^Manager/, { role: "radio" });
  await arrive(usePeopleStore, [admin, { ...ivy, storeIds: [oak.id] }]);
  await tap("Save");
  expect(changeAccess.mock.calls).toEqual([
    [{ userId: ivy.id, role: "manager", storeIds: [oak.id] }],
  ]);
});

test("a link to a correction in an archived store opens no form", async () => {
  const log = reading(admin, store, cooler);
  await startPhone({ me: admin, at: `/readings/${log.id}/correct`, cached: { tempLogs: [log] } });
  await arrive(useStoreListStore, [archived]);
  expectShown(`${store.name} is archived. Ask an admin to restore it.`);
});

test.each(["/food/check", "/food/batch"])(
  "%s closes if its store is archived before it is begun",
  async (at) => {
    await startPhone({ me: admin, at, cached: { stores: [store, oak] } });
    await arrive(useStoreListStore, [archived, oak]);
    expectShown(`${store.name} is archived. Ask an admin to restore it.`);
  },
);

test("a photo that has left the album still reads as a photo in Unsent work", async () => {
  await startPhone({ me: admin, at: "/sync" });
  const record = photo(admin, store, { uploadState: "uploaded", storageKey: "key" });
  const writes = [{ collection: "photos", record }];
  await act(() => saveWork({ id: record.id, label: "Item 1", writes }));
  await settle();
  expectShown("Photo: Item 1");
});

test("an archived store's batch can only be read", async () => {
  const log = foldFoodLog([foodReading(admin, store, { at: Date.now() })]);
  await startPhone({ at: `/food/${log.id}`, cached: { foodLogs: [log] } });
  expectShown("Take a reading", "Correct");
  await arrive(useStoreListStore, [archived]);
  await arrive(useFoodLogsStore, [log]);
  expectShown("Readings");
  expect(screen.queryAllByText(/^(Take a reading|Correct)$/)).toEqual([]);
});

test("a new store does not take the place of the current one", async () => {
  await startPhone({ me: admin });
  await arrive(useStoreListStore, [{ ...store, id: "airport", name: "Airport" }, store]);
  expect(screen.getByLabelText("Elm Street: switch store")).toBeVisible();
});

test("nor does a restored one", async () => {
  await startPhone({ me: admin, cached: { stores: [store, oak] } });
  act(() => switchStore(oak.id));
  await settle();
  await arrive(useStoreListStore, [store, { ...oak, archived: true }]);
  await arrive(useStoreListStore, [store, oak]);
  expect(screen.getByLabelText("Elm Street: switch store")).toBeVisible();
});

test("a switch of store keeps that store's equipment first", async () => {
  const piecesOf = ({ id }) =>
    range(2000).map((n) => ({ ...cooler, id: `${id}${n}`, storeId: id }));
  const phone = await startPhone({ me: admin, at: "/settings", cached: { stores: [store, oak] } });
  await arrive(useEquipmentStore, [...piecesOf({ id: "far" }), piecesOf(oak)[0]]);
  act(() => switchStore(oak.id));
  await settle(10_000);
  await phone.restart();
  expect(useEquipmentStore.getState()).toMatchObject({ whole: false });
  expect(useEquipmentStore.getState().byId.has("oak0")).toBe(true);
});

test("an action leaves Home as soon as its store is taken from this person", async () => {
  const me = { ...person("manager"), storeIds: [store.id, oak.id] };
  await startPhone({ me, cached: { stores: [store, oak] } });
  const record = manualRaise(me, oak, me);
  const writes = [{ collection: "actionEvents", record }];
  await act(() => saveWork({ id: record.id, label: "Action", writes }));
  expect(screen.queryByText("Nothing is assigned to you.")).toBeNull();
  act(() => useSessionStore.setState({ me: { ...me, storeIds: [store.id] } }));
  await settle();
  expectShown("Nothing is assigned to you.");
});

test("template edits do not pile up, and a sign-out leaves only what a draft needs", async () => {
  const kept = async () =>
    (await AsyncStorage.getAllKeys()).flatMap((key) => key.split("/templates/").slice(1));
  await startPhone();
  await tap("Start inspection");
  const begunWith = useTemplatesStore.getState().versions[organisation.templateVersionId];
  for (const edit of [1, 2, 3, 4]) {
    const version = { ...begunWith, id: `edit${edit}`, createdAt: Date.now() + edit };
    await arrive(useOrganisationStore, [{ ...organisation, templateVersionId: version.id }]);
    const versions = { ...useTemplatesStore.getState().versions, [version.id]: version };
    act(() => useTemplatesStore.setState({ versions }));
    await keepTemplate(version);
  }
  expect(await kept()).toEqual([begunWith.id, "edit3", "edit4"]);
  act(() => void signOut());
  await settle();
  expect(await kept()).toEqual([begunWith.id]);
});
