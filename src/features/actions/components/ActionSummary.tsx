import { View } from "react-native";
import { isOverdue } from "@/domain/action";
import { durationText } from "@/domain/wording";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNames } from "@/stores/chain";
import { useNow } from "@/stores/useDeviceStore";
import { Pill } from "@/ui/Pill";
import { Text } from "@/ui/Text";
import type { ActionInStore } from "../hooks/useRouteAction";
import { StatusPill } from "./StatusPill";

export function ActionSummary({ action, store }: ActionInStore) {
  const now = useNow();
  const nameOf = useNames();
  const { momentText } = useStoreClock(store.id);
  const facts = {
    Assignee: nameOf(action.assigneeId),
    Due: momentText(action.dueAt),
    Store: store.name,
  };
  return (
    <View role="group" aria-label="Summary" className="gap-3">
      <Text role="heading" aria-level={2} className="text-2xl font-bold text-gray-900">
        {action.title}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <StatusPill status={action.status} />
        {isOverdue(action, now) && (
          <Pill tone="bad" label={`${durationText(now - action.dueAt)} overdue`} />
        )}
        {action.critical && <Pill tone="bad" label="Critical" />}
      </View>
      <View className="gap-2 rounded-xl border border-gray-200 p-4">
        {Object.entries(facts).map(([label, value]) => (
          <View key={label} className="flex-row gap-4">
            <Text className="text-base text-gray-600">{label}</Text>
            <Text className="flex-1 text-right text-base font-medium text-gray-900">{value}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
