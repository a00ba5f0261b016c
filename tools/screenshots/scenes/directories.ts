import { addDirectory, press } from "../../driver/mediaSteps";
import type { Scene } from "../../driver/types";

export const scenes: Scene[] = [
  { name: "directories-empty", arrange: ({ open }) => open("/directories") },
  {
    name: "directories",
    async arrange(driver) {
      await addDirectory(driver, "DCIM/Camera", 3, true);
      await addDirectory(
        driver,
        "Pictures/Summer in the mountains with the whole family",
        4,
        false,
      );
      await driver.open("/directories");
    },
  },
  {
    name: "directories-access-lost",
    async arrange(driver) {
      await addDirectory(driver, "DCIM/Camera", 3, true);
      await driver.evaluate(({ phone }) => (phone.sharedStorage.state.grantedTreeUris = []));
      await driver.open("/directories");
    },
  },
  {
    name: "directories-remove",
    async arrange(driver) {
      await addDirectory(driver, "DCIM/Camera", 3, true);
      await driver.open("/directories");
      await press(driver, "Remove: Camera");
    },
  },
];
