import { NoStore } from "@/features/home/components/NoStore";
import { useCurrentStore } from "@/stores/chain";
import { PushedScreen } from "@/ui/PushedScreen";
import { TimerBoard } from "./components/TimerBoard";

export function TimersScreen() {
  const store = useCurrentStore();
  if (store) return <TimerBoard store={store} />;
  return (
    <PushedScreen title="Timers">
      <NoStore />
    </PushedScreen>
  );
}
