import { router } from "expo-router";
import { readingText, type StandingReading, type TempLog } from "@/domain/tempLog";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNames } from "@/stores/chain";
import { ListCard } from "@/ui/ListCard";
import { ReadingNotes } from "./ReadingNotes";
import { VerdictPill } from "./VerdictPill";

/** Given a standing reading, it also shows what that replaced. */
type ReadingCardProps = { log: TempLog & Partial<StandingReading> };

export function ReadingCard({ log }: ReadingCardProps) {
  const nameOf = useNames();
  const { momentText } = useStoreClock(log.storeId);
  return (
    <ListCard
      title={`${log.equipmentName} · ${readingText(log)}`}
      detail={`${momentText(log.takenAt ?? log.loggedAt)} · ${nameOf((log.replaced?.[0] ?? log).userId)}`}
      tone={log.outOfRange ? "bad" : "neutral"}
      trailing={<VerdictPill log={log} />}
      onPress={() => router.navigate(`/readings/${log.id}`)}
    >
      <ReadingNotes log={log} replaced={log.replaced} />
    </ListCard>
  );
}
