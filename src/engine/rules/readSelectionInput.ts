import type { EngineContext } from "../context";
import { getPhoneState, readConditions } from "./readConditions";
import { hasAccessibilityAccess, type SelectionInput } from "./selectRule";

export async function readSelectionInput(context: EngineContext): Promise<SelectionInput> {
  const [hasAccessibility, phoneState] = await Promise.all([
    hasAccessibilityAccess(context),
    getPhoneState(context),
  ]);
  return {
    database: context.storage.database,
    readings: readConditions(context, phoneState),
    hasAccessibility,
    currentRuleId: context.state.currentRule?.ruleId,
  };
}
