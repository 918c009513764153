import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useRef } from "react";

type Choice = { round?: string };

/** The round that the address names. A device left on this tab moves on when the next one opens. */
export function useChosenRound(currentId: string | undefined) {
  const navigation = useNavigation<{ setParams(choice: Choice): void }>();
  const followed = useRef(currentId);
  useEffect(() => {
    if (followed.current && followed.current !== currentId)
      navigation.setParams({ round: undefined });
    followed.current = currentId;
  }, [currentId, navigation]);
  return {
    chosenId: useLocalSearchParams<Choice>().round,
    choose: (round: string) => navigation.setParams({ round }),
  };
}
