import { router } from "expo-router";
import { LANE_NAMES, secondsText, type TimerSession } from "@/domain/timing";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNames } from "@/stores/chain";
import { Hint } from "@/ui/Hint";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import { paceOf } from "../pace";

type TimingCardProps = { timing: TimerSession };

export function TimingCard({ timing }: TimingCardProps) {
  const nameOf = useNames();
  const { momentText } = useStoreClock(timing.storeId);
  return (
    <ListCard
      title={`${LANE_NAMES[timing.lane]} · ${secondsText(timing.seconds)}${timing.estimated ? " (estimate)" : ""}`}
      detail={`${momentText(timing.endedAt)} · ${nameOf(timing.userId)}`}
      tone={timing.overTarget ? "bad" : "neutral"}
      trailing={<Pill {...paceOf(timing.overTarget)} />}
      onPress={() => router.push(`/timings/${timing.id}`)}
    >
      {timing.note !== null && <Hint>{timing.note}</Hint>}
    </ListCard>
  );
}
