// What one connection can make the server hold.
import type {Socket} from 'node:net';
import {Readable} from 'node:stream';
import type {FastifyInstance} from 'fastify';

const MAX_PIPELINED = 1000;
const STALLED_AFTER = 15_000;
const LOOK_EVERY = 1000;
/** A socket shows progress only when a whole write has left. */
const PIECE_BYTES = 64 * 1024;

/** Node starts on every request that it has read, and keeps the replies until the earlier ones have left. */
export function answerOneAtATime(http: FastifyInstance): void {
  const pipelined = new WeakMap<Socket, number>();
  function count(socket: Socket, by: number): number {
    const waiting = (pipelined.get(socket) ?? 0) + by;
    pipelined.set(socket, waiting);
    return waiting;
  }

  http.addHook('onRequest', ({raw: {socket}}, reply, done) => {
    if (reply.raw.socket) return done();
    if (count(socket, 1) > MAX_PIPELINED) return void socket.destroy();
    reply.raw.once('socket', () => {
      count(socket, -1);
      setImmediate(done);
    });
  });
}

function* piecesOf(bytes: Buffer): Generator<Buffer> {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES)
    yield bytes.subarray(start, start + PIECE_BYTES);
}

/** Node's own timeout would be put off by every byte that the client sends. */
export function dropStalledReplies(http: FastifyInstance): void {
  const progress = new Map<Socket, {sent: number; at: number}>();
  http.server.on('connection', (socket: Socket) => {
    progress.set(socket, {sent: 0, at: performance.now()});
    socket.once('close', () => progress.delete(socket));
  });

  const timer = setInterval(() => {
    const now = performance.now();
    for (const [socket, last] of progress) {
      const unsent = socket.writableLength;
      const sent = unsent === 0 ? -1 : socket.bytesWritten - unsent;
      if (unsent === 0 || sent !== last.sent)
        Object.assign(last, {sent, at: now});
      else if (now - last.at >= STALLED_AFTER) socket.resetAndDestroy();
    }
  }, LOOK_EVERY).unref();
  http.addHook('onClose', () => clearInterval(timer));

  http.addHook('onSend', (_request, reply, payload, done) => {
    const isLarge =
      (typeof payload === 'string' || Buffer.isBuffer(payload)) &&
      payload.length > PIECE_BYTES;
    if (!isLarge) return done(null, payload);
    const bytes = typeof payload === 'string' ? Buffer.from(payload) : payload;
    reply.header('content-length', bytes.length);
    done(null, Readable.from(piecesOf(bytes), {objectMode: false}));
  });
}
