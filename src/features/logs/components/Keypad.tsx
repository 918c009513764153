import Delete from "lucide-react-native/icons/delete";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { Key } from "@/domain/keypad";
import { tick } from "@/lib/haptics";
import { Text } from "@/ui/Text";
import { COLOURS } from "@/ui/theme";
import { useTypedKeys } from "../hooks/useTypedKeys";

const DIGIT_ROWS: Key[][] = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

type KeypadProps = { compact?: boolean; onKey: (key: Key) => void };

/** Phones' own number pads have no minus key, and small keys for gloves. */
export function Keypad({ compact, onKey }: KeypadProps) {
  useTypedKeys(onKey);
  const button = (key: Key, label: string = key, face: ReactNode = key) => (
    <Pressable
      key={key}
      role="button"
      aria-label={label}
      onPress={() => {
        tick();
        onKey(key);
      }}
      className={`${compact ? "min-h-12" : "min-h-14"} flex-1 items-center justify-center rounded-xl active:bg-gray-300 ${label === key ? "bg-gray-100" : "bg-gray-200"}`}
    >
      {typeof face === "string" ? (
        <Text className="select-none text-2xl font-semibold text-gray-900">{face}</Text>
      ) : (
        face
      )}
    </Pressable>
  );
  return (
    <View role="group" aria-label="Keypad" className="gap-2">
      {DIGIT_ROWS.map((row) => (
        <View key={row[0]} className="flex-row gap-2">
          {row.map((key) => button(key))}
        </View>
      ))}
      <View className="flex-row gap-2">
        <View className="min-w-[104px] flex-1 flex-row gap-2">
          {button("sign", "Minus", "±")}
          {button(".", "Decimal point")}
        </View>
        {button("0")}
        {button("erase", "Erase", <Delete size={24} color={COLOURS.ink} />)}
      </View>
    </View>
  );
}
