import { useRef, useState, type ReactNode } from "react";
import { View, type ScrollView } from "react-native";
import { errorMessage } from "@/domain/errors";
import { plausibleRange, reviewFoodEntry, type FoodPurpose } from "@/domain/food/foodEntry";
import { foodReadingText, type FoodReading } from "@/domain/food/foodLog";
import { afterKey, type Key } from "@/domain/keypad";
import type { Store } from "@/domain/store";
import { checkReading } from "@/domain/temperature";
import { KeypadFooter } from "@/features/logs/components/KeypadFooter";
import { KeypadLayout } from "@/features/logs/components/KeypadLayout";
import { QuickNoteField } from "@/features/logs/components/QuickNoteField";
import { NO_NOTE, noteText } from "@/features/logs/quickNotes";
import { ArchivedStoreScreen } from "@/features/shell/ArchivedStoreScreen";
import { useEverTrue } from "@/hooks/useEverTrue";
import { TEMPERATURE_LASTS, useKeptEntry } from "@/hooks/useKeptEntry";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useTask } from "@/hooks/useTask";
import { warningBuzz } from "@/lib/haptics";
import { stampFor } from "@/stores/ownRecords";
import { usePlanRefusal } from "@/stores/plan";
import { refreshNow, useNow } from "@/stores/useDeviceStore";
import { saveFoodReading } from "@/stores/useFoodLogsStore";
import { prefer, usePreferencesStore } from "@/stores/usePreferencesStore";
import { useMe } from "@/stores/useSessionStore";
import { DegreesDisplay } from "@/ui/DegreesDisplay";
import { ask } from "@/ui/Dialog";
import { PushedScreen } from "@/ui/PushedScreen";
import { toast } from "@/ui/toast";
import { notePrompt } from "../foodPrompts";
import { entryVerdict } from "../foodWording";
import { ElapsedField } from "./ElapsedField";
import { FoodNameField } from "./FoodNameField";

async function isMeant(reading: FoodReading, purpose: FoodPurpose): Promise<boolean> {
  const { enteredValue: value, enteredUnit: unit } = reading;
  if (value === null || !checkReading(value, unit, plausibleRange(purpose)).outOfRange) return true;
  return ask({
    title: `Is ${foodReadingText(reading)} right?`,
    message: "That is unusual for this food. Check the number and the unit.",
    confirmLabel: "Yes, save it",
    cancelLabel: "Change it",
  });
}

type FoodFormProps = {
  title: string;
  saveLabel: string;
  store: Store;
  purpose: FoodPurpose;
  /** Chooses the kind of a check that is restored after a crash. */
  onKind?: (kind: FoodReading["kind"]) => void;
  /** Above the fields. */
  children?: ReactNode;
};

export function FoodForm({ title, saveLabel, store, purpose, onKind, children }: FoodFormProps) {
  const now = useNow();
  const userId = useMe().id;
  const unit = usePreferencesStore((preferences) => preferences.unit);
  const refusal = usePlanRefusal("write");
  // Its id is chosen once, so that a double tap saves one record.
  const [opened] = useState(() => stampFor(store));
  const [food, setFood] = useState("");
  const [typed, setTyped] = useState("");
  const [ending, setEnding] = useState(false);
  const [elapsedMinutes, setElapsedMinutes] = useState<number | null>(null);
  const [note, setNote] = useState(NO_NOTE);
  const [tried, setTried] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const tops = useRef({ number: 0, note: 0 });

  const entry = { food, typed: ending ? null : typed, unit, elapsedMinutes, note: "" };
  const stamp = { ...opened, userId, deviceAt: Math.max(now, opened.deviceAt) };
  const prompt = notePrompt(reviewFoodEntry(purpose, entry, stamp));
  // A choice made under another question is out of sight, so it is not saved.
  const chosen = note.chosen.filter((choice) => prompt.choices.includes(choice));
  const noted = { ...entry, note: noteText({ ...note, chosen }) };
  const review = reviewFoodEntry(purpose, noted, stamp);
  const { kind, cooling, correctsId } = review.reading;
  const errors = tried ? review.problems : null;

  function press(key: Key) {
    setTyped((before) => afterKey(before, key));
    // On a small phone the fields above leave no room for the number.
    scroller.current?.scrollTo({ y: tops.current.number });
  }

  const filled = [food, typed, noted.note].some(Boolean);
  const begun = useEverTrue(filled);
  const leave = useLeaveGuard(filled);
  useKeptEntry({
    name: ["food", store.id, purpose.log?.id ?? title, correctsId].join("/"),
    workId: opened.id,
    lasts: TEMPERATURE_LASTS,
    entry: filled ? { kind, food, typed, unit, ending, elapsedMinutes, note } : null,
    restore(kept) {
      onKind?.(kept.kind);
      setFood(kept.food);
      setTyped(kept.typed);
      prefer({ unit: kept.unit });
      setEnding(kept.ending);
      setElapsedMinutes(kept.elapsedMinutes);
      setNote(kept.note);
    },
  });
  const save = useTask(async () => {
    setTried(true);
    // A deadline may have passed since the last tick of the clock.
    const final = reviewFoodEntry(purpose, noted, { ...stampFor(store, opened.id), userId });
    refreshNow();
    const { reading, problems } = final;
    if (!final.valid) {
      warningBuzz();
      if (problems.food ?? problems.typed) scroller.current?.scrollTo({ y: 0 });
      else if (problems.note) scroller.current?.scrollTo({ y: tops.current.note });
      else scroller.current?.scrollToEnd();
    } else if (await isMeant(reading, purpose)) {
      await saveFoodReading(reading);
      toast(`Saved: ${reading.food}${final.needsRemedy ? ". Action raised" : ""}`);
      leave();
    }
  }, "inline");

  if (store.archived && !begun) return <ArchivedStoreScreen title={title} store={store} />;
  return (
    <PushedScreen
      title={title}
      scrolls={false}
      footer={
        <KeypadFooter
          saveLabel={saveLabel}
          save={save}
          toggle={
            purpose.log?.cooling && correctsId === null
              ? {
                  label: ending ? "Take a reading" : "End batch",
                  onPress: () => setEnding(!ending),
                }
              : undefined
          }
        />
      }
    >
      <KeypadLayout
        onKey={ending ? null : press}
        failure={refusal ? errorMessage(refusal) : (errors?.log ?? save.error?.message)}
        scrollRef={scroller}
      >
        {children}
        {!purpose.log && (
          <FoodNameField
            storeId={store.id}
            kind={kind}
            value={food}
            onChange={setFood}
            error={errors?.food}
          />
        )}
        {!ending && (
          <View onLayout={({ nativeEvent }) => (tops.current.number = nativeEvent.layout.y)}>
            <DegreesDisplay
              {...entryVerdict(review, purpose.log, store.timezone)}
              typed={typed}
              unit={unit}
              onUnit={(next) => prefer({ unit: next })}
              error={errors?.typed}
            />
          </View>
        )}
        {review.begunEarlier && cooling && (
          <ElapsedField
            terms={cooling}
            unit={unit}
            correcting={correctsId !== null}
            value={elapsedMinutes}
            onChange={setElapsedMinutes}
            error={errors?.elapsed}
          />
        )}
        {review.reading.note !== null && (
          <QuickNoteField
            {...prompt}
            value={note}
            onChange={setNote}
            error={errors?.note}
            onLayout={({ nativeEvent }) => (tops.current.note = nativeEvent.layout.y)}
          />
        )}
      </KeypadLayout>
    </PushedScreen>
  );
}
