import { router } from "expo-router";
import { ROLE_NAMES, type User } from "@/domain/people";
import type { Store } from "@/domain/store";
import { counted } from "@/domain/wording";
import { useMe } from "@/stores/useSessionStore";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import { Text } from "@/ui/Text";

const MOST_NAMED = 2;

type PersonCardProps = { person: User; stores: Store[] };

function reach({ person, stores }: PersonCardProps): string {
  if (person.role === "admin") return "All stores";
  if (stores.length > MOST_NAMED) return counted(stores.length, "store");
  return stores.map(({ name }) => name).join(", ") || "No stores";
}

export function PersonCard({ person, stores }: PersonCardProps) {
  const me = useMe();
  return (
    <ListCard
      title={person.id === me.id ? `${person.displayName} (you)` : person.displayName}
      detail={person.disabled ? null : reach({ person, stores })}
      trailing={
        person.disabled ? (
          <Pill label="No access" tone="bad" />
        ) : (
          <Pill
            label={ROLE_NAMES[person.role]}
            tone={person.role === "admin" ? "info" : "neutral"}
          />
        )
      }
      onPress={() => router.navigate(`/settings/people/${person.id}`)}
    >
      <Text numberOfLines={1} className="text-sm text-gray-600">
        {person.email}
      </Text>
    </ListCard>
  );
}
