import { useKeepAwake } from "expo-keep-awake";
import { LONGEST_TIMING } from "@/domain/timing";
import { useNow } from "@/stores/useDeviceStore";
import { useTimersStore } from "@/stores/useTimersStore";

function Awake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A phone that locks turns its running timers into estimates, whichever screen is open. */
export function AwakeWhileTiming() {
  const forgottenBefore = useNow() - LONGEST_TIMING * 1000;
  const timing = useTimersStore(({ timers }) =>
    timers.some(({ start, end }) => !end && start.wall >= forgottenBefore),
  );
  return timing && <Awake />;
}
