import type { FakePhone } from "../fakePhone";

const SIZE = 400;
/** The look of `.live-wallpaper` in phoneScreens.css. */
const BACKGROUND_COLOR = "#0a1238";
const GLOWS = [
  { x: 0.3, y: 0.35, color: "#35e6a8" },
  { x: 0.7, y: 0.65, color: "#8556ff" },
];
export const HUE_STEP_DEGREES = 130;

async function drawThumbnail(index: number): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(SIZE, SIZE);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The canvas has no 2D context");
  context.filter = `hue-rotate(${index * HUE_STEP_DEGREES}deg)`;
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, SIZE, SIZE);
  for (const { x, y, color } of GLOWS) {
    const gradient = context.createRadialGradient(
      x * SIZE,
      y * SIZE,
      0,
      x * SIZE,
      y * SIZE,
      SIZE / 2,
    );
    gradient.addColorStop(0, color);
    gradient.addColorStop(1, `${color}00`);
    context.fillStyle = gradient;
    context.fillRect(0, 0, SIZE, SIZE);
  }
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}

/** Gives each installed live wallpaper a thumbnail. */
export async function addLiveThumbnails({ disk, live }: FakePhone): Promise<void> {
  live.state.installed = await Promise.all(
    live.state.installed.map(async (installed, index) => {
      const thumbnailUri = `${disk.roots.system}live-thumbnail-${index}.png`;
      disk.put(thumbnailUri, await drawThumbnail(index));
      return { ...installed, thumbnailUri };
    }),
  );
  await disk.flush();
}
