import path from "node:path";

import { startStaticServer, type StaticServer } from "./staticServer";

/** Serves pack/ over loopback HTTP. The server's `url` is the value for EXPO_PUBLIC_PACK_URL. */
export function servePack(port = 0): Promise<StaticServer> {
  return startStaticServer(
    {
      public: path.resolve(__dirname, "../pack"),
      headers: [{ source: "**", headers: [{ key: "Access-Control-Allow-Origin", value: "*" }] }],
    },
    port,
  );
}
