import { addDirectory, press } from "../../driver/mediaSteps";
import type { Scene } from "../../driver/types";

export const scenes: Scene[] = [
  { name: "folders-empty", arrange: ({ open }) => open("/folders") },
  {
    name: "folders",
    async arrange(driver) {
      await addDirectory(driver, "DCIM/Camera", 3, true);
      await addDirectory(
        driver,
        "Pictures/Summer in the mountains with the whole family",
        4,
        false,
      );
      await driver.open("/folders");
    },
  },
  {
    name: "folders-access-lost",
    async arrange(driver) {
      await addDirectory(driver, "DCIM/Camera", 3, true);
      await driver.evaluate(({ phone }) => (phone.sharedStorage.state.grantedTreeUris = []));
      await driver.open("/folders");
    },
  },
  {
    name: "folders-remove",
    async arrange(driver) {
      await addDirectory(driver, "DCIM/Camera", 3, true);
      await driver.open("/folders");
      await press(driver, "Remove: Camera");
    },
  },
];
