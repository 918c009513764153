import { randomUUID } from "node:crypto";
import { askCoach } from "@/domain/chat/chatCall";
import { stored } from "../support/server";

/** An answer and an offer, which leave different threads. Neither follow-up means anything alone. */
export const CONVERSATION = [
  {
    question: "Which readings were out of range at Elm Street on June 2, 2025?",
    answer: "1 of 2 readings out of range",
    followUp: { question: "How many were there?", answer: "1 of 2 readings out of range" },
  },
  {
    question: "Score at Elm Street on June 2, 2025, ballpark?",
    answer: "Would you like",
    followUp: { question: "Yes", answer: "average score 50.0%" },
  },
];

/** Resolves with the note that answers it. */
export async function ask(client, question, followsId = null) {
  const asking = { question, followsId, requestId: randomUUID(), unit: "F" };
  return stored("coachNotes", (await client.call(askCoach, asking)).noteId);
}
