import { Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { announce } from "./announce";

function renderToast({ type, text1 }: ToastConfigParams<unknown>) {
  if (!text1) return null;
  return (
    <View
      aria-live="polite"
      className={`mx-4 max-w-md rounded-xl border border-white/40 px-4 py-3 ${type === "error" ? "bg-red-700" : "bg-gray-900"}`}
    >
      <Text className="text-center text-sm font-semibold text-white">{text1}</Text>
    </View>
  );
}

const ABOVE_FOOTERS = 152;
const CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function toast(message: string): void {
  Toast.show({ type: "success", text1: message, visibilityTime: 2500 });
  announce(message);
}

export function toastError(error: Error): void {
  Toast.show({ type: "error", text1: error.message, visibilityTime: 6000 });
  announce(error.message);
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // A toast never takes a tap meant for what is under it.
  return (
    <View className="pointer-events-none absolute inset-0">
      <Toast config={CONFIG} position="bottom" bottomOffset={insets.bottom + ABOVE_FOOTERS} />
    </View>
  );
}
