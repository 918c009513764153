import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import DateTimePickerModal from "react-native-modal-datetime-picker";
import { firstSettings } from "@/domain/dated";
import { expectShown, fill, tap } from "../support/gestures";
import { organisation, person, store } from "../support/records";
import { settle, startPhone } from "../support/startPhone";

const me = person("admin");

/** Starts an admin's phone, and returns what it sends to this server call. */
async function startSending(call, options) {
  const sent = jest.fn(() => null);
  await startPhone({ me, replies: { [call]: sent }, ...options });
  return () => sent.mock.calls.flat();
}

test("a limit takes a minus and a decimal from a number pad, and a time from the picker", async () => {
  const sent = await startSending("addEquipment", { at: "/stores/elm/equipment/new" });
  await tap("°C", { role: "radio" });
  expect(screen.getByLabelText("Lowest (°C)")).toHaveProp("inputMode", "decimal");
  await fill({ Name: "Shake machine", "Lowest (°C)": "2,5" });
  await tap("Lowest (°C): plus or minus");
  await tap("°F", { role: "radio" });
  expect(screen.getByLabelText("Lowest (°F)")).toHaveDisplayValue("27.5");

  await tap("Add a check time");
  // The modal picker hands the system picker a deprecated prop, and a development build says so once.
  const warned = jest.fn();
  jest.mocked(console.warn).mockImplementationOnce(warned);
  await tap("Time: Choose");
  expect(warned).toHaveBeenCalledWith(expect.stringContaining("`onChange` is deprecated"));
  const picker = () => screen.UNSAFE_getByType(DateTimePickerModal).props;
  expect(Date.now() - picker().date).toBeLessThan(1000);
  act(() => picker().onConfirm(new Date(2001, 0, 10, 6, 30)));
  await tap("Time: 06:30");
  expect(picker().date).toEqual(new Date(new Date().getFullYear(), 0, 10, 6, 30));
  act(() => picker().onCancel());
  await tap("Add");
  await tap("Save equipment");
  expect(sent()).toMatchObject([
    { minC: -2.5, maxC: 5, checkTimes: ["06:30", "10:00", "14:00", "18:00"] },
  ]);
});

test("a store is found from Settings, and its edit says what the form showed", async () => {
  const stores = [store, { ...store, id: "oak", name: "Oak Avenue", code: "0202" }];
  const sent = await startSending("editStore", { at: "/settings", cached: { stores } });
  await tap(/2 active stores/);
  await fill({ "Search by name or code": "0202" });
  expect(screen.queryByLabelText("Edit Elm Street")).toBeNull();
  await tap("Edit Oak Avenue");
  await tap("Sun", { role: "checkbox" });
  await tap("Save store");
  expect(sent()).toMatchObject([
    { storeId: "oak", closedWeekdays: [0], seen: { closedWeekdays: [] } },
  ]);
});

test("checklist lines are added and reordered, and keep their ids", async () => {
  const lines = [{ id: "walk", text: "Walk the building" }];
  const opening = {
    id: "opening",
    orgId: organisation.id,
    kind: "opening",
    ...firstSettings({ lines }, 0),
  };
  const sent = await startSending("editChecklistLines", {
    at: "/settings/lines/opening",
    cached: { checklistTemplates: [opening] },
  });
  await tap("Add a line");
  await fill({ "Line 1": "Walk the car park", "Line 2": "Unlock" });
  await tap("Move up: Line 2");
  await tap("Save checklist");
  expect(sent()).toMatchObject([
    { lines: [{ text: "Unlock" }, { id: "walk", text: "Walk the car park" }] },
  ]);
});

test("with no signal the template says so, and a new item keeps what was typed", async () => {
  await startPhone({ me, at: "/settings/template" });
  expectShown("Needs connection");
  act(() => router.push("/settings/template/speed/new"));
  await settle();
  expect(screen.getByRole("radio", { name: "Speed" })).toBeChecked();
  await fill({ "What to check": "Headsets are charged" });
  await tap("Save item");
  expectShown(/^Needs connection\./);
  expect(screen.getByLabelText("What to check")).toHaveDisplayValue("Headsets are charged");
});

test("a manager is refused at every admin address", async () => {
  await startPhone();
  const addresses = {
    "/stores": ["", "/new", "/keep", "/elm/edit"],
    "/stores/elm/equipment": ["", "/new", "/copy", "/cooler"],
    "/settings": ["/organisation", "/targets", "/lines/opening"],
    "/settings/template": ["", "/guest/new", "/guest/order", "/items/item1"],
  };
  for (const [root, pages] of Object.entries(addresses)) {
    for (const page of pages) {
      act(() => router.replace(root + page));
      await settle();
      expectShown("Admins only");
    }
  }
});
