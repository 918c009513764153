export { AlertsScreen as default } from "@/features/profile/AlertsScreen";
