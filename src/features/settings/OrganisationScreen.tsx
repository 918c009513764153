import { editOrganisation, organisationDetailsSchema } from "@/domain/chainSettings";
import type { Organisation } from "@/domain/organisation";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { callServer } from "@/services/callServer";
import { useOrganisation } from "@/stores/chain";
import { FormField } from "@/ui/FormField";
import { Hint } from "@/ui/Hint";
import { PushedScreen } from "@/ui/PushedScreen";
import { TimezoneField } from "@/ui/TimezoneField";
import { adminOnly } from "./adminOnly";
import { SaveFooter } from "./components/SaveFooter";
import { useEditForm } from "./hooks/useEditForm";

const TITLE = "Organisation";

function OrganisationForm({ org: { name, timezone } }: { org: Organisation }) {
  const { control, saving } = useEditForm(
    organisationDetailsSchema,
    { name, timezone },
    (edit) => callServer(editOrganisation, edit),
    "Organisation saved",
  );
  return (
    <PushedScreen title={TITLE} footer={<SaveFooter label="Save" saving={saving} />}>
      <FormField control={control} name="name" label="Organisation name" />
      <TimezoneField control={control} name="timezone" label="Main timezone" />
      <Hint>New stores start in the main timezone. Existing stores keep their own.</Hint>
    </PushedScreen>
  );
}

export const OrganisationScreen = adminOnly(function OrganisationLoader() {
  const org = useOrganisation();
  return org ? <OrganisationForm org={org} /> : <AwaitingScreen title={TITLE} />;
});
