import { act, screen } from "@testing-library/react-native";
import { errorMessage } from "@/domain/errors";
import * as reads from "@/services/recordReads";
import { useDeviceStore } from "@/stores/useDeviceStore";
import { expectShown, fill, tap } from "./support/gestures";
import { organisation } from "./support/records";
import { settle, startPhone } from "./support/startPhone";

// Jest cannot run the import() that loads the renderer, so it is given the renderer itself.
jest.mock("@/features/coach/components/NoteText", () => ({
  NoteText: jest.requireActual("@/features/coach/components/NoteMarkdown").NoteMarkdown,
}));

function serveNotes(notes) {
  const { watchRecords } = reads;
  jest.spyOn(reads, "watchRecords").mockImplementation((query, watcher) => {
    if (query.collection !== "coachNotes") return watchRecords(query, watcher);
    watcher.onRecords(notes);
    return () => {};
  });
}

afterEach(() => jest.mocked(reads.watchRecords).mockRestore?.());

test("a question typed offline is kept, and once sent follows the last answer", async () => {
  const asking = { question: "Any flags?", requestId: "first" };
  const body = "**Elm Street**: [2 of 9 readings out of range](/records?show=flags).";
  serveNotes([{ id: "note", kind: "chat", status: "ready", asking, body, prompts: ["Why?"] }]);
  const askCoach = jest.fn(() => ({ noteId: "next" }));
  await startPhone({ at: "/chat", replies: { askCoach } });
  expectShown("Any flags?", "2 of 9 readings out of range");

  await fill({ "Your question": "And last week?" });
  await tap("Send");
  expectShown(errorMessage("offline"));
  expect(screen.getByLabelText("Your question")).toHaveDisplayValue("And last week?");

  act(() => useDeviceStore.setState({ online: true }));
  await settle();
  await tap("Send");
  expect(screen.getByLabelText("Your question")).toHaveDisplayValue("");
  await tap("Why?");
  expect(askCoach.mock.calls.flat()).toMatchObject([
    { question: "And last week?", followsId: "note" },
    { question: "Why?", followsId: "note" },
  ]);
});

test("Starter is offered the upgrade in place of the conversation", async () => {
  await startPhone({
    at: "/chat",
    cached: { organisation: [{ ...organisation, plan: "starter" }] },
  });
  expectShown("Upgrade to Pro");
  expect(screen.queryByLabelText("Your question")).toBeNull();
});
