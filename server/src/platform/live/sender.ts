import type {Socket} from 'node:net';
import {setImmediate as nextTurn} from 'node:timers/promises';
import type {ServerMessage} from '@group-fitness/domain/api/live';
import pLimit from 'p-limit';
import type {WebSocket} from 'ws';
import {keepLatest, type Letter} from './letters';

const MAX_UNSENT_BYTES = 256 * 1024;
const REST = 250;
const HURRIED_REST = 50;
const SOCKETS_PER_TURN = 25;

const inSlices = pLimit(SOCKETS_PER_TURN);

/** Writes to one socket: at once after a quiet spell, and otherwise a few times a second, with only the latest of each kind. */
export class Sender {
  private readonly unsent = new Map<string, Letter>();
  private readonly held = new Map<string, Letter>();
  private sentAt = -Infinity;
  private timer?: NodeJS.Timeout;
  private hurriedTimer?: NodeJS.Timeout;

  constructor(
    private readonly socket: WebSocket,
    private readonly stream: Socket,
  ) {}

  post(letter: Letter): void {
    keepLatest(this.unsent, letter);
    this.timer ??= setTimeout(
      () =>
        void inSlices(async () => {
          await nextTurn();
          this.flush();
        }),
      this.restLeft(REST),
    ).unref();
  }

  /** Posts it when this socket's turn has come. It asks for one unless it is waiting already. */
  postInTurn(letter: Letter, askForTurn: () => Promise<void>): void {
    if (this.held.size === 0) void askForTurn().then(() => this.release());
    this.held.set(letter.key, letter);
  }

  /** Sends it ahead of the other sockets' events. */
  hurry(letter: Letter): void {
    keepLatest(this.unsent, letter);
    this.hurriedTimer ??= setTimeout(
      () => this.flush(),
      this.restLeft(HURRIED_REST),
    ).unref();
  }

  /** An answer never overtakes an event. */
  answer(message: ServerMessage): void {
    this.release();
    this.flush();
    this.write(JSON.stringify(message));
  }

  private release(): void {
    for (const letter of this.held.values()) this.post(letter);
    this.held.clear();
  }

  private restLeft(rest: number): number {
    return Math.max(0, Math.ceil(this.sentAt + rest - performance.now()));
  }

  private flush(): void {
    if (this.unsent.size === 0) return;
    clearTimeout(this.timer);
    clearTimeout(this.hurriedTimer);
    this.timer = this.hurriedTimer = undefined;
    this.sentAt = performance.now();
    this.stream.cork();
    for (const {text} of this.unsent.values()) this.write(text);
    this.stream.uncork();
    this.unsent.clear();
  }

  /** A socket that does not keep up is dropped; its app reconnects and reads again. */
  private write(text: string): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(text);
  }
}
