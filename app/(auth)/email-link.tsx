export { EmailLinkScreen as default } from "@/features/account/EmailLinkScreen";
