import { router } from "expo-router";
import CircleUser from "lucide-react-native/icons/circle-user";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { ROLE_NAMES } from "@/domain/people";
import { grouped } from "@/domain/wording";
import { DeviceOnlyNotice } from "@/features/sync/components/DeviceOnlyNotice";
import { useUnfinishedWork } from "@/features/sync/hooks/useUnfinishedWork";
import { useUnsentCounts } from "@/features/sync/hooks/useUnsentCounts";
import { unfinishedText } from "@/features/sync/unfinishedText";
import { useOrganisation } from "@/stores/chain";
import { useMe } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { Hint } from "@/ui/Hint";
import { ListCard } from "@/ui/ListCard";
import { PushedScreen } from "@/ui/PushedScreen";
import { Section } from "@/ui/Section";
import { COLOURS } from "@/ui/theme";
import { AdminSettings } from "./components/AdminSettings";
import { SettingRow } from "./components/SettingRow";
import { SignOutButton } from "./components/SignOutButton";

export function SettingsScreen() {
  const me = useMe();
  const org = useOrganisation();
  const { waiting, failed } = useUnsentCounts();
  const unfinished = unfinishedText(useUnfinishedWork());
  const unsent = [
    failed && `${grouped(failed)} failed`,
    waiting && `${grouped(waiting)} waiting`,
    unfinished && `${unfinished} in unfinished work`,
  ];
  return (
    <PushedScreen title="Settings">
      <ListCard
        title={me.displayName}
        detail={me.email}
        leading={<CircleUser size={40} strokeWidth={1.5} color={COLOURS.ink} />}
        onPress={() => router.navigate("/settings/profile")}
      >
        <Hint>{org ? `${ROLE_NAMES[me.role]} at ${org.name}` : ROLE_NAMES[me.role]}</Hint>
      </ListCard>
      {me.role === "admin" && <AdminSettings />}
      <Section title="Your account">
        <SettingRow
          icon={CloudUpload}
          title="Unsent work"
          detail={unsent.filter(Boolean).join(" · ") || "Nothing is waiting"}
          href="/sync"
        />
        <DeviceOnlyNotice />
        <SignOutButton />
        <Button
          variant="dangerLink"
          label="Request data deletion"
          onPress={() => router.navigate("/settings/deletion")}
        />
      </Section>
    </PushedScreen>
  );
}
