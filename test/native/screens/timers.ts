import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";
import { signOut } from "@/stores/session";
import { expectShown, tap } from "../support/gestures";
import { cooler } from "../support/records";
import { settle, startPhone } from "../support/startPhone";

const becomes = (state) =>
  act(() =>
    AppState.addEventListener.mock.calls.forEach(
      ([event, listener]) => event === "change" && listener(state),
    ),
  );

test("setting the clock leaves a timing alone, and a sleep makes it an estimate", async () => {
  await startPhone({ at: "/timers" });
  await tap("Start");
  await settle(5000);
  jest.setSystemTime(Date.now() + 90_000);
  await tap("Stop");
  await settle(2000);
  expectShown("Drive-thru · 0:05");

  await tap("Start");
  await settle(5000);
  becomes("background");
  jest.setSystemTime(Date.now() + 60_000);
  becomes("active");
  await tap("Stop");
  expectShown("Drive-thru · 1:05 (estimate)");
});

test("the screen stays awake until a timer stops or is forgotten, also away from Timers", async () => {
  let locksHeld = 0;
  function useCountedLock() {
    useEffect(() => {
      locksHeld += 1;
      return () => void (locksHeld -= 1);
    }, []);
  }
  jest
    .spyOn(jest.requireActual("expo-keep-awake"), "useKeepAwake")
    .mockImplementation(useCountedLock);
  await startPhone({ at: "/timers" });
  await tap("Start");
  await tap("Back");
  expect(locksHeld).toBe(1);
  act(() => router.navigate("/timers"));
  await settle(2000);
  await tap("Stop");
  expect(locksHeld).toBe(0);

  await settle(2000);
  await tap("Start");
  expect(locksHeld).toBe(1);
  jest.setSystemTime(Date.now() + 3_600_000);
  await settle(120_000);
  expect(locksHeld).toBe(0);
});

test("logs that fall due are booked with the Notifier, and signing out cancels them", async () => {
  const booked = new Map();
  const notifier = {
    schedule: async (at, title) => booked.set(`${+at}${title}`, title) && `${+at}${title}`,
    cancel: async (id) => void booked.delete(id),
  };
  const history = [{ ...cooler.history[0], checkTimes: ["14:00"] }];
  await startPhone({ services: { notifier }, cached: { equipment: [{ ...cooler, history }] } });
  expect([...booked.values()]).toContain("Elm Street: the 14:00 temperatures are overdue");

  await act(async () => void signOut());
  await settle();
  expect(screen.getByText("Sign in to Linewalk")).toBeVisible();
  expect(booked.size).toBe(0);
});
