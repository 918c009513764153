import { createContext, use, useEffect, useRef, useState, type ReactNode } from "react";
import { Pressable, ScrollView, View, type LayoutChangeEvent } from "react-native";
import { Text } from "./Text";
import { useRoomy } from "./useRoomy";

/** Asks a scrolling row to show the chip that starts here. */
const Reveal = createContext<((x: number) => void) | null>(null);

type ChipProps = {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** One of several, one of several views, any number, or a way to a picker. */
  role?: "radio" | "tab" | "checkbox" | "button";
};

export function Chip({ label, selected, onPress, role = "radio" }: ChipProps) {
  const reveal = use(Reveal);
  const left = useRef(0);
  useEffect(() => {
    if (selected) reveal?.(left.current);
  }, [selected, reveal]);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    left.current = layout.x;
    if (selected) reveal?.(left.current);
  }
  return (
    <Pressable
      role={role}
      {...(role !== "button" && { [role === "tab" ? "aria-selected" : "aria-checked"]: selected })}
      onPress={() => onPress()}
      onLayout={reveal ? onLayout : undefined}
      className={`min-h-12 min-w-12 max-w-full items-center justify-center rounded-3xl border px-4 py-1.5 active:opacity-70 ${selected ? "border-gray-800 bg-gray-800" : "border-gray-300 bg-white"}`}
    >
      <Text
        className={`max-w-full text-sm font-medium ${selected ? "text-white" : "text-gray-800"}`}
      >
        {label}
      </Text>
    </Pressable>
  );
}

type SidewaysProps = {
  /** Keeps the one chosen chip in sight. */
  follows: boolean;
  children: ReactNode;
};

function Sideways({ follows, children }: SidewaysProps) {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(Infinity);
  const [chosenAt, setChosenAt] = useState(0);
  const x = Math.max(0, chosenAt - width / 3);
  useEffect(() => void scroller.current?.scrollTo({ x }), [x]);
  return (
    <View className="-mx-4" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Reveal value={follows ? setChosenAt : null}>{children}</Reveal>
      </ScrollView>
    </View>
  );
}

type ChipRowProps = {
  label: string;
  role?: "radiogroup" | "tablist" | "group";
  /** On a phone, one line that scrolls sideways. Elsewhere it wraps, since a mouse cannot swipe. */
  scrolls?: boolean;
  children: ReactNode;
};

export function ChipRow({ label, role = "radiogroup", scrolls, children }: ChipRowProps) {
  const roomy = useRoomy();
  const sideways = scrolls && !roomy;
  const row = (
    <View
      role={role}
      aria-label={label}
      className={`flex-row gap-2 ${sideways ? "px-4" : "flex-wrap"}`}
    >
      {children}
    </View>
  );
  return sideways ? <Sideways follows={role !== "group"}>{row}</Sideways> : row;
}
