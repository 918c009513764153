import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { announce } from "./announce";
import { Text } from "./Text";

function renderToast({ type, text1 }: ToastConfigParams<unknown>) {
  if (!text1) return null;
  // Without a frame of known width, a long word would widen the toast past the screen.
  return (
    <View className="!pointer-events-none w-full max-w-lg items-center px-4">
      <View
        aria-live="polite"
        className={`max-w-full rounded-xl border border-white/40 px-4 py-3 ${type === "error" ? "bg-red-700" : "bg-gray-900"}`}
      >
        <Text className="text-center text-sm font-semibold text-white">{text1}</Text>
      </View>
    </View>
  );
}

const ABOVE_FOOTERS = 152;
const BELOW_HEADER = 56;
const CONFIG: ToastConfig = { success: renderToast, error: renderToast };

let keypadsOpen = 0;

/** While this screen is open, toasts show under the header, where they hide no key. */
export function useToastsClearOfKeypad(): void {
  useEffect(() => {
    keypadsOpen += 1;
    return () => void (keypadsOpen -= 1);
  }, []);
}

function show(type: "success" | "error", message: string, visibilityTime: number) {
  Toast.show({ type, text1: message, visibilityTime, position: keypadsOpen ? "top" : "bottom" });
  announce(message);
}

export const toast = (message: string) => show("success", message, 2500);
export const toastError = (error: Error) => show("error", error.message, 6000);
/** It comes unasked, so it stays longer. */
export const toastReminder = (title: string) => show("success", title, 10_000);

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // A toast never takes a tap meant for what is under it.
  return (
    <View className="pointer-events-none absolute inset-0">
      <Toast
        config={CONFIG}
        topOffset={insets.top + BELOW_HEADER}
        bottomOffset={insets.bottom + ABOVE_FOOTERS}
      />
    </View>
  );
}
