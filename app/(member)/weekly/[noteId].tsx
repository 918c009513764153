export { WeeklyScreen as default } from "@/features/coach/WeeklyScreen";
