import { upperFirst } from "es-toolkit/string";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { actionIdFor } from "@/domain/action";
import { limitsText } from "@/domain/temperature";
import { readingText, type TempLog } from "@/domain/tempLog";
import { PhotoStrip } from "@/features/photos/components/PhotoStrip";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNames } from "@/stores/chain";
import { usePlanRefusal } from "@/stores/plan";
import { useMe } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { Hint } from "@/ui/Hint";
import { Pill } from "@/ui/Pill";
import { Text } from "@/ui/Text";
import { TONES } from "@/ui/theme";
import { ReadingNotes } from "./ReadingNotes";
import { VerdictPill } from "./VerdictPill";

type ReadingVersionProps = { log: TempLog; replaced?: boolean; children?: ReactNode };

/** One record in full: a reading, or a correction of one. */
export function ReadingVersion({ log, replaced, children }: ReadingVersionProps) {
  const nameOf = useNames();
  const { momentText } = useStoreClock(log.storeId);
  const mine = useMe().id === log.userId;
  const lapsed = usePlanRefusal("write") !== null;
  return (
    <View
      className={`gap-1 rounded-xl p-4 ${TONES[log.outOfRange && !replaced ? "bad" : "neutral"].card}`}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text
          className={`font-bold ${replaced ? "text-2xl text-gray-600 line-through" : "text-4xl text-gray-900"}`}
        >
          {upperFirst(readingText(log))}
        </Text>
        {replaced ? <Pill label="Replaced" /> : <VerdictPill log={log} />}
      </View>
      <Text className="text-base text-gray-900">{`${momentText(log.loggedAt)} · ${nameOf(log.userId)}`}</Text>
      {log.readingC !== null && <Hint>{`Limit ${limitsText(log, log.enteredUnit)}`}</Hint>}
      {children}
      <ReadingNotes log={log} />
      <PhotoStrip
        storeId={log.storeId}
        ownerType="log"
        ownerId={log.id}
        label={log.equipmentName}
        canAdd={mine && !replaced && !lapsed}
        expected={log.outOfRange}
      />
      {log.outOfRange && (
        <Button
          variant="link"
          className="-ml-1 self-start"
          label="Open its action"
          onPress={() => router.navigate(`/actions/${actionIdFor(log, "templog", log.id)}`)}
        />
      )}
    </View>
  );
}
