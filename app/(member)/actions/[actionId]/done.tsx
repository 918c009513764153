export { MarkDoneScreen as default } from "@/features/actions/StepScreens";
