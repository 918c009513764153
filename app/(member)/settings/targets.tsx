export { TargetsScreen as default } from "@/features/settings/TargetsScreen";
