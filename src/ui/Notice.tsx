import { Text, View } from "react-native";
import { useAnnouncement } from "./announce";
import { Button } from "./Button";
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
      className={`min-h-12 flex-row items-center gap-3 rounded-xl px-4 ${TONES[tone].card}`}
    >
      <Text className={`flex-1 py-3 text-sm ${TONES[tone].text}`}>{message}</Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}
