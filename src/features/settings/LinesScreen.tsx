import { useLocalSearchParams } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useFieldArray } from "react-hook-form";
import { View } from "react-native";
import { editChecklistLines, linesSchema, TOO_MANY_LINES } from "@/domain/chainSettings";
import { CHECKLIST_DEADLINES, CHECKLIST_NAMES, type ChecklistTemplate } from "@/domain/checklist";
import { LIMITS } from "@/domain/limits";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { NOT_FOUND } from "@/hooks/useLiveRecords";
import { randomId } from "@/lib/ids";
import { callServer } from "@/services/callServer";
import { useChecklistTemplatesStore } from "@/stores/chainMirrors";
import { Button } from "@/ui/Button";
import { ask } from "@/ui/Dialog";
import { FormField } from "@/ui/FormField";
import { Hint } from "@/ui/Hint";
import { IconButton } from "@/ui/IconButton";
import { PushedScreen } from "@/ui/PushedScreen";
import { Text } from "@/ui/Text";
import { SENTENCE_INPUT } from "@/ui/TextField";
import { adminOnly } from "./adminOnly";
import { MoveButtons } from "./components/MoveButtons";
import { SaveFooter } from "./components/SaveFooter";
import { useEditForm } from "./hooks/useEditForm";

function LinesForm({ checklist: { kind, lines } }: { checklist: ChecklistTemplate }) {
  const title = `${CHECKLIST_NAMES[kind]} checklist`;
  const { control, saving } = useEditForm(
    linesSchema,
    { lines },
    (edit) => callServer(editChecklistLines, { kind, ...edit }),
    `${title} saved`,
  );
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: "lines",
    keyName: "key",
  });

  async function confirmRemoval(index: number) {
    const sure = await ask({
      title: `Remove line ${index + 1}?`,
      message: "It goes when you save. Past checklists keep it.",
      confirmLabel: "Remove",
      destructive: true,
      icon: Trash,
    });
    if (sure) remove(index);
  }
  return (
    <PushedScreen title={title} footer={<SaveFooter label="Save checklist" saving={saving} />}>
      <Hint>
        Due by {CHECKLIST_DEADLINES[kind]} in every store. A checklist that has been begun keeps its
        lines.
      </Hint>
      <View className="gap-2">
        {fields.map(({ key }, index) => {
          const name = `Line ${index + 1}`;
          return (
            <View key={key} className="rounded-xl bg-gray-100 px-3 pb-3">
              <View className="-mr-2 flex-row items-center">
                <Text className="flex-1 text-sm font-medium text-gray-600">{name}</Text>
                <MoveButtons name={name} index={index} count={fields.length} onMove={move} />
                <IconButton
                  icon={Trash}
                  label={`Remove: ${name}`}
                  disabled={fields.length === 1}
                  onPress={() => confirmRemoval(index)}
                />
              </View>
              <FormField
                control={control}
                name={`lines.${index}.text`}
                label={name}
                hideLabel
                {...SENTENCE_INPUT}
              />
            </View>
          );
        })}
      </View>
      {fields.length < LIMITS.checklistLines ? (
        <Button
          variant="secondary"
          icon={Plus}
          label="Add a line"
          onPress={() => append({ id: randomId(), text: "" })}
        />
      ) : (
        <Hint>{TOO_MANY_LINES}</Hint>
      )}
    </PushedScreen>
  );
}

export const LinesScreen = adminOnly(function LinesLoader() {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  const { records, live } = useChecklistTemplatesStore();
  const checklist = records.find((each) => each.kind === kind);
  if (!checklist) return <AwaitingScreen title="Checklist" error={live ? NOT_FOUND : null} />;
  return <LinesForm key={kind} checklist={checklist} />;
});
