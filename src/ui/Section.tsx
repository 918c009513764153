import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "./Button";
import { Text } from "./Text";

type SectionProps = {
  title: string;
  link?: { label: string; onPress: () => void };
  children: ReactNode;
};

export function Section({ title, link, children }: SectionProps) {
  return (
    <View role="group" aria-label={title} className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <Text role="heading" aria-level={2} className="shrink text-lg font-semibold text-gray-900">
          {title}
        </Text>
        {link && <Button variant="link" className="-my-2" {...link} />}
      </View>
      {children}
    </View>
  );
}
