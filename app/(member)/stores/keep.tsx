export { KeepStoresScreen as default } from "@/features/stores/KeepStoresScreen";
