import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { canTake } from "@/domain/actionSteps";
import { isFix } from "@/domain/fixHold";
import { PhotoStrip } from "@/features/photos/components/PhotoStrip";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { SyncNotice } from "@/features/sync/components/SyncNotice";
import { usePlanRefusal } from "@/stores/plan";
import { useFirstUnsentOn } from "@/stores/useActionsStore";
import { useMe } from "@/stores/useSessionStore";
import { IconButton } from "@/ui/IconButton";
import { PushedScreen } from "@/ui/PushedScreen";
import { ActionHistory } from "./components/ActionHistory";
import { ActionSource } from "./components/ActionSource";
import { ActionSummary } from "./components/ActionSummary";
import { FixVerdict } from "./components/FixVerdict";
import { NextSteps } from "./components/NextSteps";
import { useRouteAction, type ActionInStore } from "./hooks/useRouteAction";

function ActionDetail({ action, store }: ActionInStore) {
  const me = useMe();
  const writable = usePlanRefusal("write") === null;
  const unsent = useFirstUnsentOn(action.id);
  const edit = () => router.navigate(`/actions/${action.id}/edit`);
  return (
    <PushedScreen
      title="Action"
      tools={
        writable &&
        canTake("edited", action, me) && (
          <IconButton onDark icon={Pencil} label="Edit action" onPress={edit} />
        )
      }
      footer={<NextSteps action={action} store={store} />}
    >
      {unsent && <SyncNotice workId={unsent.id} />}
      <ActionSummary action={action} store={store} />
      {isFix(action) && <FixVerdict fix={action} zone={store.timezone} />}
      <PhotoStrip
        storeId={store.id}
        ownerType="action"
        ownerId={action.id}
        label={action.title}
        canAdd={writable && action.status !== "verified"}
      />
      <ActionSource action={action} />
      <ActionHistory action={action} />
    </PushedScreen>
  );
}

export function ActionScreen() {
  const { found, error } = useRouteAction();
  if (found) return <ActionDetail {...found} />;
  return <AwaitingScreen title="Action" error={error} />;
}
