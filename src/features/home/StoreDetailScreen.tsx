import { router } from "expo-router";
import BookOpenCheck from "lucide-react-native/icons/book-open-check";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";
import { BINDER_DAYS } from "@/domain/binder/binder";
import { StartInspectionButton } from "@/features/inspection/components/StartInspectionButton";
import { useRouteStore } from "@/hooks/useRouteStore";
import { useMe } from "@/stores/useSessionStore";
import { Hint } from "@/ui/Hint";
import { IconButton } from "@/ui/IconButton";
import { ListCard } from "@/ui/ListCard";
import { PushedScreen } from "@/ui/PushedScreen";
import { COLOURS } from "@/ui/theme";
import { zoneLabel } from "@/ui/TimezoneField";
import { Unavailable } from "@/ui/Unavailable";
import { StoreActivity } from "./components/StoreActivity";

export function StoreDetailScreen() {
  const me = useMe();
  const { store, error } = useRouteStore();
  return (
    <PushedScreen
      title={store?.name ?? "Store"}
      tools={
        store &&
        me.role === "admin" && (
          <IconButton
            onDark
            icon={Pencil}
            label="Edit store"
            onPress={() => router.navigate(`/stores/${store.id}/edit`)}
          />
        )
      }
      footer={store && !store.archived && <StartInspectionButton store={store} />}
    >
      {store ? (
        <>
          <View className="gap-2">
            <Hint>{`Store ${store.code} · ${zoneLabel(store.timezone)}${store.archived ? " · Archived" : ""}`}</Hint>
            <ListCard
              leading={<BookOpenCheck size={24} color={COLOURS.ink} />}
              title="Inspector’s binder"
              detail={`The last ${BINDER_DAYS} days’ food-safety record`}
              onPress={() => router.navigate(`/stores/${store.id}/binder`)}
            />
            <ListCard
              leading={<CalendarClock size={24} color={COLOURS.ink} />}
              title="Replay a day"
              detail="What was recorded or missed"
              onPress={() => router.navigate(`/replay?store=${store.id}`)}
            />
          </View>
          <StoreActivity store={store} />
        </>
      ) : (
        <Unavailable error={error} />
      )}
    </PushedScreen>
  );
}
