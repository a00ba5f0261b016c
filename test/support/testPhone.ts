import type { FakePhone, PhoneApp } from "../../dev/fakePhone";
import { createNodePhone, type NodePhoneOptions } from "../../dev/node/nodePhone";
import type { SystemEvent } from "../../src/services/background";
import type { Services } from "../../src/services/services";

interface RecordingApp extends PhoneApp {
  services: Services;
}

export interface TestPhone {
  phone: FakePhone<RecordingApp>;
  services: Services;
  /** The events that the phone has delivered. */
  events: SystemEvent[];
}

/** A fake phone without the app, for code that needs services only. */
export async function createTestPhone(options?: NodePhoneOptions): Promise<TestPhone> {
  const events: SystemEvent[] = [];
  const phone = await createNodePhone(
    (services): RecordingApp => ({
      services,
      async handleSystemEvent(event) {
        events.push(event);
      },
    }),
    options,
  );
  return { phone, services: phone.getApp().services, events };
}
