import { screen } from "@testing-library/react-native";

import { addTheme } from "../../dev/sampleData";
import { HOUR_MS } from "../../src/domain/time";
import { renderApp } from "../support/renderApp";
import { createTestRuntime } from "../support/testRuntime";

test("offline with a snapshot 7 hours old, an unlock applies the next matching rule", async () => {
  const testRuntime = await createTestRuntime();
  testRuntime.phone.conditions.state.weatherState = "rain";
  const rain = { type: "weather" as const, params: { states: ["rain" as const] } };
  addTheme(testRuntime.runtime, [
    { condition: rain, sourceType: "category", sourceId: "rain", triggers: ["unlock"] },
    { sourceType: "category", sourceId: "dusk", triggers: ["unlock"] },
  ]);
  const { phone, runtime, press, perform } = await renderApp("/themes", testRuntime);
  const getShownCategoryId = async () =>
    (await runtime.engine.getStatus()).currentWallpaper?.categoryId;
  await press("Activate My theme");

  phone.device.isOnline = false;
  await perform(() => phone.turnScreenOff());
  await perform(() => phone.advanceBy(7 * HOUR_MS));
  expect(await getShownCategoryId()).toBe("rain");
  await perform(() => phone.unlock());

  expect(await getShownCategoryId()).toBe("dusk");
  expect(screen.getByText("Always")).toBeOnTheScreen();
});
