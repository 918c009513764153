import { router, type Href } from "expo-router";
import { Pressable, useWindowDimensions, View } from "react-native";
import { localClock } from "@/domain/calendar";
import { breachText } from "@/domain/temperature";
import { readingText, type StandingReading } from "@/domain/tempLog";
import { Text } from "@/ui/Text";
import { TONES } from "@/ui/theme";
import type { Badge } from "../dutyBadge";

const ROOM_FOR_THREE = 350;

export function readingBadge(reading: StandingReading, zone: string, late = false): Badge {
  if (reading.readingC === null) return { label: "Not in use", tone: "neutral" };
  if (reading.outOfRange)
    return { label: `⚑ ${breachText(reading.readingC, reading)}`, tone: "bad" };
  return { label: `✓ ${localClock(reading.takenAt, zone)}${late ? " late" : ""}`, tone: "good" };
}

type EquipmentTileProps = {
  name: string;
  reading: StandingReading | null;
  badge: Badge;
  opens: Href;
  /** How many tiles there are. Two or four sit better in pairs. */
  among: number;
};

export function EquipmentTile({ name, reading, badge, opens, among }: EquipmentTileProps) {
  const { width, fontScale } = useWindowDimensions();
  const tone = TONES[badge.tone];
  const paired = among === 2 || among === 4 || width / fontScale < ROOM_FOR_THREE;
  return (
    <View className={`p-1 ${paired ? "w-1/2" : "w-1/3"}`}>
      <Pressable
        role="button"
        onPress={() => router.navigate(opens)}
        className={`min-h-28 grow rounded-xl border p-3 active:opacity-70 ${reading ? `${tone.pill} ${tone.border}` : "border-gray-300"}`}
      >
        <Text className="grow text-sm font-semibold text-gray-900">{name}</Text>
        <Text className="text-xl font-bold text-gray-900">
          {reading?.enteredValue == null ? "—" : readingText(reading)}
        </Text>
        <Text className={`text-xs font-medium ${tone.text}`}>{badge.label}</Text>
      </Pressable>
    </View>
  );
}
