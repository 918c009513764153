import CircleAlert from "lucide-react-native/icons/circle-alert";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { ActivityIndicator, View } from "react-native";
import type { AppError } from "@/domain/errors";
import { EmptyState } from "./EmptyState";
import { useRetry } from "./retry";
import { COLOURS } from "./theme";

type UnavailableProps = {
  /** Null while it is still loading. */
  error: AppError | null;
};

/** Stands where content would be: loading, offline, not found, slow or failed. */
export function Unavailable({ error }: UnavailableProps) {
  const retry = useRetry(error);
  if (!error) {
    return (
      <View className="grow items-center justify-center py-10">
        <ActivityIndicator aria-label="Loading" size="large" color={COLOURS.muted} />
      </View>
    );
  }
  if (error.code === "offline") {
    return (
      <EmptyState
        icon={WifiOff}
        title="Needs connection"
        message="This will load once you are back online."
      />
    );
  }
  if (error.code === "not-found") {
    return (
      <EmptyState
        icon={SearchX}
        title="Not found"
        message="It may have been removed, or you may not have access to it."
      />
    );
  }
  return (
    <EmptyState
      icon={CircleAlert}
      title={error.code === "unanswered" ? "Taking longer than usual" : "Could not load this"}
      message={error.message}
      action={retry}
    />
  );
}
