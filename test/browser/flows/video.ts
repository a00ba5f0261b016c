import assert from "node:assert/strict";

import { clickControl, dragSlider, openTrimmer } from "../../../tools/driver/editorSteps";
import type { Flow } from "../../../tools/driver/types";

export const flows: Flow[] = [
  {
    name: "trims a clip, saves it and sets it through the system picker",
    async run(driver) {
      const { page, open, evaluate } = driver;
      await openTrimmer(driver);

      // Past the end, so the selection is the last 3 s whatever the width of the filmstrip.
      await dragSlider(driver, "Clip start", 330);
      await page.getByText("3 s", { exact: true }).waitFor();
      await clickControl(driver, "button", "Play");
      const video = await page.locator("video").elementHandle();
      await page.waitForFunction(
        (element) => element instanceof HTMLVideoElement && element.currentTime > 9.2,
        video,
      );
      await clickControl(driver, "radio", "Fit");
      await clickControl(driver, "button", "Next");
      await clickControl(driver, "button", "Save");

      await clickControl(driver, "button", "Done");

      await open("/library?categoryId=live");
      await page.getByRole("button", { name: /A day at the lake/ }).click();
      await clickControl(driver, "button", "Set now");
      await clickControl(driver, "button", "Continue");
      await evaluate(({ phone }) => phone.live.closePicker(true));

      await page.getByText("Your current wallpaper").waitFor();
      const { trimRequests, ownContent } = await evaluate(({ phone }) => ({
        ...phone.videoEditor.state,
        ...phone.live.state,
      }));
      assert.deepEqual(
        trimRequests.map(({ startMs, endMs }) => [startMs, endMs]),
        [[9000, 12000]],
      );
      assert.deepEqual(ownContent, {
        kind: "video",
        uri: trimRequests[0]?.outputUri,
        scale: "fit",
        muted: true,
      });
    },
  },
];
