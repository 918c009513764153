import { View } from "react-native";
import { dutyStatus, type DueCheck } from "@/domain/dueLogs";
import type { Equipment } from "@/domain/equipment";
import { currentRound, roundsOf, type Round } from "@/domain/rounds";
import type { DueLogs } from "@/stores/dueLogs";
import { useNow } from "@/stores/useDeviceStore";
import { Hint } from "@/ui/Hint";
import { dutyBadge, type Badge } from "../dutyBadge";
import { useChosenRound } from "../hooks/useChosenRound";
import { EquipmentTile, readingBadge } from "./EquipmentTile";
import { RoundChips } from "./RoundChips";

const ANY_TIME = "any";
const NOT_LOGGED: Badge = { label: "Tap to log", tone: "neutral" };

function chipLabel({ date, time, checks }: Round, days: DueLogs, now: number): string {
  const name = date === days.today.date ? time : `Yesterday ${time}`;
  const done = checks.filter((check) => check.reading).length;
  if (done === checks.length) return `${name} ✓`;
  const counts = days.loaded && checks.some((check) => check.opensAt <= now);
  return counts ? `${name} · ${done} of ${checks.length}` : name;
}

type RoundsProps = { days: DueLogs; equipment: Equipment[]; zone: string };

/** A chip for each check time, and the chosen round's tiles. */
export function Rounds({ days, equipment, zone }: RoundsProps) {
  const now = useNow();
  const current = currentRound(days, now);
  const { chosenId, choose } = useChosenRound(current?.id);
  const all = [...roundsOf(days.yesterday), ...roundsOf(days.today)];
  const shown =
    chosenId === ANY_TIME ? undefined : (all.find(({ id }) => id === chosenId) ?? current);
  const offered = all.filter(({ date }) => date === days.today.date || date === shown?.date);
  const among = (shown?.checks ?? equipment).length;

  function checkTile(check: DueCheck) {
    const { reading, equipment: piece } = check;
    const late = dutyStatus(check, now) === "doneLate";
    return (
      <EquipmentTile
        key={piece.id}
        among={among}
        name={piece.name}
        reading={reading}
        badge={reading ? readingBadge(reading, zone, late) : dutyBadge(check, now, days.loaded)}
        opens={reading ? `/readings/${reading.id}` : `/reading/${piece.id}`}
      />
    );
  }

  function latestTile({ id, name }: Equipment) {
    const latest = days.today.readings.findLast(({ equipmentId }) => equipmentId === id) ?? null;
    const badge = latest ? readingBadge(latest, zone) : NOT_LOGGED;
    return (
      <EquipmentTile
        key={id}
        name={name}
        badge={badge}
        among={among}
        reading={latest}
        opens={`/reading/${id}`}
      />
    );
  }

  return (
    <View role="group" aria-label="Temperatures" className="gap-3">
      {offered.length === 0 ? (
        <Hint>No checks are due today. You can still log a reading.</Hint>
      ) : (
        <RoundChips
          chips={[
            ...offered.map((round) => ({ id: round.id, label: chipLabel(round, days, now) })),
            { id: ANY_TIME, label: "Any time" },
          ]}
          chosenId={shown?.id ?? ANY_TIME}
          onChoose={choose}
        />
      )}
      <View className="-m-1 flex-row flex-wrap">
        {shown ? shown.checks.map(checkTile) : equipment.map(latestTile)}
      </View>
    </View>
  );
}
