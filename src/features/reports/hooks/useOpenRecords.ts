import { omitBy } from "es-toolkit/object";
import { isUndefined } from "es-toolkit/predicate";
import { router, useLocalSearchParams } from "expo-router";
import type { Selection } from "@/domain/reportRecords";

/** Opens some of the records of the report in sight, under the same range and store. */
export function useOpenRecords() {
  const { days, from, to, store } = useLocalSearchParams();
  return (selection: Selection) =>
    router.navigate({
      pathname: "/records",
      params: omitBy({ days, from, to, store, ...selection }, isUndefined),
    });
}
