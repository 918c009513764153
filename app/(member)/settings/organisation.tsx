export { OrganisationScreen as default } from "@/features/settings/OrganisationScreen";
