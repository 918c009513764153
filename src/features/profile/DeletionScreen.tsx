import Trash from "lucide-react-native/icons/trash";
import { useEffect, useState } from "react";
import { activeColleagues, leavingNeeds } from "@/domain/access";
import { AppError } from "@/domain/errors";
import { useEveryone } from "@/features/people/hooks/usePeople";
import { useTask } from "@/hooks/useTask";
import { useOrganisation } from "@/stores/chain";
import { usePeopleStore } from "@/stores/chainMirrors";
import { deleteMyData, sendAllWork } from "@/stores/deleting";
import { requireConnection } from "@/stores/requireConnection";
import { useMe } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { ask } from "@/ui/Dialog";
import { ListCard } from "@/ui/ListCard";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";
import { Section } from "@/ui/Section";
import { SuccessorField } from "./components/SuccessorField";
import { UnsentWarning, useUnsentWarning } from "./components/UnsentWarning";

const CONSEQUENCES = {
  "Your account closes at once": "You are signed out everywhere, and cannot sign in again.",
  "Your name and email are erased": "That happens within a day, and cannot be undone.",
  "Your records stay": "They show “Removed user”. Their notes and photos are kept as they are.",
};

export function DeletionScreen() {
  const me = useMe();
  const orgName = useOrganisation()?.name ?? "your organisation";
  const {
    people,
    complete,
    loading,
    caveat,
    error: peopleError,
  } = useEveryone(me.role === "admin");
  const unsentWarning = useUnsentWarning();
  const [successorId, setSuccessorId] = useState<string | null>(null);
  const knowsAdmins = usePeopleStore((mirror) => mirror.live);
  const apparent = leavingNeeds(me, people);
  // Only the finding that nobody else is left has to wait for the whole chain's people.
  const needs = complete || (knowsAdmins && apparent !== "closure") ? apparent : null;
  const closeOrganisation = needs === "closure";
  const closureWarning = closeOrganisation
    ? `You are the only member, so ${orgName} closes too. Nobody will be able to open its records again. Cancel any subscription where you bought it.`
    : null;

  useEffect(() => void sendAllWork(), []);

  const { run, busy, error } = useTask(async () => {
    requireConnection();
    if (peopleError) throw peopleError;
    if (needs === "successor" && !successorId) throw new AppError("last-admin");
    const sure = await ask({
      title: closeOrganisation ? `Close ${orgName}?` : "Delete your data?",
      message: [closureWarning, unsentWarning, "This cannot be undone."].filter(Boolean).join(" "),
      confirmLabel: unsentWarning ? "Discard and delete" : "Delete for good",
      destructive: true,
      icon: Trash,
    });
    if (sure) await deleteMyData({ successorId, closeOrganisation });
  }, "inline");
  const aboutSuccessor = needs === "successor" && error?.code === "last-admin";

  return (
    <PushedScreen
      title="Data deletion"
      footer={
        <>
          <Notice message={aboutSuccessor ? null : error?.message} />
          <Button
            label="Delete my data"
            variant="danger"
            busy={busy}
            disabled={loading}
            onPress={run}
          />
        </>
      }
    >
      <Notice tone="warn" message={closureWarning} />
      <UnsentWarning />
      {needs === "successor" && (
        <SuccessorField
          candidates={activeColleagues(me, people)}
          caveat={caveat}
          value={successorId}
          onChange={setSuccessorId}
          insists={aboutSuccessor}
        />
      )}
      <Section title="What happens">
        {Object.entries(CONSEQUENCES).map(([title, detail]) => (
          <ListCard key={title} title={title} detail={detail} />
        ))}
      </Section>
    </PushedScreen>
  );
}
