import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

const POSTGRES_PORT = 5432;

/** Forwards a loopback port to `targetUrl` until the test ends. `url` is the target through it. */
export async function startTcpProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let isDown = false;
  const proxy = createServer({ noDelay: true }, socket => {
    if (isDown) return socket.resetAndDestroy();
    const target = connect({ host: hostname, port: Number(port) || POSTGRES_PORT, noDelay: true });
    sockets.add(socket);
    pipeline(socket, target, socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href,
    /** Drops every connection, and resets new ones until `endOutage`. */
    startOutage() {
      isDown = true;
      for (const socket of sockets) socket.destroy();
    },
    endOutage() {
      isDown = false;
    },
  };
}
