import { Children, type ReactNode } from "react";
import { View } from "react-native";

type ButtonGridProps = { children: ReactNode };

/** Buttons of equal weight: two to a row, or one where large text would break their words. */
export function ButtonGrid({ children }: ButtonGridProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        (button) => button && <View className="min-w-[48%] max-w-full grow">{button}</View>,
      )}
    </View>
  );
}
