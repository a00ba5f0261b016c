import type { ChangeCause } from "../domain/changeLog";
import { isUnconditional, type Rule, type Theme } from "../domain/theme";
import { getThemeNeeds } from "../domain/themeNeeds";
import type { PickQuery } from "../storage/picks";
import { getActiveTheme } from "../storage/themes";
import { getDebounceEndTime } from "./background/debounce";
import type { CheckOutcome } from "./background/getAlarmTimes";
import { refreshWeatherIfDue } from "./background/refreshWeather";
import { changeFromSource } from "./changes/changeWallpaper";
import { cancelPendingChange, startAutomaticPickerChange } from "./changes/pendingChange";
import { pickWallpaper } from "./changes/pickWallpaper";
import type { EngineContext } from "./context";
import { advanceRule } from "./rules/advanceRule";
import { getPhoneState } from "./rules/readConditions";
import { readSelectionInput } from "./rules/readSelectionInput";
import { selectRule } from "./rules/selectRule";
import type { ActivationResult } from "./types";

export interface CheckRequest {
  /** "activation" and "manual" are taps: they always change, and are not debounced. */
  trigger: "activation" | "manual" | "unlock" | "shake" | null;
  /** The app is open, so a failed weather request may be repeated sooner. */
  isUserWaiting: boolean;
}

export interface CheckResult extends CheckOutcome {
  result: ActivationResult;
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
  query: PickQuery,
  nowMs: number,
): Promise<boolean> {
  const { retry, failure } = context.state;
  if (retry) return retry.atMs <= nowMs;
  if (failure?.failureCode !== "sourceEmpty" || failure.ruleId !== rule.id) return false;
  return (await pickWallpaper(context, query)).prepared !== null;
}

/** Selects the matching rule of the active theme, and changes the wallpaper if that is due. */
export async function runCheck(
  context: EngineContext,
  { trigger, isUserWaiting }: CheckRequest,
): Promise<CheckResult> {
  const { state, storage, services } = context;
  const isTap = trigger === "activation" || trigger === "manual";
  const theme = getActiveTheme(storage.database);
  const themeId = theme?.id ?? null;
  if (themeId !== state.themeId) await resetThemeState(context, themeId);
  const idleResult = { result: { status: "nothingToShow" }, recheckAtMs: null } as const;
  if (!theme || !(isTap || storage.settings.get().masterOn)) {
    if (!theme || state.pendingChange?.request.cause !== "manual") await cancelRuleChange(context);
    return { ...idleResult, checkedAtMs: services.clock.now() };
  }

  const phoneState = await getPhoneState(context);
  if (phoneState.isScreenOn && getThemeNeeds(theme.rules).weather) {
    await refreshWeatherIfDue(context, isUserWaiting);
  }
  const input = await readSelectionInput(context, phoneState);
  const checkedAtMs = input.readings.nowMs;
  const noChange = { ...idleResult, checkedAtMs };
  const rule = selectRule(theme.rules, input);
  if (!rule) {
    state.currentRule = null;
    await cancelRuleChange(context);
    return noChange;
  }

  const advance = advanceRule(state.currentRule, rule, theme.target, checkedAtMs);
  if (trigger === "activation" && isTriggerOnlyTheme(theme)) {
    state.currentRule = advance.currentRule;
    const firstChangeAtMs = advance.currentRule.interval?.dueAtMs ?? null;
    return { ...noChange, result: { status: "deferred", firstChangeAtMs } };
  }

  const query = { ...rule, includesLive: input.hasAccessibility };
  let cause: ChangeCause | null = isTap ? trigger : advance.cause;
  if (!cause && (await isRetryDue(context, rule, query, checkedAtMs))) cause = "retry";
  const debounceEndMs = isTap ? null : getDebounceEndTime(state, checkedAtMs);
  if (cause && debounceEndMs !== null) return { ...noChange, recheckAtMs: debounceEndMs };
  if (!cause && !isTap && trigger && rule.triggers.includes(trigger) && debounceEndMs === null) {
    cause = trigger;
  }

  state.currentRule = advance.currentRule;
  if (cause) {
    if (cause !== "retry") await cancelRuleChange(context);
    const request = { target: theme.target, ruleId: rule.id, cause };
    return { ...noChange, result: await changeFromSource(context, query, request) };
  }
  if (state.pendingChange?.waitingFor === "unlock") {
    await startAutomaticPickerChange(context, state.pendingChange);
  }
  return noChange;
}
