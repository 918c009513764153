import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Text } from "./Text";
import { COLOURS, TONES, type Tone } from "./theme";

type ListCardProps = {
  title: string;
  detail?: string | null;
  tone?: Tone;
  leading?: ReactNode;
  /** A pill, in place of the chevron. It moves under the words when it would squeeze them. */
  trailing?: ReactNode;
  /** More lines, under the detail. */
  children?: ReactNode;
  onPress?: () => void;
  /** Buttons of their own, beside a card that opens something. */
  tools?: ReactNode;
};

export function ListCard({
  title,
  detail,
  tone = "neutral",
  leading,
  trailing,
  children,
  onPress,
  tools,
}: ListCardProps) {
  const box = `min-h-14 flex-row items-center gap-3 rounded-xl px-4 py-3 ${TONES[tone].card}`;
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-40">
          <Text className="text-base font-semibold text-gray-900">{title}</Text>
          {detail ? <Text className="text-sm text-gray-600">{detail}</Text> : null}
          {children}
        </View>
        {trailing}
      </View>
      {onPress && !trailing && !tools && <ChevronRight size={20} color={COLOURS.muted} />}
    </>
  );
  if (!onPress) return <View className={box}>{content}</View>;
  const card = (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${box} active:opacity-70 ${tools ? "flex-1" : ""}`}
    >
      {content}
    </Pressable>
  );
  if (!tools) return card;
  return (
    <View className={`flex-row items-center rounded-xl pr-1 ${TONES[tone].card}`}>
      {card}
      {tools}
    </View>
  );
}
