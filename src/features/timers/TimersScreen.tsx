import { NoStore } from "@/features/home/components/NoStore";
import { useOpeningStore } from "@/hooks/useOpeningStore";
import { PushedScreen } from "@/ui/PushedScreen";
import { TimerBoard } from "./components/TimerBoard";

export function TimersScreen() {
  const { store } = useOpeningStore();
  if (store) return <TimerBoard store={store} />;
  return (
    <PushedScreen title="Timers">
      <NoStore />
    </PushedScreen>
  );
}
