import Send from "lucide-react-native/icons/send";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { questionFormSchema, type Asking } from "@/domain/chat/chatCall";
import { errorMessage } from "@/domain/errors";
import { hasRole } from "@/domain/people";
import { UpgradePrompt } from "@/features/coach/components/UpgradePrompt";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useTask } from "@/hooks/useTask";
import { newQuestion, sendQuestion } from "@/stores/askingCoach";
import { useOrganisation } from "@/stores/chain";
import { useOnline } from "@/stores/useDeviceStore";
import { useMe } from "@/stores/useSessionStore";
import { FormField } from "@/ui/FormField";
import { ForRoleOnly } from "@/ui/ForRoleOnly";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";
import { Unavailable } from "@/ui/Unavailable";
import { Conversation } from "./components/Conversation";

const TITLE = "Ask the coach";
const PAGE = 15;

function OpenChat() {
  const me = useMe();
  const online = useOnline();
  const [timesSent, setTimesSent] = useState(0);
  const [limit, setLimit] = useState(PAGE);
  const [unconfirmed, setUnconfirmed] = useState<Asking | null>(null);
  const { records: notes, error: unavailable } = useLiveRecords({
    collection: "coachNotes",
    orgId: me.orgId,
    where: [
      ["kind", "==", "chat"],
      ["askerId", "==", me.id],
    ],
    orderBy: ["createdAt", "desc"],
    limit,
  });

  async function ask(question: string) {
    // The server may have had it, though its reply was lost.
    const asking =
      unconfirmed?.question === question
        ? unconfirmed
        : newQuestion(question, notes?.[0]?.id ?? null);
    setUnconfirmed(asking);
    await sendQuestion(asking);
    setUnconfirmed(null);
  }
  const suggested = useTask(ask);
  const form = useSchemaForm(
    questionFormSchema,
    { question: "" },
    async ({ question }) => {
      await ask(question);
      setTimesSent((count) => count + 1);
    },
    "guarded",
  );
  const { reset } = form;
  useEffect(() => reset(), [timesSent, reset]);
  const busy = form.busy || suggested.busy;

  const composer = (
    <>
      <Notice
        message={form.error?.message ?? (notes && !online ? errorMessage("offline") : null)}
      />
      <View className="flex-row items-start gap-1">
        <View className="flex-1">
          <FormField
            control={form.control}
            name="question"
            label="Your question"
            hideLabel
            placeholder="Ask about your stores"
            returnKeyType="send"
            readOnly={form.busy}
            onSubmitEditing={() => busy || form.submit()}
          />
        </View>
        <IconButton icon={Send} label="Send" disabled={busy} onPress={form.submit} />
      </View>
    </>
  );
  return (
    <PushedScreen title={TITLE} scrolls={false} footer={composer}>
      {notes ? (
        <Conversation
          notes={notes}
          sending={busy ? unconfirmed : null}
          onAsk={suggested.run}
          onShowEarlier={notes.length >= limit ? () => setLimit(limit + PAGE) : undefined}
        />
      ) : (
        <Unavailable error={unavailable} />
      )}
    </PushedScreen>
  );
}

export function ChatScreen() {
  const isManager = hasRole(useMe(), "manager");
  const isStarter = useOrganisation()?.plan === "starter";
  if (isManager && !isStarter) return <OpenChat />;
  return (
    <PushedScreen title={TITLE}>
      {isManager ? (
        <UpgradePrompt offer="On Pro, the coach answers questions about your stores, and links every figure to its records." />
      ) : (
        <ForRoleOnly needs="manager" message="The coach’s chat is for managers and admins." />
      )}
    </PushedScreen>
  );
}
