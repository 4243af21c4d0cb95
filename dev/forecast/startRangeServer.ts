import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { LOOPBACK_HOST } from '../addresses';

/** Serves directory on a free loopback port, with HEAD and Range support like an S3 bucket. */
export async function startRangeServer(directory: string): Promise<{ url: string; close(): void }> {
  const server = createServer((request, response) => {
    const path = join(directory, new URL(request.url ?? '/', 'file:').pathname);
    const stats = statSync(path, { throwIfNoEntry: false });
    if (!stats?.isFile()) return void response.writeHead(404).end();

    const range = /^bytes=(\d+)-(\d+)$/.exec(request.headers.range ?? '');
    const [start = 0, end = stats.size - 1] = range?.slice(1).map(Number) ?? [];
    response.writeHead(range ? 206 : 200, { 'Content-Length': end - start + 1 });
    if (request.method === 'HEAD') response.end();
    else createReadStream(path, { start, end }).pipe(response);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
