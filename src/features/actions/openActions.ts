import { router } from "expo-router";
import type { ActionFilter } from "@/domain/actionFilter";

/** Shows the Actions tab with exactly this filter, from a tab or from a screen above the tabs. */
export function openActions(filter: ActionFilter): void {
  const href = { pathname: "/actions", params: filter } as const;
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
