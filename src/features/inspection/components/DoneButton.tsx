import { useEffect, useState } from "react";
import { View } from "react-native";
import { Button } from "@/ui/Button";
import { goBack } from "@/ui/PushedScreen";

const SECOND_TAP_MS = 800;

/** It appears where Submit was, so at first it lets a second tap on Submit pass by. */
export function DoneButton() {
  const [listening, setListening] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setListening(true), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      <Button label="Done" onPress={goBack} />
      {!listening && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}
