export { SubscriptionScreen as default } from "@/features/plans/SubscriptionScreen";
