export { StoreDetailScreen as default } from "@/features/home/StoreDetailScreen";
