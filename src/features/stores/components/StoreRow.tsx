import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { localText } from "@/domain/calendar";
import type { Store } from "@/domain/store";
import { useDeviceStore } from "@/stores/useDeviceStore";
import { Hint } from "@/ui/Hint";
import { IconButton } from "@/ui/IconButton";
import { ListCard } from "@/ui/ListCard";
import { zoneLabel } from "@/ui/TimezoneField";

type StoreRowProps = { store: Store };

export function StoreRow({ store: { id, name, code, timezone, startsAt } }: StoreRowProps) {
  const upcoming = useDeviceStore(({ now }) => startsAt > now);
  return (
    <ListCard
      title={name}
      detail={`${code} · ${zoneLabel(timezone)}`}
      onPress={() => router.navigate(`/stores/${id}`)}
      tools={
        <IconButton
          icon={Pencil}
          label={`Edit ${name}`}
          onPress={() => router.navigate(`/stores/${id}/edit`)}
        />
      }
    >
      {upcoming && <Hint>Starts {localText(startsAt, timezone, "MMM D, YYYY")}</Hint>}
    </ListCard>
  );
}
