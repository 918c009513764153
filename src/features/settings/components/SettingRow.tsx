import { router, type Href } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import { ListCard } from "@/ui/ListCard";
import { COLOURS } from "@/ui/theme";

type SettingRowProps = { icon: LucideIcon; title: string; detail?: string | null; href: Href };

export function SettingRow({ icon: Icon, title, detail, href }: SettingRowProps) {
  return (
    <ListCard
      title={title}
      detail={detail}
      leading={<Icon size={22} color={COLOURS.muted} />}
      onPress={() => router.navigate(href)}
    />
  );
}
