// Installs the loader that dynamic imports need.
import "expo";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";

import { showFrameHost } from "./preview/frameHost";

async function startAppWindow(): Promise<void> {
  // Skia's modules read the CanvasKit global as they are imported.
  await LoadSkiaWeb({ locateFile: (fileName) => `/vendor/${fileName}` });
  const { startPreview } = await import("./preview/startPreview");
  await startPreview();
}

// The app gets a window of its own, an iframe, so that its sheets and dialogs stay at phone size.
if (window.frameElement || window.scriptedOptions) startAppWindow().catch(reportError);
else showFrameHost();
