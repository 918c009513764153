import { router } from "expo-router";
import { Pressable, Text, View } from "react-native";
import { localClock } from "@/domain/calendar";
import type { Equipment } from "@/domain/equipment";
import { breachText, degreesText } from "@/domain/temperature";
import type { TempLog } from "@/domain/tempLog";
import { TONES } from "@/ui/theme";

type EquipmentTileProps = { equipment: Equipment; log: TempLog | undefined; zone: string };

export function EquipmentTile({ equipment, log, zone }: EquipmentTileProps) {
  const tone = log && TONES[log.outOfRange ? "bad" : "good"];
  const status =
    log &&
    (log.outOfRange
      ? `⚑ ${breachText(log.readingC ?? 0, log)}`
      : `✓ ${localClock(log.loggedAt, zone)}`);
  return (
    <View className="w-1/3 p-1">
      <Pressable
        role="button"
        onPress={() => router.navigate(`/reading/${equipment.id}`)}
        className={`min-h-28 grow rounded-xl border p-3 active:opacity-70 ${tone ? `${tone.pill} ${tone.border}` : "border-gray-300"}`}
      >
        <Text className="grow text-sm font-semibold text-gray-900">{equipment.name}</Text>
        <Text className="text-xl font-bold text-gray-900">
          {log?.enteredValue == null ? "—" : degreesText(log.enteredValue, log.enteredUnit)}
        </Text>
        <Text className={`text-xs font-medium ${tone?.text ?? "text-gray-600"}`}>
          {status ?? "Not logged"}
        </Text>
      </Pressable>
    </View>
  );
}
