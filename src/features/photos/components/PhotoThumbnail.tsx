import type { PhotoStanding } from "@/domain/localPhoto";
import { TONES, type Tone } from "@/ui/theme";
import { previewUri, useFullImage } from "../hooks/useFullImage";
import type { ShownPhoto } from "../hooks/useOwnerPhotos";
import { PhotoTile } from "./PhotoTile";

export const BADGES: Record<PhotoStanding, { label: string; tone: Tone } | null> = {
  held: null,
  pending: { label: "Pending", tone: "warn" },
  uploaded: { label: "Uploaded", tone: "good" },
  failed: { label: "Failed", tone: "bad" },
  local: { label: "On device", tone: "info" },
  preview: { label: "Preview", tone: "neutral" },
};

type PhotoThumbnailProps = { photo: ShownPhoto; name: string; onPress: () => void };

export function PhotoThumbnail({ photo, name, onPress }: PhotoThumbnailProps) {
  const preview = previewUri(photo.record);
  const file = useFullImage(photo.record, photo.local && !preview ? "device" : null);
  const badge = BADGES[photo.standing];
  return (
    <PhotoTile
      name={badge ? `${name}, ${badge.label}` : name}
      uri={preview ?? file.uri}
      badge={badge && { label: badge.label, ...TONES[badge.tone] }}
      onPress={onPress}
    />
  );
}
