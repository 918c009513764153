import { router } from "expo-router";
import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import type { AppError, ErrorCode } from "@/domain/errors";
import { useSessionStore } from "@/stores/useSessionStore";
import { ask } from "@/ui/Dialog";
import { toastError } from "@/ui/toast";

const UPGRADE_TITLES: Partial<Record<ErrorCode, string>> = {
  "starter-store-limit": "Upgrade to Pro",
  "needs-pro": "Upgrade to Pro",
  "plan-lapsed": "The plan has lapsed",
};

async function promptUpgrade(title: string, { code, message }: AppError) {
  const { phase, me } = useSessionStore.getState();
  const prompt = { title, message, icon: CircleArrowUp };
  if (phase !== "member" || me?.role !== "admin") {
    const advice = code === "plan-lapsed" ? "" : " Ask an admin to upgrade.";
    await ask({ ...prompt, message: message + advice, confirmLabel: "OK", cancelLabel: null });
  } else if (await ask({ ...prompt, confirmLabel: "See plans", cancelLabel: "Not now" })) {
    router.push("/settings/subscription");
  }
}

/** What the plan refuses gets the upgrade prompt, even where the screen shows the error too. */
export function announceFailure(error: AppError, shownInline: boolean): void {
  const upgradeTitle = UPGRADE_TITLES[error.code];
  if (upgradeTitle) void promptUpgrade(upgradeTitle, error);
  else if (!shownInline) toastError(error);
}
