// Worker threads do not inherit the tsx loader on Node 20, so this entry registers it.
import { on } from "node:events";
import { parentPort } from "node:worker_threads";
import { register } from "tsx/esm/api";

register();
const { encodeWallpaper } = await import("./encodeWallpaper.ts");

for await (const [job] of on(parentPort, "message")) {
  await encodeWallpaper(job);
  parentPort.postMessage("done");
}
