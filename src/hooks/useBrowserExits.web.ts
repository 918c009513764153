import { useNavigation } from "expo-router";
import { useEffect } from "react";
import { goBack } from "@/ui/PushedScreen";

/**
 * The browser's own Back, Reload and Close pass the navigator by. While guarding, Back goes through
 * the navigator instead, and the browser asks before the other two.
 */
export function useBrowserExits(guarding: boolean): void {
  const screen = useNavigation();
  useEffect(() => {
    if (!guarding) return;
    const holdPage = (event: Event) => event.preventDefault();
    function divertBack(event: NavigateEvent) {
      const here = window.navigation.currentEntry?.index ?? 0;
      const back = event.navigationType === "traverse" && event.destination.index < here;
      if (!back || !event.userInitiated || !event.cancelable || !screen.isFocused()) return;
      event.preventDefault();
      goBack();
    }
    window.addEventListener("beforeunload", holdPage);
    window.navigation?.addEventListener("navigate", divertBack);
    return () => {
      window.removeEventListener("beforeunload", holdPage);
      window.navigation?.removeEventListener("navigate", divertBack);
    };
  }, [guarding, screen]);
}
