import { nativeTriggerService } from "../../modules/trigger-service";
import type { TriggerService } from "../services/background";

export const triggerService: TriggerService = {
  start: (config) => nativeTriggerService.start(JSON.stringify(config)),
  stop: () => nativeTriggerService.stop(),
};
