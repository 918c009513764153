import { router } from "expo-router";
import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import { useMe } from "@/stores/useSessionStore";
import { EmptyState } from "@/ui/EmptyState";

type UpgradePromptProps = {
  /** What Pro would give here, as a sentence. */
  offer: string;
};

export function UpgradePrompt({ offer }: UpgradePromptProps) {
  const isAdmin = useMe().role === "admin";
  const seePlans = { label: "See plans", onPress: () => router.push("/settings/subscription") };
  return (
    <EmptyState
      icon={CircleArrowUp}
      title="Upgrade to Pro"
      message={isAdmin ? offer : `${offer} Ask an admin to upgrade.`}
      action={isAdmin ? seePlans : undefined}
    />
  );
}
