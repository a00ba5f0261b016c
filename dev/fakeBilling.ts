import type { Billing, PurchaseResult } from "../src/services/billing";
import { createListeners } from "./fakes/listeners";

export type BillingOutcome = "succeed" | "cancel" | "fail" | "pending" | "unavailable";

const PURCHASE: PurchaseResult = { status: "purchased", purchaseId: "GPA.0000-0000-0000-00001" };

export interface FakeBilling {
  service: Billing;
  state: {
    /** How the next purchase ends. "unavailable" makes every call reject. */
    outcome: BillingOutcome;
    price: string;
    /** What the store account owns. */
    owned: PurchaseResult;
  };
  /** Gives the account the purchase, as when a pending payment clears. */
  completePurchase(): void;
  /** Refunds the purchase and reports it to the app. */
  revoke(): void;
}

export function createFakeBilling(isOnline: () => boolean = () => true): FakeBilling {
  const state: FakeBilling["state"] = {
    outcome: "succeed",
    price: "€3.99",
    owned: { status: "none" },
  };
  const revocationListeners = createListeners();

  function assertAvailable(): void {
    if (state.outcome === "unavailable") throw new Error("BILLING_UNAVAILABLE");
    if (!isOnline()) throw new Error("NETWORK_ERROR");
  }

  return {
    service: {
      async getPrice() {
        assertAvailable();
        return state.price;
      },
      async buy() {
        assertAvailable();
        if (state.owned.status === "purchased") return state.owned;
        if (state.outcome === "fail") throw new Error("ERROR: The payment was declined");
        if (state.outcome === "cancel") return { status: "none" };
        state.owned = state.outcome === "pending" ? { status: "pending" } : PURCHASE;
        return state.owned;
      },
      async restore() {
        assertAvailable();
        if (state.owned.status === "none") revocationListeners.emit();
        return state.owned;
      },
      onRevoked: revocationListeners.add,
    },
    state,
    completePurchase() {
      state.owned = PURCHASE;
    },
    revoke() {
      state.owned = { status: "none" };
      revocationListeners.emit();
    },
  };
}
