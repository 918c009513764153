import { Image } from "expo-image";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Trash from "lucide-react-native/icons/trash";
import { ScrollView, StyleSheet, View } from "react-native";
import type { PhotoStanding } from "@/domain/localPhoto";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useTask } from "@/hooks/useTask";
import { removeHeldPhoto } from "@/stores/attachingPhotos";
import { useNames } from "@/stores/chain";
import { retryUnsent } from "@/stores/unsentWork";
import { ask } from "@/ui/Dialog";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { Pill } from "@/ui/Pill";
import { Text } from "@/ui/Text";
import { previewUri, useFullImage } from "../hooks/useFullImage";
import type { ShownPhoto } from "../hooks/useOwnerPhotos";
import { DarkScreen } from "./DarkScreen";
import { BADGES } from "./PhotoThumbnail";

const STAYS_HERE =
  "No photo storage is set up, so the full-size photo stays on this device. Other people see a preview.";
const NOT_UPLOADED =
  "This is a preview. The full-size photo has not been uploaded from the device that took it.";
const WHY_A_PREVIEW: Partial<Record<PhotoStanding, string>> = {
  pending: NOT_UPLOADED,
  failed: NOT_UPLOADED,
  preview: "This is a preview. Full-size photos stay on the device that took them.",
};

type PhotoViewerProps = {
  photo: ShownPhoto;
  photos: ShownPhoto[];
  label: string;
  /** With no photo, closes the viewer. */
  onShow: (photo?: ShownPhoto) => void;
};

export function PhotoViewer({ photo, photos, label, onShow }: PhotoViewerProps) {
  const { record, local, standing, problem } = photo;
  const index = photos.indexOf(photo);
  const [previous, next] = [photos[index - 1], photos[index + 1]];
  const nameOf = useNames();
  const { momentText } = useStoreClock(record.storeId);
  const full = useFullImage(record, local ? "device" : "store");
  const preview = previewUri(record);
  const whyAPreview = local ? undefined : WHY_A_PREVIEW[standing];
  const badge = BADGES[standing];

  const retry = useTask(() => retryUnsent([record.id]), "inline");
  const remove = useTask(async () => {
    const sure = await ask({
      title: "Remove this photo?",
      message: "It has not been sent. Removing it cannot be undone.",
      confirmLabel: "Remove",
      destructive: true,
      icon: Trash,
    });
    if (sure && local) await removeHeldPhoto(local);
  }, "inline");

  const footer = (
    <>
      <Notice message={(remove.error ?? retry.error)?.message} />
      <Notice message={problem} action={{ label: "Retry", onPress: retry.run, busy: retry.busy }} />
      <Notice tone="info" message={standing === "local" ? STAYS_HERE : whyAPreview} />
      {full.uri === null && !whyAPreview && (
        <Notice
          tone="warn"
          message={`${preview ? "This is a preview. " : ""}The full-size photo could not be loaded.`}
          action={{ label: "Try again", onPress: full.retry }}
        />
      )}
      <View className="flex-row items-center gap-2">
        <IconButton
          onDark
          icon={ChevronLeft}
          label="Previous photo"
          disabled={!previous}
          onPress={() => onShow(previous)}
        />
        <View className="flex-1 items-center gap-1">
          <Text numberOfLines={2} className="text-center text-base font-semibold text-white">
            {label}
          </Text>
          <Text className="text-center text-sm text-gray-300">
            {`${momentText(record.takenAt)} · ${nameOf(record.userId)}`}
          </Text>
          {badge && <Pill {...badge} />}
        </View>
        <IconButton
          onDark
          icon={ChevronRight}
          label="Next photo"
          disabled={!next}
          onPress={() => onShow(next)}
        />
      </View>
    </>
  );

  return (
    <DarkScreen
      title={`Photo ${index + 1} of ${photos.length}`}
      onClose={() => onShow()}
      tool={
        standing === "held" && (
          <IconButton onDark icon={Trash} label="Remove photo" onPress={remove.run} />
        )
      }
      footer={footer}
    >
      <ScrollView key={record.id} maximumZoomScale={4} contentContainerClassName="grow">
        <Image
          source={full.uri ?? preview}
          placeholder={preview}
          contentFit="contain"
          placeholderContentFit="contain"
          cachePolicy="none"
          accessible
          accessibilityLabel={`Photo of ${label}`}
          style={StyleSheet.absoluteFill}
          onError={full.fail}
        />
      </ScrollView>
    </DarkScreen>
  );
}
