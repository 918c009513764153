export { NewActionScreen as default } from "@/features/actions/NewActionScreen";
