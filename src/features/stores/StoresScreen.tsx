import { partition } from "es-toolkit/array";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import StoreIcon from "lucide-react-native/icons/store";
import { useState } from "react";
import { View } from "react-native";
import { LIMITS } from "@/domain/limits";
import { grouped } from "@/domain/wording";
import { adminOnly } from "@/features/settings/adminOnly";
import { ImportLink } from "@/features/settings/components/ImportLink";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { useOrganisation } from "@/stores/chain";
import { useStoreListStore } from "@/stores/chainMirrors";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/CardList";
import { Chip, ChipRow } from "@/ui/Chip";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";
import { SearchField } from "@/ui/SearchField";
import { RestoreAllButton } from "./components/RestoreAllButton";
import { StoreRow } from "./components/StoreRow";
import { storesMatching, useAllStores } from "./hooks/useAllStores";

const TABS = ["Active", "Archived"] as const;

const WHEN_EMPTY = {
  Active: { title: "No active stores", message: "Add a store, or import them from a spreadsheet." },
  Archived: {
    title: "No archived stores",
    message: "Archive a store when it closes. Its records stay, and you can restore it.",
  },
  searched: { title: "No store matches", message: "Try part of its name or its code." },
};

function Stores() {
  const stores = useAllStores();
  const whole = useStoreListStore((mirror) => mirror.whole || mirror.live);
  const onStarter = useOrganisation()?.plan === "starter";
  const [tab, setTab] = useState<(typeof TABS)[number]>("Active");
  const [search, setSearch] = useState("");
  if (!stores) return <AwaitingScreen title="Stores" />;

  const [Archived, Active] = partition(storesMatching(stores, search), ({ archived }) => archived);
  const found = { Active, Archived };
  const header = (
    <View className="gap-2 pb-2">
      {!whole && <Notice tone="warn" message="Connect to see the rest of your stores." />}
      {onStarter && stores.length > LIMITS.starterStores && (
        <Notice
          tone="info"
          message={`Starter keeps ${LIMITS.starterStores} stores active.`}
          action={{ label: "Choose which", onPress: () => router.navigate("/stores/keep") }}
        />
      )}
      {tab === "Archived" && Archived.length > 1 && !onStarter && (
        <RestoreAllButton stores={Archived} />
      )}
    </View>
  );
  return (
    <PushedScreen
      title="Stores"
      scrolls={false}
      footer={
        <>
          <ImportLink href="/import/stores" />
          <Button icon={Plus} label="Add store" onPress={() => router.navigate("/stores/new")} />
        </>
      }
    >
      <View className="gap-3 px-4 pb-2 pt-4">
        <SearchField label="Search by name or code" value={search} onChange={setSearch} />
        <ChipRow label="Stores to show" role="tablist">
          {TABS.map((each) => (
            <Chip
              key={each}
              role="tab"
              label={`${each} · ${grouped(found[each].length)}`}
              selected={each === tab}
              onPress={() => setTab(each)}
            />
          ))}
        </ChipRow>
      </View>
      <CardList
        key={tab}
        data={found[tab]}
        renderItem={({ item }) => <StoreRow store={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon={StoreIcon} {...WHEN_EMPTY[search ? "searched" : tab]} />
        }
      />
    </PushedScreen>
  );
}

export const StoresScreen = adminOnly(Stores);
