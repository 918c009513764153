import { router } from "expo-router";
import { isOverdue, type Action } from "@/domain/action";
import { DAY } from "@/domain/calendar";
import { durationText } from "@/domain/wording";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNames } from "@/stores/chain";
import { useStoreListStore } from "@/stores/chainMirrors";
import { useFirstUnsentOn } from "@/stores/useActionsStore";
import { useNow } from "@/stores/useDeviceStore";
import { useMe } from "@/stores/useSessionStore";
import { Hint } from "@/ui/Hint";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import { HOLD_PILLS, StatusPill } from "./StatusPill";

function timingText(action: Action, now: number, dayText: (at: number) => string): string {
  const { status, dueAt, doneAt, verifiedAt, updatedAt } = action;
  if (status === "verified") return `Verified ${dayText(verifiedAt ?? updatedAt)}`;
  if (status === "done") return `Done ${dayText(doneAt ?? updatedAt)}`;
  if (dueAt < now) return `${durationText(now - dueAt)} overdue`;
  return dueAt - now < DAY ? `Due in ${durationText(dueAt - now)}` : `Due ${dayText(dueAt)}`;
}

type ActionCardProps = {
  action: Action;
  /** The screen is about one store, so the card need not name it. */
  inStore?: boolean;
};

export function ActionCard({ action, inStore }: ActionCardProps) {
  const me = useMe();
  const now = useNow();
  const nameOf = useNames();
  const { dayText } = useStoreClock(action.storeId);
  const unsent = useFirstUnsentOn(action.id);
  const storeName = useStoreListStore(
    ({ byId }) => !inStore && byId.size > 1 && byId.get(action.storeId)?.name,
  );
  const details = [
    timingText(action, now, dayText),
    action.assigneeId !== me.id && nameOf(action.assigneeId),
    storeName,
  ];
  return (
    <ListCard
      title={action.title}
      detail={details.filter(Boolean).join(" · ")}
      tone={isOverdue(action, now) ? "bad" : "neutral"}
      trailing={
        action.hold ? (
          <Pill {...HOLD_PILLS[action.hold.verdict]} />
        ) : (
          <StatusPill status={action.status} />
        )
      }
      onPress={() => router.navigate(`/actions/${action.id}`)}
    >
      {unsent && <Hint>{unsent.failure ? "Could not be sent" : "Not sent yet"}</Hint>}
    </ListCard>
  );
}
