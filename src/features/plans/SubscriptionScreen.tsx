import { planAt } from "@/domain/entitlement";
import { adminOnly } from "@/features/settings/adminOnly";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { useOrganisation, useWorkableStores } from "@/stores/chain";
import { useNow } from "@/stores/useDeviceStore";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";
import { ChooseStoresNotice } from "./components/ChooseStoresNotice";
import { CurrentPlan } from "./components/CurrentPlan";
import { PlanOffer } from "./components/PlanOffer";
import { usePurchase } from "./hooks/usePurchase";

const OFFERS = ["pro", "starter"] as const;

function Subscription() {
  const org = useOrganisation();
  const now = useNow();
  const activeStores = useWorkableStores().length;
  const current = org ? planAt(org, now) : "lapsed";
  const { order, underWay, error, canRestore } = usePurchase(current, activeStores);
  if (!org) return <AwaitingScreen title="Subscription" />;
  const unconfirmed = error?.code === "purchase-unconfirmed";
  return (
    <PushedScreen
      title="Subscription"
      footer={error && <Notice message={error.message} tone={unconfirmed ? "warn" : "bad"} />}
    >
      {current === "starter" && <ChooseStoresNotice />}
      <CurrentPlan org={org} activeStores={activeStores} now={now} />
      {OFFERS.map((plan) => (
        <PlanOffer
          key={plan}
          plan={plan}
          current={current}
          busy={underWay === plan}
          onChoose={() => order(plan)}
        />
      ))}
      {canRestore && (
        <Button
          label="Restore purchase"
          variant="link"
          busy={underWay === "restore"}
          onPress={() => order("restore")}
        />
      )}
    </PushedScreen>
  );
}

export const SubscriptionScreen = adminOnly(Subscription);
