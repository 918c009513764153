export { LinesScreen as default } from "@/features/settings/LinesScreen";
