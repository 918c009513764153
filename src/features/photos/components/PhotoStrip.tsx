import { useState } from "react";
import { View } from "react-native";
import { LIMITS } from "@/domain/limits";
import type { PhotoTarget } from "@/domain/localPhoto";
import { placeOf, useAttachingStore } from "@/stores/attachingPhotos";
import { FieldError } from "@/ui/FieldError";
import { Hint } from "@/ui/Hint";
import { LoadNotice } from "@/ui/LoadNotice";
import { useOwnerPhotos } from "../hooks/useOwnerPhotos";
import { AddPhotoButtons } from "./AddPhotoButtons";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { PhotoViewer } from "./PhotoViewer";

type PhotoStripProps = PhotoTarget & {
  /** Lets photos be added to a saved record, for good. A draft or a form (`hold`) always can. */
  canAdd?: boolean;
  /** Whether to say so when sent photos cannot be looked up. Most answers have none, so they do not. */
  expected?: boolean;
};

/** The photos of an answer, a reading or an action: thumbnails, the viewer, and ways to add more. */
export function PhotoStrip({ canAdd, expected, ...target }: PhotoStripProps) {
  const { photos, error } = useOwnerPhotos(target);
  const attaching = useAttachingStore((places) => places[placeOf(target)]);
  const [viewedId, setViewedId] = useState<string>();
  const viewed = photos.find(({ record }) => record.id === viewedId);
  const adds = canAdd || target.hold !== undefined;
  const unreachable =
    error !== null && photos.length === 0 && (expected ?? target.ownerType !== "answer");
  if (photos.length === 0 && !adds && !unreachable) return null;
  const sentIds = photos.filter(({ local }) => !local).map(({ record }) => record.id);
  return (
    <View className="gap-1">
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          {photos.map((photo, index) => (
            <PhotoThumbnail
              key={photo.record.id}
              photo={photo}
              name={`Photo ${index + 1} of ${photos.length}`}
              onPress={() => setViewedId(photo.record.id)}
            />
          ))}
        </View>
      )}
      {unreachable &&
        (error.code === "unexpected" ? (
          <LoadNotice error={error} />
        ) : (
          <Hint>Photos that were already sent need a connection to show.</Hint>
        ))}
      {adds &&
        (photos.length < LIMITS.photosPerOwner ? (
          <AddPhotoButtons request={{ ...target, sentIds }} busy={attaching?.busy ?? false} />
        ) : (
          !attaching?.problem && <Hint>{`Up to ${LIMITS.photosPerOwner} photos fit here.`}</Hint>
        ))}
      {adds && <FieldError message={attaching?.problem} />}
      {viewed && (
        <PhotoViewer
          photo={viewed}
          photos={photos}
          label={target.label}
          onShow={(photo) => setViewedId(photo?.record.id)}
        />
      )}
    </View>
  );
}
