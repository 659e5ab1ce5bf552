import websocket from '@fastify/websocket';
import type {Rights} from '@group-fitness/domain/permissions';
import {LIVE_PATH} from '@group-fitness/domain/protocol';
import type {FastifyInstance} from 'fastify';
import type {Audience} from '../bus';
import {PUBLIC_PAGE} from '../http/api';
import type {Services} from '../services';
import {Channels} from './channels';
import {Connection} from './connection';
import {staleTexts} from './stale';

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

  const socketsOf = (userIds: string[]): Connection[] =>
    userIds.flatMap(userId => [...byUser.of(userId)]);

  /** `textFor` is given a member's rights, or nothing for particular people. */
  function deliver(
    to: Audience,
    textFor: (rights?: Rights) => string | undefined,
  ): void {
    const send = (connection: Connection, text?: string): void =>
      void (text && connection.sendText(text));
    if ('userIds' in to) {
      for (const connection of socketsOf(to.userIds))
        send(connection, textFor());
      return;
    }
    for (const connection of byTribe.of(to.tribeId)) {
      const rights = connection.rights.get(to.tribeId);
      if (rights) send(connection, textFor(rights));
    }
  }

  services.bus.subscribe(signal => {
    if (signal.kind === 'event') {
      const text = JSON.stringify(signal.event);
      deliver(signal.to, () => text);
    }
    if (signal.kind === 'changed')
      deliver(signal.to, staleTexts(signal.topics));
    if (signal.kind === 'access')
      for (const connection of socketsOf(signal.userIds)) connection.recheck();
    if (signal.kind === 'missed')
      for (const connection of all) connection.recheck();
  });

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
  http.get(LIVE_PATH, {...PUBLIC_PAGE, websocket: true}, socket => {
    const connection = new Connection(socket, services, byUser, byTribe);
    all.add(connection);
    socket.on('close', () => all.delete(connection));
  });

  const heartbeats = setInterval(
    () => all.forEach(connection => connection.heartbeat()),
    HEARTBEAT,
  ).unref();
  http.addHook('onClose', () => clearInterval(heartbeats));
}
