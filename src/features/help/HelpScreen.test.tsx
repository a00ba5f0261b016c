import { fireEvent, screen } from "@testing-library/react-native";
import type { VideoPlayer } from "expo-video";

import { renderApp } from "../../../test/support/renderApp";
import { getTutorial } from "./tutorials";

const VIDEO_URL = "/help?topic=settings&mode=video";

function getPlayer(): VideoPlayer {
  return screen.getByTestId("video").props.player as VideoPlayer;
}

function getHelpButton() {
  return screen.getByRole("button", { name: "Help" });
}

afterEach(() => {
  jest.restoreAllMocks();
});

it("opens the screen's first card on a tap", async () => {
  const { press } = await renderApp("/settings");
  await press("Help");
  expect(screen.getByText("Weather your way")).toBeOnTheScreen();
  expect(screen.getByLabelText("Step 1 of 3")).toBeOnTheScreen();
});

it("returns to the screen after the last card", async () => {
  const { press, getPathname } = await renderApp("/settings");
  for (const name of ["Help", "Next", "Next", "Done"]) await press(name);
  expect(getPathname()).toBe("/settings");
});

it("plays the screen's video on a hold", async () => {
  const { perform } = await renderApp("/settings");
  fireEvent(getHelpButton(), "longPress");
  await perform();
  expect(getPlayer()).toMatchObject({ source: getTutorial("settings").video, playing: true });
});

it("plays the video on the screen-reader action", async () => {
  const { perform } = await renderApp("/settings");
  fireEvent(getHelpButton(), "accessibilityAction", { nativeEvent: { actionName: "longpress" } });
  await perform();
  expect(getPlayer().playing).toBe(true);
});

it("plays the video from the cards", async () => {
  const { press } = await renderApp("/help?topic=settings");
  await press("Watch video");
  expect(getPlayer().playing).toBe(true);
});

it("pauses the video", async () => {
  const { press } = await renderApp(VIDEO_URL);
  await press("Pause");
  expect(getPlayer().playing).toBe(false);
});

it("replays a paused video from its start", async () => {
  const { press } = await renderApp(VIDEO_URL);
  await press("Pause");
  getPlayer().currentTime = 4;
  await press("Replay");
  expect(getPlayer()).toMatchObject({ currentTime: 0, playing: true });
});

it("starts the video paused with reduced motion", async () => {
  const reanimated = jest.requireMock("react-native-reanimated/mock");
  jest.spyOn(reanimated, "useReducedMotion").mockReturnValue(true);
  await renderApp(VIDEO_URL);
  expect(getPlayer().playing).toBe(false);
});

it("shows Home's cards for an unknown topic", async () => {
  await renderApp("/help?topic=unknown");
  expect(screen.getByText("See what's up next")).toBeOnTheScreen();
});
