import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { isIPv6 } from 'node:net';
import { createPendingWork } from './services/pendingWork.js';

// "Every interface" is not an address that a browser can open.
const REACHABLE_AS = { '0.0.0.0': '127.0.0.1', '::': '::1' };

function createHttpsServer({ certFile, keyFile }) {
  try {
    return https.createServer({ cert: fs.readFileSync(certFile), key: fs.readFileSync(keyFile) });
  } catch (cause) {
    throw new Error(`cannot use TLS_CERT_FILE and TLS_KEY_FILE: ${cause.message}`, { cause });
  }
}

export async function listen(app, { host, port, tls }) {
  const server = tls ? createHttpsServer(tls) : http.createServer();
  const replies = createPendingWork();
  const sockets = new Set();
  server.on('request', (req, res) => replies.add(once(res, 'close')));
  server.on('request', app);
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });

  try {
    await once(server.listen(port, host), 'listening');
  } catch (cause) {
    const reason =
      cause.code === 'EADDRINUSE'
        ? `port ${port} is already in use. Stop the program that is using it, or set PORT`
        : `cannot listen on ${host} port ${port} (${cause.code}). Check HOST and PORT`;
    throw new Error(reason, { cause });
  }

  const name = REACHABLE_AS[host] ?? host;
  return {
    url: `${tls ? 'https' : 'http'}://${isIPv6(name) ? `[${name}]` : name}:${server.address().port}`,

    async close() {
      const closed = once(server.close(), 'close');
      await replies.finish();
      // Browsers hold spare connections open, which would keep the server from ever closing.
      for (const socket of sockets) socket.destroy();
      await closed;
    },
  };
}
