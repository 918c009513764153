import Mail from "lucide-react-native/icons/mail";
import { useState } from "react";
import { LIMITS } from "@/domain/limits";
import type { PaidPlan, Plan } from "@/domain/organisation";
import { PLAN_NAMES, type Redemption } from "@/domain/subscription";
import { useTask } from "@/hooks/useTask";
import { useServices } from "@/providers/ServicesProvider";
import { buyPlan, restorePurchase } from "@/stores/purchasing";
import { ask } from "@/ui/Dialog";
import { toast } from "@/ui/toast";
import { chooseStores } from "../components/ChooseStoresNotice";

type Order = PaidPlan | "restore";

function showContact(contact: string | undefined) {
  return ask({
    title: "Change your plan",
    message: `Plans are not sold in this app. To change yours, contact ${contact || "whoever runs Linewalk for your chain"}.`,
    confirmLabel: "OK",
    cancelLabel: null,
    icon: Mail,
  });
}

async function acceptsStarter(current: Plan, activeStores: number): Promise<boolean> {
  const losses = [
    activeStores > LIMITS.starterStores &&
      `You will choose ${LIMITS.starterStores} stores to keep active. The others are archived, and nothing is deleted.`,
    current !== "lapsed" && "Coach chat and weekly summaries will stop.",
    current === "pro" && "Starter can begin at once, in place of the Pro days that are left.",
  ].filter(Boolean);
  if (losses.length === 0) return true;
  return ask({ title: "Move to Starter?", message: losses.join(" "), confirmLabel: "Continue" });
}

function report({ plan, inForce }: Redemption, activeStores: number) {
  if (!inForce) return toast(`Your current plan stands in place of ${PLAN_NAMES[plan]}`);
  toast(`You are on ${PLAN_NAMES[plan]}`);
  if (plan === "starter" && activeStores > LIMITS.starterStores) chooseStores();
}

/** Buys a plan or restores a purchase, one at a time. `underWay` names the order in hand. */
export function usePurchase(current: Plan, activeStores: number) {
  const { billing, operatorContact } = useServices();
  const [latest, setLatest] = useState<Order | null>(null);
  const { run, busy, error } = useTask(async (order: Order) => {
    setLatest(order);
    if (!billing) return showContact(operatorContact);
    if (order === "starter" && !(await acceptsStarter(current, activeStores))) return;
    const redeeming = order === "restore" ? restorePurchase(billing) : buyPlan(billing, order);
    report(await redeeming, activeStores);
  }, "inline");
  return {
    order: run,
    underWay: busy ? latest : null,
    // A payment that could not be confirmed at first may have been since.
    error: latest === current ? null : error,
    canRestore: billing !== undefined,
  };
}
