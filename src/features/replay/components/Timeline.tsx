import { xor } from "es-toolkit/array";
import { upperFirst } from "es-toolkit/string";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import { useState } from "react";
import { View } from "react-native";
import { entriesOfKind, foldBusyHours, REPLAY_KINDS, type ReplayKind } from "@/domain/replay";
import type { Store } from "@/domain/store";
import { grouped } from "@/domain/wording";
import { useNow } from "@/stores/useDeviceStore";
import { CardList } from "@/ui/CardList";
import { Chip, ChipRow } from "@/ui/Chip";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { Unavailable } from "@/ui/Unavailable";
import { MOST_OF_A_KIND, useReplayDay } from "../hooks/useReplayDay";
import { TimelineRow } from "./TimelineRow";

const CUT_SHORT = `Replay shows up to ${grouped(MOST_OF_A_KIND)} records of a kind, so some may be left out. Export the day to see them all.`;

function emptyTitle(kind: ReplayKind | undefined): string {
  if (kind === "missed") return "Nothing missed";
  if (kind === "food") return "No food checks";
  return kind ? `No ${kind}` : "Nothing recorded";
}

type TimelineProps = {
  store: Store;
  date: string;
  /** Left out, every kind shows. */
  kind: ReplayKind | undefined;
  onKind: (kind: ReplayKind | undefined) => void;
};

export function Timeline({ store, date, kind, onKind }: TimelineProps) {
  const now = useNow();
  const { entries, cutShort, error } = useReplayDay(store, date, now);
  const [openHours, setOpenHours] = useState<string[]>([]);
  const matching = (wanted?: ReplayKind) =>
    entries && (wanted ? entriesOfKind(entries, wanted) : entries);
  const shown = matching(kind);
  const toggleHour = (id: string) => setOpenHours((ids) => xor(ids, [id]));
  return (
    <>
      <View className="border-b border-gray-200 px-4 pb-3">
        <ChipRow scrolls label="Kind">
          {[undefined, ...REPLAY_KINDS].map((each) => {
            const name = upperFirst(each ?? "all");
            const count = matching(each)?.length;
            return (
              <Chip
                key={name}
                label={count === undefined ? name : `${name} · ${grouped(count)}`}
                selected={each === kind}
                onPress={() => onKind(each)}
              />
            );
          })}
        </ChipRow>
      </View>
      {shown ? (
        <CardList
          // Another day or kind starts from its top.
          key={`${store.id} ${date} ${kind}`}
          data={foldBusyHours(shown, store, openHours)}
          getItemType={(row) => row.kind}
          renderItem={({ item }) => (
            <TimelineRow row={item} store={store} date={date} now={now} onToggle={toggleHour} />
          )}
          ListHeaderComponent={
            cutShort ? (
              <View className="pb-2">
                <Notice tone="warn" message={CUT_SHORT} />
              </View>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon={CalendarSearch}
              title={emptyTitle(kind)}
              message={
                kind ? "Choose All to see the rest of this day." : "Try another day or store."
              }
            />
          }
        />
      ) : (
        <Unavailable error={error} />
      )}
    </>
  );
}
