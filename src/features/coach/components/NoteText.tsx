import { useEffect, type ComponentType } from "react";
import { ActivityIndicator } from "react-native";
import { create } from "zustand";
import { errorMessage } from "@/domain/errors";
import { SCRIPT_WAIT, within } from "@/lib/deadline";
import { Notice } from "@/ui/Notice";
import { COLOURS } from "@/ui/theme";
import type { NoteMarkdownProps } from "./NoteMarkdown";

const useRenderer = create<{ Renderer?: ComponentType<NoteMarkdownProps>; failed?: boolean }>(
  () => ({}),
);

// The Markdown parser is large and Home does not need it, so it loads with the first note.
function loadRenderer(): void {
  const loading = import("./NoteMarkdown").then(({ NoteMarkdown }) =>
    useRenderer.setState({ Renderer: NoteMarkdown }),
  );
  within(SCRIPT_WAIT, loading).catch(() => useRenderer.setState({ failed: true }));
}

/** The body of a coach's note. */
export function NoteText({ body }: NoteMarkdownProps) {
  const { Renderer, failed } = useRenderer();
  useEffect(() => loadRenderer(), []);
  if (Renderer) return <Renderer body={body} />;
  if (!failed) return <ActivityIndicator aria-label="Loading" color={COLOURS.muted} />;
  const action = { label: "Try again", onPress: loadRenderer };
  return <Notice tone="neutral" message={errorMessage("offline")} action={action} />;
}
