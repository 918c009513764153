export { ItemOrderScreen as default } from "@/features/settings/ItemOrderScreen";
