import { StatusBar } from "expo-status-bar";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DialogHost } from "@/ui/Dialog";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { columnClass } from "@/ui/theme";

type DarkScreenProps = {
  title: string;
  onClose: () => void;
  tool?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
};

/** The whole display given to a picture, for as long as it is rendered. */
export function DarkScreen({ title, onClose, tool, footer, children }: DarkScreenProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Modal
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View
        className="flex-1 bg-black"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View className="min-h-14 flex-row items-center px-2">
          <IconButton onDark icon={X} label="Close" onPress={onClose} />
          <Text role="heading" className="flex-1 text-center text-lg font-semibold text-white">
            {title}
          </Text>
          <View className="w-12">{tool}</View>
        </View>
        <View className="flex-1">{children}</View>
        <View className={`${columnClass()} gap-3 p-4`}>{footer}</View>
      </View>
      <DialogHost />
    </Modal>
  );
}
