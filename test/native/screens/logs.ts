import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { Path } from "react-native-svg";
import { HOUR } from "@/domain/calendar";
import { firstSettings } from "@/domain/dated";
import { reading } from "../../support/builders";
import { expectShown, fill, tap } from "../support/gestures";
import { cooler, organisation, person, store } from "../support/records";
import { startPhone } from "../support/startPhone";

const lines = [
  { id: "sinks", text: "Stock the sinks" },
  { id: "probes", text: "Check the probes" },
];
const checklistTemplates = [
  { id: "org_opening", orgId: "org", kind: "opening", ...firstSettings({ lines }, 0) },
];
const readAgo = (hours, fields = {}) =>
  reading(person("manager"), store, cooler, { at: Date.now() - hours * HOUR, ...fields });

test("ticks show who made them, and outlast a restart", async () => {
  const phone = await startPhone({ at: "/logs", cached: { checklistTemplates } });
  await tap(/^Opening checklist/);
  await tap(/Stock the sinks/, { role: "checkbox" });
  expectShown("1 of 2", /^The manager · Today/);

  await phone.restart();
  await tap("Logs", { role: /button|tab/ });
  await tap(/^Opening checklist/);
  await tap(/Check the probes/, { role: "checkbox" });
  expectShown("2 of 2", /^Finished by The manager/);
});

test("a correction keeps its original, and the keypad gives way to the keyboard", async () => {
  const mistyped = readAgo(1, { value: 33 });
  await startPhone({ at: `/readings/${mistyped.id}`, cached: { tempLogs: [mistyped] } });
  await tap("Correct");
  await tap("°C", { role: "radio" });
  await tap("Write a note", { role: "checkbox" });
  act(() =>
    DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 300, screenY: 500 } }),
  );
  expect(screen.queryByLabelText("Keypad")).toBeNull();
  await fill({ Reason: "Read the wrong dial" });
  act(() => DeviceEventEmitter.emit("keyboardDidHide", {}));
  await tap("3");
  await tap("Save correction");
  expectShown("3 °C", "Corrected: Read the wrong dial", "33 °F", "Replaced");
});

test("the history's line breaks where the equipment was not in use", async () => {
  const unused = readAgo(3, { enteredValue: null, readingC: null, reason: "Empty" });
  const tempLogs = [readAgo(1), readAgo(2, { value: 45 }), unused, readAgo(4), readAgo(5)];
  await startPhone({ at: `/history/${cooler.id}`, cached: { tempLogs } });
  expectShown("4 readings · 1 flag · 0 missed checks", /other phones may not show yet/);
  const chart = screen.getByLabelText(/^Chart of Walk-in cooler\. Lowest/);
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320 } } });
  expect(chart.findAllByType(Path)[0].props.d).toMatch(/^M[^ML]+L[^ML]+M[^ML]+L[^ML]+$/);
});

test("with a lapsed plan, logs can be read but not written", async () => {
  const lapsed = { ...organisation, entitledUntil: organisation.createdAt };
  await startPhone({ at: "/logs", cached: { organisation: [lapsed], checklistTemplates } });
  expectShown(/read-only/);
  await tap(/^Opening checklist/);
  expect(screen.getByRole("checkbox", { name: /Stock the sinks/ })).toBeDisabled();
});
