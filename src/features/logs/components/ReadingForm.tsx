import { useState } from "react";
import { View } from "react-native";
import type { Equipment } from "@/domain/equipment";
import { noteProblem } from "@/domain/fields";
import { afterKey } from "@/domain/keypad";
import type { Store } from "@/domain/store";
import {
  checkReading,
  degreesText,
  isImplausible,
  limitsText,
  parseReading,
} from "@/domain/temperature";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useTask } from "@/hooks/useTask";
import { warningBuzz } from "@/lib/haptics";
import { newRecordId } from "@/stores/ownRecords";
import { usePreferencesStore } from "@/stores/usePreferencesStore";
import { saveReading } from "@/stores/useTempLogsStore";
import { Button } from "@/ui/Button";
import { ask } from "@/ui/Dialog";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";
import { toast } from "@/ui/toast";
import { CorrectiveNote, NO_REMEDY, remedyText } from "./CorrectiveNote";
import { Keypad } from "./Keypad";
import { ReadingDisplay } from "./ReadingDisplay";

const ROOM_TEMPERATURE_C = 21;

type ReadingFormProps = { store: Store; equipment: Equipment };

export function ReadingForm({ store, equipment }: ReadingFormProps) {
  const unit = usePreferencesStore((preferences) => preferences.unit);
  const [id] = useState(newRecordId);
  const [typed, setTyped] = useState("");
  const [remedy, setRemedy] = useState(NO_REMEDY);
  const [tried, setTried] = useState(false);

  const value = parseReading(typed);
  const verdict = value === null ? null : checkReading(value, unit, equipment);
  const note = remedyText(remedy);
  const noteError = note === "" ? "Say what you did about it." : noteProblem(note);

  const leave = useLeaveGuard(typed !== "");
  const save = useTask(async () => {
    setTried(true);
    if (value === null || !verdict || (verdict.outOfRange && noteError)) return warningBuzz();
    const believed =
      !isImplausible(verdict.readingC, equipment) ||
      (await ask({
        title: `Is ${degreesText(value, unit)} right?`,
        message: `That is far from ${limitsText(equipment, unit)}. Check the number, the minus sign and the unit.`,
        confirmLabel: "Yes, save it",
        cancelLabel: "Change it",
      }));
    if (!believed) return;
    await saveReading({ id, store, equipment, value, unit, note });
    toast(verdict.outOfRange ? "Saved, and an action was raised" : "Saved");
    leave();
  }, "inline");

  return (
    <PushedScreen
      title={equipment.name}
      footer={
        <>
          <Notice message={save.error?.message} />
          <Button label="Save" busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <ReadingDisplay
        typed={typed}
        unit={unit}
        limits={equipment}
        verdict={verdict}
        error={tried && value === null ? "Enter the reading on the keypad." : null}
      />
      {verdict?.outOfRange && (
        <CorrectiveNote
          hot={equipment.minC > ROOM_TEMPERATURE_C}
          value={remedy}
          onChange={setRemedy}
          error={tried ? noteError : null}
        />
      )}
      <View className="grow justify-end">
        <Keypad onKey={(key) => setTyped((before) => afterKey(before, key))} />
      </View>
    </PushedScreen>
  );
}
