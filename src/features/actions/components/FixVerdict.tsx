import { router } from "expo-router";
import type { Hold } from "@/domain/action";
import { dateText, DAY, localText } from "@/domain/calendar";
import { watchEndsAt, type Fix } from "@/domain/fixHold";
import { counted } from "@/domain/wording";
import { useNow } from "@/stores/useDeviceStore";
import { Hint } from "@/ui/Hint";
import { ListCard } from "@/ui/ListCard";
import { Section } from "@/ui/Section";
import { HOLD_PILLS } from "./StatusPill";

function evidenceText({ sourceType }: Fix, { verdict, subject, readings }: Hold, date: string) {
  const held = verdict === "held";
  if (sourceType === "answer")
    return `It ${held ? "passed" : "failed"} the inspection of ${dateText(date)}`;
  return held
    ? `${counted(readings, "reading")} in the week to ${dateText(date)}, and no flag`
    : `${subject} was out of range again on ${dateText(date)}`;
}

function waitingText(fix: Fix, zone: string, now: number) {
  const endsAt = watchEndsAt(fix);
  const ofItem = fix.sourceType === "answer";
  // The verdict may come only with the store's next midnight.
  if (now > endsAt + DAY)
    return ofItem
      ? "No verdict: it takes an inspection from the year after the fix was verified."
      : "No verdict: the flag was mistyped, or no reading was taken in the week after the fix was verified.";
  return ofItem
    ? "The next inspection that answers this item will tell."
    : `This equipment's readings up to ${localText(endsAt, zone, "MMM D")} will tell, unless the flag was mistyped.`;
}

type FixVerdictProps = { fix: Fix; zone: string };

export function FixVerdict({ fix, zone }: FixVerdictProps) {
  const now = useNow();
  const { hold, holdDate, sourceType, subjectId } = fix;
  const ofItem = sourceType === "answer";
  const readings = { label: "All readings", onPress: () => router.push(`/history/${subjectId}`) };
  return (
    <Section title="Did the fix hold?" link={ofItem ? undefined : readings}>
      {hold && holdDate ? (
        <ListCard
          title={HOLD_PILLS[hold.verdict].label}
          tone={HOLD_PILLS[hold.verdict].tone}
          detail={evidenceText(fix, hold, holdDate)}
          onPress={() =>
            router.push(ofItem ? `/inspections/${hold.evidenceId}` : `/readings/${hold.evidenceId}`)
          }
        />
      ) : (
        <Hint>{waitingText(fix, zone, now)}</Hint>
      )}
    </Section>
  );
}
