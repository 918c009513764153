import { router } from "expo-router";
import { planAt, trialDaysLeft } from "@/domain/entitlement";
import { errorMessage } from "@/domain/errors";
import { trialIsEnding } from "@/domain/subscription";
import { counted } from "@/domain/wording";
import { useOrganisation } from "@/stores/chain";
import { useNow } from "@/stores/useDeviceStore";
import { useMe } from "@/stores/useSessionStore";
import { Notice } from "@/ui/Notice";
import { ChooseStoresNotice } from "./ChooseStoresNotice";

const seePlans = () => router.navigate("/settings/subscription");

/** Warns admins through the trial's last week, and tells everyone of a lapse. */
export function PlanNotice() {
  const org = useOrganisation();
  const { role } = useMe();
  const now = useNow();
  if (!org) return null;
  if (role === "admin" && trialIsEnding(org, now)) {
    return (
      <Notice
        tone="warn"
        message={`Your free trial has ${counted(trialDaysLeft(org, now), "day")} left. After that, Linewalk is read-only.`}
        action={{ label: "Upgrade", onPress: seePlans }}
      />
    );
  }
  if (planAt(org, now) !== "lapsed") return role === "admin" && <ChooseStoresNotice />;
  if (role !== "admin") return <Notice message={errorMessage("plan-lapsed")} />;
  return (
    <Notice
      message="Your plan has lapsed. Your records are safe, but nothing new can be logged."
      action={{ label: "Renew", onPress: seePlans }}
    />
  );
}
