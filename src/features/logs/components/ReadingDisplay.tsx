import type { ReactNode } from "react";
import type { ReadingFields } from "@/domain/readingEntry";
import { breachText, limitsText } from "@/domain/temperature";
import { prefer } from "@/stores/usePreferencesStore";
import { DegreesDisplay } from "@/ui/DegreesDisplay";

type ReadingDisplayProps = {
  typed: string;
  reading: ReadingFields;
  error: string | null | undefined;
  /** Lines under the verdict. */
  children?: ReactNode;
};

export function ReadingDisplay({ typed, reading, error, children }: ReadingDisplayProps) {
  const { readingC, outOfRange: flagged, enteredUnit: unit } = reading;
  const judgement = readingC !== null && (flagged ? breachText(readingC, reading) : "In range");
  const tone = flagged ? "bad" : "good";
  return (
    <DegreesDisplay
      typed={typed}
      unit={unit}
      error={error}
      onUnit={(chosen) => prefer({ unit: chosen })}
      tone={judgement ? tone : "neutral"}
      verdict={`${judgement ? `${judgement}: the` : "The"} limit is ${limitsText(reading, unit)}`}
    >
      {children}
    </DegreesDisplay>
  );
}
