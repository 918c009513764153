import { router } from "expo-router";
import { Pressable } from "react-native";
import { grouped } from "@/domain/wording";
import { useOnline } from "@/stores/useDeviceStore";
import { Pill } from "@/ui/Pill";
import { useUnfinishedWork } from "../hooks/useUnfinishedWork";
import { useUnsentCounts } from "../hooks/useUnsentCounts";

/** Shows only while something is unsent or the device is offline. */
export function SyncPill() {
  const { waiting, failed } = useUnsentCounts();
  const unfinished = useUnfinishedWork().length;
  const online = useOnline();
  if (online && waiting + failed + unfinished === 0) return null;
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate("/sync")}
      className="min-h-12 justify-center gap-1 px-1 active:opacity-70"
    >
      {failed > 0 && <Pill label={`${grouped(failed)} failed`} tone="bad" />}
      {waiting > 0 && <Pill label={`${grouped(waiting)} waiting`} tone="warn" />}
      {waiting + failed === 0 && (
        <Pill label={online ? `${grouped(unfinished)} to finish` : "Offline"} />
      )}
    </Pressable>
  );
}
