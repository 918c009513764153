export { ChecklistScreen as default } from "@/features/logs/ChecklistScreen";
