import { router } from "expo-router";
import { nameChangeSchema } from "@/domain/profile";
import { UNITS, type Unit } from "@/domain/temperature";
import { PersonHeading } from "@/features/people/components/PersonHeading";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { saveDisplayName } from "@/services/profile";
import { requireConnection } from "@/stores/requireConnection";
import { prefer, usePreferencesStore } from "@/stores/usePreferencesStore";
import { useMe } from "@/stores/useSessionStore";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { FormField } from "@/ui/FormField";
import { FormScreen } from "@/ui/FormScreen";
import { ListCard } from "@/ui/ListCard";
import { Section } from "@/ui/Section";
import { toast } from "@/ui/toast";

const UNIT_NAMES: Record<Unit, string> = { F: "Fahrenheit (°F)", C: "Celsius (°C)" };

export function ProfileScreen() {
  const me = useMe();
  const preferred = usePreferencesStore((preferences) => preferences.unit);
  const { control, ...form } = useSchemaForm(
    nameChangeSchema,
    { displayName: me.displayName },
    async ({ displayName }, leave) => {
      if (displayName !== me.displayName) {
        requireConnection();
        await saveDisplayName(me.id, displayName);
      }
      toast("Profile saved");
      leave();
    },
    "guarded",
  );
  return (
    <FormScreen title="Profile" saveLabel="Save profile" form={form}>
      <PersonHeading person={me} />
      <FormField control={control} name="displayName" label="Your name" autoComplete="name" />
      <Section title="Temperatures">
        <ChoiceChips
          label="Preferred unit"
          choices={UNITS}
          nameOf={(unit) => UNIT_NAMES[unit]}
          value={preferred}
          onChange={(unit) => prefer({ unit })}
        />
      </Section>
      <Section title="Email">
        <ListCard title="Email alerts" onPress={() => router.navigate("/settings/alerts")} />
      </Section>
      <Section title="Signing in">
        <ListCard title="Change password" onPress={() => router.navigate("/settings/password")} />
      </Section>
    </FormScreen>
  );
}
