import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "../../src/domain/time";
import { renderApp } from "../support/renderApp";

test("a weather refresh that returns rain sets a wallpaper from the Rain category", async () => {
  const { phone, runtime, press, perform } = await renderApp("/themes");
  await press("Activate Weather");
  expect((await runtime.engine.getStatus()).currentWallpaper?.categoryId).toBe("clear");

  phone.conditions.state.weatherState = "rain";
  await perform(() => phone.advanceBy(90 * MINUTE_MS));

  expect((await runtime.engine.getStatus()).currentWallpaper?.categoryId).toBe("rain");
  expect(phone.wallpaper.writes).toHaveLength(2);
  expect(screen.getByText("Rain")).toBeOnTheScreen();
});
