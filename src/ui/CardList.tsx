import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { createContext, use, useRef, type RefObject } from "react";
import { View, type ViewProps } from "react-native";

const GUTTER = { padding: 16 };
// Left on, a row added at the top would arrive out of sight.
const FOLLOW_TOP = { disabled: true };

type RowLayouts = Pick<FlashListRef<unknown>, "getLayout">;
const EnclosingList = createContext<RefObject<RowLayouts | null>>({ current: null });

/** A row's size can arrive after the list has shrunk past that row, and FlashList then throws. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const list = use(EnclosingList);
  return (
    <View {...props} onLayout={(event) => list.current?.getLayout(index) && onLayout?.(event)} />
  );
}

function Gap() {
  return <View className="h-2" />;
}

const idOf = (item: { id: string }) => item.id;

type CardListProps<Item> = FlashListProps<Item> & { ref?: RefObject<FlashListRef<Item> | null> };

/** A long list of cards, with the screen's gutter. Its screen must not scroll by itself. */
export function CardList<Item extends { id: string }>({ ref, ...props }: CardListProps<Item>) {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const list = ref ?? ownRef;
  return (
    <EnclosingList value={list}>
      <FlashList
        ref={list}
        keyExtractor={idOf}
        contentContainerStyle={GUTTER}
        CellRendererComponent={Cell}
        ItemSeparatorComponent={Gap}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FOLLOW_TOP}
        {...props}
      />
    </EnclosingList>
  );
}
