import { once } from 'node:events';
import { createServer } from 'node:net';
import { assertPortsFree, LOOPBACK_HOST } from './ports';

async function startServer() {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return { server, port: server.address().port };
}

test('names a busy port and the server that needs it', async () => {
  const { server, port } = await startServer();

  const check = assertPortsFree(LOOPBACK_HOST, { auth: port }).finally(() => server.close());

  await expect(check).rejects.toThrow(`Port ${port} (auth) is busy`);
});

test('accepts a port whose server has closed', async () => {
  const { server, port } = await startServer();
  await once(server.close(), 'close');

  await expect(assertPortsFree(LOOPBACK_HOST, { auth: port })).resolves.toBeUndefined();
});
