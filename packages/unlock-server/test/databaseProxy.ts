import { EventEmitter, once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Starts a loopback TCP proxy in front of PostgreSQL that simulates outages. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  const events = new EventEmitter();
  let isHanging = false;

  function forwardData(source, destination) {
    sockets.push(source);
    source.on('data', chunk =>
      isHanging ? events.emit('discard') : destination.write(chunk),
    );
    source.on('error', () => {});
    source.on('close', () => {
      if (!isHanging) {
        destination.destroy();
      }
    });
  }

  const server = createServer(clientSocket => {
    const databaseSocket = connect(Number(port || 5432), hostname);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = server.address().port;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyPort}`;

  return {
    url: proxyUrl.href,
    /** Discards all traffic. Resolves at the first discarded chunk. */
    discardTraffic() {
      isHanging = true;
      return once(events, 'discard');
    },
    /** Closes the open connections and refuses new ones. */
    async refuseConnections() {
      sockets.splice(0).forEach(socket => socket.destroy());
      await new Promise(resolve => server.close(resolve));
    },
    async resumeForwarding() {
      isHanging = false;
      if (!server.listening) {
        await once(server.listen(proxyPort, '127.0.0.1'), 'listening');
      }
    },
  };
}
