import type { PendingPickerChange } from "../../domain/engineState";
import { SECOND_MS } from "../../domain/time";
import { getWallpaper } from "../../storage/wallpapers";
import { awaitService, type EngineContext } from "../context";
import { getPhoneState } from "../rules/readConditions";
import { hasAccessibilityAccess } from "../rules/selectRule";
import type { EngineEvent } from "../types";
import { ChangeError, recordFailure, recordSuccess } from "./recordChange";

const CONFIRM_TIMEOUT_MS = 10 * SECOND_MS;

type PickerChange = Omit<PendingPickerChange, "waitingFor" | "confirmDeadlineMs">;

export function getAppliedComponent(context: EngineContext): Promise<string | null> {
  const component = context.services.liveWallpapers.getAppliedComponent();
  return awaitService(context, "getAppliedComponent", component);
}

export async function cancelPendingChange(context: EngineContext): Promise<void> {
  if (!context.state.pendingChange) return;
  context.state.pendingChange = null;
  const cancellation = context.services.liveWallpapers.cancelPickerNotification();
  await awaitService(context, "cancelPickerNotification", cancellation);
}

async function requestConfirmation(context: EngineContext, change: PickerChange): Promise<void> {
  context.state.pendingChange = { ...change, waitingFor: "confirmation", confirmDeadlineMs: null };
  const title = getWallpaper(context.storage.database, change.wallpaperId)?.title ?? "";
  const notification = context.services.liveWallpapers.showPickerNotification(
    change.component,
    context.notificationTexts.picker(title),
  );
  await awaitService(context, "showPickerNotification", notification);
}

/** With `confirmTimeoutMs` the accessibility service confirms the picker; with null, the user. */
export async function openPicker(
  context: EngineContext,
  change: PickerChange,
  confirmTimeoutMs: number | null,
): Promise<void> {
  const { clock, liveWallpapers } = context.services;
  const opening = liveWallpapers.openPicker(change.component, confirmTimeoutMs);
  if (!(await awaitService(context, "openPicker", opening))) {
    await requestConfirmation(context, change);
    return;
  }
  const confirmDeadlineMs = confirmTimeoutMs === null ? null : clock.now() + confirmTimeoutMs;
  context.state.pendingChange = { ...change, waitingFor: "picker", confirmDeadlineMs };
}

/** Starts a rule's change through the system picker, without waiting for the user. */
export async function startAutomaticPickerChange(
  context: EngineContext,
  change: PickerChange,
): Promise<void> {
  if (!(await hasAccessibilityAccess(context))) {
    await requestConfirmation(context, change);
    return;
  }
  const { isScreenOn, isLocked } = await getPhoneState(context);
  if (isScreenOn && !isLocked) await openPicker(context, change, CONFIRM_TIMEOUT_MS);
  else context.state.pendingChange = { ...change, waitingFor: "unlock", confirmDeadlineMs: null };
}

/** Reads the outcome of the pending change back from the system. */
export async function settlePendingChange(
  context: EngineContext,
  eventType: EngineEvent["type"] | null,
): Promise<void> {
  const { state, services, storage } = context;
  const change = state.pendingChange;
  if (!change) return;

  if ((await getAppliedComponent(context)) === change.component) {
    state.isOwnServiceExpected = change.component === services.liveWallpapers.ownComponent;
    await recordSuccess(context, change.request, change.wallpaperId, change.contentKey);
    await cancelPendingChange(context);
  } else if (!getWallpaper(storage.database, change.wallpaperId)) {
    await cancelPendingChange(context);
  } else if (change.confirmDeadlineMs !== null) {
    // More than the timeout remains only if the clock has been set back.
    const remainingMs = change.confirmDeadlineMs - services.clock.now();
    const isExpired = remainingMs <= 0 || remainingMs > CONFIRM_TIMEOUT_MS;
    if (eventType !== "pickerClosed" && !isExpired) return;
    const message = `The system picker did not apply ${change.component}`;
    const error = new ChangeError("pickerNotConfirmed", message);
    recordFailure(context, change.request, change.wallpaperId, error);
    await requestConfirmation(context, change);
  } else if (change.waitingFor === "picker" && eventType === "foreground") {
    // The user left the picker. A rule's change stays on offer; "Set now" is abandoned.
    if (change.request.ruleId === null) await cancelPendingChange(context);
    else state.pendingChange = { ...change, waitingFor: "confirmation" };
  }
}
