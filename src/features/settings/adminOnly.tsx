import type { ComponentType } from "react";
import { useMe } from "@/stores/useSessionStore";
import { ForRoleOnly } from "@/ui/ForRoleOnly";
import { PushedScreen } from "@/ui/PushedScreen";

/** The screen for admins, and a plain refusal for anyone else, who never runs its queries. */
export function adminOnly(Screen: ComponentType) {
  return function AdminScreen() {
    if (useMe().role === "admin") return <Screen />;
    return (
      <PushedScreen title="Settings">
        <ForRoleOnly
          needs="admin"
          message="Only an admin can open this. Ask yours if something here needs changing."
        />
      </PushedScreen>
    );
  };
}
