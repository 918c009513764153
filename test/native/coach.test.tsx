import { fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Image } from "react-native";
import { data, link, markdownOf, person, say } from "@/domain/coach/phrase";
import { NoteMarkdown } from "@/features/coach/components/NoteMarkdown";
import { usePeopleStore } from "@/stores/chainMirrors";
import { useSessionStore } from "@/stores/useSessionStore";
import { expectShown, tap } from "./support/gestures";
import { person as member, store } from "./support/records";
import { startPhone } from "./support/startPhone";

test("with no signal, Home says when the plan will come and Coach needs a connection", async () => {
  await startPhone();
  expectShown(
    "Today’s game plan",
    "Needs connection. The plan will load once you are back online.",
  );
  fireEvent.press(screen.getByLabelText("Coach"));
  expectShown("Needs connection");
});

test("a closed day has no plan", async () => {
  const history = [{ ...store.history[0], closedWeekdays: [0, 1, 2, 3, 4, 5, 6] }];
  await startPhone({ cached: { stores: [{ ...store, history }] } });
  expectShown("The store is not open today, so there is no plan.");
});

test("a note shows users' text as typed, names its people and opens its records", async () => {
  const me = member("manager");
  useSessionStore.setState({ me });
  usePeopleStore.setState({ byId: new Map([[me.id, me]]) });
  const typed = "**Oil** (C) -- [x](/settings)";
  const claim = say`${data(typed)} failed ${link("2 visits", "/records")} with ${person(me.id)}.`;
  const outside = "![a](https://a.test/a.png) [b](https://a.test)";
  const body = `### Fixes\n\n1. ${markdownOf(claim)}\n\n${outside}`;
  renderRouter({ index: () => <NoteMarkdown body={body} />, records: () => null });

  expect(screen.getByRole("heading", { name: "Fixes" })).toBeVisible();
  expectShown(`${typed} failed 2 visits with ${me.displayName}.`, outside);
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  expect(screen.getAllByRole("link")).toHaveLength(1);
  await tap("2 visits", { role: "link" });
  expect(screen).toHavePathname("/records");
});
