import { compact } from "es-toolkit/array";
import { useState } from "react";
import type { Action, HistoryEntry } from "@/domain/action";
import { foldAction } from "@/domain/actionFold";
import { automaticName, EVENT_NAMES, isHandOver, whyNotApplied } from "@/domain/actionHistory";
import { counted } from "@/domain/wording";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNames } from "@/stores/chain";
import { Button } from "@/ui/Button";
import { Hint } from "@/ui/Hint";
import { ListCard } from "@/ui/ListCard";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { Unavailable } from "@/ui/Unavailable";

type EntryCardProps = { entry: HistoryEntry; refusal: string | null };

function EntryCard({ entry, refusal }: EntryCardProps) {
  const nameOf = useNames();
  const { momentText } = useStoreClock(entry.storeId);
  const { type, userId, terms, note } = entry;
  const lines = compact([
    isHandOver(entry) && "Its assignee no longer has access to this store.",
    type === "edited" && terms.title && `Title: ${terms.title}`,
    terms.assigneeId && `Assignee: ${nameOf(terms.assigneeId)}`,
    terms.dueAt && `Due: ${momentText(terms.dueAt)}`,
    refusal && `Not applied: ${refusal}.`,
  ]);
  return (
    <ListCard
      title={automaticName(entry) ?? `${EVENT_NAMES[type]} by ${nameOf(userId)}`}
      detail={momentText(entry.at)}
      tone={refusal ? "warn" : "neutral"}
    >
      {lines.map((line) => (
        <Hint key={line}>{line}</Hint>
      ))}
      {note !== null && <Text className="pt-1 text-base text-gray-900">{`“${note}”`}</Text>}
    </ListCard>
  );
}

type ActionHistoryProps = { action: Action };

/** Newest first. Entries that the action's document had no room for are read on demand. */
export function ActionHistory({ action }: ActionHistoryProps) {
  const [wantsAll, setWantsAll] = useState(false);
  const missing = action.eventCount - action.history.length;
  const all = useLiveRecords(
    wantsAll
      ? {
          collection: "actionEvents",
          orgId: action.orgId,
          storeIds: [action.storeId],
          where: [["actionId", "==", action.id]],
          limit: action.eventCount,
        }
      : null,
  );
  const { history } = (all.records && foldAction([...action.history, ...all.records])) ?? action;
  return (
    <Section title="History">
      {[...history].reverse().map((entry) => (
        <EntryCard key={entry.id} entry={entry} refusal={whyNotApplied(entry, history)} />
      ))}
      {missing > 0 && !wantsAll && (
        <Button
          variant="link"
          label={`Show ${counted(missing, "earlier entry", "earlier entries")}`}
          onPress={() => setWantsAll(true)}
        />
      )}
      {wantsAll && !all.records && <Unavailable error={all.error} />}
    </Section>
  );
}
