import { useState } from "react";
import type { StandingReading } from "@/domain/tempLog";
import { Button } from "@/ui/Button";
import { Section } from "@/ui/Section";
import { ReadingCard } from "./ReadingCard";

const PAGE = 10;

type LoggedTodayProps = { readings: StandingReading[] };

export function LoggedToday({ readings }: LoggedTodayProps) {
  const [shown, setShown] = useState(PAGE);
  if (readings.length === 0) return null;
  return (
    <Section title="Logged today">
      {readings
        .slice(-shown)
        .reverse()
        .map((log) => (
          <ReadingCard key={log.id} log={log} />
        ))}
      {readings.length > shown && (
        <Button
          variant="link"
          label={`Show earlier · ${readings.length - shown} more`}
          onPress={() => setShown(shown + 2 * PAGE)}
        />
      )}
    </Section>
  );
}
