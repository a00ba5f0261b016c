import { exportAndQueueBackup, press } from "../../driver/mediaSteps";
import type { Driver, Scene } from "../../driver/types";

function damageDatabase({ restartApp }: Driver): Promise<void> {
  return restartApp((phone) =>
    phone.sql.importDatabase("wallvane.db", new Uint8Array(4096).fill(7)),
  );
}

export const scenes: Scene[] = [
  { name: "recovery-database", arrange: damageDatabase },
  {
    name: "recovery-start-fresh",
    async arrange(driver) {
      await damageDatabase(driver);
      await press(driver, "Start fresh");
    },
  },
  {
    name: "recovery-restored",
    async arrange(driver) {
      await exportAndQueueBackup(driver);
      await damageDatabase(driver);
      await press(driver, "Restore from a backup");
      await press(driver, "Restore");
    },
  },
  {
    name: "recovery-settings",
    arrange: ({ restartApp }) =>
      restartApp((phone) => (phone.keyValueStore.state.items.settings = "{")),
  },
  {
    name: "recovery-storage-full",
    arrange: ({ restartApp }) =>
      restartApp((phone) => {
        phone.reinstallApp();
        phone.disk.state.isFull = true;
      }),
  },
  {
    name: "render-error",
    async arrange({ evaluate, open, page }) {
      await evaluate(() => {
        Number.prototype.toLocaleString = () => {
          throw new RangeError("Incorrect locale information provided");
        };
      });
      await open("/lists");
      await page.getByText("Something went wrong").waitFor();
    },
  },
];
