import { useRecyclingState } from "@shopify/flash-list";
import MessageSquarePlus from "lucide-react-native/icons/message-square-plus";
import { View } from "react-native";
import type { LastFail } from "@/domain/lastFail";
import { RESULTS } from "@/domain/scoring";
import type { Question } from "@/domain/template";
import { useDraftsStore } from "@/stores/useDraftsStore";
import { useAnswerHasPhoto } from "@/stores/usePhotosStore";
import { FieldError } from "@/ui/FieldError";
import { Hint } from "@/ui/Hint";
import { IconButton } from "@/ui/IconButton";
import { Pill } from "@/ui/Pill";
import { Text } from "@/ui/Text";
import { AnswerButton } from "./AnswerButton";
import { ItemEvidence } from "./ItemEvidence";

type ItemRowProps = {
  draftId: string;
  item: Question;
  lastFail?: LastFail;
  /** Submit sent the person here, so the row says what it lacks. */
  pointedAt: boolean;
};

export function ItemRow({ draftId, item, lastFail, pointedAt }: ItemRowProps) {
  // None of these changes on a plain Pass, so that tap renders only its button and the score.
  const failed = useDraftsStore(
    ({ drafts }) => drafts[draftId]?.answers[item.id]?.result === "fail",
  );
  const noted = useDraftsStore(
    ({ drafts }) => drafts[draftId]?.answers[item.id]?.note !== undefined,
  );
  const unanswered = useDraftsStore(
    ({ drafts }) => pointedAt && !drafts[draftId]?.answers[item.id]?.result,
  );
  const pictured = useAnswerHasPhoto(draftId, item.id);
  const [opened, setOpened] = useRecyclingState(false, [item.id]);
  const showsEvidence = failed || noted || pictured || opened;
  const weight = item.critical ? (
    <Pill label="Critical" tone="bad" />
  ) : (
    !item.required && <Pill label="Optional" />
  );
  // Unless rows are clipped, the first tap after a scroll has a browser paint far more of a long list.
  return (
    <View
      role="group"
      aria-label={item.text}
      className={`gap-2 rounded-xl p-3 web:overflow-hidden ${failed ? "bg-red-50" : "bg-gray-100"}`}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text
            className={`shrink grow text-base font-semibold text-gray-900 ${lastFail ? "basis-full" : "basis-40"}`}
          >
            {item.text}
          </Text>
          {weight}
          {lastFail && <Pill label={lastFail.label} tone="warn" />}
        </View>
        {!showsEvidence && (
          <View className="-m-2">
            <IconButton
              icon={MessageSquarePlus}
              label="Add a note or a photo"
              onPress={() => setOpened(true)}
            />
          </View>
        )}
      </View>
      {lastFail && <Hint>{lastFail.lines.join("\n")}</Hint>}
      <View role="radiogroup" aria-label="Answer" className="flex-row gap-2">
        {RESULTS.map((result) => (
          <AnswerButton key={result} draftId={draftId} itemId={item.id} result={result} />
        ))}
      </View>
      <FieldError message={unanswered ? "This item needs an answer." : null} />
      {showsEvidence && (
        <ItemEvidence key={item.id} draftId={draftId} item={item} pointedAt={pointedAt} />
      )}
    </View>
  );
}
