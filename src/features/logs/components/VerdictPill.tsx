import { breachText } from "@/domain/temperature";
import type { TempLog } from "@/domain/tempLog";
import { Pill } from "@/ui/Pill";

type VerdictPillProps = { log: TempLog };

export function VerdictPill({ log }: VerdictPillProps) {
  if (log.readingC === null) return null;
  if (!log.outOfRange) return <Pill label="In range" tone="good" />;
  return <Pill label={breachText(log.readingC, log)} tone="bad" />;
}
