import type { ChangeCause } from "../domain/changeLog";
import { isUnconditional, type Rule, type Theme } from "../domain/theme";
import { getCachedActiveTheme } from "./activeTheme";
import { getDebounceEndTime } from "./background/debounce";
import type { CheckOutcome } from "./background/getAlarmTimes";
import { refreshReadings } from "./background/refreshReadings";
import { changeFromSource } from "./changes/changeWallpaper";
import { cancelPendingChange, startAutomaticPickerChange } from "./changes/pendingChange";
import { pickWallpaper } from "./changes/pickWallpaper";
import { replaceDeletedVideo } from "./changes/replaceDeletedVideo";
import { type CheckRequest, isTap } from "./checkRequest";
import type { EngineContext } from "./context";
import { advanceRule } from "./rules/advanceRule";
import { readSelectionInput } from "./rules/readSelectionInput";
import { createPickQuery, type SelectionInput, selectRule } from "./rules/selectRule";
import type { ActivationResult } from "./types";

const NO_CHANGE = { result: { status: "nothingToShow" }, recheckAtMs: null } as const;

export interface CheckResult extends CheckOutcome {
  result: ActivationResult;
  /** What the rules were evaluated against; null if they were not. */
  input: SelectionInput | null;
}

/** Drops the retry and the pending change of a rule that no longer applies. */
async function cancelRuleChange(context: EngineContext): Promise<void> {
  context.state.retry = null;
  if (context.state.pendingChange?.request.ruleId) await cancelPendingChange(context);
}

/** Drops the state of the previous theme. */
export async function resetThemeState(
  context: EngineContext,
  themeId: string | null,
): Promise<void> {
  context.state.themeId = themeId;
  context.state.currentRule = null;
  context.state.failure = null;
  await cancelRuleChange(context);
}

/** Such a theme has no condition that could be out of date, so it starts with its first trigger. */
function isTriggerOnlyTheme({ rules }: Theme): boolean {
  return (
    rules.length === 1 && rules.every((rule) => isUnconditional(rule) && rule.triggers.length > 0)
  );
}

/** True if the last failure is due for another attempt, or its empty source has been filled. */
async function isRetryDue(
  context: EngineContext,
  rule: Rule,
  input: SelectionInput,
): Promise<boolean> {
  const { retry, failure } = context.state;
  if (retry) return retry.atMs <= input.readings.nowMs;
  if (failure?.failureCode !== "sourceEmpty" || failure.ruleId !== rule.id) return false;
  return (await pickWallpaper(context, createPickQuery(rule, input))).prepared !== null;
}

/** Makes the matching rule current, and shows its next item if a change is due. */
async function applyRules(
  context: EngineContext,
  theme: Theme,
  input: SelectionInput,
  { trigger }: CheckRequest,
): Promise<Pick<CheckResult, "result" | "recheckAtMs">> {
  const { state } = context;
  const { nowMs } = input.readings;
  const rule = selectRule(theme.rules, input);
  if (!rule) {
    state.currentRule = null;
    await cancelRuleChange(context);
    return NO_CHANGE;
  }

  const advance = advanceRule(state.currentRule, rule, theme.target, nowMs);
  if (trigger === "activation" && isTriggerOnlyTheme(theme)) {
    state.currentRule = advance.currentRule;
    const firstChangeAtMs = advance.currentRule.interval?.dueAtMs ?? null;
    return { ...NO_CHANGE, result: { status: "deferred", firstChangeAtMs } };
  }

  let cause: ChangeCause | null;
  if (isTap(trigger)) {
    cause = trigger;
  } else {
    const dueCause = advance.cause ?? ((await isRetryDue(context, rule, input)) ? "retry" : null);
    const triggerCause = trigger && rule.triggers.includes(trigger) ? trigger : null;
    const debounceEndMs = getDebounceEndTime(state, nowMs);
    // The debounce postpones a due change, and drops an unlock or a shake.
    if (dueCause && debounceEndMs !== null) return { ...NO_CHANGE, recheckAtMs: debounceEndMs };
    cause = debounceEndMs === null ? (dueCause ?? triggerCause) : null;
  }

  state.currentRule = advance.currentRule;
  if (cause) {
    if (cause !== "retry") await cancelRuleChange(context);
    const request = { target: theme.target, ruleId: rule.id, cause };
    const result = await changeFromSource(context, createPickQuery(rule, input), request);
    return { result, recheckAtMs: null };
  }
  if (state.pendingChange?.waitingFor === "unlock") {
    await startAutomaticPickerChange(context, state.pendingChange);
  }
  return NO_CHANGE;
}

/** Brings the readings up to date, and applies the rules of the active theme. */
export async function runCheck(
  context: EngineContext,
  request: CheckRequest,
): Promise<CheckResult> {
  const { state, storage, services } = context;
  await replaceDeletedVideo(context);
  // This can take seconds, so the theme and the master switch are read after it.
  await refreshReadings(context, request);

  const theme = getCachedActiveTheme(context);
  const themeId = theme?.id ?? null;
  if (themeId !== state.themeId) await resetThemeState(context, themeId);
  if (!theme || !(storage.settings.get().masterOn || isTap(request.trigger))) {
    // "Change now" works with the master switch off, so its pending change stays.
    if (state.pendingChange?.request.cause !== "manual") await cancelRuleChange(context);
    return { ...NO_CHANGE, checkedAtMs: services.clock.now(), input: null };
  }

  const input = await readSelectionInput(context);
  const outcome = await applyRules(context, theme, input, request);
  return { ...outcome, checkedAtMs: input.readings.nowMs, input };
}
