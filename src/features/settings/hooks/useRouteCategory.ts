import { useLocalSearchParams } from "expo-router";
import { CATEGORIES, type Category } from "@/domain/template";

/** The category that the route names, or else the first. */
export function useRouteCategory(): Category {
  const { category } = useLocalSearchParams<{ category: string }>();
  return CATEGORIES.find((each) => each === category) ?? CATEGORIES[0];
}
