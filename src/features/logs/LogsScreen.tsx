import { router } from "expo-router";
import Thermometer from "lucide-react-native/icons/thermometer";
import { errorMessage } from "@/domain/errors";
import { currentRound, leftToRead, openChecklists } from "@/domain/rounds";
import type { Store } from "@/domain/store";
import { FoodSections } from "@/features/food/components/FoodSections";
import { NoStore } from "@/features/home/components/NoStore";
import { SyncPill } from "@/features/sync/components/SyncPill";
import { useWaitingError } from "@/hooks/useWaitingError";
import { useActiveEquipment, useCurrentStore } from "@/stores/chain";
import { useDueLogs } from "@/stores/dueLogs";
import { usePlanRefusal } from "@/stores/plan";
import { useNow } from "@/stores/useDeviceStore";
import { useMe } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { TabScreen } from "@/ui/TabScreen";
import { Unavailable } from "@/ui/Unavailable";
import { ChecklistCard } from "./components/ChecklistCard";
import { RecentEpisodes } from "./components/EpisodeCard";
import { LoggedToday } from "./components/LoggedToday";
import { Rechecks } from "./components/Rechecks";
import { Rounds } from "./components/Rounds";

const HEADER = { title: "Food-safety logs", tools: <SyncPill /> };

type StoreLogsProps = { store: Store };

function NoEquipment({ store }: StoreLogsProps) {
  const isAdmin = useMe().role === "admin";
  const add = {
    label: "Add equipment",
    onPress: () => router.navigate(`/stores/${store.id}/equipment`),
  };
  return (
    <EmptyState
      icon={Thermometer}
      title="No equipment"
      message={`${isAdmin ? "Add" : "Ask an admin to add"} the coolers and hot holding that this store checks.`}
      action={isAdmin ? add : undefined}
    />
  );
}

function StoreLogs({ store }: StoreLogsProps) {
  const now = useNow();
  const days = useDueLogs(store);
  const equipment = useActiveEquipment(store.id);
  const refusal = usePlanRefusal("write");
  const waitingError = useWaitingError(!days.loaded);
  const left = leftToRead(days, store, equipment, now);
  const [first] = left;
  const begun = left.length < (currentRound(days, now)?.checks ?? equipment).length;
  const checklists = openChecklists(days);
  const withoutEquipment = days.loaded ? (
    <NoEquipment store={store} />
  ) : (
    <Unavailable error={waitingError} />
  );

  return (
    <TabScreen
      {...HEADER}
      context={`${store.name} · today`}
      footer={
        first &&
        !refusal && (
          <Button
            label={`${begun ? "Continue" : "Start"} round · ${left.length} left`}
            onPress={() => {
              router.setParams({ round: undefined });
              router.navigate(`/reading/${first.id}`);
            }}
          />
        )
      }
    >
      <Notice tone="warn" message={refusal && errorMessage(refusal)} />
      {waitingError && (
        <Notice
          tone="warn"
          message="This store’s earlier logs have not loaded. What you log now is saved on this phone."
        />
      )}
      {equipment.length > 0 ? (
        <Rounds days={days} equipment={equipment} zone={store.timezone} />
      ) : (
        withoutEquipment
      )}
      <Rechecks store={store} days={days} />
      {checklists.length > 0 && (
        <Section title="Checklists">
          {checklists.map((checklist) => (
            <ChecklistCard key={checklist.log.id} checklist={checklist} loaded={days.loaded} />
          ))}
        </Section>
      )}
      <FoodSections store={store} />
      <RecentEpisodes store={store} days={days} />
      <LoggedToday readings={days.today.readings} />
    </TabScreen>
  );
}

export function LogsScreen() {
  const store = useCurrentStore();
  if (store) return <StoreLogs key={store.id} store={store} />;
  return (
    <TabScreen {...HEADER} context="Today">
      <NoStore />
    </TabScreen>
  );
}
