import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { HOST } from './backend';

/** A TCP proxy on loopback between one client and the server on `serverPort`. */
export async function startFaultyProxy(serverPort: number) {
  const connections = new Set<{ client: Socket; server: Socket }>();

  const proxy = createServer({ noDelay: true }, (client) => {
    const server = connect({ host: HOST, port: serverPort, noDelay: true });
    const connection = { client, server };
    const closeConnection = () => {
      client.destroy();
      server.destroy();
      connections.delete(connection);
    };
    connections.add(connection);
    for (const socket of [client, server]) {
      socket.on('error', closeConnection).on('close', closeConnection);
    }
    client.pipe(server).pipe(client);
  });
  await once(proxy.listen(0, HOST), 'listening');

  return {
    url: `http://${HOST}:${(proxy.address() as AddressInfo).port}`,

    dropConnections() {
      connections.forEach(({ client }) => client.destroy());
    },

    /** Delivers requests but no acknowledgement or event for `durationMs`, then disconnects. */
    async loseResponses(durationMs: number) {
      const affected = [...connections];
      affected.forEach(({ client, server }) => server.unpipe(client).resume());
      await sleep(durationMs);
      affected.forEach(({ client }) => client.destroy());
    },
  };
}
