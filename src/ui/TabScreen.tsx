import type { ReactNode } from "react";
import { View } from "react-native";
import { ScreenFrame, type ScreenBodyProps } from "./ScreenFrame";
import { Text } from "./Text";

type TabScreenProps = ScreenBodyProps & {
  /** The small line above the title. */
  context: string;
  /** Words, or a control that stands in their place. */
  title: ReactNode;
  tools?: ReactNode;
};

export function TabScreen({ context, title, tools, ...body }: TabScreenProps) {
  const bar = (
    <View className="flex-row items-center gap-1 pl-4 pr-2 pt-4">
      <View className="flex-1">
        <Text numberOfLines={1} className="text-sm text-gray-600">
          {context}
        </Text>
        {typeof title === "string" ? (
          <Text role="heading" numberOfLines={2} className="text-2xl font-bold text-gray-900">
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {tools}
    </View>
  );
  return <ScreenFrame kind="tab" bar={bar} {...body} />;
}
