import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";

type CoverProps = { children: ReactElement };

function HiddenWhileCovered({ children }: CoverProps) {
  const hidden = useIsFocused() ? "" : "invisible [content-visibility:hidden]";
  return <View className={`flex-1 ${hidden}`}>{children}</View>;
}

const ON_WEB = Platform.OS === "web";

/**
 * In a browser, a stack takes a covered screen out of the layout. Its rows then have no height, so
 * a long list draws every one. Under a transparent screen it keeps its layout and its place.
 */
export const STACK_OPTIONS = {
  headerShown: false,
  presentation: ON_WEB ? "transparentModal" : "card",
} as const;

/** A navigator's `screenLayout`: keeps covered screens from the eye and the Tab key. */
export const hideWhileCovered = ON_WEB
  ? ({ children }: CoverProps) => <HiddenWhileCovered>{children}</HiddenWhileCovered>
  : undefined;
