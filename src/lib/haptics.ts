import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

// Gloves dull the touch, so the phone answers a tap with a tick. A phone without a motor stays still.
const buzz = (feedback: () => Promise<void>) => () => {
  if (Platform.OS !== "web") feedback().catch(() => {});
};

export const tick = buzz(selectionAsync);
export const warningBuzz = buzz(() => notificationAsync(NotificationFeedbackType.Warning));
