import { addEventListener, configure } from "@react-native-community/netinfo";
import { AppState } from "react-native";

/** The device's own idea of whether it is connected. It can be wrong both ways. */
export function watchConnection(onChange: (online: boolean) => void): () => void {
  // Left on, the probe calls a third party's address from iOS.
  configure({ reachabilityShouldRun: () => false });
  return addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

/** Calls back when the app returns to the front, with how long it was away. */
export function watchForeground(onReturn: (awayMs: number) => void): () => void {
  let leftAt: number | null = null;
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") onReturn(Date.now() - (leftAt ?? Date.now()));
    leftAt = state === "active" ? null : (leftAt ?? Date.now());
  });
  return () => subscription.remove();
}
