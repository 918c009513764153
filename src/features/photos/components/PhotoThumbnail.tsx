import { Image } from "expo-image";
import { Pressable, Text, View } from "react-native";
import type { PhotoStanding } from "@/domain/localPhoto";
import { TONES, type Tone } from "@/ui/theme";
import { previewUri, useFullImage } from "../hooks/useFullImage";
import type { ShownPhoto } from "../hooks/useOwnerPhotos";

export const BADGES: Record<PhotoStanding, { label: string; tone: Tone } | null> = {
  held: null,
  pending: { label: "Pending", tone: "warn" },
  uploaded: { label: "Uploaded", tone: "good" },
  failed: { label: "Failed", tone: "bad" },
  local: { label: "On device", tone: "info" },
  preview: { label: "Preview", tone: "neutral" },
};

const PICTURE = { height: 72, minWidth: 72 };

type PhotoThumbnailProps = { photo: ShownPhoto; name: string; onPress: () => void };

export function PhotoThumbnail({ photo, name, onPress }: PhotoThumbnailProps) {
  const preview = previewUri(photo.record);
  const file = useFullImage(photo.record, photo.local && !preview ? "device" : null);
  const badge = BADGES[photo.standing];
  return (
    <Pressable
      role="button"
      aria-label={badge ? `${name}, ${badge.label}` : name}
      onPress={onPress}
      className="overflow-hidden rounded-lg border border-gray-300 bg-gray-200 active:opacity-70"
    >
      <Image
        source={preview ?? file.uri}
        accessibilityLabel=""
        cachePolicy="none"
        style={PICTURE}
      />
      {badge && (
        <View className={`px-1 py-0.5 ${TONES[badge.tone].pill}`}>
          <Text className={`text-center text-xs font-semibold ${TONES[badge.tone].text}`}>
            {badge.label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
