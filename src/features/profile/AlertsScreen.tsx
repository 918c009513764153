import { xor } from "es-toolkit/array";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { alertChoicesSchema, alertKindsFor, chooseAlerts } from "@/domain/alerts";
import type { AlertKind } from "@/domain/people";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { callServer } from "@/services/callServer";
import { requireConnection } from "@/stores/requireConnection";
import { useMe } from "@/stores/useSessionStore";
import { CheckRow } from "@/ui/CheckRow";
import { FormScreen } from "@/ui/FormScreen";
import { Hint } from "@/ui/Hint";
import { toast } from "@/ui/toast";

const WORDING: Record<AlertKind, { label: string; detail: string }> = {
  flag: {
    label: "Flags and critical fails",
    detail: "Once for each episode or inspection, where you are the store's manager.",
  },
  escalation: {
    label: "Escalations",
    detail: "When the action for a flag or critical fail falls due unacknowledged.",
  },
  digest: {
    label: "Morning digest",
    detail: "At 06:00, if you have new or overdue actions, or your stores missed logs.",
  },
  weekly: { label: "Weekly summary", detail: "Each Monday, on Pro and during the trial." },
  trial: { label: "End of the trial", detail: "Once, when the trial has a week left." },
};

export function AlertsScreen() {
  const me = useMe();
  const { control, ...form } = useSchemaForm(
    alertChoicesSchema,
    { mutedAlerts: me.mutedAlerts ?? [] },
    async (choices, leave) => {
      requireConnection();
      await callServer(chooseAlerts, choices);
      toast("Email alerts saved");
      leave();
    },
    "guarded",
  );
  const { field: muted } = useController({ control, name: "mutedAlerts" });
  return (
    <FormScreen title="Email alerts" saveLabel="Save alerts" form={form}>
      <Hint>Choose what is sent to {me.email}.</Hint>
      <View className="gap-2">
        {alertKindsFor(me).map((kind) => (
          <CheckRow
            key={kind}
            {...WORDING[kind]}
            checked={!muted.value.includes(kind)}
            onPress={() => muted.onChange(xor(muted.value, [kind]).sort())}
          />
        ))}
      </View>
      <Hint>Sign-in links are always sent. Your actions stay in the app whatever you choose.</Hint>
    </FormScreen>
  );
}
