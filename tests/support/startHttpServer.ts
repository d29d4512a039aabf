import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

const servers: Server[] = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

/** Starts a loopback server that is closed after the current test. Returns its base URL. */
export async function startHttpServer(listener: RequestListener): Promise<string> {
  const server = createServer(listener);
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}/`;
}
