import type { PhoneState } from "../../services/phone";
import type { EngineContext } from "../context";
import { getPhoneState, readConditions } from "./readConditions";
import { hasAccessibilityAccess, type SelectionInput } from "./selectRule";

export async function readSelectionInput(
  context: EngineContext,
  phoneState?: PhoneState,
): Promise<SelectionInput> {
  const hasAccessibility = await hasAccessibilityAccess(context);
  return {
    database: context.storage.database,
    readings: readConditions(context, phoneState ?? (await getPhoneState(context))),
    hasAccessibility,
    currentRuleId: context.state.currentRule?.ruleId,
  };
}
