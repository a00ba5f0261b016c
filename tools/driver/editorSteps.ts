import type { Page } from "playwright-core";

import type { Driver } from "./types";

type Role = Parameters<Page["getByRole"]>[0];

export async function clickControl(
  { page, waitUntilStable }: Driver,
  role: Role,
  name: string,
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).last().click();
  await waitUntilStable();
}

/** Drags a slider's thumb or a trim handle from `startShare` of its width by `distance` pixels. */
export async function dragSlider(
  { page, waitUntilStable }: Driver,
  name: string,
  distance: number,
  startShare = 0.5,
): Promise<void> {
  const box = await page.getByRole("slider", { name }).boundingBox();
  if (!box) throw new Error(`The slider "${name}" is not visible`);
  const x = box.x + box.width * startShare;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 6 });
  await page.mouse.up();
  await waitUntilStable();
}

/** Adds the worst case for contrast and layout: a white photo with a long title. Returns its ID. */
export async function addWhitePhoto({ evaluate }: Driver): Promise<string> {
  await evaluate(async ({ runtime: { services }, samples }) => {
    const size = { width: 90, height: 200 };
    const canvas = new OffscreenCanvas(size.width, size.height);
    const context = canvas.getContext("2d");
    if (!context) throw new Error("The canvas has no 2D context");
    context.fillStyle = "white";
    context.fillRect(0, 0, size.width, size.height);
    const uri = `${services.files.documentDirectory}white.png`;
    await services.files.write(
      uri,
      new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer()),
    );
    const title = "Snowfield above the Aiguille du Midi on the last morning of the holiday";
    await samples.addPhotos("white", 1, { ...size, uri, thumbUri: uri, title });
  });
  return "white-0";
}

/** Adds the sample clip to the live category, and returns its ID. */
export async function addVideoWallpaper({ evaluate }: Driver): Promise<string> {
  await evaluate(async ({ phone, runtime, samples }) => {
    const { path, width, height } = await samples.addGalleryVideo();
    const uri = phone.sharedStorage.getFileUri(path);
    const { files, videoEditor } = runtime.services;
    phone.permissions.state.statuses.media = "granted";
    const thumbUri = `${files.documentDirectory}frame.jpg`;
    await videoEditor.saveFrame(uri, 0, height, thumbUri);
    const title = "A day at the lake";
    await samples.addPhotos("video", 1, {
      kind: "video",
      categoryId: "live",
      title,
      uri,
      thumbUri,
      width,
      height,
    });
    runtime.storage.database.run(
      "INSERT INTO video_clips VALUES ('video-0', ?, 0, 12000, 1, 'fill')",
      [uri],
    );
  });
  return "video-0";
}

/** Adds the first installed live wallpaper to the live category, and returns its ID. */
export async function addLiveWallpaper({ evaluate }: Driver): Promise<string> {
  await evaluate(async ({ phone, samples }) => {
    const [installed] = phone.live.state.installed;
    if (!installed) throw new Error("The fake phone has no live wallpaper");
    await samples.addPhotos("live", 1, {
      kind: "live",
      categoryId: "live",
      title: installed.name,
      uri: `live:${installed.component}`,
      liveComponent: installed.component,
      thumbUri: installed.thumbnailUri ?? "",
    });
  });
  return "live-0";
}

/** Opens the Add Wizard on the sample clip, at the trimmer. */
export async function openTrimmer(
  driver: Driver,
  overrides: { durationMs?: number } = {},
): Promise<void> {
  await driver.evaluate(async ({ phone, samples }, fields) => {
    phone.pickers.queueAnswer("video", { ...(await samples.addGalleryVideo()), ...fields });
  }, overrides);
  await driver.open("/add?type=video");
  await driver.page.getByRole("slider", { name: "Clip start" }).waitFor();
  await driver.waitUntilStable();
}
