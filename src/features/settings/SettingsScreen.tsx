import { ROLE_NAMES } from "@/domain/people";
import { useOrganisation } from "@/stores/chain";
import { useMe } from "@/stores/useSessionStore";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import { PushedScreen } from "@/ui/PushedScreen";
import { Section } from "@/ui/Section";
import { SignOutButton } from "./components/SignOutButton";

export function SettingsScreen() {
  const me = useMe();
  const org = useOrganisation();
  return (
    <PushedScreen title="Settings">
      <Section title={org?.name ?? "Account"}>
        <ListCard
          title={me.displayName}
          detail={me.email}
          trailing={<Pill label={ROLE_NAMES[me.role]} tone="info" />}
        />
      </Section>
      <SignOutButton />
    </PushedScreen>
  );
}
