import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect, useId } from "react";
import { Modal, ScrollView, View } from "react-native";
import { create } from "zustand";
import { Button } from "./Button";
import { Text } from "./Text";
import { TONES } from "./theme";

interface Prompt {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null for a dialog that only informs. */
  cancelLabel?: string | null;
  destructive?: boolean;
  icon?: LucideIcon;
}

const usePrompt = create<{ prompt: Prompt | null; answer: ((yes: boolean) => void) | null }>(
  () => ({
    prompt: null,
    answer: null,
  }),
);

function reply(yes: boolean) {
  const { answer } = usePrompt.getState();
  usePrompt.setState({ answer: null });
  answer?.(yes);
}

export const dismissDialog = () => reply(false);

/** Resolves true if the person confirms. */
export function ask(prompt: Prompt): Promise<boolean> {
  dismissDialog();
  return new Promise((answer) => usePrompt.setState({ prompt, answer }));
}

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

function useIsTopHost(): boolean {
  const id = useId();
  useEffect(() => addHost(id), [id]);
  return useHosts(({ ids }) => ids.at(-1) === id);
}

function addHost(id: string): () => void {
  useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
}

/**
 * The shell holds one, and so does each open sheet, because iOS shows a second modal only from
 * inside the first. The newest host shows the dialog.
 */
export function DialogHost() {
  const onTop = useIsTopHost();
  const { prompt, answer } = usePrompt();
  const Icon = prompt?.icon ?? CircleAlert;
  const tone = TONES[prompt?.destructive ? "bad" : "info"];
  return (
    <Modal
      transparent
      visible={onTop && answer !== null}
      supportedOrientations={["portrait", "landscape"]}
      aria-label={prompt?.title}
      onRequestClose={() => reply(false)}
    >
      {prompt && (
        <ScrollView
          className="bg-black/50"
          contentContainerClassName="grow items-center justify-center p-5"
        >
          <View className="w-full max-w-sm gap-2 rounded-2xl bg-white p-6">
            <View
              className={`h-14 w-14 items-center justify-center self-center rounded-full ${tone.pill}`}
            >
              <Icon size={28} color={tone.icon} />
            </View>
            <Text role="heading" className="text-center text-lg font-bold text-gray-900">
              {prompt.title}
            </Text>
            <Text className="mb-3 text-center text-base text-gray-600">{prompt.message}</Text>
            <Button
              label={prompt.confirmLabel}
              variant={prompt.destructive ? "danger" : "primary"}
              onPress={() => reply(true)}
            />
            {prompt.cancelLabel !== null && (
              <Button
                label={prompt.cancelLabel ?? "Cancel"}
                variant="secondary"
                onPress={() => reply(false)}
              />
            )}
          </View>
        </ScrollView>
      )}
    </Modal>
  );
}
