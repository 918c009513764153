export { HistoryScreen as default } from "@/features/logs/HistoryScreen";
