import { router } from "expo-router";
import Timer from "lucide-react-native/icons/timer";
import { switchStore } from "@/stores/usePreferencesStore";
import { useTimersStore } from "@/stores/useTimersStore";
import { Button } from "@/ui/Button";

type TimersButtonProps = { storeId: string };

export function TimersButton({ storeId }: TimersButtonProps) {
  const running = useTimersStore(({ timers }) => timers.filter((timer) => !timer.saved).length);
  return (
    <Button
      label={running > 0 ? `Timers · ${running}` : "Timers"}
      spokenLabel={running > 0 ? `Timers, ${running} running` : undefined}
      variant="secondary"
      icon={Timer}
      onPress={() => {
        switchStore(storeId);
        router.navigate("/timers");
      }}
    />
  );
}
