import { uniq } from "es-toolkit/array";
import MailCheck from "lucide-react-native/icons/mail-check";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { AppError } from "@/domain/errors";
import { inviteFormSchema, invitePeople, type InvitationOutcome } from "@/domain/invitation";
import { pastedAddresses } from "@/domain/pastedAddresses";
import type { Role } from "@/domain/people";
import { counted } from "@/domain/wording";
import { AccessFields } from "@/features/people/components/AccessFields";
import { adminOnly } from "@/features/settings/adminOnly";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { callServer } from "@/services/callServer";
import { useWorkableStores } from "@/stores/chain";
import { Button } from "@/ui/Button";
import { ask } from "@/ui/Dialog";
import { FormField } from "@/ui/FormField";
import { Hint } from "@/ui/Hint";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";
import { toast } from "@/ui/toast";
import { AddressPreview } from "./components/AddressPreview";

function outcomeText({ invited, members, failed }: InvitationOutcome): string {
  return [
    invited.length > 0 && `${counted(invited.length, "invitation")} sent.`,
    members.length > 0 && `Already on your team: ${members.join(", ")}.`,
    failed.length > 0 && "Nothing was sent to what is left here.",
    ...uniq(failed.map(({ message }) => message)),
  ]
    .filter(Boolean)
    .join(" ");
}

function Invite() {
  const stores = useWorkableStores().map(({ id }) => id);
  const [unsent, setUnsent] = useState<string[] | null>(null);
  const { control, setValue, submit, busy, error } = useSchemaForm(
    inviteFormSchema,
    { pasted: "", role: "inspector" as Role, storeIds: stores.length === 1 ? stores : [] },
    async ({ pasted, ...access }, leave): Promise<void> => {
      const outcome = await callServer(invitePeople, {
        ...access,
        emails: pastedAddresses(pasted),
      });
      const message = outcomeText(outcome);
      if (outcome.failed.length > 0) {
        setUnsent(outcome.failed.map(({ email }) => email));
        throw new AppError("mail-failed", { field: "pasted", message });
      }
      if (outcome.members.length === 0) toast(message);
      else
        await ask({
          title: "Invitations",
          message,
          confirmLabel: "Done",
          cancelLabel: null,
          icon: MailCheck,
        });
      leave();
    },
    "guarded",
  );
  useEffect(() => {
    if (unsent) setValue("pasted", unsent.join("\n"));
  }, [unsent, setValue]);
  const [pasted, role, storeIds] = useWatch({ control, name: ["pasted", "role", "storeIds"] });
  const addresses = pastedAddresses(pasted);
  return (
    <PushedScreen
      title="Invite people"
      footer={
        <>
          <Notice message={error?.message} />
          <Button
            label={`Send ${addresses.length > 1 ? counted(addresses.length, "invitation") : "invitation"}`}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="pasted"
        label="Email addresses"
        hint="Type one, or paste a list from an email or a spreadsheet."
        multiline
        textAlignVertical="top"
        style={{ height: 120 }}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <AddressPreview addresses={addresses} />
      <AccessFields control={control} />
      {role !== "admin" && storeIds.length === 0 && (
        <Hint>Without a store they can sign in, but have nothing to work on yet.</Hint>
      )}
    </PushedScreen>
  );
}

export const InviteScreen = adminOnly(Invite);
