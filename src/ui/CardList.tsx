import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { View } from "react-native";

const GUTTER = { padding: 16 };
// Left on, a row added at the top would arrive out of sight.
const FOLLOW_TOP = { disabled: true };

function Gap() {
  return <View className="h-2" />;
}

const idOf = (item: { id: string }) => item.id;

type CardListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A long list of cards, with the screen's gutter. Its screen must not scroll by itself. */
export function CardList<Item extends { id: string }>(props: CardListProps<Item>) {
  return (
    <FlashList
      keyExtractor={idOf}
      contentContainerStyle={GUTTER}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_TOP}
      {...props}
    />
  );
}
