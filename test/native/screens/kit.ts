import { act, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, Modal } from "react-native";
import { signOut } from "@/stores/session";
import { ask } from "@/ui/Dialog";
import { keepingUnits } from "@/ui/Text";
import { toast } from "@/ui/toast";
import { expectShown, tap } from "../support/gestures";
import { settle, startPhone } from "../support/startPhone";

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

test("a question left open is withdrawn at sign-out, so the next person cannot answer it", async () => {
  await startPhone();
  let answer;
  act(() => void (answer = ask({ title: "Discard?", message: "For good.", confirmLabel: "Yes" })));
  expectShown("Discard?");
  act(() => void signOut());
  await settle();
  expectShown("Sign in to Linewalk");
  expect(screen.queryByText("Discard?")).toBeNull();
  expect(await answer).toBe(false);
});

test("no line can break between a temperature and its unit", () => {
  expect(keepingUnits("Was 45 °F, limit 0–5 °C")).toBe("Was 45\u00a0°F, limit 0–5\u00a0°C");
});

test("a toast keeps clear of the keypad, and is otherwise at the bottom", async () => {
  const toasted = () => {
    act(() => toast("Saved"));
    return screen.getByTestId("toastAnimatedContainer");
  };
  await startPhone({ at: "/food/check" });
  expect(toasted()).toHaveStyle({ top: 0 });
  await tap("Back");
  expect(toasted()).toHaveStyle({ bottom: 0 });
});
