import { upperFirst } from "es-toolkit/string";
import { router } from "expo-router";
import { relativeDayText } from "@/domain/calendar";
import { dutyStatus, type DueDay, type DutyStatus } from "@/domain/dueLogs";
import { isBehind, openChecklists, roundsOf } from "@/domain/rounds";
import type { Store } from "@/domain/store";
import { counted } from "@/domain/wording";
import { useDueLogs } from "@/stores/dueLogs";
import { useNow, useOnline } from "@/stores/useDeviceStore";
import { useTempLogsStore } from "@/stores/useTempLogsStore";
import { Hint } from "@/ui/Hint";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import { Section } from "@/ui/Section";
import { dutyBadge } from "../dutyBadge";
import { ChecklistCard } from "./ChecklistCard";
import { Rechecks } from "./Rechecks";

type OverdueLogsProps = { store: Store };

/** The current store's rechecks, then its late and missed logs, those that can still be done first. */
export function OverdueLogs({ store }: OverdueLogsProps) {
  const now = useNow();
  const online = useOnline();
  const live = useTempLogsStore((mirror) => mirror.live);
  const days = useDueLogs(store);
  const { yesterday, today, loaded } = days;

  const checksCard = (day: DueDay, status: DutyStatus) => {
    const checks = day.checks.filter((check) => dutyStatus(check, now) === status);
    const rounds = roundsOf({ ...day, checks });
    const [first] = rounds;
    if (!first || !checks[0]) return [];
    return (
      <ListCard
        key={`${day.date} ${status}`}
        title={counted(checks.length, "temperature check")}
        detail={`${upperFirst(relativeDayText(day.date, today.date))} ${rounds.map(({ time }) => time).join(", ")}`}
        tone="bad"
        trailing={<Pill {...dutyBadge(checks[0], now, loaded)} />}
        onPress={() => router.navigate(`/logs?round=${first.id}`)}
      />
    );
  };
  const cards = [
    ...[today, yesterday].flatMap((day) => checksCard(day, "late")),
    ...openChecklists({ yesterday, today })
      .filter((checklist) => checklist.required && isBehind(checklist, now))
      .reverse()
      .map((checklist) => <ChecklistCard key={checklist.log.id} checklist={checklist} />),
    ...[today, yesterday].flatMap((day) => checksCard(day, "missed")),
  ];
  return (
    <>
      <Rechecks store={store} days={days} />
      {loaded && cards.length > 0 && (
        <Section title="Overdue">
          {cards}
          {!(online && live) && <Hint>Work done on other phones may not show yet.</Hint>}
        </Section>
      )}
    </>
  );
}
