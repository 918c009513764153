import { router } from "expo-router";
import type { Store } from "@/domain/store";
import { readingText } from "@/domain/tempLog";
import { durationText } from "@/domain/wording";
import { useStoreClock } from "@/hooks/useStoreClock";
import type { DueLogs } from "@/stores/dueLogs";
import { useNow } from "@/stores/useDeviceStore";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import { Section } from "@/ui/Section";
import { dutyBadge, type Badge } from "../dutyBadge";
import { useRechecks } from "../hooks/useRechecks";

type RechecksProps = { store: Store; days: DueLogs };

/** Equipment whose latest reading is a flag. Each opens the keypad. */
export function Rechecks({ store, days }: RechecksProps) {
  const now = useNow();
  const { momentText } = useStoreClock(store.id);
  const rechecks = useRechecks(store.id, days);
  if (rechecks.length === 0) return null;
  return (
    <Section title="Rechecks">
      {rechecks.map((recheck) => {
        const { equipment, flag, dueAt } = recheck;
        const wait = dueAt - Math.max(now, flag.takenAt);
        const badge: Badge =
          wait > 0
            ? { label: `In ${durationText(wait)}`, tone: "warn" }
            : dutyBadge(recheck, now, days.loaded);
        return (
          <ListCard
            key={equipment.id}
            title={`Recheck ${equipment.name}`}
            detail={`${readingText(flag)} · ${momentText(flag.takenAt)}`}
            tone={badge.tone}
            trailing={<Pill {...badge} />}
            onPress={() => router.navigate(`/reading/${equipment.id}`)}
          />
        );
      })}
    </Section>
  );
}
