import { screen } from "@testing-library/react-native";
import { errorMessage } from "@/domain/errors";
import { expectShown, fill, tap } from "../support/gestures";
import { startPhone } from "../support/startPhone";

const secret = "5".repeat(64);
const at = `/link?secret=${secret}&purpose=invitation`;

test("a link handed to the app waits for a connection, and keeps the name that was typed", async () => {
  const replies = {};
  await startPhone({ me: null, at, replies });
  expectShown("Could not check your link", errorMessage("offline"));

  const joining = {
    organisationName: "Test Grill",
    role: "manager",
    displayName: "",
    closes: null,
  };
  replies.describeLink = jest.fn(() => ({ email: "nia@example.test", joining }));
  await tap("Try again");
  expect(replies.describeLink.mock.calls).toEqual([[{ secret }]]);
  expectShown("Join Test Grill", "nia@example.test is invited as a manager.");
  expect(screen.queryByText("Open in the app")).toBeNull();

  await tap("Join");
  expectShown("Enter your name.");
  await fill({ "Your name": "Nia" });
  await tap("Join");
  expectShown(errorMessage("offline"));
  expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Nia");
  await tap("Not now");
  expectShown("Sign in to Linewalk");
});
