import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DialogHost } from "./Dialog";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { useRoomy } from "./useRoomy";

type SheetProps = {
  title: string;
  onClose: () => void;
  /** Takes most of the screen, for a list. Otherwise it is as tall as its content. */
  tall?: boolean;
  children: ReactNode;
};

/** A panel at the foot of a phone or the middle of a larger screen, open while it is rendered. */
export function Sheet({ title, onClose, tall, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const roomy = useRoomy();
  return (
    <Modal
      transparent
      supportedOrientations={["portrait", "landscape"]}
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className={`flex-1 ${roomy ? "justify-center" : "justify-end"}`}
        style={{ paddingTop: insets.top + 48 }}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-black/50"
        />
        <View
          className={`w-full shrink self-center bg-white ${roomy ? "mb-12 max-w-lg overflow-hidden rounded-2xl" : "max-w-2xl rounded-t-2xl"} ${tall ? "grow" : ""}`}
          style={{ paddingBottom: roomy ? 0 : insets.bottom }}
        >
          <View className="flex-row items-center pl-4 pr-2 pt-2">
            <Text role="heading" className="flex-1 text-lg font-bold text-gray-900">
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
      <DialogHost />
    </Modal>
  );
}
