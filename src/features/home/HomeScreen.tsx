import { router } from "expo-router";
import CircleUser from "lucide-react-native/icons/circle-user-round";
import { View } from "react-native";
import { localText } from "@/domain/calendar";
import { MyActions } from "@/features/actions/components/MyActions";
import { GamePlan } from "@/features/coach/components/GamePlan";
import { CoolingNow } from "@/features/food/components/FoodSections";
import { DraftsToResume } from "@/features/inspection/components/DraftsToResume";
import { StartInspectionButton } from "@/features/inspection/components/StartInspectionButton";
import { OverdueLogs } from "@/features/logs/components/OverdueLogs";
import { PlanNotice } from "@/features/plans/components/PlanNotice";
import { SyncPill } from "@/features/sync/components/SyncPill";
import { TimersButton } from "@/features/timers/components/TimersButton";
import { deviceZone } from "@/lib/deviceLocale";
import { useCurrentStore, useOrganisation } from "@/stores/chain";
import { useNow } from "@/stores/useDeviceStore";
import { IconButton } from "@/ui/IconButton";
import { TabScreen } from "@/ui/TabScreen";
import { LatestGradeCard } from "./components/LatestGradeCard";
import { NoStore } from "./components/NoStore";
import { StoreSwitcher } from "./components/StoreSwitcher";

export function HomeScreen() {
  const store = useCurrentStore();
  const org = useOrganisation();
  const now = useNow();
  return (
    <TabScreen
      context={localText(now, (store ?? org)?.timezone ?? deviceZone(), "dddd, MMM D · HH:mm")}
      title={store ? <StoreSwitcher current={store} /> : (org?.name ?? "Linewalk")}
      tools={
        <>
          <SyncPill />
          <IconButton
            icon={CircleUser}
            label="Settings"
            onPress={() => router.navigate("/settings")}
          />
        </>
      }
      footer={
        store && (
          <View className="flex-row flex-wrap gap-2">
            <TimersButton storeId={store.id} />
            <StartInspectionButton store={store} className="shrink grow basis-32" />
          </View>
        )
      }
    >
      <PlanNotice />
      {store ? (
        <>
          <LatestGradeCard store={store} onPress={() => router.navigate(`/stores/${store.id}`)} />
          <OverdueLogs store={store} />
          <CoolingNow store={store} />
          <DraftsToResume />
          <GamePlan store={store} />
          <MyActions />
        </>
      ) : (
        <NoStore />
      )}
    </TabScreen>
  );
}
