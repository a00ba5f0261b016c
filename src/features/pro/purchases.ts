import type { PurchaseResult } from "../../services/billing";
import { withTimeout } from "../../services/clock";
import { setPaymentPending, setRevocationNotice } from "../../storage/purchaseState";
import { getActiveTheme, setActiveTheme } from "../../storage/themes";
import type { Runtime } from "../../store/runtime";
import { isProTheme } from "./proAccess";

const STORE_TIMEOUT_MS = 20_000;

export type PurchaseStatus = PurchaseResult["status"];

export function getProPrice({ services: { billing, clock } }: Runtime): Promise<string> {
  return withTimeout(clock, "The price query", STORE_TIMEOUT_MS, billing.getPrice());
}

export function dismissRevocationNotice({ services, storage }: Runtime): Promise<void> {
  return setRevocationNotice(services.keyValueStore, storage.changes, null);
}

async function storeResult(runtime: Runtime, result: PurchaseResult): Promise<PurchaseStatus> {
  const { changes, settings } = runtime.storage;
  const { proUnlocked, purchaseId } = settings.get();
  if (result.status === "purchased" && !(proUnlocked && purchaseId === result.purchaseId)) {
    await settings.update({ proUnlocked: true, purchaseId: result.purchaseId });
    await dismissRevocationNotice(runtime);
  }
  await setPaymentPending(runtime.services.keyValueStore, changes, result.status === "pending");
  return result.status;
}

/** Has no timeout, because it waits for the user in the store's payment sheet. */
export async function buyPro(runtime: Runtime): Promise<PurchaseStatus> {
  return storeResult(runtime, await runtime.services.billing.buy());
}

/** Unlocks Pro if the account owns it. Never locks: only `Billing.onRevoked` leads to that. */
export async function restorePro(runtime: Runtime): Promise<PurchaseStatus> {
  const { billing, clock } = runtime.services;
  const query = withTimeout(clock, "The purchase query", STORE_TIMEOUT_MS, billing.restore());
  return storeResult(runtime, await query);
}

/** Locks Pro, deactivates an active Pro theme and stores the notice that Home shows. */
export async function revokePro({ services, storage }: Runtime): Promise<void> {
  const { changes, database, settings } = storage;
  if (!settings.get().proUnlocked) return;

  const activeTheme = getActiveTheme(database);
  const proTheme = activeTheme && isProTheme(database, activeTheme) ? activeTheme : null;
  await setRevocationNotice(services.keyValueStore, changes, { themeName: proTheme?.name ?? null });
  if (proTheme) setActiveTheme(database, null);
  // Written last, so that an interrupted revocation runs again on the next store answer.
  await settings.update({ proUnlocked: false, purchaseId: null });
}
