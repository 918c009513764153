import { router, useLocalSearchParams } from "expo-router";
import FileDown from "lucide-react-native/icons/file-down";
import { View } from "react-native";
import { pastDateProblem, REPLAY_KINDS } from "@/domain/replay";
import type { Store } from "@/domain/store";
import { NoStore } from "@/features/home/components/NoStore";
import { useKnownStore } from "@/hooks/useRouteStore";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useCurrentStore } from "@/stores/chain";
import { IconButton } from "@/ui/IconButton";
import { PushedScreen } from "@/ui/PushedScreen";
import { Unavailable } from "@/ui/Unavailable";
import { DayPicker } from "./components/DayPicker";
import { StoreDayHeading } from "./components/StoreDayHeading";
import { Timeline } from "./components/Timeline";

/** Left out, they are the current store, its today and every kind. */
type ReplayAddress = { store?: string; date?: string; kind?: string };

type StoreReplayProps = { store: Store; address: ReplayAddress };

function StoreReplay({ store, address }: StoreReplayProps) {
  const { today } = useStoreClock(store.id);
  const date = address.date ?? today;
  const kind = REPLAY_KINDS.find((each) => each === address.kind);
  const problem = pastDateProblem(date, today);
  const show = (change: ReplayAddress) =>
    router.setParams({ store: store.id, date, kind, ...change });
  return (
    <PushedScreen
      title="Replay"
      scrolls={false}
      tools={
        <IconButton
          onDark
          icon={FileDown}
          label="Export records"
          onPress={() =>
            router.navigate(`/export?store=${store.id}&date=${problem ? today : date}`)
          }
        />
      }
    >
      <View className="gap-2 px-4 py-3">
        <StoreDayHeading
          store={store}
          date={problem ? null : date}
          onStore={(id) => show({ store: id })}
        />
        <DayPicker
          date={date}
          today={today}
          problem={problem}
          onChange={(day) => show({ date: day })}
        />
      </View>
      {!problem && (
        <Timeline store={store} date={date} kind={kind} onKind={(each) => show({ kind: each })} />
      )}
    </PushedScreen>
  );
}

export function ReplayScreen() {
  const address = useLocalSearchParams<ReplayAddress>();
  const current = useCurrentStore();
  const { store, error } = useKnownStore(address.store || current?.id);
  if (store) return <StoreReplay store={store} address={address} />;
  return (
    <PushedScreen title="Replay">
      {address.store ? <Unavailable error={error} /> : <NoStore />}
    </PushedScreen>
  );
}
