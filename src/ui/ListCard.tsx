import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, Text, View } from "react-native";
import { COLOURS, TONES, type Tone } from "./theme";

type ListCardProps = {
  title: string;
  detail?: string | null;
  tone?: Tone;
  leading?: ReactNode;
  /** A pill or a badge. A card that opens something and has none shows a chevron. */
  trailing?: ReactNode;
  /** More lines, under the detail. */
  children?: ReactNode;
  onPress?: () => void;
};

export function ListCard({
  title,
  detail,
  tone = "neutral",
  leading,
  trailing,
  children,
  onPress,
}: ListCardProps) {
  const box = `min-h-14 flex-row items-center gap-3 rounded-xl px-4 py-3 ${TONES[tone].card}`;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text className="text-base font-semibold text-gray-900">{title}</Text>
        {detail ? <Text className="text-sm text-gray-600">{detail}</Text> : null}
        {children}
      </View>
      {trailing ?? (onPress && <ChevronRight size={20} color={COLOURS.muted} />)}
    </>
  );
  if (!onPress) return <View className={box}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${box} active:opacity-70`}>
      {content}
    </Pressable>
  );
}
