import MailX from "lucide-react-native/icons/mail-x";
import { View } from "react-native";
import { localText } from "@/domain/calendar";
import { isOpen, resendInvitation, revokeInvitation, type Invitation } from "@/domain/invitation";
import { ROLE_NAMES } from "@/domain/people";
import { counted } from "@/domain/wording";
import { useTask } from "@/hooks/useTask";
import { deviceZone } from "@/lib/deviceLocale";
import { callServer } from "@/services/callServer";
import { useStoreById } from "@/stores/chain";
import { usePeopleStore } from "@/stores/chainMirrors";
import { useDeviceStore } from "@/stores/useDeviceStore";
import { Button } from "@/ui/Button";
import { ask } from "@/ui/Dialog";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import { toast } from "@/ui/toast";

type InvitationCardProps = { invitation: Invitation };

export function InvitationCard({ invitation }: InvitationCardProps) {
  const { id: invitationId, email, role, storeIds, expiresAt } = invitation;
  const sender = usePeopleStore((people) => people.byId.get(invitation.invitedBy));
  const open = useDeviceStore(({ now }) => isOpen(invitation, sender, now));
  const onlyStore = useStoreById(storeIds.length === 1 ? storeIds[0] : undefined);
  const stores =
    role === "admin" ? "All stores" : (onlyStore?.name ?? counted(storeIds.length, "store"));

  const resend = useTask(async () => {
    await callServer(resendInvitation, { invitationId });
    toast(`Sent again to ${email}`);
  });
  const revoke = useTask(async () => {
    const sure = await ask({
      title: "Revoke this invitation?",
      message: `The link sent to ${email} will stop working.`,
      confirmLabel: "Revoke",
      destructive: true,
      icon: MailX,
    });
    if (!sure) return;
    await callServer(revokeInvitation, { invitationId });
    toast("Invitation revoked");
  });
  return (
    <ListCard title={email} detail={`${ROLE_NAMES[role]} · ${stores}`}>
      <View className="-mb-2 flex-row flex-wrap items-center gap-x-3">
        <View className="grow flex-row">
          <Pill
            label={open ? `Until ${localText(expiresAt, deviceZone(), "MMM D")}` : "Expired"}
            tone={open ? "warn" : "bad"}
          />
        </View>
        <Button
          label="Resend"
          spokenLabel={`Resend to ${email}`}
          variant="link"
          busy={resend.busy}
          onPress={resend.run}
        />
        <Button
          label="Revoke"
          spokenLabel={`Revoke for ${email}`}
          variant="dangerLink"
          busy={revoke.busy}
          disabled={resend.busy}
          onPress={revoke.run}
        />
      </View>
    </ListCard>
  );
}
