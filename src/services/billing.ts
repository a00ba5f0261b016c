import type { Unsubscribe } from "./phone";

export type PurchaseResult =
  | { status: "purchased"; purchaseId: string }
  | { status: "pending" }
  | { status: "none" };

/** Each call rejects if the store is unavailable or reports an error. */
export interface Billing {
  /** The store's formatted price. */
  getPrice(): Promise<string>;
  /** "none" means that the user cancelled. */
  buy(): Promise<PurchaseResult>;
  /** Asks the store what this account owns. */
  restore(): Promise<PurchaseResult>;
  /** Reports each successful store answer that lacks the purchase; never an error. */
  onRevoked(listener: () => void): Unsubscribe;
}
