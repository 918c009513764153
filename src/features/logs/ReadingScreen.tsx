import { router } from "expo-router";
import { useState } from "react";
import type { Equipment } from "@/domain/equipment";
import type { ReadingFields } from "@/domain/readingEntry";
import { awaitedCheck, leftToRead, nextInRound } from "@/domain/rounds";
import type { Store } from "@/domain/store";
import { readingText, type TempLog } from "@/domain/tempLog";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { useOnceFound } from "@/hooks/useOnceFound";
import { useActiveEquipment, useStoreById } from "@/stores/chain";
import { useDueLogs } from "@/stores/dueLogs";
import { useNow } from "@/stores/useDeviceStore";
import { saveReading } from "@/stores/useTempLogsStore";
import { useAnnouncement } from "@/ui/announce";
import { Text } from "@/ui/Text";
import { TONES } from "@/ui/theme";
import { toast } from "@/ui/toast";
import { ReadingForm } from "./components/ReadingForm";
import { useRechecks } from "./hooks/useRechecks";
import { useRouteEquipment } from "./hooks/useRouteEquipment";

const savedText = (log: TempLog) =>
  `Saved: ${log.equipmentName}, ${readingText(log)}${log.outOfRange ? ". Action raised" : ""}`;

type RoundStepProps = { store: Store; equipment: Equipment };

function RoundStep({ store, equipment }: RoundStepProps) {
  const now = useNow();
  const days = useDueLogs(store);
  const left = leftToRead(days, store, useActiveEquipment(store.id), now);
  const rechecks = useRechecks(store.id, days);
  const next = nextInRound(left, equipment);
  const [justSaved, setJustSaved] = useState<string | null>(null);
  useAnnouncement(justSaved);

  async function save(id: string, fields: ReadingFields, leave: () => void) {
    const log = await saveReading(store, id, fields, days);
    if (next) {
      setJustSaved(savedText(log));
      router.setParams({ equipmentId: next.id });
    } else {
      toast(savedText(log));
      leave();
    }
  }

  const { id: equipmentId, name: equipmentName, minC, maxC } = equipment;
  const check = awaitedCheck(days, equipmentId, now);
  const recheck = rechecks.find((each) => each.equipment.id === equipmentId);
  const unscheduled = recheck
    ? `Recheck: it last read ${readingText(recheck.flag)}.`
    : "Extra reading: no check is waiting.";
  const purpose = left.includes(equipment)
    ? `${check?.time ?? "First"} round · ${left.length} left`
    : unscheduled;
  return (
    <ReadingForm
      key={equipmentId}
      store={store}
      subject={{ equipmentId, equipmentName, minC, maxC, correctsId: null }}
      saveLabel={next ? "Save and next" : "Save"}
      onSave={save}
    >
      <Text
        role="status"
        className={`text-sm ${justSaved ? `font-semibold ${TONES.good.text}` : "text-gray-600"}`}
      >
        {justSaved ? `${justSaved} · ${left.length} left` : purpose}
      </Text>
    </ReadingForm>
  );
}

export function ReadingScreen() {
  const { error, ...found } = useRouteEquipment();
  const equipment = useOnceFound(found.equipment);
  const store = useOnceFound(useStoreById(equipment?.storeId));
  if (!store || !equipment) return <AwaitingScreen title="Temperature" error={error} />;
  return <RoundStep store={store} equipment={equipment} />;
}
