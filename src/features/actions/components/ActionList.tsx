import CheckCheck from "lucide-react-native/icons/check-check";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { View } from "react-native";
import type { ActionFilter, ActionView } from "@/domain/actionFilter";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/CardList";
import { EmptyState } from "@/ui/EmptyState";
import { LoadNotice } from "@/ui/LoadNotice";
import { Notice } from "@/ui/Notice";
import { Unavailable } from "@/ui/Unavailable";
import { useActionList } from "../hooks/useActionList";
import { ActionCard } from "./ActionCard";

const PAGE = 30;
const OFFLINE = "No connection. Other stores' actions and verified ones may be missing.";
const HOW_TO_RAISE = "Raise an action from a failed inspection item, or tap + to add one.";
const WHEN_EMPTY: Record<ActionView, { title: string; message: string }> = {
  active: { title: "Nothing to do", message: HOW_TO_RAISE },
  overdue: { title: "Nothing is overdue", message: "See To do for what is due next." },
  open: { title: "Nothing is open", message: HOW_TO_RAISE },
  acknowledged: {
    title: "Nothing is under way",
    message: "An action shows here once its assignee acknowledges it.",
  },
  done: {
    title: "Nothing to verify",
    message: "An action that is marked done waits here for a manager.",
  },
  verified: {
    title: "Nothing verified yet",
    message: "An action stays here once a manager has checked the fix.",
  },
};

type ActionListProps = { filter: ActionFilter };

export function ActionList({ filter }: ActionListProps) {
  const { actions, confirmed, offline, error, hasMore, showMore } = useActionList(filter, PAGE);

  function emptyState() {
    if (confirmed) return <EmptyState icon={CheckCheck} {...WHEN_EMPTY[filter.status]} />;
    if (offline) return <EmptyState icon={WifiOff} title="None on this device" message={OFFLINE} />;
    return <Unavailable error={error} />;
  }

  return (
    <View role="group" aria-label="Matching actions" className="flex-1">
      <CardList
        data={actions}
        renderItem={({ item }) => <ActionCard action={item} inStore={!!filter.store} />}
        onEndReached={showMore}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          (offline || error) && actions.length > 0 ? (
            <View className="pb-2">
              {offline ? <Notice tone="warn" message={OFFLINE} /> : <LoadNotice error={error} />}
            </View>
          ) : null
        }
        ListEmptyComponent={emptyState()}
        ListFooterComponent={
          hasMore ? <Button variant="link" label="Show more" onPress={showMore} /> : null
        }
      />
    </View>
  );
}
