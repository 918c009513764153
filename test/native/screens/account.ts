import { screen } from "@testing-library/react-native";
import { DAY } from "@/domain/calendar";
import { errorMessage } from "@/domain/errors";
import { expectShown, fill, tap } from "../support/gestures";
import { organisation, person } from "../support/records";
import { startPhone } from "../support/startPhone";

const BAD_EMAIL = "Enter an email address such as name@example.com.";
const newOwner = { me: person("admin", { storeIds: [] }), cached: { stores: [], equipment: [] } };

test("sign-in says that it needs a connection, and what is wrong with each field", async () => {
  await startPhone({ me: null });
  await fill({ Email: "robin" });
  await tap("Sign in");
  expectShown(errorMessage("offline"), BAD_EMAIL, "Enter your password.");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("robin");
});

test("sign-up names each fault, and keeps what was typed when the server is out of reach", async () => {
  await startPhone({ me: null });
  await tap("New here? Create an account");
  await fill({ "Your name": "Robin", Email: "robin@", Password: "short" });
  await tap("Create account");
  expectShown("Enter your organisation's name.", BAD_EMAIL, errorMessage("weak-password"));

  await fill({
    "Organisation name": "Grill",
    Email: "robin@example.test",
    Password: "long enough",
  });
  await tap("Create account");
  expectShown(errorMessage("offline"));
  expect(screen.queryByText(BAD_EMAIL)).toBeNull();
  expect(screen.getByLabelText("Organisation name")).toHaveDisplayValue("Grill");
});

test("someone with no store is told to ask their admin", async () => {
  await startPhone({ me: person("inspector", { storeIds: [] }), cached: { stores: [] } });
  expectShown("No stores assigned");
  expect(screen.queryByRole("button", { name: "Add store" })).toBeNull();
});

test("an admin with no store adds one", async () => {
  const addStore = jest.fn(() => ({ storeId: "oak" }));
  await startPhone({ ...newOwner, replies: { addStore } });
  expectShown("Add your first store");
  await tap("Add store");
  await tap("Save store");
  expectShown("Enter the store's name.", "Enter a store code, such as 0142.");

  await fill({ "Store name": " Oak Lane ", "Store code": "0102" });
  await tap(/^Timezone/);
  await fill({ Search: "chicago" });
  await tap(/America\/Chicago/, { role: "radio" });
  await tap("Save store");
  expect(addStore.mock.calls).toMatchObject([
    [{ name: "Oak Lane", code: "0102", timezone: "America/Chicago" }],
  ]);
  expect(screen.getByText("Oak Lane added")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Store name")).toBeNull();
});

test("a store that cannot be saved stays in its form, and Back asks first", async () => {
  await startPhone(newOwner);
  await tap("Add store");
  await fill({ "Store name": "Oak Lane", "Store code": "0102" });
  await tap("Save store");
  expectShown(errorMessage("offline"));
  await tap("Back");
  await tap("Keep editing");
  expect(screen.getByLabelText("Store name")).toHaveDisplayValue("Oak Lane");
});

test.each([
  ["admin", 1],
  ["manager", 0],
])("the trial's last days warn only whoever can upgrade: %s", async (role, warnings) => {
  const ending = { ...organisation, entitledUntil: Date.now() + DAY };
  await startPhone({ me: person(role), cached: { organisation: [ending] } });
  expectShown("Start inspection");
  expect(screen.queryAllByText(/^Your free trial has/)).toHaveLength(warnings);
});
