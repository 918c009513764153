export { SetUpScreen as default } from "@/features/account/SetUpScreen";
