import RotateCw from "lucide-react-native/icons/rotate-cw";
import { ActivityIndicator, View } from "react-native";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { COLOURS } from "@/ui/theme";
import type { FollowedNote } from "../hooks/useNote";
import { NoteText } from "./NoteText";

export function Generating() {
  return (
    <View role="status" className="min-h-14 flex-row items-center gap-3 rounded-xl bg-blue-50 px-4">
      <ActivityIndicator aria-hidden color={COLOURS.accent} />
      <Text className="text-base text-gray-700">Generating…</Text>
    </View>
  );
}

type SummaryProps = { followed: FollowedNote; className?: string };

/** A summary's text, or why it is not there yet. */
export function Summary({ followed: { note, stage, retry }, className }: SummaryProps) {
  if (stage === "offline") {
    const action = { label: "Try again", onPress: retry };
    return <Notice tone="neutral" message="Needs connection" action={action} />;
  }
  if (stage === "failed")
    return (
      <Button
        variant="secondary"
        icon={RotateCw}
        label="Summary unavailable — retry"
        onPress={retry}
      />
    );
  if (stage === "pending" || !note) return <Generating />;
  return (
    <View className={className}>
      <NoteText body={note.body} />
    </View>
  );
}
