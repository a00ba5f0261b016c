import type {
  BillingResponse,
  PlayBillingModule,
  PurchasesResponse,
  StorePurchase,
} from "../../modules/play-billing";
import type { Billing, PurchaseResult } from "../services/billing";
import { logFailure } from "../services/logger";

/** BillingClient.BillingResponseCode */
const ResponseCode = { ok: 0, userCanceled: 1, itemAlreadyOwned: 7 };
/** Purchase.PurchaseState */
const PURCHASED_STATE = 1;

function assertOk(callName: string, { responseCode, debugMessage }: BillingResponse): void {
  if (responseCode !== ResponseCode.ok) {
    throw new Error(`${callName} returned billing response code ${responseCode}: ${debugMessage}`);
  }
}

/** Google Play's billing for the one-time product `productId`. */
export function createPlayBilling(client: PlayBillingModule, productId: string): Billing {
  const revocationListeners = new Set<() => void>();
  let connection: Promise<void> | undefined;

  /** After the first success the client reconnects by itself. */
  function connect(): Promise<void> {
    connection ??= client
      .startConnection()
      .then((response) => assertOk("startConnection", response))
      .catch((cause: unknown) => {
        connection = undefined;
        throw cause;
      });
    return connection;
  }

  async function getPrice(): Promise<string> {
    await connect();
    const response = await client.queryProduct(productId);
    assertOk("queryProduct", response);
    if (response.formattedPrice === null) {
      throw new Error(`The store does not offer EXPO_PUBLIC_PRO_PRODUCT_ID "${productId}"`);
    }
    return response.formattedPrice;
  }

  /** Play refunds after 3 days without this. The user has paid, and each `restore` tries again. */
  async function acknowledgePurchase({ purchaseToken }: StorePurchase): Promise<void> {
    try {
      assertOk("acknowledgePurchase", await client.acknowledgePurchase(purchaseToken));
    } catch (cause) {
      logFailure("Cannot acknowledge the purchase", cause);
    }
  }

  async function settlePurchases(allPurchases: StorePurchase[]): Promise<PurchaseResult> {
    const purchases = allPurchases.filter(({ productIds }) => productIds.includes(productId));
    const purchase = purchases.find(({ purchaseState }) => purchaseState === PURCHASED_STATE);
    if (!purchase) return { status: purchases.length > 0 ? "pending" : "none" };
    if (!purchase.isAcknowledged) await acknowledgePurchase(purchase);
    return { status: "purchased", purchaseId: purchase.orderId ?? purchase.purchaseToken };
  }

  async function restore(): Promise<PurchaseResult> {
    await connect();
    const response = await client.queryPurchases();
    assertOk("queryPurchases", response);
    const result = await settlePurchases(response.purchases);
    if (result.status === "none") revocationListeners.forEach((listener) => listener());
    return result;
  }

  async function runBillingFlow(): Promise<PurchasesResponse> {
    let subscription: { remove(): void } | undefined;
    const update = new Promise<PurchasesResponse>((resolve) => {
      subscription = client.addListener("onPurchasesUpdated", resolve);
    });
    try {
      const launch = await client.launchBillingFlow(productId);
      return launch.responseCode === ResponseCode.ok ? await update : { ...launch, purchases: [] };
    } finally {
      subscription?.remove();
    }
  }

  return {
    getPrice,
    restore,

    async buy() {
      // The flow needs current product details, which this query leaves with the client.
      await getPrice();
      const response = await runBillingFlow();
      if (response.responseCode === ResponseCode.userCanceled) return { status: "none" };
      if (response.responseCode === ResponseCode.itemAlreadyOwned) return restore();
      assertOk("launchBillingFlow", response);
      return settlePurchases(response.purchases);
    },

    onRevoked(listener) {
      revocationListeners.add(listener);
      return () => {
        revocationListeners.delete(listener);
      };
    },
  };
}
