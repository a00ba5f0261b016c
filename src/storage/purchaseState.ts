import type { KeyValueStore } from "../services/persistence";
import type { ChangeEmitter } from "./changes";

const NOTICE_KEY = "revocationNotice";
const PAYMENT_PENDING_KEY = "paymentPending";

/** Kept until the user dismisses it, activates a theme or buys Pro again. */
export interface RevocationNotice {
  /** The theme that the revocation deactivated, if any. */
  themeName: string | null;
}

/** The stored value is the theme's name, or "" if no theme was deactivated. */
export async function getRevocationNotice(store: KeyValueStore): Promise<RevocationNotice | null> {
  const value = await store.getItem(NOTICE_KEY);
  return value === null ? null : { themeName: value === "" ? null : value };
}

export async function setRevocationNotice(
  store: KeyValueStore,
  changes: ChangeEmitter,
  notice: RevocationNotice | null,
): Promise<void> {
  if (notice) await store.setItem(NOTICE_KEY, notice.themeName ?? "");
  else await store.removeItem(NOTICE_KEY);
  changes.emit(["settings"]);
}

/** True if the store's last answer was a payment that has not completed. */
export async function isPaymentPending(store: KeyValueStore): Promise<boolean> {
  return (await store.getItem(PAYMENT_PENDING_KEY)) === "true";
}

export async function setPaymentPending(
  store: KeyValueStore,
  changes: ChangeEmitter,
  isPending: boolean,
): Promise<void> {
  if (isPending === (await isPaymentPending(store))) return;
  await store.setItem(PAYMENT_PENDING_KEY, String(isPending));
  changes.emit(["settings"]);
}
