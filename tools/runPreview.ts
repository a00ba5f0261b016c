// `npm run dev`. Further arguments go to `expo start`, for example `npm run dev -- --port 8090`.
import { once } from "node:events";

import { spawnPreviewCli } from "./previewProject";
import { runMain } from "./runMain";
import { servePack } from "./servePack";

async function runPreview(): Promise<void> {
  const packServer = await servePack();
  const expo = spawnPreviewCli(["start", "--web", "--localhost", ...process.argv.slice(2)], {
    stdio: "inherit",
    env: {
      // Metro cannot serve a lazy bundle from outside the project root, as src/ is to dev/.
      EXPO_NO_METRO_LAZY: "1",
      // The root's tsconfig.json covers dev/.
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      EXPO_PUBLIC_PACK_URL: packServer.url,
    },
  });
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, "exit");
  packServer.close();
  process.exitCode = expo.exitCode ?? 0;
}

runMain(runPreview);
