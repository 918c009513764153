import { AppState } from "react-native";

/** Calls back when the app returns to the front, with how long it was away. */
export function watchForeground(onReturn: (awayMs: number) => void): () => void {
  let leftAt: number | null = null;
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") onReturn(Date.now() - (leftAt ?? Date.now()));
    leftAt = state === "active" ? null : (leftAt ?? Date.now());
  });
  return () => subscription.remove();
}
