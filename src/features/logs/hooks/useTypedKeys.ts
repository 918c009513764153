import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import type { Key } from "@/domain/keypad";

const OTHER_KEYS: Record<string, Key> = { ".": ".", ",": ".", "-": "sign", Backspace: "erase" };

/** In a browser, lets a keyboard work the keypad, unless a field or a dialog has the focus. */
export function useTypedKeys(onKey: (key: Key) => void): void {
  const listening = useIsFocused() && Platform.OS === "web";
  const press = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (document.querySelector("input:focus, textarea:focus, [aria-modal]")) return;
    const key = /^\d$/.test(event.key) ? (event.key as Key) : OTHER_KEYS[event.key];
    if (key) onKey(key);
  });
  useEffect(() => {
    if (!listening) return;
    document.addEventListener("keydown", press);
    return () => document.removeEventListener("keydown", press);
  }, [listening]);
}
