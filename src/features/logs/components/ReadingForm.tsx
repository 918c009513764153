import { router } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import { useRef, useState, type ReactNode } from "react";
import type { ScrollView } from "react-native";
import { errorMessage } from "@/domain/errors";
import { afterKey } from "@/domain/keypad";
import { reviewEntry, type ReadingFields, type ReadingSubject } from "@/domain/readingEntry";
import type { Store } from "@/domain/store";
import { degreesText, isImplausible, limitsText } from "@/domain/temperature";
import { PhotoStrip } from "@/features/photos/components/PhotoStrip";
import { useFormPhotos } from "@/features/photos/hooks/useFormPhotos";
import { ArchivedStoreScreen } from "@/features/shell/ArchivedStoreScreen";
import { useEverTrue } from "@/hooks/useEverTrue";
import { TEMPERATURE_LASTS, useKeptEntry } from "@/hooks/useKeptEntry";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useTask } from "@/hooks/useTask";
import { warningBuzz } from "@/lib/haptics";
import { newRecordId } from "@/stores/ownRecords";
import { usePlanRefusal } from "@/stores/plan";
import { prefer, usePreferencesStore } from "@/stores/usePreferencesStore";
import { ask } from "@/ui/Dialog";
import { IconButton } from "@/ui/IconButton";
import { PushedScreen } from "@/ui/PushedScreen";
import { NO_NOTE, noteText, reasonPrompt, remedyPrompt } from "../quickNotes";
import { TypedExposure } from "./ExposureClock";
import { KeypadFooter } from "./KeypadFooter";
import { KeypadLayout } from "./KeypadLayout";
import { QuickNoteField } from "./QuickNoteField";
import { ReadingDisplay } from "./ReadingDisplay";

async function isMeant(reading: ReadingFields): Promise<boolean> {
  const { enteredValue, enteredUnit, readingC } = reading;
  if (enteredValue === null || readingC === null || !isImplausible(readingC, reading)) return true;
  return ask({
    title: `Is ${degreesText(enteredValue, enteredUnit)} right?`,
    message: `That is far from ${limitsText(reading, enteredUnit)}. Check the number, the minus sign and the unit.`,
    confirmLabel: "Yes, save it",
    cancelLabel: "Change it",
  });
}

type ReadingFormProps = {
  store: Store;
  /** The day of the reading that is being corrected. */
  date?: string;
  subject: ReadingSubject;
  saveLabel: string;
  /** `leave` goes back without asking. */
  onSave: (id: string, fields: ReadingFields, leave: () => void) => Promise<void>;
  /** A line above the number. */
  children: ReactNode;
};

export function ReadingForm({
  store,
  date,
  subject,
  saveLabel,
  onSave,
  children,
}: ReadingFormProps) {
  const unit = usePreferencesStore((preferences) => preferences.unit);
  const refusal = usePlanRefusal("write");
  const [id] = useState(newRecordId);
  const [typed, setTyped] = useState("");
  const [inUse, setInUse] = useState(true);
  const [remedy, setRemedy] = useState(NO_NOTE);
  const [reason, setReason] = useState(NO_NOTE);
  const [tried, setTried] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const tops = useRef({ remedy: 0, reason: 0 });
  const name = `reading/${subject.correctsId ?? subject.equipmentId}`;
  const photos = useFormPhotos({
    storeId: store.id,
    workId: id,
    ownerId: id,
    label: subject.equipmentName,
    form: name,
    ownerType: "log",
  });

  const notes = { correctiveNote: noteText(remedy), reason: noteText(reason) };
  const { fields, problems, valid } = reviewEntry(subject, {
    typed: inUse ? typed : null,
    unit,
    ...notes,
  });
  const errors = tried ? problems : null;

  const entered = [typed, notes.correctiveNote, notes.reason].some(Boolean);
  const filled = entered || photos.count > 0;
  const begun = useEverTrue(filled);
  const leave = useLeaveGuard(filled);
  useKeptEntry({
    name,
    workId: id,
    lasts: TEMPERATURE_LASTS,
    entry: entered ? { typed, unit, inUse, remedy, reason } : null,
    restore(kept) {
      setTyped(kept.typed);
      prefer({ unit: kept.unit });
      setInUse(kept.inUse);
      setRemedy(kept.remedy);
      setReason(kept.reason);
    },
  });
  const save = useTask(async () => {
    setTried(true);
    if (valid) return (await isMeant(fields)) && onSave(id, fields, leave);
    warningBuzz();
    const noteTop = tops.current[problems.correctiveNote ? "remedy" : "reason"];
    scroller.current?.scrollTo({ y: problems.typed ? 0 : noteTop });
  }, "inline");

  if (store.archived && !begun)
    return <ArchivedStoreScreen title={subject.equipmentName} store={store} />;
  return (
    <PushedScreen
      title={subject.equipmentName}
      tools={
        <IconButton
          onDark
          icon={ChartLine}
          label="History"
          onPress={() => router.navigate(`/history/${subject.equipmentId}`)}
        />
      }
      scrolls={false}
      footer={
        <KeypadFooter
          saveLabel={saveLabel}
          save={save}
          toggle={{ label: inUse ? "Not in use" : "In use", onPress: () => setInUse(!inUse) }}
        />
      }
    >
      <KeypadLayout
        onKey={inUse ? (key) => setTyped((before) => afterKey(before, key)) : null}
        failure={refusal ? errorMessage(refusal) : save.error?.message}
        scrollRef={scroller}
      >
        {children}
        {inUse && (
          <ReadingDisplay typed={typed} reading={fields} error={errors?.typed}>
            {fields.outOfRange && <TypedExposure store={store} subject={subject} date={date} />}
          </ReadingDisplay>
        )}
        {fields.correctiveNote !== null && (
          <QuickNoteField
            {...remedyPrompt(subject)}
            value={remedy}
            onChange={setRemedy}
            error={errors?.correctiveNote}
            onLayout={({ nativeEvent }) => (tops.current.remedy = nativeEvent.layout.y)}
          />
        )}
        {fields.reason !== null && (
          <QuickNoteField
            {...reasonPrompt(subject)}
            value={reason}
            onChange={setReason}
            error={errors?.reason}
            onLayout={({ nativeEvent }) => (tops.current.reason = nativeEvent.layout.y)}
          />
        )}
        <PhotoStrip {...photos.strip} />
      </KeypadLayout>
    </PushedScreen>
  );
}
