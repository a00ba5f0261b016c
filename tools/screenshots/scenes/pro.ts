import type { BillingOutcome } from "../../../dev/fakeBilling";
import type { Scene } from "../../driver/types";

function createPaymentScene(name: string, outcome: BillingOutcome, expectedText: string): Scene {
  return {
    name,
    async arrange({ page, open, evaluate }) {
      await evaluate(async ({ phone }, nextOutcome) => {
        phone.billing.state.outcome = nextOutcome;
      }, outcome);
      await open("/purchase");
      if (outcome !== "unavailable") await page.getByRole("button", { name: /^Buy for/ }).click();
      await page.getByText(expectedText, { exact: true }).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  { name: "purchase", arrange: ({ open }) => open("/purchase") },
  {
    name: "purchase-loading",
    async arrange({ page, open, evaluate }) {
      await evaluate(async ({ phone }) => {
        phone.services.billing.getPrice = () => new Promise(() => undefined);
      });
      await open("/purchase");
      await page.getByRole("radio", { name: "Preview Halloween" }).click();
    },
  },
  createPaymentScene("purchase-unavailable", "unavailable", "Google Play isn't available"),
  createPaymentScene("purchase-pending", "pending", "Your payment is pending"),
  createPaymentScene("purchase-failed", "fail", "The purchase didn't go through"),
  createPaymentScene("purchase-thanks", "succeed", "Thank you"),
  {
    name: "purchase-revoked",
    async arrange({ page, evaluate }) {
      await evaluate(async ({ phone, runtime }) => {
        phone.billing.completePurchase();
        await phone.resumeApp();
        await runtime.engine.activateTheme("weekdays");
        phone.billing.revoke();
      });
      await page.getByText("Weekdays was turned off").waitFor();
    },
  },
];
