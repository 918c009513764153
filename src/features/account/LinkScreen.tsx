import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import type { AppError } from "@/domain/errors";
import { describeLink } from "@/domain/signInLink";
import { callServer } from "@/services/callServer";
import { DeadLinkCard } from "./components/DeadLinkCard";
import { NewPasswordCard, type PasswordReason } from "./components/NewPasswordCard";
import { OpenInApp } from "./components/OpenInApp";
import { RedeemCard } from "./components/RedeemCard";
import { WaitingCard } from "./components/WaitingCard";
import { useLoaded } from "./hooks/useLoaded";
import { leaveLink } from "./leaveLink";

const describe = (secret: string) => callServer(describeLink, { secret });

type OpenedLinkProps = { secret: string; purpose: string };

function OpenedLink({ secret, purpose }: OpenedLinkProps) {
  const { value: link, error, reload } = useLoaded(describe, secret);
  const [reason, setReason] = useState<PasswordReason | null>(null);
  const [refusal, setRefusal] = useState<AppError | null>(null);

  if (error && error.code !== "offline" && error.code !== "unexpected")
    return <DeadLinkCard error={error} purpose={purpose} />;
  if (!link) {
    return (
      <WaitingCard
        titles={{ waiting: "Checking your link", failed: "Could not check your link" }}
        error={error}
        onRetry={reload}
        exit={{ label: "Not now", onPress: leaveLink }}
      />
    );
  }
  if (refusal) return <DeadLinkCard error={refusal} purpose={purpose} email={link.email} />;
  if (reason) return <NewPasswordCard reason={reason} email={link.email} />;
  return (
    <RedeemCard
      link={link}
      secret={secret}
      onRefused={setRefusal}
      onSignedIn={(password) => {
        if (password !== "unchanged") setReason(password);
        else if (purpose === "password") setReason("forgotten");
        else leaveLink();
      }}
    >
      <OpenInApp secret={secret} purpose={purpose} />
    </RedeemCard>
  );
}

/** Where a mailed link leads, whoever is signed in. Mail scanners open links, so only a tap spends one. */
export function LinkScreen() {
  const params = useLocalSearchParams<{ "#"?: string; secret?: string; purpose?: string }>();
  const secret = params["#"] ?? params.secret ?? "";
  return <OpenedLink key={secret} secret={secret} purpose={params.purpose ?? "signIn"} />;
}
