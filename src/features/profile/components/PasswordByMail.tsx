import { useState } from "react";
import { LINK_TERMS, requestLink } from "@/domain/signInLink";
import { useTask } from "@/hooks/useTask";
import { callServer } from "@/services/callServer";
import { useMe } from "@/stores/useSessionStore";
import { Notice } from "@/ui/Notice";

export function PasswordByMail() {
  const { email } = useMe();
  const [sent, setSent] = useState(false);
  const { run, busy } = useTask(async () => {
    await callServer(requestLink, { email, purpose: "password" });
    setSent(true);
  });
  if (sent) return <Notice tone="good" message={`We sent a link to ${email}. ${LINK_TERMS}`} />;
  return (
    <Notice
      tone="neutral"
      message="Forgot your password, or never had one?"
      action={{ label: "Email me a link", onPress: run, busy }}
    />
  );
}
