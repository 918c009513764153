import { Image } from "expo-image";
import { Pressable, View } from "react-native";
import { Text } from "@/ui/Text";
import type { PhotoTileProps } from "./PhotoTile.types";

const PICTURE = { height: 72, minWidth: 72 };

export function PhotoTile({ name, uri, badge, onPress }: PhotoTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={name}
      onPress={onPress}
      className="overflow-hidden rounded-lg border border-gray-300 bg-gray-200 active:opacity-70"
    >
      <Image source={uri} accessibilityLabel="" cachePolicy="none" style={PICTURE} />
      {badge && (
        <View className={`px-1 py-0.5 ${badge.pill}`}>
          <Text className={`text-center text-xs font-semibold ${badge.text}`}>{badge.label}</Text>
        </View>
      )}
    </Pressable>
  );
}
