import { View } from "react-native";

const CARD_HEIGHT = 68;

type LoadingCardsProps = { cards?: number };

/** Holds the place of cards that are still loading. */
export function LoadingCards({ cards = 1 }: LoadingCardsProps) {
  if (cards === 0) return null;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="rounded-xl bg-gray-100"
      style={{ height: cards * CARD_HEIGHT }}
    />
  );
}
