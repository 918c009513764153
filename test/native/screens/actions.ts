import { screen, within } from "@testing-library/react-native";
import { useOutboxStore } from "@/stores/useOutboxStore";
import { actionThatIs } from "../../support/actionStories";
import { expectShown, fill, tap } from "../support/gestures";
import { person, store } from "../support/records";
import { startPhone } from "../support/startPhone";

const manager = person("manager");
const inspector = person("inspector");

test("an action is taken through every step with no signal, and they go in order", async () => {
  const actions = [actionThatIs("open", { manager, store, assignee: manager })];
  const phone = await startPhone({ cached: { actions, people: [manager, inspector] } });
  await tap(/Fix the gasket/);
  await tap("Acknowledge");
  await tap("Mark done");
  await tap("Save as done");
  expectShown("Say what you did.");
  await fill({ "What did you do?": "Taped it" });
  await tap("Save as done");

  await phone.restart();
  await tap(/Fix the gasket/, { inside: within(screen.getByLabelText("To verify")) });
  await tap("Verify");
  await tap("Reopen");
  await tap("Reopen action");
  await tap("Edit action");
  await tap("Assignee: The manager");
  await tap(/The inspector/, { role: "radio" });
  await tap("Save changes");
  expectShown("“Taped it”", "Waiting for The inspector to acknowledge it.");

  const { units } = useOutboxStore.getState();
  expect(units.map(({ writes: [{ record }], after = [] }) => [record.type, after.length])).toEqual(
    ["acknowledged", "done", "verified", "reopened", "edited"].map((type, turn) => [type, turn]),
  );
});

test("an action raised by hand shows in the list, under the filters that it passes", async () => {
  await startPhone({ me: inspector, at: "/actions", cached: { people: [manager, inspector] } });
  await tap("New action");
  await fill({ "What needs doing?": "Descale the urn" });
  await tap("Raise action");
  expectShown("Descale the urn", /The manager/, "Not sent yet");
  await tap("Mine", { role: "checkbox" });
  expect(screen.queryByText("Descale the urn")).toBeNull();
});

test("one tap turns a failed item into an action", async () => {
  await startPhone({ items: [{ critical: true }] });
  await tap("Start inspection");
  await tap("Fail", { role: "radio" });
  await fill({ Note: "No soap" });
  await tap("Submit");
  await tap("Raise action: Item 1");
  await tap("See action: Item 1");
  expectShown("Failed inspection item", "“No soap”", "Critical", "Acknowledge");
});
