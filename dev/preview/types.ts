import type { Runtime } from "../../src/store/runtime";
import type { FakePhone } from "../fakePhone";
import type { Samples } from "./samples";

/** Set by the browser driver: the app fills the page, the clock stands still, and nothing prompts. */
export interface ScriptedOptions {
  startAtMs: number;
  packUrl: string;
  /** Android's font size setting; 2 is the largest. */
  fontScale?: number;
}

/** What a flow or a screenshot scene can reach inside the page. */
export interface PageContext {
  phone: FakePhone;
  runtime: Runtime;
  samples: Samples;
}

export interface PageApi {
  getContext(): Promise<PageContext>;
  navigate(url: string): void;
  /** Kills the process, runs `whileStopped`, and opens the app again. */
  restartApp(whileStopped?: (phone: FakePhone) => unknown): Promise<void>;
  /** Resolves once the app is idle and its fonts, images and transitions are complete. */
  waitUntilStable(): Promise<void>;
}

declare global {
  interface Window {
    scriptedOptions?: ScriptedOptions;
    pageApi?: PageApi;
  }
}
