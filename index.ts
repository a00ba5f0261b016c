import { registerRootComponent } from "expo";

import { createApp } from "./src/createApp";
import { createDeviceServices } from "./src/device/deviceServices";
import { registerSystemEventTask } from "./src/device/systemEvents";
import { loadUiComponents } from "./src/device/uiComponents";

const { App, handleSystemEvent } = createApp(createDeviceServices(), async () => {
  const { HouseAd } = await import("./src/features/ads/HouseAd");
  return { ...(await loadUiComponents()), Ad: HouseAd };
});

registerSystemEventTask(handleSystemEvent);
registerRootComponent(App);
