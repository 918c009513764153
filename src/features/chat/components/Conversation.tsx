import MessageCircle from "lucide-react-native/icons/message-circle";
import { useRef } from "react";
import { ScrollView, View } from "react-native";
import {
  QUESTION_LENGTH,
  QUESTIONS_AN_HOUR,
  STARTER_PROMPTS,
  type Asking,
} from "@/domain/chat/chatCall";
import type { CoachNote } from "@/domain/coachNote";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Exchange } from "./Exchange";
import { Prompts } from "./Prompts";

type ConversationProps = {
  /** Newest first. */
  notes: CoachNote[];
  /** A question on its way to the server. */
  sending: Asking | null;
  onAsk: (question: string) => void;
  onShowEarlier?: () => void;
};

export function Conversation({ notes, sending, onAsk, onShowEarlier }: ConversationProps) {
  const scroller = useRef<ScrollView>(null);
  const earlierHeight = useRef(0);
  const exchanges: { asking: Asking; note?: CoachNote }[] = notes.flatMap((note) =>
    note.asking ? { asking: note.asking, note } : [],
  );
  const isUnsent =
    sending && !exchanges.some(({ asking }) => asking.requestId === sending.requestId);
  const [latest, ...earlier]: typeof exchanges = isUnsent
    ? [{ asking: sending }, ...exchanges]
    : exchanges;
  // A long answer is read from its question down, so the view rests there and not at the very end.
  const leftAt = useRef<string | null>(null);
  function showLatest() {
    if (leftAt.current !== latest?.asking.requestId)
      scroller.current?.scrollTo({ y: earlierHeight.current, animated: false });
  }
  function showEarlier() {
    leftAt.current = latest?.asking.requestId ?? null;
    onShowEarlier?.();
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-4 px-4 pb-4"
      onContentSizeChange={showLatest}
    >
      <View
        className={earlier.length > 0 ? "gap-4 pt-4" : ""}
        onLayout={({ nativeEvent }) => {
          earlierHeight.current = nativeEvent.layout.height;
          showLatest();
        }}
      >
        {onShowEarlier && (
          <Button variant="link" label="Show earlier questions" onPress={showEarlier} />
        )}
        {[...earlier].reverse().map((exchange) => (
          <Exchange key={exchange.asking.requestId} {...exchange} />
        ))}
      </View>
      {latest ? (
        <Exchange key={latest.asking.requestId} {...latest} />
      ) : (
        <EmptyState
          icon={MessageCircle}
          title="Ask about your stores"
          message={`Every figure links to its records, and only you see this chat. Ask up to ${QUESTIONS_AN_HOUR} questions an hour, of ${QUESTION_LENGTH} characters each.`}
        />
      )}
      <Prompts prompts={latest ? (latest.note?.prompts ?? []) : STARTER_PROMPTS} onAsk={onAsk} />
    </ScrollView>
  );
}
