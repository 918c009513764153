import { useLocalSearchParams } from "expo-router";
import { adminOnly } from "@/features/settings/adminOnly";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { NOT_FOUND, useLiveRecords } from "@/hooks/useLiveRecords";
import { usePeopleStore } from "@/stores/chainMirrors";
import { peopleWithIds } from "@/stores/peopleQueries";
import { useMe } from "@/stores/useSessionStore";
import { AccessForm } from "./components/AccessForm";
import { RemovedPerson } from "./components/RemovedPerson";

function Person() {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const kept = usePeopleStore((mirror) => mirror.byId.get(userId));
  const { records, error } = useLiveRecords(peopleWithIds(useMe().orgId, [userId]));
  const person = records ? records[0] : kept;
  if (person?.deletionRequestedAt !== null) {
    return <AwaitingScreen title="Person" error={records ? NOT_FOUND : error} />;
  }
  return person.disabled ? <RemovedPerson person={person} /> : <AccessForm person={person} />;
}

export const PersonScreen = adminOnly(Person);
