import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

// After this long the app has given up on its request anyway.
const GRACE_MS = 20_000;

/** Lets `app.close()` wait for requests in flight, but not for connections that merely stay open. */
export function stopPromptly(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  let stopping = false;
  app.server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  app.addHook('preClose', async () => {
    stopping = true;
    // Browsers open spare connections, which Node does not count as idle until they have been used.
    [...sockets].filter(socket => socket.bytesRead === 0).forEach(socket => socket.destroy());
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (stopping) {
      reply.header('connection', 'close');
    }
    done();
  });
}
