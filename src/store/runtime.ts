import type { Engine } from "../engine/types";
import type { Services } from "../services/services";
import type { Storage } from "../storage/storage";

/** The objects of one app process, shared by the screens and the headless task. */
export interface Runtime {
  services: Services;
  storage: Storage;
  engine: Engine;
}
