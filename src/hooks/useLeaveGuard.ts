import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useSessionStore } from "@/stores/useSessionStore";
import { ask } from "@/ui/Dialog";

/** Asks before Back throws away what was typed. Pass false while saving, so the save can leave. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  const signedIn = useSessionStore((session) => session.phase === "member");
  usePreventRemove(unsaved && signedIn, async ({ data }) => {
    const leave = await ask({
      title: "Leave without saving?",
      message: "What you entered here will be lost.",
      confirmLabel: "Leave",
      cancelLabel: "Keep editing",
      destructive: true,
    });
    if (leave) navigation.dispatch(data.action);
  });
}
