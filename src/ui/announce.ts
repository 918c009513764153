import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** A browser reads out an alert or a live region by itself. A phone has to be told to. */
export function announce(message: string): void {
  if (Platform.OS === "web") return;
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
