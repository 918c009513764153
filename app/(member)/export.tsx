export { ExportScreen as default } from "@/features/exports/ExportScreen";
