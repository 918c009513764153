import { errorMessage } from "@/domain/errors";
import { timing } from "../support/builders";
import { records } from "../support/chain";
import { rebuildRollupsOf } from "../support/rollups";
import { ChatPage } from "./pages/ChatPage";
import { expect, test } from "./support/fixtures";

test("an admin talks with the coach, through a failure, a lost signal and a move to Starter", async ({
  phone,
  chain,
}) => {
  const park = await chain.addStore("Elm Park", { code: "0102" });
  for (const [store, seconds] of [
    [chain.store, 200],
    [chain.store, 300],
    [park, 100],
  ]) {
    const timed = timing(chain.admin, store, { seconds });
    await records("timerSessions").doc(timed.id).set(timed);
  }
  await rebuildRollupsOf(chain.orgId);
  await phone.signInAs(chain.admin);
  const chat = await new ChatPage(phone.page).open();
  await expect(chat.text("60 questions an hour, of 300 characters each")).toBeVisible();

  await chat.tap("Compare drive-thru times by store");
  await expect(chat.section("Compare drive-thru times by store")).toContainText(
    "Elm Park has the lowest average time (Drive-thru): 1:40",
  );
  await expect(await chat.ask("avrage drive thru time at elm")).toContainText(
    "Which one do you mean?",
  );
  await chat.tap("Store 0101");
  const answer = chat.section("Store 0101");
  await expect(answer).toContainText(/Elm Street · \w+ \d+ – \w+ \d+/);
  await expect(answer).toBeInViewport();
  await answer.getByText("average time 4:10 over 2 timings").click();
  await expect(chat.heading("2 timings")).toBeVisible();
  await chat.tap("Back");
  await expect(await chat.ask("and Elm Park?")).toContainText("average time 1:40 over 1 timing");
  await expect(await chat.ask("Average time at Elm Park, ballpark?")).toContainText(
    "Would you like the average time",
  );
  await chat.tap("Yes");
  await expect(chat.section("Yes")).toContainText("average time 1:40 over 1 timing");
  await expect(await chat.ask("What were sales?")).toContainText("Not understood: “sales”");

  await chat.ask("why ".repeat(80));
  await expect(chat.text("Keep this to 300 characters or fewer.")).toBeVisible();

  await chain.changeOrg({ name: "Test Grill, failing coach" });
  const counted = await chat.ask("How many stores do we have?");
  await expect(counted).toContainText("Answer unavailable");
  await chain.changeOrg({ name: "Test Grill" });
  await chat.tap("Retry");
  await expect(counted).toContainText("2 active stores");
  await expect(counted).toContainText("managed by Max Manager");

  await phone.goOffline();
  await chat.ask("Any flags today?");
  await expect(chat.alert(errorMessage("offline"))).toBeVisible();
  await expect(chat.field("Your question")).toHaveValue("Any flags today?");
  await phone.goOnline();

  await chain.changeOrg({ plan: "starter" });
  await expect(chat.heading("Upgrade to Pro")).toBeVisible();
});
