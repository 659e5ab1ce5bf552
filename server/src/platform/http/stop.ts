import type {Socket} from 'node:net';
import type {FastifyInstance} from 'fastify';

const REQUEST_GRACE = 5000;
const SWEEP_EVERY = 20;

/**
 * Returns the function that stops it: requests under way get a few seconds to
 * finish, and every connection ends. Node's own close ends only those that are
 * between requests at that moment, and waits for the clients of all others.
 */
export function stoppable(http: FastifyInstance): () => Promise<void> {
  const sockets = new Set<Socket>();
  http.server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function endIdle(): void {
    http.server.closeIdleConnections();
    // Browsers connect ahead of need, and Node counts those connections as busy.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  return async () => {
    const sweep = setInterval(endIdle, SWEEP_EVERY);
    const deadline = setTimeout(
      () => sockets.forEach(socket => socket.destroy()),
      REQUEST_GRACE,
    );
    await http.close();
    clearInterval(sweep);
    clearTimeout(deadline);
  };
}
