import { router } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { View } from "react-native";
import { ROLE_NAMES, type User } from "@/domain/people";
import { compareNames } from "@/domain/wording";
import { PendingInvitations } from "@/features/invitations/components/PendingInvitations";
import { adminOnly } from "@/features/settings/adminOnly";
import { useWaitingError } from "@/hooks/useWaitingError";
import { usePeopleStore, useStoreListStore } from "@/stores/chainMirrors";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/CardList";
import { Hint } from "@/ui/Hint";
import { PushedScreen } from "@/ui/PushedScreen";
import { matchesSearch, SearchField } from "@/ui/SearchField";
import { Unavailable } from "@/ui/Unavailable";
import { PersonCard } from "./components/PersonCard";

const removedLast = (a: User, b: User) =>
  Number(a.disabled) - Number(b.disabled) || compareNames(a.displayName, b.displayName);

function People() {
  const people = usePeopleStore((mirror) => mirror.records);
  const storesById = useStoreListStore((mirror) => mirror.byId);
  const waitingError = useWaitingError(people.length === 0);
  const [search, setSearch] = useState("");

  const storesOf = ({ role, storeIds }: User) =>
    role === "admin"
      ? []
      : storeIds.flatMap((id) => storesById.get(id) ?? []).filter((store) => !store.archived);
  const matches = (person: User) => {
    const places = storesOf(person).flatMap(({ name, code }) => [name, code]);
    const words = [person.displayName, person.email, ROLE_NAMES[person.role], ...places];
    return matchesSearch(words.join(" "), search);
  };
  const shown = people
    .filter((person) => person.deletionRequestedAt === null && matches(person))
    .sort(removedLast);

  return (
    <PushedScreen
      title="People"
      scrolls={false}
      footer={
        <Button
          label="Invite people"
          icon={UserPlus}
          onPress={() => router.navigate("/settings/invite")}
        />
      }
    >
      <View className="px-4 pt-4">
        <SearchField label="Search by name, role or store" value={search} onChange={setSearch} />
      </View>
      <CardList
        data={shown}
        renderItem={({ item }) => <PersonCard person={item} stores={storesOf(item)} />}
        ListFooterComponent={
          <View className="pt-4">{search === "" && <PendingInvitations />}</View>
        }
        ListEmptyComponent={
          people.length === 0 ? (
            <Unavailable error={waitingError} />
          ) : (
            <Hint>Nobody matches that search.</Hint>
          )
        }
      />
    </PushedScreen>
  );
}

export const PeopleScreen = adminOnly(People);
