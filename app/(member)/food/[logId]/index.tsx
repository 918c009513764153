export { FoodLogScreen as default } from "@/features/food/FoodLogScreen";
