import type { ReactNode, Ref } from "react";
import { Pressable, ScrollView, Text, View, type LayoutChangeEvent } from "react-native";

type ChipProps = {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** One of several, one of several views, any number, or a way to a picker. */
  role?: "radio" | "tab" | "checkbox" | "button";
  onLayout?: (event: LayoutChangeEvent) => void;
};

export function Chip({ label, selected, onPress, role = "radio", onLayout }: ChipProps) {
  return (
    <Pressable
      role={role}
      {...(role !== "button" && { [role === "tab" ? "aria-selected" : "aria-checked"]: selected })}
      onPress={() => onPress()}
      onLayout={onLayout}
      className={`min-h-12 min-w-12 max-w-full items-center justify-center rounded-full border px-4 active:opacity-70 ${selected ? "border-gray-800 bg-gray-800" : "border-gray-300 bg-white"}`}
    >
      <Text className={`text-sm font-medium ${selected ? "text-white" : "text-gray-800"}`}>
        {label}
      </Text>
    </Pressable>
  );
}

type ChipRowProps = {
  label: string;
  role?: "radiogroup" | "tablist" | "group";
  /** One line that scrolls sideways from edge to edge, in place of wrapping. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

export function ChipRow({
  label,
  role = "radiogroup",
  scrolls,
  scrollRef,
  children,
}: ChipRowProps) {
  const row = (
    <View
      role={role}
      aria-label={label}
      className={`flex-row gap-2 ${scrolls ? "px-4" : "flex-wrap"}`}
    >
      {children}
    </View>
  );
  if (!scrolls) return row;
  return (
    <View className="-mx-4">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {row}
      </ScrollView>
    </View>
  );
}
