import { router } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { View } from "react-native";
import { ROLE_NAMES, type User } from "@/domain/people";
import { compareNames } from "@/domain/wording";
import { PendingInvitations } from "@/features/invitations/components/PendingInvitations";
import { adminOnly } from "@/features/settings/adminOnly";
import { useStoreListStore } from "@/stores/chainMirrors";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/CardList";
import { Hint } from "@/ui/Hint";
import { PushedScreen } from "@/ui/PushedScreen";
import { hasEveryWord, SearchField } from "@/ui/SearchField";
import { Unavailable } from "@/ui/Unavailable";
import { PersonCard } from "./components/PersonCard";
import { useEveryone } from "./hooks/usePeople";

const removedLast = (a: User, b: User) =>
  Number(a.disabled) - Number(b.disabled) || compareNames(a.displayName, b.displayName);

function People() {
  const { people, complete, error, caveat } = useEveryone();
  const storesById = useStoreListStore((mirror) => mirror.byId);
  const [search, setSearch] = useState("");

  const storesOf = ({ role, storeIds }: User) =>
    role === "admin"
      ? []
      : storeIds.flatMap((id) => storesById.get(id) ?? []).filter((store) => !store.archived);
  const matches = (person: User) => {
    const places = storesOf(person).flatMap(({ name, code }) => [name, code]);
    const words = [person.displayName, person.email, ROLE_NAMES[person.role], ...places];
    return hasEveryWord(words.join(" "), search);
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
          <View className="gap-4 pt-4">
            {caveat && shown.length > 0 && <Hint>{caveat}</Hint>}
            {search === "" && <PendingInvitations />}
          </View>
        }
        ListEmptyComponent={
          complete ? <Hint>Nobody matches that search.</Hint> : <Unavailable error={error} />
        }
      />
    </PushedScreen>
  );
}

export const PeopleScreen = adminOnly(People);
