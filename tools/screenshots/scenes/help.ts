import { clickControl } from "../../driver/editorSteps";
import type { Scene } from "../../driver/types";

export const scenes: Scene[] = [
  { name: "help-first-card", arrange: (driver) => clickControl(driver, "button", "Help") },
  {
    name: "help-last-card",
    async arrange({ page, open }) {
      await open("/help?topic=themeEditor");
      await page.getByText("Combine conditions").scrollIntoViewIfNeeded();
      await page.getByRole("button", { name: "Done" }).waitFor();
    },
  },
  { name: "help-video", arrange: ({ open }) => open("/help?topic=themes&mode=video") },
  {
    name: "help-video-failed",
    async arrange({ page, open }) {
      await page.route("**/*.mp4", (route) => route.abort());
      await open("/help?topic=themes&mode=video");
      await page.getByText("This video can't be played").waitFor();
    },
  },
];
