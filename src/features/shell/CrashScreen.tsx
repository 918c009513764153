import type { ErrorBoundaryProps } from "expo-router";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { EmptyState } from "@/ui/EmptyState";
import { PushedScreen } from "@/ui/PushedScreen";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <EmptyState
      icon={LifeBuoy}
      title="Something went wrong"
      message="Everything you saved is still on this device, and will be sent as usual."
      action={{ label: "Try again", onPress: retry }}
    />
  );
}

/** Stands in for one screen that crashed, while the others carry on. */
export function CrashWithWayBack(crash: ErrorBoundaryProps) {
  return (
    <PushedScreen title="Linewalk">
      <CrashScreen {...crash} />
    </PushedScreen>
  );
}
