export { CoachScreen as default } from "@/features/coach/CoachScreen";
