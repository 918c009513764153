import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { CardList } from "./CardList";
import { CheckRow } from "./CheckRow";
import { Hint } from "./Hint";
import { hasEveryWord, SearchField } from "./SearchField";
import { Sheet } from "./Sheet";

const SEARCH_FROM = 6;

export interface Choice {
  id: string;
  label: string;
  detail?: string;
}

type PickerSheetProps = {
  title: string;
  choices: readonly Choice[];
  selectedIds: readonly string[];
  onPick: (id: string) => void;
  onClose: () => void;
  /** Stays open, so that several can be ticked. */
  multiple?: boolean;
  /** Short lists have no search unless this asks for one. */
  searchable?: boolean;
  footer?: ReactNode;
};

export function PickerSheet({
  title,
  choices,
  selectedIds,
  onPick,
  onClose,
  multiple,
  searchable,
  footer,
}: PickerSheetProps) {
  const [search, setSearch] = useState("");
  const long = choices.length >= SEARCH_FROM;
  const shown = choices.filter(({ label, detail = "" }) =>
    hasEveryWord(`${label} ${detail}`, search),
  );
  const row = ({ id, label, detail }: Choice) => (
    <CheckRow
      role={multiple ? "checkbox" : "radio"}
      label={label}
      detail={detail}
      checked={selectedIds.includes(id)}
      onPress={() => {
        if (!multiple) onClose();
        onPick(id);
      }}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} tall={long}>
      <View className="gap-3 px-4">
        {(long || searchable) && <SearchField label="Search" value={search} onChange={setSearch} />}
        {shown.length === 0 && (
          <Hint>{search ? "Nothing matches that search." : "There is nothing to choose yet."}</Hint>
        )}
      </View>
      {long ? (
        <CardList data={shown} extraData={selectedIds} renderItem={({ item }) => row(item)} />
      ) : (
        <ScrollView contentContainerClassName="gap-2 p-4" keyboardShouldPersistTaps="handled">
          {shown.map((choice) => (
            <View key={choice.id}>{row(choice)}</View>
          ))}
        </ScrollView>
      )}
      {footer && <View className="border-t border-gray-200 p-4">{footer}</View>}
    </Sheet>
  );
}
