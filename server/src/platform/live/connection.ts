import {
  clientMessage,
  type ClientMessage,
  type ServerMessage,
} from '@group-fitness/domain/api/live';
import type {Rights} from '@group-fitness/domain/permissions';
import {CLOSE_UNAUTHORIZED} from '@group-fitness/domain/protocol';
import type {WebSocket} from 'ws';
import {identify, type Caller} from '../access/caller';
import {statement, type Slots} from '../database/statement';
import {unpackPermissions} from '../database/values';
import {Refusal} from '../refusal';
import type {Services} from '../services';
import {digest} from '../tokens';
import type {Channels} from './channels';

const MAX_UNSENT_BYTES = 256 * 1024;
const MAX_WAITING_MESSAGES = 200;
const CLOSE_SERVER_ERROR = 1011;

const findRights = statement(
  (db, {userId, tribeId}: Slots<{userId: string; tribeId: string}>) =>
    db
      .selectFrom('memberships')
      .select(['role', 'permissions'])
      .where('userId', '=', userId)
      .where('tribeId', '=', tribeId)
      .where('status', '=', 'active'),
);

function readMessage(text: string): ClientMessage | undefined {
  try {
    return clientMessage.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** One socket, and what it is allowed to hear. */
export class Connection {
  /** The joined tribes, with the person's rights in each. */
  readonly rights = new Map<string, Rights>();
  private readonly joined = new Set<string>();
  private caller?: Caller;
  private turn: Promise<void> = Promise.resolve();
  private waiting = 0;
  private answeredPing = true;

  constructor(
    private readonly socket: WebSocket,
    private readonly services: Services,
    private readonly byUser: Channels<Connection>,
    private readonly byTribe: Channels<Connection>,
  ) {
    socket.on('message', (data: Buffer) =>
      this.inTurn(() => this.receive(readMessage(data.toString()))),
    );
    socket.on('pong', () => (this.answeredPing = this.caller !== undefined));
    socket.on('close', () => void this.turn.then(() => this.leaveAll()));
  }

  /** A socket that does not keep up is dropped; its app reconnects and reads again. */
  sendText(text: string): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(text);
  }

  /** Drops a socket that is dead, or that never signed in. */
  heartbeat(): void {
    if (!this.answeredPing) return this.socket.terminate();
    this.answeredPing = false;
    this.socket.ping();
  }

  /** Stops the tribes' events at once, then lets through what is still allowed. */
  recheck(): void {
    this.rights.clear();
    this.inTurn(async () => {
      if (!this.caller) return;
      const {id} = await identify(
        this.services,
        this.caller.tokenHash,
        this.services.clock(),
      );
      for (const tribeId of [...this.joined]) await this.join(id, tribeId);
      this.send({type: 'access.changed'});
    });
  }

  private send(message: ServerMessage): void {
    this.sendText(JSON.stringify(message));
  }

  /** `join` follows `auth` without waiting for a reply, so messages take turns. */
  private inTurn(step: () => Promise<void>): void {
    if (++this.waiting > MAX_WAITING_MESSAGES) return this.socket.terminate();
    this.turn = this.turn
      .then(() =>
        this.socket.readyState === this.socket.OPEN ? step() : undefined,
      )
      .catch((err: unknown) => {
        if (err instanceof Refusal) this.send({type: 'error', code: err.code});
        else this.services.log.error({err}, 'socket failed');
        this.socket.close(
          err instanceof Refusal ? CLOSE_UNAUTHORIZED : CLOSE_SERVER_ERROR,
        );
      })
      .finally(() => this.waiting--);
  }

  private async receive(message: ClientMessage | undefined): Promise<void> {
    if (!message || (message.type === 'auth' && this.caller))
      return this.send({type: 'error', code: 'invalid_input'});
    if (message.type === 'auth') return this.signIn(digest(message.token));
    if (!this.caller) throw new Refusal('unauthorized');
    if (message.type === 'ping') return this.send({type: 'pong'});
    const {tribeId} = message;
    const isMember = await this.join(this.caller.id, tribeId);
    this.send(
      isMember
        ? {type: 'joined', tribeId}
        : {type: 'error', code: 'not_found', tribeId},
    );
  }

  private async signIn(tokenHash: string): Promise<void> {
    this.caller = await identify(
      this.services,
      tokenHash,
      this.services.clock(),
    );
    this.byUser.add(this.caller.id, this);
    // A sign-out that committed during the first look was announced before this socket listened.
    await identify(this.services, tokenHash, this.services.clock());
  }

  private async join(userId: string, tribeId: string): Promise<boolean> {
    const [row] = await findRights(this.services.read, {userId, tribeId});
    if (row) {
      this.joined.add(tribeId);
      this.rights.set(tribeId, {
        role: row.role,
        permissions: unpackPermissions(row.permissions),
      });
      this.byTribe.add(tribeId, this);
    } else {
      this.leave(tribeId);
    }
    return row !== undefined;
  }

  private leave(tribeId: string): void {
    this.joined.delete(tribeId);
    this.rights.delete(tribeId);
    this.byTribe.remove(tribeId, this);
  }

  private leaveAll(): void {
    for (const tribeId of this.joined) this.leave(tribeId);
    if (this.caller) this.byUser.remove(this.caller.id, this);
  }
}
