import type { ExpoDevMenuItem } from "expo-dev-client";

import { weatherStateSchema } from "../../src/domain/weather";
import { logFailure } from "../../src/services/logger";
import type { Runtime } from "../../src/store/runtime";
import type { BillingOutcome, FakeBilling } from "../fakeBilling";
import type { FakeConditions } from "../fakeConditions";

const BILLING_OUTCOMES: BillingOutcome[] = ["succeed", "cancel", "fail", "pending", "unavailable"];

function createItem(name: string, callback: () => void): ExpoDevMenuItem {
  return { name, callback, shouldCollapse: true };
}

export function createWeatherItems(
  conditions: FakeConditions,
  getRuntime: () => Promise<Runtime>,
): ExpoDevMenuItem[] {
  /** Without a stored snapshot the engine asks at once instead of at the next refresh. */
  async function refreshWeather(): Promise<void> {
    const { engine, storage } = await getRuntime();
    await storage.snapshot.set(null);
    await engine.refreshWeather();
  }

  function createWeatherItem(label: string, patch: Partial<FakeConditions["state"]>) {
    return createItem(`Weather: ${label}`, () => {
      Object.assign(conditions.state, { outcome: "succeed" }, patch);
      refreshWeather().catch((cause: unknown) => logFailure("Cannot refresh the weather", cause));
    });
  }

  return [
    ...weatherStateSchema.options.map((state) => createWeatherItem(state, { weatherState: state })),
    createWeatherItem("28 °C", { tempC: 28 }),
    createWeatherItem("2 °C", { tempC: 2 }),
    createWeatherItem("no answer", { outcome: "timeout" }),
  ];
}

export function createBillingItems(billing: FakeBilling): ExpoDevMenuItem[] {
  return [
    ...BILLING_OUTCOMES.map((outcome) =>
      createItem(`Next purchase: ${outcome}`, () => {
        billing.state.outcome = outcome;
      }),
    ),
    createItem("Complete the pending payment", () => billing.completePurchase()),
    createItem("Refund the purchase", () => billing.revoke()),
  ];
}
