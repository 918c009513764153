import { useState } from "react";
import { View } from "react-native";
import { findMyInvitations } from "@/domain/invitation";
import type { Account } from "@/services/accounts";
import { callServer } from "@/services/callServer";
import { plannedFounding } from "@/stores/founding";
import { signOut } from "@/stores/session";
import { useSessionStore } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { DeleteAccountButton } from "./components/DeleteAccountButton";
import { EntryCard } from "./components/EntryCard";
import { FoundingForm } from "./components/FoundingForm";
import { JoinForm } from "./components/JoinForm";
import { WaitingCard } from "./components/WaitingCard";
import { useLoaded } from "./hooks/useLoaded";

const SIGN_OUT = { label: "Sign out", onPress: signOut };
const LOOKING = { waiting: "Looking for invitations", failed: "Could not look for invitations" };

async function loadChoices(email: string) {
  return { typed: await plannedFounding(email), ...(await callServer(findMyInvitations, {})) };
}

type SetUpProps = { account: Account };

function SetUp({ account }: SetUpProps) {
  const { value: choices, error, reload } = useLoaded(loadChoices, account.email);
  const [wantsOwn, setWantsOwn] = useState(false);
  if (!choices)
    return <WaitingCard titles={LOOKING} error={error} onRetry={reload} exit={SIGN_OUT} />;

  const { invited, offers, typed } = choices;
  const joining = invited && !wantsOwn;
  return (
    <EntryCard
      title={joining ? "You have been invited" : "Set up your organisation"}
      subtitle={`Signed in as ${account.email}.`}
    >
      {/* Both stay mounted, so that a look at the other loses nothing typed. */}
      {invited && (
        <View className={joining ? "gap-4" : "hidden"}>
          <JoinForm account={account} offers={offers} displayName={typed?.displayName ?? ""} />
        </View>
      )}
      <View className={joining ? "hidden" : "gap-4"}>
        <FoundingForm account={account} typed={typed} invited={invited} onInvited={reload} />
      </View>
      {invited && (
        <Button
          label={joining ? "Set up my own organisation" : "Back to the invitation"}
          variant="secondary"
          onPress={() => setWantsOwn(joining)}
        />
      )}
      <Button variant="link" {...SIGN_OUT} />
      <DeleteAccountButton account={account} />
    </EntryCard>
  );
}

/** For someone who is signed in and belongs to no organisation. */
export function SetUpScreen() {
  const account = useSessionStore((session) => session.account);
  return account && <SetUp key={account.uid} account={account} />;
}
