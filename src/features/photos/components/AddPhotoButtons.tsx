import { Camera as CameraAccess } from "expo-camera";
import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import Images from "lucide-react-native/icons/images";
import { useState } from "react";
import { ActivityIndicator, Linking, Platform, View } from "react-native";
import { useTask } from "@/hooks/useTask";
import type { Picture } from "@/lib/photoLibrary";
import { attachFromLibrary, attachPhotos, type PhotoRequest } from "@/stores/attachingPhotos";
import { requirePlan } from "@/stores/plan";
import { Button } from "@/ui/Button";
import { ask } from "@/ui/Dialog";
import { COLOURS } from "@/ui/theme";
import { CameraScreen } from "./CameraScreen";

async function offerSettings(openLibrary: () => Promise<void>) {
  const prompt = { title: "Camera access is off", icon: CameraOff, cancelLabel: "Not now" };
  if (Platform.OS === "web") {
    // A page cannot open the browser's settings, so it gives the steps.
    const message =
      "To take photos, open this site's settings from the icon beside the address, and allow Camera.";
    if (await ask({ ...prompt, message, confirmLabel: "Choose from library" })) await openLibrary();
  } else {
    const message =
      "To take photos, allow Camera for Linewalk in Settings. You can still choose from the library.";
    if (await ask({ ...prompt, message, confirmLabel: "Open settings" }))
      await Linking.openSettings();
  }
}

type AddPhotoButtonsProps = { request: PhotoRequest; busy: boolean };

export function AddPhotoButtons({ request, busy }: AddPhotoButtonsProps) {
  const [shooting, setShooting] = useState(false);
  const library = useTask(() => {
    requirePlan("write");
    return attachFromLibrary(request);
  });
  const camera = useTask(async () => {
    requirePlan("write");
    const { granted } = await CameraAccess.requestCameraPermissionsAsync();
    if (granted) setShooting(true);
    else await offerSettings(library.run);
  });
  const keep = useTask((picture: Picture) => {
    setShooting(false);
    return attachPhotos(request, async () => [picture]);
  });
  return (
    <View className="flex-row flex-wrap items-center gap-x-4">
      <Button label="Add photo" variant="link" icon={Camera} disabled={busy} onPress={camera.run} />
      <Button
        label="From library"
        variant="link"
        icon={Images}
        disabled={busy}
        onPress={library.run}
      />
      {busy && <ActivityIndicator aria-label="Adding photos" color={COLOURS.ink} />}
      {shooting && (
        <CameraScreen label={request.label} onTaken={keep.run} onClose={() => setShooting(false)} />
      )}
    </View>
  );
}
