import { partition } from "es-toolkit/array";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import { View } from "react-native";
import { counted } from "@/domain/wording";
import { useTask } from "@/hooks/useTask";
import { useOnline } from "@/stores/useDeviceStore";
import { retryWork, useOutboxStore } from "@/stores/useOutboxStore";
import { useMe } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/CardList";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";
import { OthersUnsentNotice } from "./components/OthersUnsentNotice";
import { UnsentCard } from "./components/UnsentCard";

export function SyncScreen() {
  const me = useMe();
  const online = useOnline();
  const { units, unreadable } = useOutboxStore();
  const [failed, waiting] = partition(units, (unit) => unit.failure !== null);
  const retryAll = useTask(() => retryWork(failed.map((unit) => unit.id)));
  return (
    <PushedScreen
      title="Unsent work"
      scrolls={false}
      footer={
        units.length > 0 && (
          <Button
            label={failed.length > 0 ? "Retry all" : "Send now"}
            busy={retryAll.busy}
            onPress={retryAll.run}
          />
        )
      }
    >
      <CardList
        data={[...failed, ...waiting]}
        renderItem={({ item }) => <UnsentCard unit={item} />}
        ListHeaderComponent={
          <View className="gap-2 pb-2">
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
            <OthersUnsentNotice userId={me.id} />
          </View>
        }
        ListEmptyComponent={
          unreadable > 0 ? null : (
            <EmptyState
              icon={CloudCheck}
              title="Everything is sent"
              message="The server has all the work that you saved here."
            />
          )
        }
      />
    </PushedScreen>
  );
}
