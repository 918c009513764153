import { act, screen, within } from "@testing-library/react-native";
import { inspectionOutcome } from "@/domain/inspection";
import { useStoreListStore } from "@/stores/chainMirrors";
import { submitted } from "../../support/builders";
import { expectShown, fill, tap } from "../support/gestures";
import { person, store, template } from "../support/records";
import { startPhone } from "../support/startPhone";

const answer = (item, result) =>
  tap(result, { role: "radio", inside: within(screen.getByLabelText(item)) });

test("45 °F is flagged, needs a note, and puts one action on Home that outlasts a restart", async () => {
  const phone = await startPhone({ at: "/logs" });
  await tap(/Walk-in cooler/);
  await tap("°F", { role: "radio" });
  await tap("4");
  await tap("5");
  expectShown(/^Too warm: the limit is 32.*41 °F/);
  await tap(/^Save/);
  expectShown("Say what you did about it.");

  await tap(/Moved the food/, { role: "checkbox" });
  await tap(/^Save/);
  await tap("Home", { role: /button|tab/ });
  expect(screen.getAllByText("Walk-in cooler at 45 °F")).toHaveLength(1);

  await phone.restart();
  expectShown("Walk-in cooler at 45 °F", "1 waiting");
});

test("an inspection resumes after a restart, says what it lacks, and scores 66.7, a D", async () => {
  const phone = await startPhone();
  await tap("Start inspection");
  await answer("Item 1", "Pass");

  await phone.restart();
  await tap("Resume inspection");
  await answer("Item 2", "Fail");
  await tap("Submit");
  expectShown("1 failed item needs a note or a photo. 1 item needs an answer.");

  await fill({ Note: "Sticky floor" });
  await answer("Item 3", "Pass");
  await tap("Submit");
  expectShown("By category", "66.7%", "“Sticky floor”", /The manager/);
  expect(screen.getByLabelText("Grade D")).toBeVisible();
});

test("a critical fail holds 90.9 down to a D", async () => {
  await startPhone({ items: [{ weight: 5 }, { weight: 5 }, { critical: true }] });
  await tap("Start inspection");
  await answer("Item 1", "Pass");
  await answer("Item 2", "Pass");
  await answer("Item 3", "Fail");
  await fill({ Note: "No soap" });
  await tap("Submit");
  expectShown("By category", "90.9%", /^Critical fail/);
  expect(screen.getByLabelText("Grade D")).toBeVisible();
});

test("an unknown store needs a connection, and is not found once the server has spoken", async () => {
  await startPhone({ at: "/stores/elsewhere" });
  expectShown("Needs connection");
  act(() => useStoreListStore.setState({ live: true }));
  expectShown("Not found");
});

test("a colleague's last inspection shows its failed items with no signal", async () => {
  const { inspection, answers } = submitted(person("inspector"), store, "version", {
    item1: "fail",
  });
  const scored = { ...inspection, ...inspectionOutcome(template([{}]).items, () => "fail") };
  const cached = { inspections: [scored], failedAnswers: answers };
  await startPhone({ at: `/inspections/${scored.id}`, items: [{}], cached });
  expectShown("Item 1", "“Seen on the line”", /^This device holds 1 of 1 failed item/);
});
