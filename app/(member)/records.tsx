export { RecordsScreen as default } from "@/features/reports/RecordsScreen";
