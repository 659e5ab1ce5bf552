import {setImmediate as nextTurn} from 'node:timers/promises';
import {
  clientMessage,
  type ClientMessage,
} from '@group-fitness/domain/api/live';
import type {Rights} from '@group-fitness/domain/permissions';
import {
  CLOSE_TOO_MANY,
  CLOSE_UNAUTHORIZED,
} from '@group-fitness/domain/protocol';
import pLimit from 'p-limit';
import type {WebSocket} from 'ws';
import {identify, type Caller} from '../access/caller';
import {refuseOver} from '../database/ceilings';
import {statement, type Slots} from '../database/statement';
import {unpackPermissions} from '../database/values';
import {Refusal} from '../refusal';
import type {Services} from '../services';
import {digest} from '../tokens';
import type {Channels} from './channels';
import {letterOf} from './letters';
import type {Sender} from './sender';

const MAX_WAITING_MESSAGES = 200;
const CLOSE_SERVER_ERROR = 1011;
const ACCESS_CHANGED = letterOf({type: 'access.changed'});

// A deleted tribe has thousands checked at once, and requests must get in between.
const inSlices = pLimit(32);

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
  private rechecks = 0;
  private answeredPing = true;

  constructor(
    private readonly socket: WebSocket,
    readonly sender: Sender,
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

  /** Drops a socket that is dead, or that never signed in. */
  heartbeat(): void {
    if (!this.answeredPing) return this.socket.terminate();
    this.answeredPing = false;
    this.socket.ping();
  }

  /** Stops the tribes' events at once, then lets through what is still allowed. */
  recheck(askForTurn: () => Promise<void>): void {
    this.rights.clear();
    this.rechecks++;
    this.inTurn(() =>
      inSlices(async () => {
        await nextTurn();
        if (!this.caller) return;
        const {id} = await identify(
          this.services,
          this.caller.tokenHash,
          this.services.clock(),
        );
        for (const tribeId of [...this.joined]) await this.join(id, tribeId);
        this.sender.postInTurn(ACCESS_CHANGED, askForTurn);
      }),
    );
  }

  /** `join` follows `auth` without waiting for a reply, so messages take turns. */
  private inTurn(step: () => Promise<void>): void {
    if (++this.waiting > MAX_WAITING_MESSAGES) return this.socket.terminate();
    this.turn = this.turn
      .then(() =>
        this.socket.readyState === this.socket.OPEN ? step() : undefined,
      )
      .catch((err: unknown) => {
        if (!(err instanceof Refusal)) {
          this.services.log.error({err}, 'socket failed');
          return this.socket.close(CLOSE_SERVER_ERROR);
        }
        this.sender.answer({type: 'error', code: err.code});
        this.socket.close(
          err.code === 'too_many_sockets' ? CLOSE_TOO_MANY : CLOSE_UNAUTHORIZED,
        );
      })
      .finally(() => this.waiting--);
  }

  private async receive(message: ClientMessage | undefined): Promise<void> {
    if (!message || (message.type === 'auth' && this.caller))
      return this.sender.answer({type: 'error', code: 'invalid_input'});
    if (message.type === 'auth') return this.signIn(digest(message.token));
    if (!this.caller) throw new Refusal('unauthorized');
    if (message.type === 'ping') return this.sender.answer({type: 'pong'});
    const {tribeId} = message;
    const isMember = await this.join(this.caller.id, tribeId);
    this.sender.answer(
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
    refuseOver('sockets', this.byUser.count(this.caller.id) + 1);
    this.byUser.add(this.caller.id, this);
    // A sign-out that committed during the first look was announced before this socket listened.
    await identify(this.services, tokenHash, this.services.clock());
  }

  private async join(userId: string, tribeId: string): Promise<boolean> {
    const rechecks = this.rechecks;
    const [row] = await findRights(this.services.read, {userId, tribeId});
    if (row) {
      this.joined.add(tribeId);
      // An answer from before the latest change is left to the check that follows.
      if (rechecks === this.rechecks)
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
