import { isOutstanding, isOverdue, type Action, type ActionStatus } from "@/domain/action";
import { DAY } from "@/domain/calendar";
import { durationText } from "@/domain/wording";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNames } from "@/stores/chain";
import { useNow } from "@/stores/useDeviceStore";
import { useMe } from "@/stores/useSessionStore";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import type { Tone } from "@/ui/theme";

const STATUS_PILLS: Record<ActionStatus, { label: string; tone: Tone }> = {
  open: { label: "Open", tone: "warn" },
  acknowledged: { label: "Acknowledged", tone: "info" },
  done: { label: "Done", tone: "good" },
  verified: { label: "Verified", tone: "good" },
};

type ActionCardProps = { action: Action };

export function ActionCard({ action }: ActionCardProps) {
  const me = useMe();
  const now = useNow();
  const nameOf = useNames();
  const { dayText } = useStoreClock(action.storeId);
  const overdue = isOverdue(action, now);
  const left = action.dueAt - now;
  const upcoming = left < DAY ? `Due in ${durationText(left)}` : `Due ${dayText(action.dueAt)}`;
  const due = overdue ? `${durationText(left)} overdue` : upcoming;
  const details = [
    isOutstanding(action) && due,
    action.assigneeId !== me.id && nameOf(action.assigneeId),
  ];
  return (
    <ListCard
      title={action.title}
      detail={details.filter(Boolean).join(" · ")}
      tone={overdue ? "bad" : "neutral"}
      trailing={<Pill {...STATUS_PILLS[action.status]} />}
    />
  );
}
