import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { ListCard } from "@/ui/ListCard";
import { COLOURS } from "@/ui/theme";

type FoldoutProps = { title: string; summary: string; startsOpen?: boolean; children: ReactNode };

/** Settings that are usually right, summed up in a line until someone wants to change them. */
export function Foldout({ title, summary, startsOpen = false, children }: FoldoutProps) {
  const [open, setOpen] = useState(startsOpen);
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <View className="gap-3">
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="active:opacity-70"
      >
        <ListCard
          title={title}
          detail={summary}
          trailing={<Chevron size={20} color={COLOURS.muted} />}
        />
      </Pressable>
      {open && children}
    </View>
  );
}
