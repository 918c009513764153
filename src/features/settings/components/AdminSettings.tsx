import Building from "lucide-react-native/icons/building";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import CreditCard from "lucide-react-native/icons/credit-card";
import Moon from "lucide-react-native/icons/moon";
import StoreIcon from "lucide-react-native/icons/store";
import Sunrise from "lucide-react-native/icons/sunrise";
import Thermometer from "lucide-react-native/icons/thermometer";
import Timer from "lucide-react-native/icons/timer";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { CHECKLIST_KINDS, CHECKLIST_NAMES } from "@/domain/checklist";
import { planSummary } from "@/domain/subscription";
import { counted } from "@/domain/wording";
import { useCurrentStore, useOrganisation, useWorkableStores } from "@/stores/chain";
import { useChecklistTemplatesStore } from "@/stores/chainMirrors";
import { useDeviceStore } from "@/stores/useDeviceStore";
import { useTemplatesStore } from "@/stores/useTemplatesStore";
import { Section } from "@/ui/Section";
import { zoneLabel } from "@/ui/TimezoneField";
import { SettingRow } from "./SettingRow";

const CHECKLIST_ICONS = { opening: Sunrise, closing: Moon };

export function AdminSettings() {
  const org = useOrganisation();
  const plan = useDeviceStore(({ now }) => org && planSummary(org, now));
  const stores = useWorkableStores();
  const store = useCurrentStore();
  const template = useTemplatesStore(({ versions }) => versions[org?.templateVersionId ?? ""]);
  const checklists = useChecklistTemplatesStore((mirror) => mirror.records);
  return (
    <>
      <Section title="Your chain">
        <SettingRow
          icon={StoreIcon}
          title="Stores"
          detail={counted(stores.length, "active store")}
          href="/stores"
        />
        <SettingRow
          icon={Users}
          title="People"
          detail="Roles, stores and access"
          href="/settings/people"
        />
        <SettingRow
          icon={UserPlus}
          title="Invite people"
          detail="By email, several at once"
          href="/settings/invite"
        />
        <SettingRow
          icon={Building}
          title="Organisation"
          detail={org && `${org.name} · ${zoneLabel(org.timezone)}`}
          href="/settings/organisation"
        />
        <SettingRow
          icon={CreditCard}
          title="Subscription"
          detail={plan}
          href="/settings/subscription"
        />
      </Section>
      <Section title="Standards">
        <SettingRow
          icon={ClipboardCheck}
          title="Inspection template"
          detail={template && counted(template.items.length, "active item")}
          href="/settings/template"
        />
        {store && (
          <SettingRow
            icon={Thermometer}
            title="Equipment"
            detail="Temperature limits and check times"
            href={`/stores/${store.id}/equipment`}
          />
        )}
        <SettingRow
          icon={CookingPot}
          title="Food limits"
          detail="Cooking, reheating, deliveries and cooling"
          href="/settings/food-limits"
        />
        <SettingRow
          icon={Timer}
          title="Timer targets"
          detail="Drive-thru, window and kitchen"
          href="/settings/targets"
        />
        {CHECKLIST_KINDS.map((kind) => {
          const checklist = checklists.find((each) => each.kind === kind);
          return (
            <SettingRow
              key={kind}
              icon={CHECKLIST_ICONS[kind]}
              title={`${CHECKLIST_NAMES[kind]} checklist`}
              detail={checklist && counted(checklist.lines.length, "line")}
              href={`/settings/lines/${kind}`}
            />
          );
        })}
      </Section>
    </>
  );
}
