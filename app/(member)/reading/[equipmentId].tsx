export { ReadingScreen as default } from "@/features/logs/ReadingScreen";
