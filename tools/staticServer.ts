import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import serveHandler from "serve-handler";

export interface StaticServer {
  port: number;
  url: string;
  close(): void;
}

type ServeConfig = Parameters<typeof serveHandler>[2];

/** Listens on the loopback interface only. Port 0 takes any free port. */
export async function startStaticServer(config: ServeConfig, port = 0): Promise<StaticServer> {
  const server = createServer((request, response) => {
    serveHandler(request, response, { directoryListing: false, ...config }).catch(console.error);
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  const address = server.address() as AddressInfo;
  return {
    port: address.port,
    url: `http://127.0.0.1:${address.port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
