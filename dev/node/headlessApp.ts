import { createRuntime } from "../../src/createRuntime";
import type { Services } from "../../src/services/services";
import type { Runtime } from "../../src/store/runtime";
import type { PhoneApp } from "../fakePhone";

export interface HeadlessApp extends PhoneApp {
  getRuntime(): Promise<Runtime>;
}

/** The app without its screens, for Node, where React Native cannot be imported. */
export function createHeadlessApp(services: Services): HeadlessApp {
  const runtimePromise = createRuntime(services);
  return {
    getRuntime: () => runtimePromise,
    handleSystemEvent: async (event) => (await runtimePromise).engine.handleEvent(event),
  };
}
