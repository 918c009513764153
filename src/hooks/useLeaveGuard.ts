import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useSessionStore } from "@/stores/useSessionStore";
import { ask } from "@/ui/Dialog";
import { goBack } from "@/ui/PushedScreen";
import { useBrowserExits } from "./useBrowserExits";

/** Asks before leaving throws away what was typed. Returns how to leave once it is saved. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const saved = useRef(false);
  const navigation = useNavigation();
  const signedIn = useSessionStore((session) => session.phase === "member");
  const guarding = unsaved && signedIn;
  useBrowserExits(guarding);
  usePreventRemove(guarding, async ({ data }) => {
    const leave =
      saved.current ||
      (await ask({
        title: "Leave without saving?",
        message: "What you entered here will be lost.",
        confirmLabel: "Leave",
        cancelLabel: "Keep editing",
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
    goBack();
  };
}
