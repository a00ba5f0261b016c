import { registerRootComponent } from "expo";
import { type ReactNode, useSyncExternalStore } from "react";
import { createRoot } from "react-dom/client";
import { emulateFontScale } from "./fontScale";

import { PANEL_ELEMENT_ID } from "./frameHost";
import { addLiveThumbnails } from "./liveThumbnails";
import { createPageApi } from "./pageApi";
import { Panel } from "./panel/Panel";
import { addGallerySamples } from "./samples";
import { createSession, type Session } from "./session";
import { SystemUi } from "./systemUi/SystemUi";

const TICK_MS = 250;

function ForegroundApp({ session }: { session: Session }): ReactNode {
  const app = useSyncExternalStore(session.onUpdate, () => session.state.foregroundApp);
  return app && <app.App />;
}

/** Lets the fake clock follow real time, from wherever the panel has moved it. */
async function runClock(session: Session): Promise<never> {
  for (let previousMs = Date.now(); ;) {
    await new Promise((resolve) => setTimeout(resolve, TICK_MS));
    const elapsedMs = Date.now() - previousMs;
    previousMs += elapsedMs;
    await session.phone.advanceBy(elapsedMs);
    session.update();
  }
}

function followColorScheme(session: Session): void {
  const query = window.matchMedia("(prefers-color-scheme: dark)");
  const applyScheme = (): void => session.run(() => session.phone.setDarkMode(query.matches));
  query.addEventListener("change", applyScheme);
  applyScheme();
}

function renderInto(parent: Element, content: ReactNode): void {
  createRoot(parent.appendChild(parent.ownerDocument.createElement("div"))).render(content);
}

export async function startPreview(): Promise<void> {
  const fontScale = window.scriptedOptions?.fontScale;
  if (fontScale) emulateFontScale(fontScale);
  const session = await createSession();
  await addLiveThumbnails(session.phone);
  session.state.foregroundApp = session.phone.getApp();
  followColorScheme(session);
  registerRootComponent(() => <ForegroundApp session={session} />);
  renderInto(document.body, <SystemUi session={session} />);
  window.pageApi = createPageApi(session);

  const panelElement = window.parent.document.getElementById(PANEL_ELEMENT_ID);
  if (!panelElement) return;
  // The iframe may reload by itself, and leave its previous panel behind.
  panelElement.replaceChildren();
  renderInto(panelElement, <Panel session={session} />);
  await addGallerySamples(session.phone);
  await runClock(session);
}
