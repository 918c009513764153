import type { ReactNode, Ref } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import type { Key } from "@/domain/keypad";
import { Notice } from "@/ui/Notice";
import { useToastsClearOfKeypad } from "@/ui/toast";
import { useSystemKeyboard } from "../hooks/useSystemKeyboard";
import { Keypad } from "./Keypad";

const SHORT_SCREEN = 700;

type KeypadLayoutProps = {
  /** Null where no number is wanted. */
  onKey: ((key: Key) => void) | null;
  /** Stays in view however far the form is scrolled. */
  failure: string | null | undefined;
  scrollRef: Ref<ScrollView>;
  children: ReactNode;
};

/** The form scrolls and the keypad does not, so no key moves as the form grows and shrinks. */
export function KeypadLayout({ onKey, failure, scrollRef, children }: KeypadLayoutProps) {
  const { width, height } = useWindowDimensions();
  const writing = useSystemKeyboard();
  useToastsClearOfKeypad();
  const short = height < SHORT_SCREEN;
  const sideBySide = short && width > height;
  return (
    <View className={`flex-1 ${sideBySide ? "flex-row" : ""}`}>
      <View className="flex-1">
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-4 py-3"
        >
          {children}
        </ScrollView>
        <View className="px-4">
          <Notice message={failure} />
        </View>
      </View>
      {onKey && !writing && (
        <View
          className={`justify-end px-4 py-2 ${sideBySide ? "flex-1" : "border-t border-gray-200"}`}
        >
          <Keypad compact={short} onKey={onKey} />
        </View>
      )}
    </View>
  );
}
