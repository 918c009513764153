import { Text } from "react-native";
import { readingText, type TempLog } from "@/domain/tempLog";
import { useSyncState } from "@/stores/ownRecords";
import { Hint } from "@/ui/Hint";

const UNSENT_WORDS = { waiting: "Not sent yet", failed: "Could not be sent", sent: null };

type ReadingNotesProps = { log: TempLog; replaced?: TempLog[] };

export function ReadingNotes({ log, replaced }: ReadingNotesProps) {
  const unsent = UNSENT_WORDS[useSyncState(log.id)];
  return (
    <>
      {replaced?.map((earlier) => (
        <Hint key={earlier.id}>
          Was <Text className="line-through">{readingText(earlier)}</Text>
        </Hint>
      ))}
      {log.reason !== null && (
        <Hint>{log.correctsId ? `Corrected: ${log.reason}` : log.reason}</Hint>
      )}
      {log.correctiveNote !== null && <Hint>{log.correctiveNote}</Hint>}
      {unsent && <Hint>{unsent}</Hint>}
    </>
  );
}
