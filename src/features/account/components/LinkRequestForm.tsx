import { useState } from "react";
import { LINK_TERMS, requestLink, type RequestedPurpose } from "@/domain/signInLink";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { callServer } from "@/services/callServer";
import { useAnnouncement } from "@/ui/announce";
import { Button } from "@/ui/Button";
import { FormField } from "@/ui/FormField";
import { Notice } from "@/ui/Notice";
import { EMAIL_INPUT } from "../inputs";

type LinkRequestFormProps = {
  label: string;
  purpose: RequestedPurpose;
  email?: string;
  /** The address is settled, so its field is left out. */
  fixed?: boolean;
};

export function LinkRequestForm({ label, purpose, email = "", fixed }: LinkRequestFormProps) {
  const [sent, setSent] = useState<string | null>(null);
  useAnnouncement(sent);
  const { control, submit, busy, error } = useSchemaForm(
    requestLink.input,
    { email, purpose },
    async (request) => {
      setSent(null);
      await callServer(requestLink, request);
      setSent(`We sent a link to ${request.email}. ${LINK_TERMS} Look in your spam folder too.`);
    },
  );
  return (
    <>
      {!fixed && (
        <FormField
          control={control}
          name="email"
          {...EMAIL_INPUT}
          onSubmitEditing={() => submit()}
        />
      )}
      <Notice message={error?.message} />
      <Notice tone="good" message={sent} />
      <Button
        label={sent ? "Send it again" : label}
        variant={sent ? "secondary" : "primary"}
        busy={busy}
        onPress={submit}
      />
    </>
  );
}
