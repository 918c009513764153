import { useIsFocused } from "expo-router";
import { Activity, type ReactNode } from "react";
import { Platform } from "react-native";

type WhileInSightProps = { children: ReactNode };

/**
 * Rests a long list while another screen covers it. A browser gives hidden rows no height, so the
 * list would take them all to fit, and draw every one.
 */
export function WhileInSight({ children }: WhileInSightProps) {
  const covered = !useIsFocused() && Platform.OS === "web";
  return <Activity mode={covered ? "hidden" : "visible"}>{children}</Activity>;
}
