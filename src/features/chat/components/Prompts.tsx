import { Chip, ChipRow } from "@/ui/Chip";

type PromptsProps = { prompts: readonly string[]; onAsk: (question: string) => void };

export function Prompts({ prompts, onAsk }: PromptsProps) {
  if (prompts.length === 0) return null;
  return (
    <ChipRow role="group" label="Suggested questions">
      {prompts.map((prompt) => (
        <Chip
          key={prompt}
          role="button"
          label={prompt}
          selected={false}
          onPress={() => onAsk(prompt)}
        />
      ))}
    </ChipRow>
  );
}
