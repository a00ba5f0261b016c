import type { FakePhone } from "../../dev/fakePhone";
import { createHeadlessApp, type HeadlessApp } from "../../dev/node/headlessApp";
import { createNodePhone, type NodePhoneOptions } from "../../dev/node/nodePhone";
import type { Runtime } from "../../src/store/runtime";
import { createFakeAssetSource, type FakeAssetSource } from "../fakeAssetSource";

export interface TestRuntime {
  phone: FakePhone<HeadlessApp>;
  /** The runtime of the first process. After it is killed, use `getRuntime`. */
  runtime: Runtime;
  assetSource: FakeAssetSource;
  /** Returns the runtime of the running process, and starts one if there is none. */
  getRuntime: () => Promise<Runtime>;
}

/** A fresh install on a fake phone. */
export async function createTestRuntime(options?: NodePhoneOptions): Promise<TestRuntime> {
  const assetSource = createFakeAssetSource();
  const phone = await createNodePhone(createHeadlessApp, {
    createAssetSource: assetSource.createService,
    ...options,
  });
  const getRuntime = (): Promise<Runtime> => phone.getApp().getRuntime();
  const runtime = await getRuntime();
  await phone.settle();
  return { phone, runtime, assetSource, getRuntime };
}
