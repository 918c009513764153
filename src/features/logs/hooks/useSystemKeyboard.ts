import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function watchKeyboard(onChange: () => void) {
  const listeners = [
    Keyboard.addListener("keyboardDidShow", onChange),
    Keyboard.addListener("keyboardDidHide", onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** Whether the phone's own keyboard is up. */
export function useSystemKeyboard(): boolean {
  return useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
}
