export { ReopenScreen as default } from "@/features/actions/StepScreens";
