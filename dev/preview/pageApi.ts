import { type Href, router } from "expo-router";

import { createSamples } from "./samples";
import type { Session } from "./session";
import type { PageApi } from "./types";

/** A render can start a query or an image load, whose result causes the next render. */
const STABLE_ROUND_COUNT = 3;
const MAX_WAIT_MS = 20_000;

function waitForFrame(): Promise<unknown> {
  return new Promise(requestAnimationFrame);
}

function isInViewport(element: Element): boolean {
  const { top, right, bottom, left } = element.getBoundingClientRect();
  return bottom > 0 && right > 0 && top < window.innerHeight && left < window.innerWidth;
}

function isPageLoading(): boolean {
  const isTransition = (animation: Animation): boolean =>
    animation.playState === "running" && animation.effect?.getTiming().iterations !== Infinity;
  return (
    document.fonts.status === "loading" ||
    document.getAnimations().some(isTransition) ||
    [...document.images].some((image) => !image.complete && isInViewport(image)) ||
    [...document.querySelectorAll("video")].some(
      (video) =>
        video.networkState === video.NETWORK_LOADING && video.readyState < video.HAVE_CURRENT_DATA,
    )
  );
}

export function createPageApi(session: Session): PageApi {
  const { phone } = session;

  async function waitUntilStable(): Promise<void> {
    const deadlineMs = performance.now() + MAX_WAIT_MS;
    const root = document.getElementById("root");
    let stableRoundCount = 0;
    while (stableRoundCount < STABLE_ROUND_COUNT && performance.now() < deadlineMs) {
      const previousText = document.body.textContent;
      await phone.settle();
      session.update();
      await waitForFrame();
      const isBlank = session.state.foregroundApp !== null && !root?.textContent;
      const isStable = !isBlank && !isPageLoading() && document.body.textContent === previousText;
      stableRoundCount = isStable ? stableRoundCount + 1 : 0;
    }
    await phone.disk.flush();
  }

  return {
    async getContext() {
      const runtime = await phone.getApp().getRuntime();
      return { phone, runtime, samples: createSamples(phone, runtime) };
    },
    navigate: (url) => router.navigate(url as Href),
    async restartApp(whileStopped) {
      session.closeApp();
      await waitForFrame();
      await whileStopped?.(phone);
      session.openApp();
    },
    waitUntilStable,
  };
}
