import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import serveStatic from 'serve-static';
import { SITE_PATH } from './formats/siteLayout';

const LOOPBACK_HOST = '127.0.0.1';
const HTTP_NOT_FOUND = 404;

interface SiteServerOptions {
  directory: string;
  /** Defaults to a free port. */
  port?: number;
}

export interface SiteServer {
  /** Ends with a slash. */
  baseUrl: string;
  /** The absolute path of every request so far, in order of arrival. */
  requestedPaths: string[];
  close: () => Promise<void>;
}

function createRequestListener(directory: string, requestedPaths: string[]): RequestListener {
  const serveFile = serveStatic(directory, { index: false, redirect: false });
  return (request, response) => {
    const requestPath = request.url ?? '';
    const sendNotFound = (): unknown => response.writeHead(HTTP_NOT_FOUND).end();
    requestedPaths.push(requestPath);
    if (requestPath.startsWith(SITE_PATH)) {
      request.url = `/${requestPath.slice(SITE_PATH.length)}`;
      serveFile(request, response, sendNotFound);
    } else {
      sendNotFound();
    }
  };
}

/** Serves `directory` on the loopback interface, under the path that the state's site uses. */
export async function startSiteServer({
  directory,
  port = 0,
}: SiteServerOptions): Promise<SiteServer> {
  const requestedPaths: string[] = [];
  const server = createServer(createRequestListener(directory, requestedPaths));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  const address = server.address() as AddressInfo;

  return {
    baseUrl: `http://${LOOPBACK_HOST}:${address.port}${SITE_PATH}`,
    requestedPaths,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
