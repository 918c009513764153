import UserX from "lucide-react-native/icons/user-x";
import { useEffect, useState } from "react";
import { changeAccess, mergeAccess, removeAccess } from "@/domain/access";
import type { User } from "@/domain/people";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useTask } from "@/hooks/useTask";
import { callServer } from "@/services/callServer";
import { useMe } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { ask } from "@/ui/Dialog";
import { FormScreen } from "@/ui/FormScreen";
import { Hint } from "@/ui/Hint";
import { toast } from "@/ui/toast";
import { AccessFields } from "./AccessFields";
import { PersonHeading } from "./PersonHeading";

const confirmSteppingDown = () =>
  ask({
    title: "Stop being an admin?",
    message: "Only another admin can make you one again.",
    confirmLabel: "Step down",
    destructive: true,
  });

type AccessFormProps = { person: User };

export function AccessForm({ person }: AccessFormProps) {
  const { id: userId, displayName, role, storeIds } = person;
  const isMe = useMe().id === userId;
  const [seen, setSeen] = useState(person);
  const { control, isDirty, reset, ...form } = useSchemaForm(
    changeAccess.input,
    { userId, role, storeIds },
    async (chosen, leave) => {
      const access = { userId, ...mergeAccess(seen, chosen, person) };
      if (isMe && access.role !== "admin" && !(await confirmSteppingDown())) return;
      await callServer(changeAccess, access);
      toast("Access saved");
      leave();
    },
    "guarded",
  );
  // The form may have opened on the device's copy, and saving that would undo a later change.
  if (!isDirty && seen !== person) setSeen(person);
  useEffect(() => {
    if (!isDirty) reset({ userId, role, storeIds });
  }, [isDirty, reset, userId, role, storeIds]);

  const removal = useTask(async () => {
    const sure = await ask({
      title: `Remove ${displayName}?`,
      message:
        "They are signed out at once, and their open actions go to each store's manager. Their records stay, and you can restore their access later.",
      confirmLabel: "Remove access",
      destructive: true,
      icon: UserX,
    });
    if (sure) await callServer(removeAccess, { userId });
  });

  return (
    <FormScreen title="Role and stores" saveLabel="Save" form={form}>
      <PersonHeading person={person} />
      <AccessFields control={control} />
      <Hint>{"Open actions at a store that you take away go to that store's manager."}</Hint>
      {!isMe && (
        <Button
          label="Remove access"
          variant="dangerLink"
          icon={UserX}
          busy={removal.busy}
          onPress={removal.run}
        />
      )}
    </FormScreen>
  );
}
