import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DialogHost } from "./Dialog";
import { IconButton } from "./IconButton";
import { columnClass } from "./theme";

type SheetProps = {
  title: string;
  onClose: () => void;
  /** Takes most of the screen, for a list. Otherwise it is as tall as its content. */
  tall?: boolean;
  children: ReactNode;
};

/** A panel over the foot of the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, tall, children }: SheetProps) {
  const insets = useSafeAreaInsets();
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
        className="flex-1 justify-end"
        style={{ paddingTop: insets.top + 48 }}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-black/50"
        />
        <View
          className={`${columnClass()} shrink rounded-t-2xl bg-white ${tall ? "grow" : ""}`}
          style={{ paddingBottom: insets.bottom }}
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
