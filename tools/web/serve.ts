import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

export interface Site {
  origin: string;
  close(): void;
}

/** Serves a build to this machine only. Port 0 takes any free port. */
export async function serve(folder: string, port: number): Promise<Site> {
  // Exported assets keep their package paths, which include pnpm's dot folder.
  // Without `maxAge`, a browser may keep showing the build before.
  const files = sirv(folder, { single: true, dotfiles: true, etag: true, maxAge: 0 });
  const server = createServer(files);
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    origin: `http://localhost:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
