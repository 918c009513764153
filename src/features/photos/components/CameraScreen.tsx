import { CameraView } from "expo-camera";
import { useRef, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { tick } from "@/lib/haptics";
import type { Picture } from "@/lib/photoLibrary";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { DarkScreen } from "./DarkScreen";

type CameraState = "starting" | "ready" | "taking" | "missed" | "broken";

const PROBLEMS: Partial<Record<CameraState, string>> = {
  missed: "The camera did not take that photo. Try again.",
  broken: "The camera could not start. Close other apps that use it, or choose from the library.",
};

type CameraScreenProps = {
  label: string;
  onTaken: (picture: Picture) => void;
  onClose: () => void;
};

export function CameraScreen({ label, onTaken, onClose }: CameraScreenProps) {
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<CameraState>("starting");
  const ready = state === "ready" || state === "missed";

  async function shoot() {
    tick();
    setState("taking");
    const picture = await camera.current?.takePictureAsync().catch(() => null);
    if (picture) onTaken({ uri: picture.uri });
    else setState("missed");
  }

  return (
    <DarkScreen
      title="Camera"
      onClose={onClose}
      footer={
        <>
          <Notice message={PROBLEMS[state]} />
          <Text numberOfLines={2} className="text-center text-base text-white">
            {label}
          </Text>
          <Pressable
            role="button"
            aria-label="Take photo"
            disabled={!ready}
            onPress={shoot}
            className={`self-center rounded-full border-4 border-white p-1 active:opacity-60 ${ready ? "" : "opacity-40"}`}
          >
            <View className="h-16 w-16 rounded-full bg-white" />
          </Pressable>
        </>
      }
    >
      <CameraView
        ref={camera}
        facing="back"
        flash="auto"
        responsiveOrientationWhenOrientationLocked
        style={StyleSheet.absoluteFill}
        // A browser reports ready even after the camera failed to start.
        onCameraReady={() => setState((before) => (before === "starting" ? "ready" : before))}
        onMountError={() => setState("broken")}
      />
    </DarkScreen>
  );
}
