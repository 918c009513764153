import { breachText, degreesText } from "@/domain/temperature";
import type { TempLog } from "@/domain/tempLog";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNames } from "@/stores/chain";
import { useSyncState } from "@/stores/ownRecords";
import { Hint } from "@/ui/Hint";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";

const UNSENT_WORDS = { waiting: "Not sent yet", failed: "Could not be sent" };

type ReadingCardProps = { log: TempLog };

export function ReadingCard({ log }: ReadingCardProps) {
  const nameOf = useNames();
  const { momentText } = useStoreClock(log.storeId);
  const syncState = useSyncState(log.id);
  const value =
    log.enteredValue === null ? "not in use" : degreesText(log.enteredValue, log.enteredUnit);
  return (
    <ListCard
      title={`${log.equipmentName} · ${value}`}
      detail={`${momentText(log.loggedAt)} · ${nameOf(log.userId)}`}
      tone={log.outOfRange ? "bad" : "neutral"}
      trailing={
        log.readingC !== null &&
        (log.outOfRange ? (
          <Pill label={breachText(log.readingC, log)} tone="bad" />
        ) : (
          <Pill label="In range" tone="good" />
        ))
      }
    >
      {log.correctiveNote !== null && <Hint>{log.correctiveNote}</Hint>}
      {syncState !== "sent" && <Hint>{UNSENT_WORDS[syncState]}</Hint>}
    </ListCard>
  );
}
