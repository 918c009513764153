import { ReportsPage } from "./pages/ReportsPage";
import { expect, test } from "./support/fixtures";
import { REPORT_MOMENT, reportedChain } from "./support/reportedChain";
import { signInAt } from "./support/storeTime";

async function lastWeek(phone, person) {
  const reports = await ReportsPage.openFrom(await signInAt(phone, person, REPORT_MOMENT));
  await reports.choose("7 days");
  return reports;
}

test("every figure shows its change, and opens the records behind it", async ({ phone }) => {
  const chain = await reportedChain();
  const reports = await lastWeek(phone, chain.admin);
  await expect(reports.text("All 3 stores")).toBeVisible();
  await expect(reports.text("against Jun 1 – Jun 7")).toBeVisible();

  await test.step("the trend", async () => {
    const chart = reports.trend.getByRole("img", { name: /^Chart/ });
    await expect(chart).toHaveAccessibleName(/2 of 7 days.*Lowest 85.0% on Jun 12/);
    await reports.expectBehind("Score: 90.0%, down 5, 3 inspections", "3 inspections", [
      "80.0% · Critical fail",
      "90.0%",
      "100.0%",
    ]);
    await chart.click({ position: { x: 60, y: 60 } });
    await expect(reports.heading("Elm Street · Jun 9")).toBeVisible();
    await expect(reports.heading("1 inspection")).toBeVisible();
    await reports.tap("Back");
    await reports.pick("Category", "Cleanliness");
    await expect(reports.button("Score: 50.0%, down 25, 3 inspections")).toBeVisible();
    await reports.pick("Category", "Overall");
  });

  await test.step("risk", async () => {
    await expect(reports.risks).toContainText([
      /Airport.*No reading taken/,
      /Harbor Road.*High risk.*Latest grade D/,
      /Elm Street.*16 of 18 temperature checks missed/,
    ]);
    await reports.tap(/^Harbor Road/);
    await reports.expectBehind("1 reading out of range, up 1", "1 flagged reading", ["45 °F"]);
    await reports.expectBehind(/^1 action overdue/, "1 overdue action", ["cooler at 45 °F"]);
    await reports.expectBehind(/critical fail, up 1$/, "1 inspection", ["80.0%"]);
    await reports.tap("16 of 18 temperature checks missed, down 5");
    await expect(reports.heading("16 missed checks")).toBeVisible();
    await reports.tap("Harbor Road · Jun 10 1 missed check");
    await expect(phone.page).toHaveURL(/replay\?.*date=2025-06-10&kind=missed/);
    await phone.page.goBack();
    await expect(reports.heading("16 missed checks")).toBeVisible();
    await reports.tap("Back");
  });

  await test.step("the ranking", async () => {
    await reports.openTab("Ranking");
    await expect(reports.button("Elm Street, Score: 95.0%, up 5")).toBeVisible();
    await expect(reports.button("Rank 2: Harbor Road")).toBeVisible();
    await expect(reports.section("Airport")).toContainText("Not inspected");
    await reports.pick("Sort by", "Logs on time");
    for (const place of ["Rank 1: Elm Street", "Rank 1: Harbor Road", "Rank 3: Airport"])
      await expect(reports.button(place)).toBeVisible();
    await reports.tap("Elm Street, Logs on time: 6.7%, up 6.7");
    await expect(reports.heading("30 logs")).toBeVisible();
    await expect(reports.button("Elm Street · Jun 10 2 of 5 on time")).toBeVisible();
    await reports.tap("Back");
  });

  await test.step("accountability", async () => {
    await reports.openTab("Accountability");
    await expect(reports.section("Ivy Inspector")).toContainText(/Oldest12 days.*Time to done3 h/);
    await reports.expectBehind("Ivy Inspector, Open: 2", "2 open actions", [
      "Oil the",
      "Order mats",
    ]);
    await reports.expectBehind("Ivy Inspector, Overdue: 1", "1 overdue action", ["Oil the hinge"]);
    await reports.expectBehind("Ivy Inspector, Acknowledged: 50.0%, up 50, 1 of 2", "2 actions", [
      "Order mats",
      "Fix the gasket",
    ]);
  });

  await test.step("failed items and speed", async () => {
    await reports.openTab("Failed items");
    await expect(reports.button("Hand sinks are clear, Fails: 1, up 1")).toBeVisible();
    await reports.expectBehind("=Nozzles, clean, Fails: 2, up 1", "2 inspections", [
      "80.0",
      "90.0",
    ]);
    await reports.openTab("Speed");
    await reports.expectBehind("Drive-thru, Lunch: 4:40, up 60 s, 0.0% within", "2 timings", [
      "4:20",
      "5:00",
    ]);
  });
});

test("the filter lives in the address, and an open report keeps up", async ({ phone }) => {
  const chain = await reportedChain();
  const reports = await lastWeek(phone, chain.admin);

  await reports.choose("Custom");
  for (const [from, to, refusal] of [
    ["2025-06-10", "2025-06-09", "The last day cannot be before the first."],
    ["2024-06-12", "2025-06-13", "A report covers up to 366 days."],
    ["2025-06-10", "2025-06-15", "Choose today or an earlier day."],
  ]) {
    await reports.tryRange(from, to);
    await expect(reports.alert(refusal)).toBeVisible();
  }
  await reports.tryRange("2025-06-10", "2025-06-13");
  await reports.pick("Store", "Elm Street");
  await reports.openTab("Daily scores");
  await reports.expectBehind("Score: 90.0%, down 10, 1 inspection", "1 inspection", ["90.0%"]);

  await phone.page.reload();
  await expect(reports.button("Thu, Jun 12, 2025, Score: 90.0%")).toBeVisible();
  await chain.inspect(chain.elm, "13 09:00");
  await chain.rollUp();
  await expect(reports.button("Score: 95.0%, down 5, 2 inspections")).toBeVisible();

  await phone.goOffline();
  await expect(reports.heading("Needs connection")).toBeVisible();
  await expect(reports.trend).toBeHidden();
  await phone.goOnline();
  await reports.shown();

  await phone.open("/reports?from=2025-06-31&to=2025-06-13");
  await expect(reports.heading("Choose another range")).toBeVisible();
  await reports.choose("90 days");
  await expect(reports.button("Score: 93.3%, 6 inspections, by week")).toBeVisible();
});

test("a wide screen has sortable tables, and each exports as CSV", async ({ phone }) => {
  const chain = await reportedChain();
  await phone.page.setViewportSize({ width: 1280, height: 800 });
  const reports = await lastWeek(phone, chain.admin);
  await reports.openTab("Ranking");
  const stores = phone.page.getByRole("table", { name: "Ranking" }).getByRole("rowheader");
  await expect(stores).toContainText(["1Elm Street", "2Harbor Road", "–Airport"]);
  await reports.tap("Sort by Overdue actions");
  await expect(stores).toContainText(["1Airport", "2Elm Street", "2Harbor Road"]);
  await reports.tap("Sort by Score");
  await reports.tap("Score, best first");
  await expect(stores).toContainText(["2Harbor Road", "1Elm Street", "–Airport"]);

  await reports.tap("Export");
  const rowsOf = async (table) => (await reports.csvLines(table)).slice(1);
  expect(await rowsOf("Ranking")).toEqual([
    "2,Harbor Road,0102,D,1,80,-20,6.7,6.7,33.3,-66.7,1",
    "1,Elm Street,0101,A,2,95,5,6.7,6.7,,,1",
    ",Airport,0103,Not inspected,0,,,0,0,,,0",
  ]);
  expect((await rowsOf("Risk"))[0]).toMatch(/^Airport,0103,Not inspected,high,"No reading taken/);
  expect(await rowsOf("Accountability")).toContainEqual(
    expect.stringMatching(/^Ivy Inspector,2,1,289(\.1)?,169(\.1)?,2,50,50,3,$/),
  );
  expect(await reports.csvLines("Failed items")).toEqual([
    'Item,Category,Fails,"Fails, change",Stores',
    `"'=Nozzles, clean",Cleanliness,2,1,2`,
    "Hand sinks are clear,Cleanliness,1,1,1",
  ]);
  expect(await rowsOf("Speed")).toContain("Drive-thru,Lunch,2,280,60,0,-100");
  expect((await rowsOf("Daily scores")).slice(3, 5)).toEqual(["2025-06-11,0,", "2025-06-12,2,85"]);
});

test("a manager of 33 stores sees all of theirs, and no other", async ({ phone }) => {
  const chain = await reportedChain();
  const others = [];
  for (let n = 1; n <= 31; n++) others.push(await chain.addStore(`Kiosk ${n}`, { presets: [] }));
  const district = await chain.addPerson("manager", [...others, chain.airport, chain.elm]);
  await chain.inspect(others[0], "13 09:00", 3);
  await chain.rollUp();

  const reports = await lastWeek(phone, district);
  await expect(reports.text("All 33 stores")).toBeVisible();
  await expect(phone.page.getByRole("tab", { name: "Risk · 33" })).toBeVisible();
  await reports.expectBehind("Score: 70.0%, down 20, 3 inspections", "3 inspections", [
    "20.0%",
    "90.0%",
    "100.0%",
  ]);
  await reports.expectBehind("Overdue now: 1", "1 overdue action", ["Oil the hinge"]);
  // Only the rows in sight are drawn, also after another screen has covered them.
  await expect(reports.risks.first()).toBeVisible();
  expect(await reports.risks.count()).toBeLessThan(33);

  await phone.open(`/reports?store=${chain.harbor.id}`);
  await expect(reports.heading("Not found")).toBeVisible();
});
