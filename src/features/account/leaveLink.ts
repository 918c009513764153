import { router } from "expo-router";
import { useSessionStore } from "@/stores/useSessionStore";

/** Goes to the first screen for whoever is signed in, which takes the link out of the history. */
export function leaveLink(): void {
  const { phase } = useSessionStore.getState();
  if (phase === "member") router.dismissTo("/");
  else router.dismissTo(phase === "unaffiliated" ? "/set-up" : "/sign-in");
}
