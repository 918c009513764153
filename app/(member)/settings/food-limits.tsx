export { FoodLimitsScreen as default } from "@/features/food/FoodLimitsScreen";
