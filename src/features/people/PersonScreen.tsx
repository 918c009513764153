import { useLocalSearchParams } from "expo-router";
import { adminOnly } from "@/features/settings/adminOnly";
import { NOT_FOUND } from "@/hooks/useLiveRecords";
import { useWaitingError } from "@/hooks/useWaitingError";
import { usePeopleStore } from "@/stores/chainMirrors";
import { PushedScreen } from "@/ui/PushedScreen";
import { Unavailable } from "@/ui/Unavailable";
import { AccessForm } from "./components/AccessForm";
import { RemovedPerson } from "./components/RemovedPerson";

function Person() {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const person = usePeopleStore((mirror) => mirror.byId.get(userId));
  const certain = usePeopleStore((mirror) => mirror.live) || person !== undefined;
  const waitingError = useWaitingError(!certain);
  if (person?.deletionRequestedAt !== null) {
    return (
      <PushedScreen title="Person">
        <Unavailable error={certain ? NOT_FOUND : waitingError} />
      </PushedScreen>
    );
  }
  return person.disabled ? <RemovedPerson person={person} /> : <AccessForm person={person} />;
}

export const PersonScreen = adminOnly(Person);
