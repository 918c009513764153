import { upperFirst } from "es-toolkit/string";
import { router } from "expo-router";
import { localClock } from "@/domain/calendar";
import { CHECKLIST_DEADLINES, checklistTitle } from "@/domain/checklist";
import { lateAt, type DueChecklist } from "@/domain/dueLogs";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNow } from "@/stores/useDeviceStore";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import { checklistBadge } from "../dutyBadge";

type ChecklistCardProps = { checklist: DueChecklist; loaded?: boolean };

export function ChecklistCard({ checklist, loaded = true }: ChecklistCardProps) {
  const { storeId, date, kind, items, completedAt } = checklist.log;
  const now = useNow();
  const { zone, today } = useStoreClock(storeId);
  const badge = checklistBadge(checklist, now, loaded);
  const deadline = `${now < lateAt(checklist) ? "due by" : "was due"} ${CHECKLIST_DEADLINES[kind]}`;
  const facts = [
    loaded && `${items.filter(({ done }) => done).length} of ${items.length}`,
    completedAt === null
      ? checklist.required && deadline
      : `finished ${localClock(completedAt, zone)}`,
  ];
  return (
    <ListCard
      title={checklistTitle(checklist.log, today)}
      detail={upperFirst(facts.filter(Boolean).join(" · "))}
      tone={badge.tone === "bad" ? "bad" : "neutral"}
      trailing={<Pill {...badge} />}
      onPress={() => router.navigate(`/stores/${storeId}/checklists/${date}/${kind}`)}
    />
  );
}
