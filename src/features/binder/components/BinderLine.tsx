import { compact } from "es-toolkit/array";
import { View } from "react-native";
import type { Binder } from "@/domain/binder/binder";
import { correctionText, entryTime, followUpLines } from "@/domain/binder/binderText";
import type { BinderEntry } from "@/domain/binder/entry";
import { useNames } from "@/stores/chain";
import { Hint } from "@/ui/Hint";
import { Pill } from "@/ui/Pill";
import { Text } from "@/ui/Text";
import { TONES } from "@/ui/theme";

type BinderLineProps = { binder: Binder; entry: BinderEntry };

/** Opens nothing, so that the phone can be handed to an inspector. */
export function BinderLine({ binder, entry }: BinderLineProps) {
  const nameOf = useNames();
  const { title, value, limit, userId, verdict } = entry;
  const facts = [entryTime(binder, entry), limit && `Limit ${limit}`, userId && nameOf(userId)];
  const followUp = followUpLines(binder, entry, nameOf);
  const look =
    entry.kind === "gap"
      ? `border-dashed ${TONES.bad.border}`
      : `border-transparent ${TONES[verdict.tone === "bad" ? "bad" : "neutral"].card}`;
  return (
    <View role="article" className={`rounded-xl border px-4 py-2 ${look}`}>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text className="shrink grow basis-40 text-base font-semibold text-gray-900">
          {compact([title, value]).join(" · ")}
        </Text>
        <Pill {...verdict} />
      </View>
      <Hint>{compact(facts).join(" · ")}</Hint>
      {entry.corrections.map((correction, index) => (
        <Hint key={index}>
          Was <Text className="line-through">{correction.was}</Text>
          {`, ${correctionText(binder, correction, nameOf)}`}
        </Hint>
      ))}
      {entry.notes.map((note, index) => (
        <Text key={index} className="pt-1 text-sm text-gray-900">
          {note}
        </Text>
      ))}
      {followUp.length > 0 && (
        <View className="my-2 gap-1 rounded-lg bg-white px-3 py-2">
          {followUp.map((line, index) => (
            <Text key={index} className="text-sm text-gray-900">
              {line}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}
