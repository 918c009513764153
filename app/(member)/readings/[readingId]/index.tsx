export { SavedReadingScreen as default } from "@/features/logs/SavedReadingScreen";
