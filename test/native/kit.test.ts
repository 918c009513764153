import { act, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, Modal } from "react-native";
import { ask } from "@/ui/Dialog";
import { tap } from "./support/gestures";
import { startPhone } from "./support/startPhone";

test("a question asked over a sheet opens inside it, where iOS can show it", async () => {
  await startPhone({ me: null, at: "/sign-up" });
  await tap(/^Main timezone/);
  let answer;
  act(() => void (answer = ask({ title: "Sure?", message: "Think.", confirmLabel: "Yes" })));
  const sheet = screen
    .UNSAFE_getAllByType(Modal)
    .find(({ props }) => props["aria-label"] === "Main timezone");
  expect(screen.getAllByText("Sure?")).toHaveLength(1);
  await tap("Yes", { inside: within(sheet) });
  expect(await answer).toBe(true);
});

test("a field's error is read out", async () => {
  await startPhone({ me: null });
  await tap("Sign in");
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    "Enter your password.",
    { queue: true },
  );
});
