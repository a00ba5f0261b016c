import { registerRootComponent } from "expo";
import { registerDevMenuItems } from "expo-dev-client";

import { createApp } from "../../src/createApp";
import { createDeviceServices } from "../../src/device/deviceServices";
import { registerSystemEventTask } from "../../src/device/systemEvents";
import { loadUiComponents } from "../../src/device/uiComponents";
import { logFailure } from "../../src/services/logger";
import { PlaceholderAd } from "../components/PlaceholderAd";
import { createFakeBilling } from "../fakeBilling";
import { createFakeConditions } from "../fakeConditions";
import { createBillingItems, createWeatherItems } from "./menuItems";

const deviceServices = createDeviceServices();
const conditions = createFakeConditions(deviceServices.clock);
const billing = createFakeBilling();

const { App, getRuntime, handleSystemEvent } = createApp(
  { ...deviceServices, billing: billing.service, conditionSource: conditions.service },
  async () => ({ ...(await loadUiComponents()), Ad: PlaceholderAd }),
);

registerDevMenuItems([
  ...createWeatherItems(conditions, getRuntime),
  ...createBillingItems(billing),
]).catch((cause: unknown) => logFailure("Cannot extend the developer menu", cause));
registerSystemEventTask(handleSystemEvent);
registerRootComponent(App);
