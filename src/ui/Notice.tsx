import { View } from "react-native";
import { useAnnouncement } from "./announce";
import { Button } from "./Button";
import { Text } from "./Text";
import { TONES, type Tone } from "./theme";

type NoticeProps = {
  /** Nothing shows without one. */
  message: string | null | undefined;
  tone?: Tone;
  action?: { label: string; onPress: () => void; busy?: boolean };
};

export function Notice({ message, tone = "bad", action }: NoticeProps) {
  useAnnouncement(tone === "bad" ? message : null);
  if (!message) return null;
  return (
    <View
      role={tone === "bad" ? "alert" : "status"}
      className={`min-h-12 flex-row flex-wrap content-center items-center justify-end gap-x-3 rounded-xl px-4 ${TONES[tone].card}`}
    >
      <Text className={`shrink grow basis-40 py-3 text-sm ${TONES[tone].text}`}>{message}</Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}
