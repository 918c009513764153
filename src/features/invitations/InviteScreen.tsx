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
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { callServer } from "@/services/callServer";
import { useWorkableStores } from "@/stores/chain";
import { useStoreListStore } from "@/stores/chainMirrors";
import { ask } from "@/ui/Dialog";
import { FormField } from "@/ui/FormField";
import { FormScreen } from "@/ui/FormScreen";
import { toast } from "@/ui/toast";
import { AddressPreview } from "./components/AddressPreview";

const TITLE = "Invite people";
const WITHOUT_STORES = {
  title: "Invite with no store?",
  message: "They can sign in, but will have nothing to work on until you assign one.",
  confirmLabel: "Send anyway",
  cancelLabel: "Keep editing",
};

function outcomeText({ invited, members, failed }: InvitationOutcome): string {
  return [
    invited.length > 0 && `${counted(invited.length, "invitation")} sent.`,
    members.length > 0 && `Already on your team: ${members.join(", ")}.`,
    failed.length > 0 &&
      `${counted(failed.length, "address", "addresses")} above could not be invited.`,
    ...uniq(failed.map(({ message }) => message)),
  ]
    .filter(Boolean)
    .join(" ");
}

function InviteForm() {
  const stores = useWorkableStores().map(({ id }) => id);
  const [unsent, setUnsent] = useState<string[] | null>(null);
  const { control, setValue, ...form } = useSchemaForm(
    inviteFormSchema,
    { pasted: "", role: "inspector" as Role, storeIds: stores.length === 1 ? stores : [] },
    async ({ pasted, ...access }, leave) => {
      const storeless =
        access.role !== "admin" && access.storeIds.length === 0 && stores.length > 0;
      if (storeless && !(await ask(WITHOUT_STORES))) return;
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
  const addresses = pastedAddresses(useWatch({ control, name: "pasted" }));
  return (
    <FormScreen
      title={TITLE}
      saveLabel={`Send ${addresses.length > 1 ? counted(addresses.length, "invitation") : "invitation"}`}
      form={form}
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
    </FormScreen>
  );
}

/** The form starts with a chain's only store chosen, so it waits for the list. */
function Invite() {
  const storesKnown = useStoreListStore((mirror) => mirror.syncedAt !== null);
  return storesKnown ? <InviteForm /> : <AwaitingScreen title={TITLE} />;
}

export const InviteScreen = adminOnly(Invite);
