import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { CHECKLIST_KINDS, checklistTitle, type ChecklistKind } from "@/domain/checklist";
import type { DueChecklist } from "@/domain/dueLogs";
import { errorMessage } from "@/domain/errors";
import { dateField } from "@/domain/fields";
import type { Store } from "@/domain/store";
import { PhotoStrip } from "@/features/photos/components/PhotoStrip";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { SyncPill } from "@/features/sync/components/SyncPill";
import { NOT_FOUND } from "@/hooks/useLiveRecords";
import { useRouteStore } from "@/hooks/useRouteStore";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNames } from "@/stores/chain";
import { usePlanRefusal } from "@/stores/plan";
import { useNow } from "@/stores/useDeviceStore";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { goBack, PushedScreen } from "@/ui/PushedScreen";
import { ChecklistProgress } from "./components/ChecklistProgress";
import { ChecklistRow } from "./components/ChecklistRow";
import { useChecklist } from "./hooks/useChecklist";

function whyLocked(store: Store, { log, missedAt }: DueChecklist, today: string, now: number) {
  if (store.archived) return "This store is archived.";
  if (log.date > today) return "This checklist opens on its day.";
  return now < missedAt ? null : "This day is over, so its checklist can no longer be changed.";
}

type DayChecklistProps = { store: Store; date: string; kind: ChecklistKind };

function DayChecklist({ store, date, kind }: DayChecklistProps) {
  const { checklist, loaded, error } = useChecklist(store, date, kind);
  const { today, momentText } = useStoreClock(store.id);
  const refusal = usePlanRefusal("write");
  const nameOf = useNames();
  const now = useNow();
  const title = checklistTitle({ kind, date }, today);
  const locked = refusal
    ? errorMessage(refusal)
    : checklist && whyLocked(store, checklist, today, now);
  if (!checklist || (locked && !loaded)) return <AwaitingScreen title={title} error={error} />;

  const { log } = checklist;
  const left = log.items.filter(({ done }) => !done).length;
  return (
    <PushedScreen
      title={title}
      footer={
        <View className="flex-row items-center gap-2">
          <Button
            className="flex-1"
            variant={left > 0 ? "secondary" : "primary"}
            label={left > 0 && !locked ? `Finish later · ${left} left` : "Done"}
            onPress={goBack}
          />
          <SyncPill />
        </View>
      }
    >
      <ChecklistProgress store={store} checklist={checklist} loaded={loaded} />
      <Notice tone="neutral" message={locked} />
      {!loaded && error && (
        <Notice
          tone="warn"
          message="Other people’s ticks have not loaded. Yours are saved on this phone."
        />
      )}
      <View className="gap-2">
        {log.items.map((item) => (
          <ChecklistRow key={item.id} store={store} log={log} item={item} editable={!locked} />
        ))}
      </View>
      {log.completedBy !== null && log.completedAt !== null && (
        <Notice
          tone="good"
          message={`Finished by ${nameOf(log.completedBy)} · ${momentText(log.completedAt)}`}
        />
      )}
      <PhotoStrip
        storeId={store.id}
        ownerType="log"
        ownerId={log.id}
        label={title}
        canAdd={!locked}
        expected={false}
      />
    </PushedScreen>
  );
}

export function ChecklistScreen() {
  const { store, error } = useRouteStore();
  const params = useLocalSearchParams<{ date: string; kind: string }>();
  const date = dateField.safeParse(params.date).data;
  const kind = CHECKLIST_KINDS.find((each) => each === params.kind);
  if (!store || !date || !kind)
    return <AwaitingScreen title="Checklist" error={store ? NOT_FOUND : error} />;
  return <DayChecklist store={store} date={date} kind={kind} />;
}
