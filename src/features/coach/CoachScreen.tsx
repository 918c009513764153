import { AppError } from "@/domain/errors";
import { hasRole } from "@/domain/people";
import type { Store } from "@/domain/store";
import { Chat } from "@/features/chat/components/Chat";
import { NoStore } from "@/features/home/components/NoStore";
import { StoreSwitcher } from "@/features/home/components/StoreSwitcher";
import { PlanNotice } from "@/features/plans/components/PlanNotice";
import { SyncPill } from "@/features/sync/components/SyncPill";
import { useCurrentStore, useOrganisation } from "@/stores/chain";
import { useOnline } from "@/stores/useDeviceStore";
import { useMe } from "@/stores/useSessionStore";
import { ForRoleOnly } from "@/ui/ForRoleOnly";
import { TabScreen } from "@/ui/TabScreen";
import { Unavailable } from "@/ui/Unavailable";
import { GamePlan } from "./components/GamePlan";
import { UpgradePrompt } from "./components/UpgradePrompt";
import { WeeklyArchive } from "./components/WeeklyArchive";

type CoachingProps = { store: Store | null };

function Coaching({ store }: CoachingProps) {
  const allowed = hasRole(useMe(), "manager");
  const online = useOnline();
  const onStarter = useOrganisation()?.plan === "starter";
  if (!allowed) {
    const message = "The coach is for managers and admins. Today’s game plan is on Home.";
    return <ForRoleOnly needs="manager" message={message} />;
  }
  if (!store) return <NoStore />;
  if (!online) return <Unavailable error={new AppError("offline")} />;
  return (
    <>
      <PlanNotice />
      {!onStarter && <Chat />}
      <GamePlan store={store} inFull />
      {onStarter ? (
        <UpgradePrompt offer="Pro adds a chat with the coach about your records, and a summary every Monday." />
      ) : (
        <WeeklyArchive store={store} />
      )}
    </>
  );
}

export function CoachScreen() {
  const store = useCurrentStore();
  return (
    <TabScreen
      context="Coach"
      title={store ? <StoreSwitcher current={store} /> : "All stores"}
      tools={<SyncPill />}
    >
      <Coaching store={store} />
    </TabScreen>
  );
}
