import type {
  BillingResponse,
  PlayBillingModule,
  PurchasesResponse,
  StorePurchase,
} from "../../modules/play-billing";
import { createPlayBilling } from "./billing";

jest.mock("../services/logger");

const OK = { responseCode: 0, debugMessage: "" };
const USER_CANCELED = { responseCode: 1, debugMessage: "" };
const UNAVAILABLE = { responseCode: 3, debugMessage: "Billing unavailable" };
const ALREADY_OWNED = { responseCode: 7, debugMessage: "" };

const PURCHASE: StorePurchase = {
  productIds: ["pro"],
  purchaseState: 1,
  purchaseToken: "token",
  orderId: "GPA.1",
  isAcknowledged: false,
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 2, orderId: null };
const PURCHASED = { status: "purchased", purchaseId: "GPA.1" };

/** `flowResponse` is what the store reports when its payment sheet closes. */
function createStore(flowResponse: BillingResponse = OK, purchases: StorePurchase[] = []) {
  const listeners = new Set<(response: PurchasesResponse) => void>();
  const client = jest.mocked<PlayBillingModule>({
    startConnection: jest.fn(async () => OK),
    queryProduct: jest.fn(async () => ({ ...OK, formattedPrice: "€3.99" })),
    queryPurchases: jest.fn(async () => ({ ...OK, purchases })),
    acknowledgePurchase: jest.fn(async () => OK),
    launchBillingFlow: jest.fn(async () => {
      listeners.forEach((listener) => listener({ ...flowResponse, purchases }));
      return OK;
    }),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  const billing = createPlayBilling(client, "pro");
  const onRevoked = jest.fn();
  billing.onRevoked(onRevoked);
  return { billing, client, listeners, onRevoked };
}

describe("getPrice", () => {
  test("returns the store's price", async () => {
    expect(await createStore().billing.getPrice()).toBe("€3.99");
  });

  test("names the setting if the store lacks the product", async () => {
    const { billing, client } = createStore();
    client.queryProduct.mockResolvedValue({ ...OK, formattedPrice: null });

    await expect(billing.getPrice()).rejects.toThrow('EXPO_PUBLIC_PRO_PRODUCT_ID "pro"');
  });
});

describe("the connection", () => {
  test("is shared by concurrent calls", async () => {
    const { billing, client } = createStore();

    await Promise.all([billing.getPrice(), billing.restore()]);

    expect(client.startConnection).toHaveBeenCalledTimes(1);
  });

  test("is tried again after a failure", async () => {
    const { billing, client } = createStore();
    client.startConnection.mockResolvedValueOnce(UNAVAILABLE);

    await expect(billing.getPrice()).rejects.toThrow("Billing unavailable");
    expect(await billing.getPrice()).toBe("€3.99");
  });
});

describe("buy", () => {
  test("acknowledges a completed purchase", async () => {
    const { billing, client } = createStore(OK, [PURCHASE]);

    expect(await billing.buy()).toEqual(PURCHASED);
    expect(client.acknowledgePurchase).toHaveBeenCalledWith("token");
  });

  test("neither unlocks nor acknowledges a pending purchase", async () => {
    const { billing, client } = createStore(OK, [PENDING_PURCHASE]);

    expect(await billing.buy()).toEqual({ status: "pending" });
    expect(client.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test("treats a cancellation as no purchase and no revocation", async () => {
    const { billing, onRevoked } = createStore(USER_CANCELED);

    expect(await billing.buy()).toEqual({ status: "none" });
    expect(onRevoked).not.toHaveBeenCalled();
  });

  test("restores a product that is already owned", async () => {
    const { billing, client } = createStore(OK, [PURCHASE]);
    client.launchBillingFlow.mockResolvedValue(ALREADY_OWNED);

    expect(await billing.buy()).toEqual(PURCHASED);
  });

  test("rejects and stops listening if the payment fails", async () => {
    const { billing, listeners } = createStore(UNAVAILABLE);

    await expect(billing.buy()).rejects.toThrow("response code 3");
    expect(listeners.size).toBe(0);
  });
});

describe("restore", () => {
  test("repeats an acknowledgement that failed", async () => {
    const { billing, client } = createStore(OK, [PURCHASE]);
    client.acknowledgePurchase.mockResolvedValueOnce(UNAVAILABLE);

    expect(await billing.buy()).toEqual(PURCHASED);
    await billing.restore();

    expect(client.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  test("leaves an acknowledged purchase alone", async () => {
    const { billing, client } = createStore(OK, [{ ...PURCHASE, isAcknowledged: true }]);

    expect(await billing.restore()).toEqual(PURCHASED);
    expect(client.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test("reports a revocation when a successful answer lacks the product", async () => {
    const { billing, onRevoked } = createStore(OK, [{ ...PURCHASE, productIds: ["other"] }]);

    expect(await billing.restore()).toEqual({ status: "none" });
    expect(onRevoked).toHaveBeenCalledTimes(1);
  });

  test("reports no revocation on an error", async () => {
    const { billing, client, onRevoked } = createStore();
    client.queryPurchases.mockResolvedValue({ ...UNAVAILABLE, purchases: [] });

    await expect(billing.restore()).rejects.toThrow("response code 3");
    expect(onRevoked).not.toHaveBeenCalled();
  });
});
