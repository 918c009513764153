import { router, useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { LANE_NAMES, secondsText, type TimerSession } from "@/domain/timing";
import { SyncNotice } from "@/features/sync/components/SyncNotice";
import { useLiveRecord } from "@/hooks/useLiveRecord";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNames, useStoreById } from "@/stores/chain";
import { useTimings } from "@/stores/useTimingsStore";
import { ListCard } from "@/ui/ListCard";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";
import { Text } from "@/ui/Text";
import { TONES } from "@/ui/theme";
import { Unavailable } from "@/ui/Unavailable";
import { paceOf } from "./pace";

function TimingDetail({ timing }: { timing: TimerSession }) {
  const nameOf = useNames();
  const store = useStoreById(timing.storeId);
  const { momentText } = useStoreClock(timing.storeId);
  const inspection = useLiveRecord("inspections", timing.inspectionId).record;
  const pace = paceOf(timing.overTarget);
  const tone = TONES[pace.tone];
  return (
    <>
      <SyncNotice workId={timing.id} />
      <View className={`rounded-xl border p-4 ${tone.card} ${tone.border}`}>
        <Text className={`text-5xl font-bold leading-[56px] ${tone.text}`}>
          {secondsText(timing.seconds)}
        </Text>
        <Text
          className={`text-base font-semibold ${tone.text}`}
        >{`${pace.label}: the target was ${secondsText(timing.targetSeconds)}`}</Text>
      </View>
      {timing.estimated && (
        <Notice
          tone="warn"
          message="An estimate: the phone slept or the app closed while this ran. Reports leave it out."
        />
      )}
      <ListCard
        title={`Timed by ${nameOf(timing.userId)}`}
        detail={[momentText(timing.endedAt), store?.name].filter(Boolean).join(" · ")}
      />
      {timing.note !== null && <ListCard title="Order note" detail={timing.note} />}
      {inspection?.status === "submitted" && (
        <ListCard
          title="Part of an inspection"
          onPress={() => router.push(`/inspections/${inspection.id}`)}
        />
      )}
    </>
  );
}

export function TimingScreen() {
  const { timingId } = useLocalSearchParams<{ timingId: string }>();
  const kept = useTimings().find(({ id }) => id === timingId);
  const live = useLiveRecord("timerSessions", kept ? null : timingId);
  const timing = kept ?? live.record;
  return (
    <PushedScreen title={timing ? LANE_NAMES[timing.lane] : "Timing"}>
      {timing ? <TimingDetail timing={timing} /> : <Unavailable error={live.error} />}
    </PushedScreen>
  );
}
