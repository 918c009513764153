import { router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "./IconButton";
import { ScreenFrame, type ScreenBodyProps } from "./ScreenFrame";
import { Text } from "./Text";

/** Back, or Home when the screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

type PushedScreenProps = ScreenBodyProps & { title: string; tools?: ReactNode };

export function PushedScreen({ title, tools, ...body }: PushedScreenProps) {
  const bar = (
    <View className="min-h-14 flex-row items-center gap-1 px-2">
      <IconButton onDark icon={ArrowLeft} label="Back" onPress={goBack} />
      <Text
        role="heading"
        numberOfLines={1}
        className="flex-1 text-center text-lg font-semibold text-white"
      >
        {title}
      </Text>
      <View className="min-w-12 flex-row">{tools}</View>
    </View>
  );
  return <ScreenFrame kind="pushed" bar={bar} {...body} />;
}
