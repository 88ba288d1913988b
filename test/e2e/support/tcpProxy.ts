import {once} from 'node:events';
import net from 'node:net';

const HOST = '127.0.0.1';

/** Forwards a loopback port to the server at `targetUrl`, and breaks on command. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<net.Socket>();
  let isConnected = true;
  let droppedRequestPrefix: string | null = null;

  const server = net.createServer(client => {
    if (!isConnected) {
      client.resetAndDestroy();
      return;
    }
    const upstream = net.connect(
      Number(target.port || defaultPort),
      target.hostname,
    );
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket.setNoDelay().pipe(peer);
      socket.on('error', () => peer.destroy());
      socket.on('close', () => sockets.delete(socket));
    }
    client.on('data', data => {
      if (
        droppedRequestPrefix &&
        String(data).startsWith(droppedRequestPrefix)
      ) {
        droppedRequestPrefix = null;
        // The API commits before the first byte of its response.
        upstream.unpipe(client);
        upstream.once('data', () => upstream.destroy(new Error('Dropped')));
        upstream.resume();
      }
    });
  });
  await once(server.listen(0, HOST), 'listening');

  const url = new URL(targetUrl);
  url.host = `${HOST}:${server.address().port}`;

  function disconnect() {
    isConnected = false;
    sockets.forEach(socket => socket.destroy());
  }

  return {
    url: url.href.replace(/\/$/, ''),
    /** Closes every connection and refuses new ones. */
    disconnect,
    reconnect() {
      isConnected = true;
    },
    /** Drops the response to the next HTTP request that starts with `prefix`. */
    dropNextResponse(prefix: string) {
      droppedRequestPrefix = prefix;
    },
    stop() {
      disconnect();
      server.close();
    },
  };
}
