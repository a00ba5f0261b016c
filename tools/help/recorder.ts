import type { Locator } from "playwright-core";

import { PHONE_VIEWPORT } from "../driver/harness";
import type { Driver } from "../driver/types";
import { getDurationMs } from "./frames";
import { renderIllustration, renderVideoPixels } from "./illustration";
import type { Box, Keyframe, Marker, Point, RecordedCard, Recorder, Recording } from "./types";

const DURATIONS_MS = { highlight: 1100, move: 400, press: 150, fade: 250, result: 700, end: 900 };
const DRAG_STEP_COUNT = 10;
const DRAG_STEP_MS = 90;
const MAX_SCREENSHOT_COUNT = 8;

async function getBox(target: Locator): Promise<Box> {
  await target.waitFor();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target.toString()} has no bounding box`);
  return box;
}

async function assertInViewport(target: Locator): Promise<void> {
  const { x, y, width, height } = await getBox(target);
  const isInRange = (value: number, max: number): boolean => value >= 0 && value <= max;
  if (
    !isInRange(x + width / 2, PHONE_VIEWPORT.width) ||
    !isInRange(y + height / 2, PHONE_VIEWPORT.height)
  ) {
    throw new Error(`${target.toString()} is outside the viewport, at ${x},${y}`);
  }
}

function uniteBoxes(boxes: readonly Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

async function takeScreenshot({ page, waitUntilStable }: Driver): Promise<Buffer> {
  await waitUntilStable();
  return page.screenshot({ type: "jpeg", quality: 95 });
}

/** Repeats until two screenshots are equal, since the driver cannot see a canvas being drawn. */
async function takeStableScreenshot(driver: Driver): Promise<Buffer> {
  let previous = await takeScreenshot(driver);
  for (let count = 1; count < MAX_SCREENSHOT_COUNT; count += 1) {
    const current = await takeScreenshot(driver);
    if (current.equals(previous)) return current;
    previous = current;
  }
  throw new Error(`The page still changes after ${MAX_SCREENSHOT_COUNT} screenshots`);
}

/**
 * Runs `runScript` and captures one screenshot for each state. All timing comes from DURATIONS_MS,
 * so the recording does not depend on the speed of the machine.
 */
export async function recordScript(
  driver: Driver,
  runScript: (recorder: Recorder) => Promise<void>,
): Promise<Recording> {
  const { mouse } = driver.page;
  const keyframes: Keyframe[] = [];
  const cards: RecordedCard[] = [];
  let pixels: Buffer | undefined;
  let marker: Marker = {
    x: PHONE_VIEWPORT.width / 2,
    y: PHONE_VIEWPORT.height,
    opacity: 0,
    pressure: 0,
  };

  function appendKeyframe(durationMs: number, fields?: Partial<Keyframe>): void {
    if (!pixels) throw new Error("A script must call showCard before any other step");
    keyframes.push({ pixels, marker, durationMs, ...fields });
  }

  function animateMarker(changes: Partial<Marker>, durationMs: number): void {
    marker = { ...marker, ...changes };
    appendKeyframe(durationMs);
  }

  async function appendResult(markerChanges: Partial<Marker>): Promise<void> {
    pixels = await renderVideoPixels(await takeStableScreenshot(driver));
    animateMarker(markerChanges, DURATIONS_MS.fade);
    appendKeyframe(DURATIONS_MS.result);
  }

  async function appendTouch(target: Locator, startShare = 0.5): Promise<Point> {
    await assertInViewport(target);
    const box = await getBox(target);
    const point = { x: box.x + box.width * startShare, y: box.y + box.height / 2 };
    animateMarker({ ...point, opacity: 1 }, DURATIONS_MS.move);
    animateMarker({ pressure: 1 }, DURATIONS_MS.press);
    return point;
  }

  async function startTouch(target: Locator, startShare?: number): Promise<Point> {
    const point = await appendTouch(target, startShare);
    await mouse.move(point.x, point.y);
    await mouse.down();
    return point;
  }

  const released = { pressure: 0, opacity: 0 };

  await runScript({
    async showCard(cardId, ...targets) {
      await Promise.all(targets.map((target) => target.waitFor()));
      const screenshot = await takeStableScreenshot(driver);
      await assertInViewport(targets[0]);
      const box = uniteBoxes(await Promise.all(targets.map(getBox)));
      const illustration = await renderIllustration(screenshot, box);
      cards.push({ cardId, illustration, startMs: getDurationMs(keyframes) });
      pixels = await renderVideoPixels(screenshot);
      const highlighted = { pixels: await renderVideoPixels(screenshot, box) };
      appendKeyframe(DURATIONS_MS.fade, highlighted);
      appendKeyframe(DURATIONS_MS.highlight, highlighted);
    },
    async tap(target) {
      await appendTouch(target);
      // A slow machine turns a real press and release into a long press.
      await target.dispatchEvent("click");
      await appendResult(released);
    },
    async hold(target, result) {
      await startTouch(target);
      await result.waitFor();
      appendKeyframe(DURATIONS_MS.fade);
      await appendResult({});
      await mouse.up();
      pixels = await renderVideoPixels(await takeStableScreenshot(driver));
      animateMarker(released, DURATIONS_MS.fade);
    },
    async drag(target, { deltaX = 0, deltaY = 0, startShare }) {
      const start = await startTouch(target, startShare);
      for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
        const progress = step / DRAG_STEP_COUNT;
        marker = { ...marker, x: start.x + deltaX * progress, y: start.y + deltaY * progress };
        await mouse.move(marker.x, marker.y, { steps: 2 });
        pixels = await renderVideoPixels(await takeScreenshot(driver));
        appendKeyframe(DRAG_STEP_MS, { isLinear: true });
      }
      await mouse.up();
      await appendResult(released);
    },
    async cutTo(change) {
      await change();
      await appendResult(released);
    },
  });

  appendKeyframe(DURATIONS_MS.end);
  return { keyframes, cards };
}
