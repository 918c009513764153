import type { ErrorBoundaryProps } from "expo-router";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { EmptyState } from "@/ui/EmptyState";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <EmptyState
      icon={LifeBuoy}
      title="Something went wrong"
      message="Everything you saved is still on this device, and will be sent as usual."
      action={{ label: "Back to Linewalk", onPress: retry }}
    />
  );
}
