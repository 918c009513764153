import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { hasRole } from "@/domain/people";
import type { Store } from "@/domain/store";
import { counted } from "@/domain/wording";
import { NoStore } from "@/features/home/components/NoStore";
import { SyncPill } from "@/features/sync/components/SyncPill";
import { useStoreListStore } from "@/stores/chainMirrors";
import { useMe } from "@/stores/useSessionStore";
import { IconButton } from "@/ui/IconButton";
import { TabScreen } from "@/ui/TabScreen";
import { RangeChips, ScopeLine } from "./components/Filters";
import { ManagersOnly, NoReport } from "./components/NoReport";
import { ReportBody } from "./components/ReportBody";
import { ReportSheet, type SheetName } from "./components/ReportSheet";
import { useReport } from "./hooks/useReport";

/** Room for the tabs, the trend and a table of seven columns, at the usual text size. */
const TWO_COLUMNS_FROM = 1124;

function scopeText(stores: readonly Store[]): string {
  const active = stores.filter((store) => !store.archived).length;
  if (stores.length > 1) return active > 1 ? `All ${counted(active, "store")}` : "All stores";
  return stores[0]?.name ?? "Store not found";
}

function Reports() {
  const load = useReport();
  const { report, filter, stores } = load;
  const { width, fontScale } = useWindowDimensions();
  const wide = width >= TWO_COLUMNS_FROM * fontScale;
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const scope = scopeText(stores);
  const scopeLine = <ScopeLine load={load} onChooseStore={() => setSheet("store")} />;
  const tools = (
    <>
      <SyncPill />
      <IconButton
        icon={CalendarDays}
        label="Replay a day"
        onPress={() => router.navigate(filter.store ? `/replay?store=${filter.store}` : "/replay")}
      />
      <IconButton
        icon={Share}
        label="Export"
        disabled={!report}
        onPress={() => setSheet("export")}
      />
    </>
  );
  return (
    <TabScreen context={scope} title="Reports" scrolls={false} wide={wide} tools={tools}>
      <View className="flex-row gap-8 px-4 pb-1 pt-3">
        <View className="flex-1">
          <RangeChips filter={filter} onCustom={() => setSheet("range")} />
        </View>
        {wide && <View className="w-80">{scopeLine}</View>}
      </View>
      {report ? (
        <ReportBody
          report={report}
          filter={filter}
          wide={wide}
          scopeLine={scopeLine}
          onOpen={setSheet}
        />
      ) : (
        <ScrollView contentContainerClassName="grow px-4">
          {!wide && scopeLine}
          <NoReport load={load} />
        </ScrollView>
      )}
      {sheet && (
        <ReportSheet name={sheet} load={load} scope={scope} onClose={() => setSheet(null)} />
      )}
    </TabScreen>
  );
}

export function ReportsScreen() {
  const allowed = hasRole(useMe(), "manager");
  const hasStores = useStoreListStore((list) => list.records.length > 0);
  if (allowed && hasStores) return <Reports />;
  return (
    <TabScreen context="All stores" title="Reports">
      {allowed ? <NoStore /> : <ManagersOnly />}
    </TabScreen>
  );
}
