import { ActivityIndicator, View } from "react-native";
import type { Asking } from "@/domain/chat/chatCall";
import type { CoachNote } from "@/domain/coachNote";
import { NoteText } from "@/features/coach/components/NoteText";
import { WRITING_PATIENCE } from "@/features/coach/hooks/useNote";
import { useTask } from "@/hooks/useTask";
import { useWaitingError } from "@/hooks/useWaitingError";
import { sendQuestion } from "@/stores/askingCoach";
import { Hint } from "@/ui/Hint";
import { LoadNotice } from "@/ui/LoadNotice";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { COLOURS } from "@/ui/theme";

type ExchangeProps = {
  asking: Asking;
  /** Left out until the server has the question. */
  note?: CoachNote;
};

function Answer({ asking, note }: ExchangeProps) {
  const { run: retry, busy } = useTask(() => sendQuestion(asking));
  const overdue = useWaitingError(!note || note.status === "pending", WRITING_PATIENCE);
  if (overdue) return <LoadNotice error={overdue} />;
  if (note?.status === "failed")
    return (
      <Notice message="Answer unavailable" action={{ label: "Retry", onPress: retry, busy }} />
    );
  if (note?.status !== "ready") {
    return (
      <View className="min-h-12 flex-row items-center gap-3">
        <ActivityIndicator aria-hidden color={COLOURS.muted} />
        <Hint>Reading the records…</Hint>
      </View>
    );
  }
  const strange = note.strangeWords?.map((word) => `“${word}”`).join(", ");
  return (
    <View className="gap-1 rounded-xl bg-gray-100 px-4 py-3">
      <NoteText body={note.body} />
      {strange ? <Hint>Not understood: {strange}.</Hint> : null}
    </View>
  );
}

/** A question and its answer. */
export function Exchange({ asking, note }: ExchangeProps) {
  return (
    <View role="group" aria-label={asking.question} className="gap-2">
      <View className="max-w-[85%] self-end rounded-xl bg-gray-800 px-4 py-3">
        <Text className="text-base text-white">{asking.question}</Text>
      </View>
      <View aria-live="polite">
        <Answer asking={asking} note={note} />
      </View>
    </View>
  );
}
