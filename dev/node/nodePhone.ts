import { createFakeAssetSource } from "../../test/fakeAssetSource";
import {
  createFakePhone,
  type FakePhone,
  type FakePhoneOptions,
  type PhoneApp,
} from "../fakePhone";
import { loadNodePlatform } from "./nodePlatform";

/** Small, so that a render takes milliseconds. */
export const SMALL_SCREEN_SIZE = { width: 45, height: 80 };
/** A Monday. */
export const DEFAULT_START_AT = "2027-05-03T08:00:00Z";

export type NodePhoneOptions = Partial<Omit<FakePhoneOptions<PhoneApp>, "startProcess">>;

export async function createNodePhone<App extends PhoneApp>(
  startProcess: FakePhoneOptions<App>["startProcess"],
  options: NodePhoneOptions = {},
): Promise<FakePhone<App>> {
  return createFakePhone({
    platform: await loadNodePlatform(),
    screenSize: SMALL_SCREEN_SIZE,
    startAtMs: Date.parse(DEFAULT_START_AT),
    createAssetSource: createFakeAssetSource().createService,
    startProcess,
    ...options,
  });
}
