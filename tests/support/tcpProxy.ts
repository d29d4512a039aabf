import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** "down" resets every connection, and "unresponsive" accepts connections but never replies. */
export type ServerState = 'up' | 'down' | 'unresponsive';

/** Forwards a free loopback port to targetPort, so that a test can interrupt real connections. */
export async function startTcpProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  let state: ServerState = 'up';

  const server = createServer((socket) => {
    sockets.add(socket);
    socket.on('error', () => socket.destroy());
    if (state === 'down') socket.destroy();
    if (state !== 'up') return;
    const target = connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
    pipeline(socket.setNoDelay(), target, socket, () => target.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setState(nextState: ServerState) {
    if (nextState === state) return;
    state = nextState;
    sockets.forEach((socket) => socket.destroy());
    sockets.clear();
  }

  function close() {
    setState('down');
    server.close();
  }

  return { port: (server.address() as AddressInfo).port, setState, close };
}
