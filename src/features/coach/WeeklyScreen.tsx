import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { weekBefore } from "@/domain/coach/week";
import { retryWeeklySummary } from "@/domain/coachNote";
import { rangeText } from "@/domain/reportFilter";
import { NOT_FOUND } from "@/hooks/useLiveRecords";
import { useStoreClock } from "@/hooks/useStoreClock";
import { callServer } from "@/services/callServer";
import { visibleTo } from "@/services/recordQuery";
import { useOrganisation, useStoreById } from "@/stores/chain";
import { useMe } from "@/stores/useSessionStore";
import { Hint } from "@/ui/Hint";
import { PushedScreen } from "@/ui/PushedScreen";
import { Text } from "@/ui/Text";
import { Unavailable } from "@/ui/Unavailable";
import { Summary } from "./components/Summary";
import { UpgradePrompt } from "./components/UpgradePrompt";
import { useNote } from "./hooks/useNote";

function WeeklySummary() {
  const { noteId } = useLocalSearchParams<{ noteId: string }>();
  const followed = useNote(
    {
      ...visibleTo(useMe()),
      where: [
        ["kind", "==", "weekly"],
        ["id", "==", noteId],
      ],
    },
    () => callServer(retryWeeklySummary, { noteId }),
  );
  const { note, missing, error } = followed;
  const storeId = note?.storeId ?? "";
  const store = useStoreById(storeId);
  const { today } = useStoreClock(storeId);
  if (missing) return <Unavailable error={NOT_FOUND} />;
  if (!note) return <Unavailable error={error} />;
  return (
    <>
      <View>
        <Text role="heading" aria-level={2} className="text-2xl font-bold text-gray-900">
          {rangeText(weekBefore(note.date), today)}
        </Text>
        <Hint>{storeId ? store?.name : "All stores"}</Hint>
      </View>
      <Summary followed={followed} />
    </>
  );
}

export function WeeklyScreen() {
  const onStarter = useOrganisation()?.plan === "starter";
  return (
    <PushedScreen title="Weekly summary">
      {onStarter ? (
        <UpgradePrompt offer="Pro sums up every store’s week, each Monday." />
      ) : (
        <WeeklySummary />
      )}
    </PushedScreen>
  );
}
