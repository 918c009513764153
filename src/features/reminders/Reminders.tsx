import { useEffect } from "react";
import { addDays } from "@/domain/calendar";
import { dueOn } from "@/domain/dueLogs";
import { coolingReminders } from "@/domain/food/foodReminders";
import { actionReminders, logReminders, recheckReminders } from "@/domain/reminders";
import type { Store } from "@/domain/store";
import { useRechecks } from "@/features/logs/hooks/useRechecks";
import { useServices } from "@/providers/ServicesProvider";
import { useCurrentStore } from "@/stores/chain";
import { useDueLogs, useLogSources } from "@/stores/dueLogs";
import { remindOf } from "@/stores/reminding";
import { useKeptActions } from "@/stores/useActionsStore";
import { useKeptFoodLogs } from "@/stores/useFoodLogsStore";
import { useMe } from "@/stores/useSessionStore";

function StoreReminders({ store }: { store: Store }) {
  const me = useMe();
  const actions = useKeptActions();
  const food = useKeptFoodLogs(store.id);
  const sources = useLogSources(store);
  const { yesterday, today, loaded } = useDueLogs(store);
  const rechecks = useRechecks(store.id, { yesterday, today });
  useEffect(() => {
    // Tomorrow's are booked too, for a phone that is not opened before they fall due.
    const days = loaded ? [yesterday, today, dueOn(addDays(today.date, 1), sources)] : [];
    remindOf([
      ...days.flatMap((day) => logReminders(store.name, day)),
      ...recheckReminders(store.name, rechecks),
      ...coolingReminders(food),
      ...actionReminders(me.id, actions),
    ]);
  }, [store.name, me.id, actions, sources, yesterday, today, loaded, rechecks, food]);
  return null;
}

/** Keeps the Notifier in step with the current store's logs and this person's actions. */
export function Reminders() {
  const { notifier } = useServices();
  const store = useCurrentStore();
  useEffect(() => {
    if (!store) remindOf([]);
  }, [store]);
  return notifier && store ? <StoreReminders store={store} /> : null;
}
