import { correctionOf } from "@/domain/readingEntry";
import { readingText } from "@/domain/tempLog";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { useOnceFound } from "@/hooks/useOnceFound";
import { useStoreById } from "@/stores/chain";
import { saveCorrection } from "@/stores/useTempLogsStore";
import { Hint } from "@/ui/Hint";
import { toast } from "@/ui/toast";
import { ReadingForm } from "./components/ReadingForm";
import { useRouteReading } from "./hooks/useRouteReading";

export function CorrectionScreen() {
  const { error, ...found } = useRouteReading();
  const reading = useOnceFound(found.reading);
  const store = useOnceFound(useStoreById(reading?.storeId));
  if (!store || !reading) return <AwaitingScreen title="Correction" error={error} />;
  return (
    <ReadingForm
      store={store}
      date={reading.date}
      subject={correctionOf(reading)}
      saveLabel="Save correction"
      onSave={async (id, fields, leave) => {
        await saveCorrection(store, id, fields, reading);
        toast(fields.outOfRange ? "Corrected, and an action was raised" : "Corrected");
        leave();
      }}
    >
      <Hint>{`In place of “${readingText(reading)}”`}</Hint>
    </ReadingForm>
  );
}
