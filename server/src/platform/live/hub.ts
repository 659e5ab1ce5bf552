import websocket from '@fastify/websocket';
import {LIVE_PATH} from '@group-fitness/domain/protocol';
import type {FastifyInstance} from 'fastify';
import {PUBLIC_PAGE} from '../http/api';
import type {Services} from '../services';
import {Channels} from './channels';
import {Connection} from './connection';
import {createDelivery} from './deliver';
import {Sender} from './sender';

const MAX_MESSAGE_BYTES = 1024;
const HEARTBEAT = 30_000;
const CLOSE_GOING_AWAY = 1001;

/** Carries committed events to the sockets that may hear them. */
export async function serveLiveEvents(
  http: FastifyInstance,
  services: Services,
): Promise<void> {
  const all = new Set<Connection>();
  const byUser = new Channels<Connection>();
  const byTribe = new Channels<Connection>();

  services.bus.subscribe(createDelivery({all, byUser, byTribe}));

  await http.register(websocket, {
    options: {maxPayload: MAX_MESSAGE_BYTES},
    errorHandler(err: NodeJS.ErrnoException, socket) {
      // A client's malformed frame is not the operator's concern.
      if (!err.code?.startsWith('WS_ERR'))
        http.log.error({err}, 'socket failed');
      socket.terminate();
    },
    // A phone without signal never answers the goodbye, so no answer is awaited.
    preClose(done) {
      for (const socket of http.websocketServer.clients) {
        socket.close(CLOSE_GOING_AWAY);
        socket.terminate();
      }
      http.websocketServer.close(() => done());
    },
  });
  // Open to anyone, since the token comes in the first message and never in the address.
  http.get(LIVE_PATH, {...PUBLIC_PAGE, websocket: true}, (socket, request) => {
    const sender = new Sender(socket, request.raw.socket);
    const connection = new Connection(
      socket,
      sender,
      services,
      byUser,
      byTribe,
    );
    all.add(connection);
    socket.on('close', () => all.delete(connection));
  });

  const heartbeats = setInterval(
    () => all.forEach(connection => connection.heartbeat()),
    HEARTBEAT,
  ).unref();
  http.addHook('onClose', () => clearInterval(heartbeats));
}
