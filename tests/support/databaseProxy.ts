import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

export interface DatabaseProxy {
  databaseUrl: string;
  /** Drops every connection and refuses new ones, like a stopped server. */
  stopListening: () => Promise<void>;
  resumeListening: () => Promise<void>;
  /** Leaves the current connections open without forwarding, like a lost host. */
  stallConnections: () => void;
}

/** Forwards a loopback port to PostgreSQL, so that a test can interrupt its own connections only. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets = new Set<Socket>();
  const proxy = createServer((socket) => {
    clientSockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => clientSockets.delete(socket));
  });

  async function stopListening(): Promise<void> {
    for (const socket of clientSockets) socket.destroy();
    if (proxy.listening) await once(proxy.close(), 'close');
  }

  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(stopListening);
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxyUrl.href,
    stopListening,
    resumeListening: async () => void (await once(proxy.listen(Number(proxyUrl.port), '127.0.0.1'), 'listening')),
    stallConnections: () => clientSockets.forEach((socket) => socket.unpipe()),
  };
}
