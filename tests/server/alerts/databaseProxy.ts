import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { connectDatabase } from '../../../server/database/connectDatabase';
import { createLogger } from '../../../server/logger';

const DEFAULT_POSTGRES_PORT = 5432;

/** Connects through a loopback TCP proxy that can simulate an outage. Both close after the current test. */
export async function connectThroughProxy(targetDatabaseUrl: string) {
  const { hostname, port } = new URL(targetDatabaseUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const proxy = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port) || DEFAULT_POSTGRES_PORT, hostname), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(targetDatabaseUrl);
  proxyUrl.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const database = await connectDatabase(proxyUrl.href, createLogger('silent'));
  onTestFinished(async () => {
    await database.destroy();
    proxy.close();
  });

  return {
    database,
    databaseUrl: proxyUrl.href,
    /** Drops every open connection, and each new one. */
    startOutage() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
