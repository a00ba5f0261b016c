import type { Condition } from "../../domain/condition";
import type { ConditionResult, Readings } from "../../engine/types";
import { useFormat } from "../format/useFormat";
import { describeCondition, describeRule, type RuleConditions } from "./describeConditions";
import { describeResult } from "./describeReadings";

export interface RuleDescriptions {
  describeCondition: (condition: Condition) => string;
  describeRule: (rule: RuleConditions) => string;
  describeResult: (condition: Condition, result: ConditionResult, readings: Readings) => string;
}

/** The description functions, bound to the phone's clock format and the temperature unit. */
export function useRuleDescriptions(): RuleDescriptions {
  const format = useFormat();
  return {
    describeCondition: (condition) => describeCondition(condition, format),
    describeRule: (rule) => describeRule(rule, format),
    describeResult: (condition, result, readings) =>
      describeResult(condition, result, readings, format),
  };
}
