import { router } from "expo-router";
import StoreIcon from "lucide-react-native/icons/store";
import { useWaitingError } from "@/hooks/useWaitingError";
import { useStoreListStore } from "@/stores/chainMirrors";
import { useMe } from "@/stores/useSessionStore";
import { EmptyState } from "@/ui/EmptyState";
import { Unavailable } from "@/ui/Unavailable";

/** What a tab shows to someone who has no store to work in. */
export function NoStore() {
  const me = useMe();
  const known = useStoreListStore((mirror) => mirror.syncedAt !== null);
  const error = useWaitingError(!known);
  if (!known) return <Unavailable error={error} />;
  if (me.role !== "admin") {
    return (
      <EmptyState
        icon={StoreIcon}
        title="No stores assigned"
        message="Ask your admin to add you to a store. It will show here as soon as they do."
      />
    );
  }
  return (
    <EmptyState
      icon={StoreIcon}
      title="Add your first store"
      message="Name it, tick its equipment, and it is ready for its first inspection."
      action={{ label: "Add store", onPress: () => router.navigate("/stores/new") }}
      alternative={{
        label: "Import from a spreadsheet",
        onPress: () => router.navigate("/import/stores"),
      }}
    />
  );
}
