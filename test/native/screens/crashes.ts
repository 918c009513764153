import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppState } from "react-native";
import { MINUTE } from "@/domain/calendar";
import { useOutboxStore } from "@/stores/useOutboxStore";
import { fill, tap } from "../support/gestures";
import { cooler, store } from "../support/records";
import { settle, startPhone } from "../support/startPhone";

const READING = `/reading/${cooler.id}`;

const saved = () => useOutboxStore.getState().units.map(({ writes }) => writes[0].record);

async function keptForms() {
  const keys = await AsyncStorage.getAllKeys();
  return AsyncStorage.multiGet(keys.filter((key) => key.includes("/form/")));
}

/** As when Android ends the app behind another. `meanwhile` runs before the form opens. */
async function reopenAfterCrash(phone, at, meanwhile = () => {}) {
  const { currentState } = AppState;
  AppState.currentState = "background";
  await phone.restart();
  AppState.currentState = currentState;
  await meanwhile();
  act(() => router.push(at));
  await settle();
}

async function typeFahrenheit(digits) {
  await tap("°F", { role: "radio" });
  for (const digit of digits) await tap(digit);
}

test("a flagged reading and its remedy outlast a crash", async () => {
  const phone = await startPhone({ at: READING });
  await typeFahrenheit("45");
  await tap("Shut the door", { role: "checkbox" });
  await reopenAfterCrash(phone, READING);
  await tap("Save");
  expect(saved()).toMatchObject([{ enteredValue: 45, correctiveNote: "Shut the door" }]);
  expect(await keptForms()).toEqual([]);
});

test("a food check outlasts a crash", async () => {
  const phone = await startPhone({ at: "/food/check" });
  await tap("Reheating", { role: "radio" });
  await fill({ Food: "Chicken" });
  await typeFahrenheit("170");
  await reopenAfterCrash(phone, "/food/check");
  await tap("Save");
  expect(saved()).toMatchObject([{ kind: "reheating", food: "Chicken", enteredValue: 170 }]);
});

test("a new action outlasts a crash, and is forgotten once it is left on purpose", async () => {
  const at = `/actions/new?storeId=${store.id}`;
  const phone = await startPhone({ at });
  await fill({ "What needs doing?": "Mend the seal" });
  await reopenAfterCrash(phone, at);
  expect(screen.getByLabelText("What needs doing?")).toHaveDisplayValue("Mend the seal");
  await tap("Back");
  await tap("Leave");
  expect(await keptForms()).toEqual([]);
});

test("a crash brings back no temperature that is over ten minutes old", async () => {
  const phone = await startPhone({ at: READING });
  await typeFahrenheit("38");
  jest.setSystemTime(Date.now() + 11 * MINUTE);
  await reopenAfterCrash(phone, READING);
  await tap("Save");
  expect(saved()).toEqual([]);
});

test("a crash just after Save does not offer the reading again", async () => {
  const phone = await startPhone({ at: READING });
  await typeFahrenheit("38");
  const rows = await keptForms();
  await tap("Save");
  await reopenAfterCrash(phone, READING, () => AsyncStorage.multiSet(rows));
  await tap("Save");
  expect([rows.length, saved().length]).toEqual([1, 1]);
});

test("a form opened over another of its name starts empty", async () => {
  await startPhone({ at: READING });
  await typeFahrenheit("38");
  await tap("History");
  act(() => router.push(READING));
  await settle();
  await tap("Save");
  expect(saved()).toEqual([]);
});
