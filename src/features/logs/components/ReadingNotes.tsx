import { readingText, type TempLog } from "@/domain/tempLog";
import { UnsentHint } from "@/features/sync/components/UnsentHint";
import { Hint } from "@/ui/Hint";
import { Text } from "@/ui/Text";

type ReadingNotesProps = { log: TempLog; replaced?: TempLog[] };

export function ReadingNotes({ log, replaced }: ReadingNotesProps) {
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
      <UnsentHint workId={log.id} />
    </>
  );
}
