export { LinkScreen as default } from "@/features/account/LinkScreen";
