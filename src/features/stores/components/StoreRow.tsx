import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";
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
    <View className="flex-row items-center rounded-xl bg-gray-100 pr-2">
      <View className="flex-1">
        <ListCard
          title={name}
          detail={`${code} · ${zoneLabel(timezone)}`}
          trailing={false}
          onPress={() => router.navigate(`/stores/${id}`)}
        >
          {upcoming && <Hint>Starts {localText(startsAt, timezone, "MMM D, YYYY")}</Hint>}
        </ListCard>
      </View>
      <IconButton
        icon={Pencil}
        label={`Edit ${name}`}
        onPress={() => router.navigate(`/stores/${id}/edit`)}
      />
    </View>
  );
}
