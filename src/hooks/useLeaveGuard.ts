import { once } from "es-toolkit/function";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useSessionStore } from "@/stores/useSessionStore";
import { ask, dismissDialog } from "@/ui/Dialog";
import { goBack } from "@/ui/PushedScreen";
import { useBrowserExits } from "./useBrowserExits";

/** Asks before leaving throws away what was typed. Returns how to leave once it is saved. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const saved = useRef(false);
  const asking = useRef(false);
  const navigation = useNavigation();
  const signedIn = useSessionStore((session) => session.phase === "member");
  const guarding = unsaved && signedIn;
  useBrowserExits(guarding);
  usePreventRemove(guarding, async ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    asking.current = true;
    const leave = await ask({
      title: "Leave without saving?",
      message: "What you entered here will be lost.",
      confirmLabel: "Leave",
      cancelLabel: "Keep editing",
      destructive: true,
    });
    asking.current = false;
    if (leave) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
    // A slow save can end while its screen is being left, or once another is open.
    if (asking.current) dismissDialog();
    if (navigation.isFocused()) goBack();
    else navigation.addListener("focus", once(goBack));
  };
}
