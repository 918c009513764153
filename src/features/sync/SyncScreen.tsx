import CloudCheck from "lucide-react-native/icons/cloud-check";
import { View } from "react-native";
import { counted } from "@/domain/wording";
import { useTask } from "@/hooks/useTask";
import { retryUnsent } from "@/stores/unsentWork";
import { useOnline } from "@/stores/useDeviceStore";
import { useMe } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/CardList";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";
import { DeviceOnlyNotice } from "./components/DeviceOnlyNotice";
import { OthersUnsentNotice } from "./components/OthersUnsentNotice";
import { SendingProgress } from "./components/SendingProgress";
import { UnfinishedCard } from "./components/UnfinishedCard";
import { UnsentCard } from "./components/UnsentCard";
import { useUnfinishedWork } from "./hooks/useUnfinishedWork";
import { useUnsentWork } from "./hooks/useUnsentCounts";

const ALL_SENT = {
  title: "Everything is sent",
  message: "The server has all the work that you saved here.",
};
const REST_SENT = {
  title: "Everything else is sent",
  message: "The server has the rest of the work that you saved here.",
};

export function SyncScreen() {
  const me = useMe();
  const online = useOnline();
  const { failed, waiting, unreadable } = useUnsentWork();
  const unfinished = useUnfinishedWork();
  const items = [...failed, ...waiting];
  const retryAll = useTask(() => retryUnsent(failed.map(({ id }) => id)));
  return (
    <PushedScreen
      title="Unsent work"
      scrolls={false}
      footer={
        items.length > 0 && (
          <Button
            label={failed.length > 0 ? "Retry all" : "Send now"}
            busy={retryAll.busy}
            onPress={retryAll.run}
          />
        )
      }
    >
      <CardList
        data={items}
        renderItem={({ item }) => <UnsentCard item={item} />}
        ListHeaderComponent={
          <View className="gap-2 pb-2">
            <SendingProgress items={items} />
            {!online && (
              <Notice
                tone="warn"
                message="You are offline. Work is kept on this device, and sent when the connection is back."
              />
            )}
            {unreadable > 0 && (
              <Notice
                message={`${counted(unreadable, "item")} on this device cannot be read. Nothing was erased; updating Linewalk may help.`}
              />
            )}
            <DeviceOnlyNotice />
            <OthersUnsentNotice userId={me.id} />
            {unfinished.map((item) => (
              <UnfinishedCard key={item.id} item={item} />
            ))}
          </View>
        }
        ListEmptyComponent={
          unreadable > 0 ? null : (
            <EmptyState icon={CloudCheck} {...(unfinished.length > 0 ? REST_SENT : ALL_SENT)} />
          )
        }
      />
    </PushedScreen>
  );
}
