import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { columnClass } from "./theme";

export type ScreenBodyProps = {
  children: ReactNode;
  /** Pinned at the foot: the screen's main button. */
  footer?: ReactNode;
  /** False where the content scrolls by itself, as a CardList does. */
  scrolls?: boolean;
  /** For tables and charts that gain from a wide display. */
  wide?: boolean;
};

type ScreenFrameProps = ScreenBodyProps & { bar: ReactNode; kind: "tab" | "pushed" };

export function ScreenFrame({
  bar,
  kind,
  children,
  footer,
  scrolls = true,
  wide,
}: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const clear = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: kind === "tab" ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-white">
      {focused && <StatusBar style={kind === "tab" ? "dark" : "light"} />}
      <View role="main" className="flex-1" style={clear}>
        <View className={kind === "tab" ? "" : "bg-gray-800"} style={{ paddingTop: insets.top }}>
          <View className={columnClass(wide)}>{bar}</View>
        </View>
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={`${columnClass(wide)} grow gap-4 p-4`}
          >
            {children}
          </ScrollView>
        ) : (
          <View className={`${columnClass(wide)} flex-1`}>{children}</View>
        )}
        {footer ? (
          <View className="border-t border-gray-200">
            <View className={`${columnClass()} gap-2 px-4 py-3`}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
