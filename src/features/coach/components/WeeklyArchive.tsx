import { router } from "expo-router";
import { useState } from "react";
import { weekBefore } from "@/domain/coach/week";
import { rangeText } from "@/domain/reportFilter";
import type { Store } from "@/domain/store";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useMe } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { Chip, ChipRow } from "@/ui/Chip";
import { Hint } from "@/ui/Hint";
import { ListCard } from "@/ui/ListCard";
import { Section } from "@/ui/Section";
import { Unavailable } from "@/ui/Unavailable";

const WEEKS_A_PAGE = 6;
const DETAILS = { ready: null, pending: "Generating…", failed: "Summary unavailable" };

type WeeklyArchiveProps = { store: Store };

export function WeeklyArchive({ store }: WeeklyArchiveProps) {
  const { orgId, role } = useMe();
  const { today } = useStoreClock(store.id);
  const [wantsChain, setWantsChain] = useState(true);
  const [weeks, setWeeks] = useState(WEEKS_A_PAGE);
  const ofChain = role === "admin" && wantsChain;
  const { records, error } = useLiveRecords({
    collection: "coachNotes",
    orgId,
    where: [
      ["kind", "==", "weekly"],
      ["storeId", "==", ofChain ? null : store.id],
    ],
    orderBy: ["date", "desc"],
    limit: weeks + 1,
  });
  return (
    <Section title="Weekly summaries">
      {role === "admin" && (
        <ChipRow label="Summaries of">
          <Chip label="All stores" selected={ofChain} onPress={() => setWantsChain(true)} />
          <Chip label={store.name} selected={!ofChain} onPress={() => setWantsChain(false)} />
        </ChipRow>
      )}
      {!records && <Unavailable error={error} />}
      {records?.length === 0 && (
        <Hint>None yet. Each week’s summary arrives on Monday at 06:00.</Hint>
      )}
      {records?.slice(0, weeks).map(({ id, date, status }) => (
        <ListCard
          key={id}
          title={rangeText(weekBefore(date), today)}
          detail={DETAILS[status]}
          onPress={() => router.navigate(`/weekly/${id}`)}
        />
      ))}
      {records && records.length > weeks && (
        <Button
          variant="link"
          label="Show earlier weeks"
          onPress={() => setWeeks(weeks + WEEKS_A_PAGE)}
        />
      )}
    </Section>
  );
}
