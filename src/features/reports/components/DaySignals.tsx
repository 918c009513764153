import { useState } from "react";
import { View } from "react-native";
import { dueOn } from "@/domain/dueLogs";
import type { Store } from "@/domain/store";
import { runWindow, signalsOn, type Signal, type SignalKind } from "@/domain/trustSignals";
import { counted } from "@/domain/wording";
import { InspectionCard } from "@/features/inspection/components/InspectionCard";
import { ReadingCard } from "@/features/logs/components/ReadingCard";
import { TimingCard } from "@/features/timers/components/TimingCard";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useWaitingError } from "@/hooks/useWaitingError";
import { datedWithin, submittedWithin } from "@/services/dayFilters";
import { PAGE } from "@/services/recordReads";
import { useOrganisation } from "@/stores/chain";
import { isScored } from "@/stores/useInspectionsStore";
import { Button } from "@/ui/Button";
import { ListCard } from "@/ui/ListCard";
import { LoadingCards } from "@/ui/LoadingCards";
import { LoadNotice } from "@/ui/LoadNotice";

const SHOWN_AT_FIRST = 4;

type SignalCardProps = { signal: Signal };

function SignalCard({ signal }: SignalCardProps) {
  const { fact, inspections = [], tempLogs = [], timerSessions = [] } = signal;
  const [showsAll, setShowsAll] = useState(false);
  const cards = [
    ...inspections
      .filter(isScored)
      .map((each) => <InspectionCard key={each.id} inspection={each} />),
    ...tempLogs.map((log) => <ReadingCard key={log.id} log={log} />).reverse(),
    ...timerSessions.map((timing) => <TimingCard key={timing.id} timing={timing} />),
  ];
  const folded = !showsAll && cards.length > SHOWN_AT_FIRST;
  return (
    <View role="group" aria-label={fact} className="gap-2">
      <ListCard title={fact} tone="info" />
      {folded ? (
        <Button
          variant="link"
          label={`Show ${counted(cards.length, "record")}`}
          onPress={() => setShowsAll(true)}
        />
      ) : (
        cards
      )}
    </View>
  );
}

type DaySignalsProps = { store: Store; date: string; kind: SignalKind };

/** Rollups only count signals, so these are found again, by the same rule, in the day's records. */
export function DaySignals({ store, date, kind }: DaySignalsProps) {
  const org = useOrganisation();
  const orgError = useWaitingError(!org);
  const place = { orgId: store.orgId, storeIds: [store.id] };
  const day = { ...place, from: date, to: date };
  const ofRuns = kind === "identicalReadings";
  const queries = {
    tempLogs: {
      ...datedWithin("tempLogs", ofRuns ? { ...place, ...runWindow(date) } : day),
      limit: PAGE,
    },
    inspections: ofRuns ? null : { ...submittedWithin(day), limit: PAGE },
    timerSessions:
      kind === "clockAhead" ? { ...datedWithin("timerSessions", day), limit: PAGE } : null,
    equipment:
      kind === "fastWork" ? { collection: "equipment" as const, ...place, limit: PAGE } : null,
  };
  const loads = [
    useLiveRecords(queries.tempLogs),
    useLiveRecords(queries.inspections),
    useLiveRecords(queries.timerSessions),
    useLiveRecords(queries.equipment),
  ] as const;

  const error = loads.find((load) => load.error)?.error ?? orgError;
  if (error) return <LoadNotice error={error} />;
  const waiting = Object.values(queries).some((query, index) => query && !loads[index]?.records);
  if (waiting || !org) return <LoadingCards cards={2} />;

  const [tempLogs, inspections, timerSessions, equipment] = loads;
  const records = {
    tempLogs: tempLogs.records ?? [],
    inspections: inspections.records ?? [],
    timerSessions: timerSessions.records ?? [],
    equipment: equipment.records ?? [],
  };
  const due = dueOn(date, { ...records, org, store, templates: [], checklistLogs: [] });
  return signalsOn(due, records)[kind].map((signal, index) => (
    <SignalCard key={`${store.id} ${date} ${index}`} signal={signal} />
  ));
}
