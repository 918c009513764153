import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { STARTER_PROMPTS } from "@/domain/chat/chatCall";
import { useTask } from "@/hooks/useTask";
import { newQuestion, sendQuestion } from "@/stores/askingCoach";
import { Button } from "@/ui/Button";
import { Section } from "@/ui/Section";
import { Prompts } from "./Prompts";

const openChat = () => router.navigate("/chat");

/** The way into the conversation, on the Coach tab. */
export function Chat() {
  const { run: ask } = useTask((question: string) => {
    openChat();
    return sendQuestion(newQuestion(question, null));
  });
  return (
    <Section title="Ask the coach">
      <Prompts prompts={STARTER_PROMPTS.slice(0, 2)} onAsk={ask} />
      <Button label="Ask a question" icon={MessageCircle} onPress={openChat} />
    </Section>
  );
}
