export { EditActionScreen as default } from "@/features/actions/StepScreens";
